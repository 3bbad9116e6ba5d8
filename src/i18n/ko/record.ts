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
  offer:
    '마이크는 소음 크기만 측정하며 녹음하지 않습니다. 소음이 날 때 바로 측정할 수 있도록 미리 허용해 주세요.',
  allow: '마이크 허용',
  notNow: '나중에',
  denied: '마이크 권한이 꺼져 있어 소음 크기는 측정되지 않습니다. 시각과 지속 시간은 기록됩니다.',
  openSettings: '시스템 설정 열기',
  microphoneFailed:
    '마이크가 켜지지 않아 소음 크기는 측정되지 않습니다. 다른 앱이 사용 중일 수 있습니다.',
  parked: '{{time}} 기록의 메모가 너무 길어 앞부분만 저장되어 있습니다.',
  review: '확인하기',
};

export const sheet: Translation<typeof en.sheet> = {
  saved: '소음을 기록했습니다',
  limit: '5분이 지나 자동 저장했습니다',
  failed: '아직 저장되지 않았습니다',
  skip: '건너뛰기',
  keepMeasuring: '이어서 측정',
  discardEvent: '이 기록을 버릴까요?',
  discardEventHelp: '저장되지 않은 기록이며, 버리면 되살릴 수 없습니다.',
};
