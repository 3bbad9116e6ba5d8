import type { Translation } from '../catalogue';
import type * as en from '../en/steps';

export const steps: Translation<typeof en.steps> = {
  title: '대응 경과',
  empty: '아직 조치 내역이 없습니다',
  help: '관리사무소에 알린 날, 센터에 전화한 날, 방문 상담일을 적어 두세요. 센터 신청서에 필요한 날짜입니다.',
  add: '조치 추가',
  one: '조치',
  kind: '조치 종류',
  note: '내용',
  noteHint: '누구와 어떤 이야기를 나누었나요?',
  delete: '조치 삭제',
  confirmDelete: '이 조치를 삭제할까요?',
};
