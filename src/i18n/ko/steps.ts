import type { Translation } from '../catalogue';
import type * as en from '../en/steps';

export const steps: Translation<typeof en.steps> = {
  title: '대응 경과',
  empty: '아직 적어 둔 대응이 없습니다',
  help: '관리사무소에 알린 날, 이웃사이센터에 전화한 날, 방문 상담일을 적어 두세요. 신청서를 쓸 때 필요한 날짜입니다.',
  add: '대응 추가',
  one: '대응',
  kind: '어떤 대응이었나요?',
  note: '내용',
  noteHint: '누구와 어떤 이야기를 나누었나요?',
  delete: '대응 삭제',
  confirmDelete: '이 대응을 삭제할까요?',
};
