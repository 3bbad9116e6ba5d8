import type { Translation } from '../catalogue';
import type { terms as english } from '../en/terms';

export const terms: Translation<typeof english> = {
  appName: '소음일지',
  microphonePrompt:
    '소음 크기를 측정할 때만 마이크를 사용합니다. 소리는 녹음하거나 전송하지 않습니다.',
  wokeMe: '잠에서 깸',
  reference: '참고용',
  notMeasured: '측정값 없음',
  events: '{{count, number}}건',
  nights: '{{count, number}}일',
  minutes: '{{count, number}}분',
  underMinute: '1분 미만',
  once: '1회',
  onAndOff: '간헐적',
  spanMark: '~',
  range: '{{from}} ~ {{to}}',
  unit: { hours: '시간', minutes: '분', seconds: '초' },
  dateFormat: {
    full: 'yyyy년 M월 d일',
    compact: 'yyyy. M. d.',
    weekday: 'yyyy년 M월 d일 (EEE)',
    monthDay: 'M월 d일',
  },
  type: {
    footsteps: '발소리',
    impact: '충격음',
    furniture: '가구 끄는 소리',
    voices: '말소리',
    music_tv: '음악·TV',
    appliance: '가전제품',
    pet: '반려동물',
    other: '기타',
    none: '미분류',
  },
  room: {
    bedroom: '침실',
    living_room: '거실',
    kitchen: '주방',
    bathroom: '욕실',
    other: '기타 공간',
  },
  step: {
    security: '경비실에 알림',
    neighbour: '이웃과 대화·쪽지',
    office: '관리사무소에 알림',
    building_committee: '층간소음관리위원회',
    center: '이웃사이센터 전화 상담',
    visit: '방문 상담',
    measurement: '공식 소음 측정',
    dispute_committee: '분쟁조정위원회',
    other: '기타 대응',
  },
  pattern: {
    plain: '소음의 {{percent}}%가 {{from}}~{{to}} 사이에 기록되었습니다.',
    weekdays:
      '소음의 {{percent}}%가 {{from}}~{{to}} 사이에 기록되었으며, 주로 평일에 발생했습니다.',
    weekends:
      '소음의 {{percent}}%가 {{from}}~{{to}} 사이에 기록되었으며, 주로 주말에 발생했습니다.',
  },
  mark: {
    tapped: '수동: 들은 즉시 기록',
    manual: '수동: 나중에 입력',
    pasted: '수동: 메모에서 옮김',
    edited: '수정됨',
    noMic: '측정값 없음',
    offset: 'dB 보정',
    entered: '{{at}} 입력',
    first: '최초 기록 {{at}}, {{duration}}',
  },
};
