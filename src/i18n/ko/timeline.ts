import type { Translation } from '../catalogue';
import type * as en from '../en/timeline';

export const details: Translation<typeof en.details> = {
  type: '소음 유형',
  memo: '메모',
  memoHint: '어디에서 어떤 소리가 들렸나요?',
};

export const timeline: Translation<typeof en.timeline> = {
  title: '타임라인',
  empty: '아직 기록이 없습니다. 소음이 들리면 기록 탭의 버튼을 누르세요.',
  emptyTitle: '첫 기록을 남겨 보세요',
  toRecord: '기록하러 가기',
  add: '지난 소음 추가',
  max: '최고 {{level}} dB (참고용)',
  levels: '최고 {{peak}} · 평균 {{avg}} dB (참고용)',
  manual: '직접 입력, 측정값 없음',
  noMic: '측정값 없음',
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
