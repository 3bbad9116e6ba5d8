import type { Translation } from '../catalogue';
import type * as en from '../en/setup';

export const notice: Translation<typeof en.notice> = {
  title: '유의 사항',
  tagline: '들릴 때 한 번 누르고, 필요할 때 보고서로.',
  reference: {
    title: 'dB 값은 참고용입니다',
    text: '휴대전화 마이크로 잰 값은 공식 측정 결과나 법적 증거가 아닙니다. 공식 측정은 이웃사이센터에 신청할 수 있습니다.',
  },
  advice: {
    title: '법률·의료 조언을 하지 않습니다',
    text: '이 앱은 기록을 보관하는 도구입니다. 조언이 필요하면 전문가와 상담하세요.',
  },
  defamation: {
    title: '기록을 공개하지 마세요',
    text: '기록은 본인의 민원이나 중재 신청에만 사용하세요. 공개적으로 게시하거나 제3자에게 전달하면 명예훼손이 될 수 있습니다.',
  },
  accept: '확인했습니다',
};

export const dispute: Translation<typeof en.dispute> = {
  createTitle: '분쟁 등록',
  editTitle: '분쟁 수정',
  intro: '같은 곳에서 나는 소음 기록을 하나의 분쟁으로 모아 관리합니다.',
  name: '분쟁 이름',
  nameHint: '예: 윗집 발소리',
  nameHelp: '나만 보는 이름이며 보고서에는 나오지 않습니다.',
  source: '소음 발생 위치(추정, 선택)',
  sourceHint: '예: 위층 세대',
  sourceHelp: '보고서에 표시됩니다.',
  startDate: '시작일',
  status: '상태',
  statuses: { active: '진행 중', closed: '종료' },
  statusHelp: '종료된 분쟁은 조회와 보고서 작성만 할 수 있습니다.',
  since: '{{date}}부터',
  delete: '분쟁 삭제',
  confirmDelete: '“{{name}}” 분쟁을 삭제할까요?',
  deleteHelp: '이 분쟁의 소음 기록 {{events}}과 대응 경과도 모두 삭제됩니다.',
  switch: '분쟁 전환',
  edit: '{{name}} 수정',
  add: '새 분쟁 등록',
  none: '등록된 분쟁이 없습니다',
  noneHelp: '분쟁을 등록하면 소음을 기록할 수 있습니다.',
  create: '분쟁 등록하기',
  unselected: '선택된 분쟁이 없습니다',
  unselectedHelp: '소음을 기록하려면 분쟁을 선택하거나 새로 등록해 주세요.',
  choose: '분쟁 선택하기',
  closed: '종료된 분쟁입니다',
  closedHelp: '새 소음을 기록하려면 다시 열어 주세요.',
  reopen: '다시 열기',
  locked: '측정을 마친 뒤 분쟁과 데이터를 변경할 수 있습니다.',
};

export const settings: Translation<typeof en.settings> = {
  title: '설정',
  disputes: '분쟁',
  display: '화면',
  language: '언어',
  languages: { system: '시스템', en: 'English', ko: '한국어' },
  appearance: '화면 모드',
  appearances: { system: '시스템', light: '라이트', dark: '다크' },
  notice: '유의 사항',
  noticeHelp: '처음 안내 다시 보기',
  privacy: '이 기기에만 저장됩니다',
  privacyHelp:
    '직접 파일을 공유하지 않는 한 기록은 이 휴대전화를 벗어나지 않습니다. 계정, 서버, 광고, 분석 도구가 없습니다. 마이크는 소음 크기만 측정하며 녹음하지 않습니다.',
  version: '소음일지 {{version}}',
};

export const calibration: Translation<typeof en.calibration> = {
  title: '측정값 보정',
  current: 'dB 보정값: {{offset}}',
  offset: 'dB 보정값',
  help: '−20부터 +20까지 입력할 수 있습니다. 이후 측정에만 적용되며 보고서에 표시됩니다.',
  apply: '적용',
  applied: '보정값을 {{offset}} dB로 설정했습니다',
  start: '기준 소음계에 맞추기',
  stop: '측정 멈추기',
  how: '선풍기처럼 일정한 소리가 나는 곳에 휴대전화와 소음계를 나란히 두세요.',
  reference: '기준 소음계의 값 (dB)',
  set: '맞추기',
  capped: '차이가 20 dB을 넘어 보정값을 한도까지만 적용했습니다.',
  unavailable: '마이크를 사용할 수 없습니다. 시스템 설정에서 권한을 확인해 주세요.',
};
