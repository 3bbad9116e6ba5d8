import type { Translation } from '../catalogue';
import type * as en from '../en/record';

export const record: Translation<typeof en.record> = {
  title: '기록',
  start: '측정 시작',
  stop: '측정 종료',
  heard: '방금 들렸어요',
  hint: '소음이 들리면 버튼을 누르세요',
  today: '오늘 {{count, number}}건',
  measuring: '측정 중',
  listening: '측정 준비 중…',
  timingOnly: '소음 크기 없이 시간만 기록 중',
  logged: '{{time}}에 기록했습니다',
  undo: '기록 취소',
  addDetails: '내용 추가',
  memoTooLong: '메모가 너무 길어 앞부분만 저장되어 있습니다.',
  unsaved: '{{count, number}}건이 대기 중입니다. 저장될 때까지 앱을 닫지 마세요.',
  noSound: '소리가 들어오지 않습니다',
  notRecorded: '소리는 녹음되지 않습니다',
  peak: '현재까지 최고 {{level}} (참고용)',
  limitNear: '5분이 되면 자동 저장 · {{left}} 남음',
  limitReached: '5분이 지나 측정이 끝났습니다.',
  undone: '{{time}} 기록을 취소했습니다.',
  latest: '{{when}} {{span}} · {{events}}',
  when: { tonight: '오늘 밤', lastNight: '지난밤', today: '오늘', yesterday: '어제' },
  review: '확인하기',
};

export const sheet: Translation<typeof en.sheet> = {
  saved: '소음을 기록했습니다',
  limit: '5분이 지나 자동 저장했습니다',
  failed: '아직 저장되지 않았습니다',
  skip: '건너뛰기',
  later: '나중에 저장',
  keepMeasuring: '이어서 측정',
  discardEvent: '이 기록을 버릴까요?',
  discardEventHelp: '저장되지 않은 기록이며, 버리면 되살릴 수 없습니다.',
};

export const microphone: Translation<typeof en.microphone> = {
  offer: '마이크는 소음 크기만 측정하며 녹음하지 않습니다.',
  offerMore: '소음이 날 때 바로 측정할 수 있도록 미리 허용해 주세요.',
  allow: '마이크 허용',
  notNow: '나중에',
  denied: '마이크 권한이 꺼져 있어 소음 크기는 측정되지 않습니다.',
  deniedMore: '시각과 지속 시간은 기록됩니다.',
  failed: '마이크가 켜지지 않아 소음 크기는 측정되지 않습니다.',
  failedMore: '다른 앱이 사용 중일 수 있습니다.',
  openSettings: '시스템 설정 열기',
};

export const bedside: Translation<typeof en.bedside> = {
  title: '머리맡 모드',
  log: '방금 소음 기록',
  end: '머리맡 모드 종료',
  how: '소음이 난 뒤 {{seconds}}초 안에 화면 아무 곳이나 누르세요. 소음이 시작된 때부터 기록됩니다.',
  points: {
    place: '충전기를 꽂아 탁자 위에 놓아 두세요.',
    noSound: '소리는 녹음되지 않습니다.',
    onlyTaps: '누르지 않으면 아무것도 기록되지 않습니다.',
    ownSounds: '내가 낸 소리도 함께 측정됩니다.',
    otherAudio: '아이폰에서는 다른 앱의 소리가 멈춥니다.',
  },
  logged: '{{time}} · {{level}} dB (참고용)',
  loggedNoLevel: '{{time}} · 측정값 없음',
  count: '지금까지 {{events}}',
  again: '소음이 나면 아무 곳이나 누르세요',
  denied: '마이크 권한이 꺼져 있어 소음 크기 없이 기록됩니다.',
  lost: '소리가 들어오지 않아 다시 연결하고 있습니다. 그동안은 소음 크기 없이 기록됩니다.',
  ended: {
    person: '{{time}}에 머리맡 모드를 종료했습니다.',
    left: '앱을 벗어나거나 화면을 잠가 {{time}}에 머리맡 모드가 종료되었습니다.',
    timeUp: '10시간이 지나 {{time}}에 머리맡 모드가 종료되었습니다.',
  },
};
