import type { Translation } from '../catalogue';
import type * as en from '../en/backup';

export const backup: Translation<typeof en.backup> = {
  title: '백업',
  help: '클라우드 사본은 없습니다. 휴대전화를 바꾸거나 잃어버릴 때에 대비해 백업 파일을 다른 곳에 보관하세요.',
  readable: '파일을 가진 사람은 누구나 내용을 볼 수 있습니다.',
  save: '백업 저장',
  never: '아직 백업하지 않았습니다',
  last: '마지막 백업 생성 {{at}}',
  newer: '이후 추가·변경된 기록 {{count, number}}건',
  check: '백업 파일은 직접 저장하거나 보낸 곳에만 남습니다.',
  kept: '저장했어요',
  notKept: '저장하지 않았어요',
  noneNewer: '이후 추가·변경된 기록 없음',
  reminder: '백업하지 않은 기록이 있습니다',
  incomplete: '일부가 빠진 백업입니다',
  gaps: {
    records: '기록 {{count, number}}건은 읽을 수 없어 백업에서 빠집니다.',
    disputes: '분쟁 {{count, number}}건은 읽을 수 없어 그 안의 기록과 함께 빠집니다.',
    salvaged: '분쟁 {{count, number}}건은 손상된 적이 있어 일부 기록이 없을 수 있습니다.',
  },
};

export const restore: Translation<typeof en.restore> = {
  action: '백업에서 복원',
  offer: '휴대전화를 바꾸셨나요?',
  checking: '백업을 확인하는 중…',
  working: '복원하는 중…',
  review: '이 백업을 복원할까요?',
  from: '{{at}}에 만든 백업입니다. 기존 기록은 삭제되지 않으며, 같은 기록은 나중에 수정한 쪽이 남습니다.',
  nothing: '이 백업의 기록은 모두 이 휴대전화에 있습니다.',
  kinds: { disputes: '분쟁', events: '소음 기록', steps: '대응' },
  tally: '추가 {{added, number}}건, 갱신 {{updated, number}}건',
  bringBack: '삭제한 기록 {{count, number}}건 되살리기',
  bringBackHelp: '선택하지 않으면 이 휴대전화에서 삭제하거나 지운 내용은 복원하지 않습니다.',
  rebuilds:
    '이 휴대전화에서 “{{name}}” 분쟁을 읽을 수 없습니다. 복원하면 분쟁을 다시 만들며, 백업에 없는 최근 기록은 사라질 수 있습니다. 먼저 휴대전화를 껐다 켜 보세요.',
  confirm: '복원',
  done: '백업을 복원했습니다',
  switchHelp: '복원한 기록은 지금 선택한 분쟁이 아닌 “{{name}}”에 있습니다.',
  switch: '이 분쟁 선택',
  stay: '나중에',
  refused: '복원할 수 없는 파일입니다',
  unchanged: '이 휴대전화의 기록은 바뀌지 않았습니다.',
  stopped: '복원을 마치지 못했습니다',
  runAgain: '사라진 기록은 없습니다. 같은 파일로 다시 복원하면 이어서 진행됩니다.',
  unfinished:
    '복원을 마치지 못해 빠진 기록이 있을 수 있습니다. {{at}}에 만든 백업을 다시 복원해 주세요.',
  salvaged:
    '“{{name}}” 분쟁이 손상되어 빠진 기록이 있을 수 있습니다. 백업을 복원하면 되찾을 수 있습니다.',
  salvagedName: '복구된 기록',
  openSettings: '백업으로 이동',
  dismiss: '이대로 사용하기',
};

export const wipe: Translation<typeof en.wipe> = {
  action: '모든 데이터 삭제',
  title: '모든 데이터를 삭제할까요?',
  help: '이 휴대전화의 분쟁, 기록, 설정이 모두 삭제됩니다. 이미 내보낸 파일은 남아 있습니다.',
  word: '삭제',
  prompt: '확인을 위해 “{{word}}”라고 입력하세요',
  unfinished: '삭제를 마치지 못했습니다',
};
