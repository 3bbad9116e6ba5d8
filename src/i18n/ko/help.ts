import type { Translation } from '../catalogue';
import type * as en from '../en/help';

export const help: Translation<typeof en.help> = {
  title: '도움말',
  link: '이웃사이센터',
  linkHelp: '전화, 온라인 상담, 공식 측정 안내',
  operator: '{{operator}}에서 운영하는 층간소음 상담 기관입니다.',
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
    '이웃사이센터 담당자가 피해 세대를 방문해 검정받은 소음계로 측정합니다. 이 앱의 dB 값은 휴대전화 마이크로 얻은 것이고 계산 방식도 달라, 공식 결과와 비교할 수 없습니다.',
  usual: '일반적인 절차',
  stages: {
    office: {
      title: '관리사무소',
      text: '관리사무소가 있는 건물은 관리사무소가 먼저 중재하고, 그 뒤 이웃사이센터에 방문 상담을 신청합니다.',
    },
    center: { title: '상담', text: '이웃사이센터는 전화와 온라인으로 상담을 접수합니다.' },
    visit: {
      title: '방문 상담',
      text: '소음이 계속되면 상담사가 방문해 두 세대의 이야기를 들을 수 있습니다.',
    },
    measurement: {
      title: '소음 측정',
      text: '방문 상담 후 피해 세대가 측정을 신청할 수 있습니다. 신청할 때 층간소음 발생일지를 냅니다.',
    },
  },
  facts: {
    forms: {
      title: '이웃사이센터 서식에 적는 내용',
      text: '발생일지에는 성명, 서명, 연락처, 주소와 함께 발생일시, 소음유형, 지속시간 또는 횟수를 적습니다. 소음 측정 신청서에는 방문상담일, 방문상담 후 소음발생현황, 주소음원 및 유형, 소음발생 시간대를 적습니다. 두 가지 모두 보고서 탭에서 준비할 수 있습니다.',
    },
    scope: {
      title: '이웃사이센터가 다루지 않는 소음',
      text: '급배수 소음, 동물 소리, 공사 소음, 기계 진동은 일반적으로 상담 대상이 아닙니다.',
    },
    others: {
      title: '그 밖의 기관',
      text: '단지에 따라 층간소음관리위원회가 있습니다. 그다음 단계로는 공동주택관리 분쟁조정위원회나 환경분쟁조정위원회가 있습니다.',
    },
  },
  notAdvice:
    '일반적인 안내이며 조언이 아닙니다. 자세한 절차는 이웃사이센터에서 확인할 수 있습니다.',
};
