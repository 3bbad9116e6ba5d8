import type { Translation } from '../catalogue';
import type * as en from '../en/logging';

export const record: Translation<typeof en.record> = {
  title: '기록',
  start: '측정 시작',
  stop: '정지',
  heard: '방금 들렸어요',
  hint: '소음이 들리면 버튼을 누르세요',
  today: '오늘 {{count, number}}건',
  measuring: '측정 중',
  listening: '소리를 듣는 중…',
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
  limit: '5분이 되어 기록했습니다',
  failed: '아직 저장되지 않았습니다',
  skip: '건너뛰기',
  keepMeasuring: '이어서 측정',
  discardEvent: '이 기록을 버릴까요?',
  discardEventHelp: '저장되지 않은 기록이며, 버리면 되살릴 수 없습니다.',
};

export const details: Translation<typeof en.details> = {
  type: '소음 유형',
  memo: '메모',
  memoHint: '어디에서 어떤 소리가 들렸나요?',
};

export const timeline: Translation<typeof en.timeline> = {
  title: '타임라인',
  empty: '아직 기록이 없습니다. 소음이 들리면 기록 탭의 버튼을 누르세요.',
  emptyTitle: '아직은 조용합니다',
  toRecord: '기록하러 가기',
  add: '지난 소음 추가',
  max: '최고 {{level}} dB (참고용)',
  levels: '최고 {{peak}} · 평균 {{avg}} dB (참고용)',
  manual: '직접 입력, 측정값 없음',
  noMic: '마이크 미사용, 측정값 없음',
  stopSelecting: '선택 끝내기',
  search: '메모 검색',
  filters: '필터',
  night: '야간',
  untyped: '미분류',
  matches: '검색 결과 {{count, number}}건',
  noMatch: '조건에 맞는 기록이 없습니다',
  noMatchHelp: '검색어를 바꾸거나 필터를 줄여 보세요.',
  clear: '필터 초기화',
  jump: '날짜로 이동',
  jumpHelp: '기록이 없는 날짜는 그 이전의 가장 가까운 날짜로 이동합니다.',
  go: '이동',
  select: '여러 건 선택',
  selected: '{{count, number}}건 선택',
  selectAll: '전체 선택',
  setType: '유형 지정',
  typeFor: '{{count, number}}건의 소음 유형',
  replacesType: '이미 유형이 있는 {{count, number}}건도 함께 바뀝니다.',
};

export const event: Translation<typeof en.event> = {
  title: '소음 기록',
  newTitle: '지난 소음 추가',
  date: '날짜',
  time: '시작 시각',
  duration: '지속 시간',
  hours: '시간',
  minutes: '분',
  seconds: '초',
  peak: '최고 dB (참고용)',
  avg: '평균 dB (참고용)',
  marks: '보고서에 표시되는 비고',
  editNote: '시작 시각이나 지속 시간을 바꾸면 수정된 기록으로 표시됩니다.',
  delete: '기록 삭제',
  confirmDelete: '이 기록을 삭제할까요?',
};

export const steps: Translation<typeof en.steps> = {
  title: '조치 경과',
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
