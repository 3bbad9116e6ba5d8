import type { NoiseType } from '@/domain/event';
import type { Language } from '@/domain/settings';
import type { StepKind } from '@/domain/step';

interface SampleText {
  name: string;
  source: string;
  memos: Record<NoiseType, string[]>;
  steps: [StepKind, string][];
}

export const SAMPLE_TEXT: Record<Language, SampleText> = {
  en: {
    name: 'Upstairs, since autumn',
    source: 'Unit above (1203)',
    memos: {
      footsteps: [
        'Running from the living room to the bedroom and back',
        'Heavy heel steps over the bed',
        'Jumping. The ceiling light rattled and it started again each time I was nearly asleep.',
      ],
      impact: ['Something heavy dropped', 'Three loud thuds', 'A ball bouncing', 'Door slammed'],
      furniture: ['Chairs dragged in the kitchen', 'Long scrape, like a table being moved'],
      voices: ['Shouting, heard in the bathroom', 'Guests talking loudly'],
      music_tv: ['Bass through the ceiling', 'TV audible with earplugs in'],
      appliance: ['Washing machine spinning', 'Vacuum cleaner knocking against the wall'],
      pet: ['Dog barking', 'Claws running across the floor'],
      other: ['Rolling sound, maybe exercise equipment'],
    },
    steps: [
      ['office', 'They will put a notice in the lift.'],
      ['center', 'Phone counseling. Asked to keep a diary.'],
      ['visit', 'Counselor visited both units.'],
    ],
  },
  ko: {
    name: '가을부터 윗집 소음',
    source: '위층 세대 (1203호)',
    memos: {
      footsteps: [
        '거실에서 안방까지 계속 뛰어다님',
        '침대 바로 위에서 쿵쿵 걷는 소리',
        '뛰어내리는 소리에 전등이 흔들림. 잠들 만하면 다시 시작되어 한참을 깨어 있었음.',
      ],
      impact: ['무거운 물건 떨어뜨림', '쿵 소리 세 번', '공 튀기는 소리', '문을 세게 닫음'],
      furniture: ['주방에서 의자 끄는 소리', '식탁을 옮기는 듯 길게 끌림'],
      voices: ['고함 소리가 욕실까지 들림', '손님들이 크게 떠듦'],
      music_tv: ['천장으로 저음이 울림', '귀마개를 해도 TV 소리가 들림'],
      appliance: ['세탁기 탈수 진동', '청소기가 벽에 부딪히는 소리'],
      pet: ['개 짖는 소리', '바닥을 긁으며 뛰는 소리'],
      other: ['운동기구 같은 것이 구르는 소리'],
    },
    steps: [
      ['office', '승강기에 안내문을 붙이기로 함'],
      ['center', '전화 상담. 발생일지 작성 안내받음'],
      ['visit', '상담사가 두 세대 모두 방문'],
    ],
  },
};
