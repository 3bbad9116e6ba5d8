import type { Translation } from '../catalogue';
import type * as en from '../en/filing';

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
  steps: '조치 경과 포함',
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

export const help: Translation<typeof en.help> = {
  title: '도움말',
  link: '상담·중재 센터',
  linkHelp: '전화, 온라인 상담, 공식 측정 안내',
  operator: '{{operator}}에서 운영하는 층간소음 상담·중재 기관입니다.',
  hours: '평일 {{opens}}~{{closes}}',
  call: '전화하기',
  cannotCall: '이 기기에서는 전화를 걸 수 없습니다. 번호를 복사해 다른 전화로 걸어 주세요.',
  copyNumber: '번호 복사',
  numberCopied: '번호를 복사했습니다',
  counseling: '온라인 상담',
  offline: '오프라인 상태입니다',
  offlineHelp: '상담 페이지를 열려면 인터넷에 연결해 주세요.',
  noBrowser: '브라우저를 열지 못했습니다. 페이지 주소: {{url}}',
  official: '공식 소음 측정',
  officialHelp:
    '센터 담당자가 피해 세대를 방문해 검정받은 소음계로 측정합니다. 이 앱의 dB 값은 휴대전화 마이크로 얻은 것이고 계산 방식도 달라, 공식 결과와 비교할 수 없습니다.',
  usual: '일반적인 절차',
  stages: {
    office: {
      title: '관리사무소',
      text: '먼저 관리사무소에 알리면 관리사무소가 상대 세대에 연락합니다.',
    },
    center: { title: '상담', text: '센터는 전화와 온라인으로 상담을 접수합니다.' },
    visit: {
      title: '방문 상담',
      text: '소음이 계속되면 상담사가 방문해 두 세대의 이야기를 들을 수 있습니다.',
    },
    measurement: {
      title: '소음 측정',
      text: '방문 상담 후 피해 세대가 측정을 신청할 수 있습니다. 신청할 때 층간소음 발생일지를 냅니다.',
    },
  },
  notAdvice: '일반적인 안내이며 조언이 아닙니다. 자세한 절차는 센터에서 확인할 수 있습니다.',
};
