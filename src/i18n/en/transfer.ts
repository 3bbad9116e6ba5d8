/** Backups, restores and exports. */
export const transfer = {
  yes: 'yes',
  refusal: {
    tooLarge: 'This file is larger than {{max}} MB, the limit for a backup.',
    empty: 'This file is empty. Copy the backup to this phone again.',
    encoding: 'This file was saved in an encoding other than UTF-8. Use the original backup.',
    cutOff: 'This backup is cut off or damaged. Copy it to this phone again.',
    foreign: 'This is not a Noise Log backup. A backup is a UTF-8 JSON file made by this app.',
    newer: 'This backup is from a newer version of Noise Log. Update the app to restore it.',
    invalid: '{{place}} is invalid: “{{field}}” {{why}}.',
  },
  place: {
    disputes: 'Dispute {{number, number}}',
    events: 'Event {{number, number}}',
    steps: 'Step {{number, number}}',
    file: 'The backup',
    whole: 'the record',
  },
  flaw: {
    required: 'is missing',
    tooLong: 'is longer than {{max}} characters',
    notDate: 'is not a real date written like 2026-03-02',
    notTimestamp: 'is not a real time written like 2026-03-02T22:30:00+09:00',
    measuredDuration: 'is over 300 seconds, which only a manual event can be',
    levelWithoutMeasurement: 'or “avgDb” has a level, but the event was not measured',
    unknownDispute: 'names a dispute that is not in the file',
    tooBig: 'is over the limit of {{limit}}',
    tooSmall: 'is under the minimum of {{limit}}',
    notOneOf: 'is not one of: {{values}}',
    wrongKind: 'holds the wrong kind of value',
  },
} as const;
