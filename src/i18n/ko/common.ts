import type { Translation } from '../catalogue';
import type * as en from '../en/common';

export const action: Translation<typeof en.action> = {
  save: '저장',
  cancel: '취소',
  close: '닫기',
  done: '완료',
  back: '뒤로',
  delete: '삭제',
  discard: '버리기',
  retry: '다시 시도',
  keepEditing: '계속 작성',
};

export const state: Translation<typeof en.state> = {
  loading: '불러오는 중…',
  failed: '기록을 열지 못했습니다',
  crashed: '문제가 발생했습니다',
  crashedHelp: '저장된 기록에는 영향이 없습니다.',
  resetSettings: '설정 초기화',
  gone: '기록을 찾을 수 없습니다',
  goneHelp: '이미 삭제된 기록일 수 있습니다.',
  unreadable: '기록 {{count, number}}건을 읽을 수 없어 제외했습니다.',
  unreadableDisputes:
    '분쟁 {{count, number}}건을 읽을 수 없습니다. 저장된 내용은 그대로 두었습니다.',
  leave: '저장하지 않고 나갈까요?',
  leaveHelp: '입력한 내용이 아직 저장되지 않았습니다.',
  permanent: '삭제하면 되돌릴 수 없으며, 클라우드 사본도 없습니다.',
};

export const invalid: Translation<typeof en.invalid> = {
  required: '필수 입력 항목입니다.',
  invisible: '보이지 않는 문자만 있습니다. 보이는 글자를 한 자 이상 입력해 주세요.',
  tooLong: '{{limit}}자 이내로 입력해 주세요.',
  notDate: '올바른 날짜를 선택해 주세요.',
  notNumber: '숫자로 입력해 주세요. (예: 3)',
  offsetRange: '−20부터 +20 사이의 숫자를 입력해 주세요.',
  levelRange: '0부터 120 사이의 값을 입력해 주세요.',
  durationRange: '지속 시간은 1초 이상 {{limit}} 이하여야 합니다.',
  future: '미래 시각은 입력할 수 없습니다.',
  futureEnd: '끝나는 시각이 미래일 수 없습니다. 지속 시간을 줄이거나 시작 시각을 앞당겨 주세요.',
  futureDate: '미래 날짜는 입력할 수 없습니다.',
  tooEarly: '분쟁 시작일의 365일 전인 {{limit}}부터 입력할 수 있습니다.',
  periodOrder: '시작일은 종료일보다 늦을 수 없습니다.',
  other: '입력한 값을 확인해 주세요.',
};
