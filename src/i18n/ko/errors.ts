import type { Translation } from '../catalogue';
import type * as en from '../en/errors';

export const errors: Translation<typeof en.errors> = {
  storeUnreadable: '이 휴대전화의 기록을 읽지 못했습니다. 변경된 내용은 없습니다.',
  settingsDamaged: '앱 설정을 읽을 수 없습니다. 설정을 초기화해도 기록은 모두 유지됩니다.',
  storeNewer:
    '더 새로운 버전에서 저장한 기록입니다. 앱을 업데이트해 주세요. 변경된 내용은 없습니다.',
  storeWrite: '휴대전화에 저장하지 못했습니다. 다시 시도해 주세요.',
  storeFull: '저장 공간이 부족해 저장하지 못했습니다. 공간을 확보한 뒤 다시 시도해 주세요.',
  wipeUnfinished: '일부 데이터가 아직 휴대전화에 남아 있습니다. 다음에 앱을 열 때 마저 삭제합니다.',
  wipeFailed: '모두 삭제하지 못해 일부 데이터가 휴대전화에 남아 있습니다. 다시 시도해 주세요.',
  disputeGone: '분쟁이 삭제되어 저장하지 못했습니다.',
  tooManySteps:
    '대응 기록은 분쟁마다 {{steps}}건까지 저장할 수 있습니다. 기존 대응 기록을 먼저 삭제해 주세요.',
  printFailed: 'PDF를 만들지 못했습니다. 저장 공간을 확인하거나 기간을 줄여 주세요.',
  printTimeout: 'PDF를 만드는 데 시간이 너무 오래 걸립니다. 다시 시도하거나 기간을 줄여 주세요.',
  backupTooLarge: '기록이 백업 한도인 50MB를 넘습니다. 지난 분쟁을 내보낸 뒤 삭제해 주세요.',
  fileWrite: '파일을 쓰거나 지우지 못했습니다. 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  fileRead: '파일을 열지 못했습니다. 휴대전화에 저장한 뒤 다시 선택해 주세요.',
  shareFailed: '공유 창을 열지 못했습니다. 다시 시도해 주세요.',
  copyFailed: '클립보드에 복사하지 못했습니다. 다시 시도해 주세요.',
  cancelled: '취소했습니다.',
  unknown: '처리하지 못했습니다. 다시 시도해 주세요.',
};
