import type { Translation } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Translation<typeof english> = {
  yes: '예',
  refusal: {
    tooLarge: '백업 파일의 최대 크기인 {{max}}MB를 넘는 파일입니다.',
    empty: '빈 파일입니다. 백업 파일을 이 휴대전화로 다시 옮겨 주세요.',
    encoding: 'UTF-8이 아닌 인코딩으로 저장된 파일입니다. 원본 백업 파일을 사용해 주세요.',
    cutOff: '백업 파일이 중간에 잘렸거나 손상되었습니다. 파일을 다시 옮겨 주세요.',
    foreign: '소음일지 백업 파일이 아닙니다. 이 앱에서 만든 UTF-8 JSON 파일을 선택해 주세요.',
    newer: '더 새로운 버전에서 만든 백업입니다. 앱을 업데이트한 뒤 복원해 주세요.',
    invalid: '{{place}}의 “{{field}}” 항목이 올바르지 않습니다. {{why}}.',
  },
  place: {
    disputes: '{{number, number}}번째 분쟁',
    events: '{{number, number}}번째 소음 기록',
    steps: '{{number, number}}번째 조치',
    file: '백업 파일',
    whole: '전체',
  },
  flaw: {
    required: '값이 없습니다',
    tooLong: '{{max}}자를 넘습니다',
    notDate: '2026-03-02 형식의 실제 날짜가 아닙니다',
    notTimestamp: '2026-03-02T22:30:00+09:00 형식의 실제 시각이 아닙니다',
    measuredDuration: '직접 입력한 기록만 300초를 넘을 수 있습니다',
    levelWithoutMeasurement: '측정하지 않은 기록에 dB 값이 있습니다',
    unknownDispute: '파일에 없는 분쟁을 가리킵니다',
    tooBig: '최댓값({{limit}})을 넘습니다',
    tooSmall: '최솟값({{limit}})보다 작습니다',
    notOneOf: '허용되는 값({{values}})이 아닙니다',
    wrongKind: '값의 형식이 맞지 않습니다',
  },
};
