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
  check: '백업 파일은 방금 저장하거나 보낸 곳에만 남습니다.',
  notKept: '저장하지 않았어요',
  noneNewer: '이후 추가·변경된 기록 없음',
};

export const restore: Translation<typeof en.restore> = {
  action: '백업에서 복원',
  offer: '휴대전화를 바꾸셨나요?',
  checking: '백업을 확인하는 중…',
  working: '복원하는 중…',
  review: '이 백업을 복원할까요?',
  from: '{{at}}에 만든 백업입니다. 기존 기록은 삭제되지 않으며, 같은 기록은 나중에 수정한 쪽이 남습니다.',
  nothing: '이 백업의 기록은 모두 이 휴대전화에 있습니다.',
  kinds: { disputes: '분쟁', events: '소음 기록', steps: '조치' },
  tally: '추가 {{added, number}}건, 갱신 {{updated, number}}건',
  confirm: '복원',
  done: '백업을 복원했습니다',
  refused: '복원할 수 없는 파일입니다',
  unchanged: '이 휴대전화의 기록은 바뀌지 않았습니다.',
  stopped: '복원을 마치지 못했습니다',
  runAgain: '사라진 기록은 없습니다. 같은 파일로 다시 복원하면 이어서 진행됩니다.',
};

export const wipe: Translation<typeof en.wipe> = {
  action: '모든 데이터 삭제',
  title: '모든 데이터를 삭제할까요?',
  help: '이 휴대전화의 분쟁, 기록, 설정이 모두 삭제됩니다. 이미 내보낸 파일은 남아 있습니다.',
  word: '삭제',
  prompt: '확인을 위해 “{{word}}”라고 입력하세요',
};
