import type { Translation } from '../catalogue';
import type * as en from '../en/report';

export const period: Translation<typeof en.period> = {
  title: '기간',
  days: '{{count}}일',
  all: '전체',
  custom: '직접 선택',
  since: '{{step}}({{date}}) 이후',
  from: '시작일',
  to: '종료일',
};

export const patterns: Translation<typeof en.patterns> = {
  title: '패턴',
  tooFew: '아직 기록이 부족합니다',
  tooFewHelp: '패턴을 보려면 {{needed}}건 이상 필요합니다. 이 기간의 기록은 {{found}}건입니다.',
  showAll: '전체 기간 보기',
  events: '발생 건수',
  days: '기록 일수',
  minutes: '총 지속 시간(분)',
  median: '최고 dB 중앙값 (참고용)',
  nightEvents: '22:00~06:00 건수',
  nights: '야간 발생 일수',
  woken: '잠에서 깬 날',
  byWeek: '주별 발생 건수',
  hourAxis: '시각(시)',
  weekAxis: '월~일 기준, 첫 주와 마지막 주는 일부일 수 있음',
  tapHint: '그래프를 누르면 건수가 보입니다',
  busiest: '최다 발생 2시간',
  night: '22:00~06:00',
};

export const report: Translation<typeof en.report> = {
  title: '보고서',
  empty: '이 기간에는 기록이 없습니다',
  emptyHelp: '기간을 늘리거나 다른 날짜를 선택해 주세요.',
  noneTicked: '모든 기록이 제외되었습니다. 한 건 이상 선택해 주세요.',
  copy: '요약 복사',
  copied: '요약을 복사했습니다',
  pdf: 'PDF 만들기',
  csv: 'CSV 내보내기',
  csvHelp: '같은 내역을 엑셀용 파일로',
  summaryText: '민원 문안',
  summaryHelp: '요약 복사로 복사되는 내용',
  options: '옵션',
  memos: '메모 포함',
  withMemos: '메모 포함',
  withoutMemos: '메모 제외',
  steps: '대응 경과 포함',
  stepsHelp: '종료일까지의 모든 조치와 그 내용',
  reporter: '작성자 표시 (선택)',
  reporterHint: '예: 1103호 거주자',
  reporterInvalid: '보고서를 만들려면 옵션에서 작성자 표시를 줄여 주세요.',
  language: '보고서 언어',
  layout: '양식',
  layouts: { full: '상세 보고서', diary: '발생일지' },
  layoutHelp: {
    full: '그래프가 있는 요약 한 장과 날짜별 표로 구성됩니다.',
    diary:
      '센터의 소음 측정 신청에 필요한 일시·유형·지속 시간과 서명란을 dB 없이 담습니다. 공식 서식은 아닙니다.',
  },
  review: '포함될 기록 확인',
  preview: '미리보기',
  previewHelp: '체크를 해제한 기록은 보고서에서 빠집니다.',
  unticked: '{{count, number}}건 제외',
  tickAll: '모두 포함',
  counting: '쪽수 계산 중…',
  pages: '{{count, number}}쪽',
  inParts: '{{pages}}, 파일 {{parts}}개',
};

export const share: Translation<typeof en.share> = {
  title: '공유 전에 확인해 주세요',
  share: '공유',
  working: '파일을 만드는 중…',
  failed: '파일을 공유하지 못했습니다',
  parts: '보고서를 {{count}}권으로 나누었습니다',
  partsHelp: '한 권은 최대 100쪽입니다. 한 권씩 공유해 주세요.',
  part: '{{number}}권 공유',
};
