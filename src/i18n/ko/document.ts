import type { Translation } from '../catalogue';
import type { document as english } from '../en/document';

export const document: Translation<typeof english> = {
  title: { full: '층간소음 기록 보고서', diary: '층간소음 발생일지' },
  fileName: {
    full: '층간소음-보고서',
    diary: '층간소음-발생일지',
    part: '{{parts}}권-중-{{part}}권',
  },
  fact: {
    source: '소음 발생 위치(추정)',
    reporter: '작성자',
    period: '기록 기간',
    generated: '작성일',
    days: '기록 일수 / 전체 일수',
    count: '총 발생 건수',
    duration: '총 지속 시간',
    median: '최고 소음 중앙값',
    night: '야간(22:00~06:00) 발생',
    woken: '소음으로 잠에서 깬 날',
  },
  nightValue: '{{nights}}에 걸쳐 {{events}}',
  summary: {
    title: '요약',
    nights:
      '자정 이후의 기록은 전날 밤으로 계산하므로, 야간 일수가 기록 일수보다 많을 수 있습니다.',
    opening: '층간소음으로 인한 불편이 있어, 그동안 기록한 내용을 아래와 같이 알려 드립니다.',
    request:
      '위 내용을 확인하시어 필요한 조치를 취해 주시기 바랍니다. 날짜별 상세 기록은 요청하시면 제출하겠습니다.',
  },
  disclaimer: {
    full: 'dB 값은 휴대전화 마이크로 측정한 참고용 수치이며, 공식 측정 결과나 법적 증거가 아닙니다.',
    diary:
      '개인이 작성한 참고용 기록이며, 센터의 공식 서식이나 공식 측정 결과, 법적 증거가 아닙니다.',
  },
  chart: {
    byHour: '시간대별 발생 건수',
    byWeekday: '요일·시간대별 발생 건수',
    byType: '유형별 발생 건수',
    axis: '건수',
    busiest: '진한 막대: 최다 발생 시간대 {{from}}~{{to}}',
    band: '음영: 22:00~06:00',
    darker: '진할수록 많이 발생',
  },
  legend: {
    title: '비고 표시 안내',
    tapped: '들은 즉시 버튼을 눌러 기록했으며, 측정하지 않았습니다.',
    pasted: '예전 메모에서 옮겼으며, 측정하지 않았습니다.',
    manual: '측정 없이 직접 입력한 기록입니다. 입력한 시각을 함께 적었습니다.',
    edited: '시작 시각이나 지속 시간을 나중에 고친 기록입니다. 최초 값을 함께 적었습니다.',
    noMic: '발생 당시 시간은 재었으나 소음 크기는 측정하지 못한 기록입니다.',
    offset: '작성자가 설정한 휴대전화 보정값이며, 해당 기록의 수치에 이미 반영되어 있습니다.',
  },
  column: {
    number: '번호',
    date: '날짜',
    time: '시각',
    duration: '지속 시간',
    seconds: '지속 시간(초)',
    peak: '최고 dB',
    avg: '평균 dB',
    type: '소음 유형',
    memo: '메모',
    marks: '비고',
    memoAndMarks: '비고 및 메모',
    step: '조치 및 내용',
  },
  blank: { name: '성명', address: '주소', contact: '연락처', signature: '서명' },
  steps: '대응 경과',
  entries: '소음 발생 내역',
  continued: '{{title}} (계속)',
  page: '{{page}} / {{pages}} 쪽',
  part: '전체 {{parts}}권 중 {{part}}권',
};
