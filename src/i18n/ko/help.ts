import type { Translation } from '../catalogue';
import type * as en from '../en/help';

export const help: Translation<typeof en.help> = {
  title: '도움말',
  link: '이웃사이센터',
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
