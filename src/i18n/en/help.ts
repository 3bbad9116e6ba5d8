export const help = {
  title: 'Help',
  link: 'Mediation center',
  linkHelp: 'Call, online counseling, official measurement',
  operator: 'The national inter-floor noise mediation center, run by the {{operator}}.',
  hours: 'Weekdays {{opens}}–{{closes}}',
  call: 'Call',
  cannotCall: 'This device can’t make calls. Copy the number and call from a phone.',
  copyNumber: 'Copy number',
  numberCopied: 'Number copied',
  counseling: 'Online counseling',
  offline: "You're offline",
  offlineHelp: 'Connect to the internet to open the counseling page.',
  noBrowser: 'No browser opened the page. Its address is {{url}}',
  official: 'Official measurement',
  officialHelp:
    'The center’s staff measure in the affected home with a calibrated sound level meter. This app’s dB values come from a phone microphone and are computed differently, so they can’t be compared with official results.',
  usual: 'The usual steps',
  stages: {
    office: {
      title: 'Management office',
      text: 'Where a building has an office, the office mediates first. It then applies for the center’s visit.',
    },
    center: { title: 'Counseling', text: 'The center takes requests by phone and online.' },
    visit: {
      title: 'Visit',
      text: 'If the noise goes on, a counselor can visit and hear both households.',
    },
    measurement: {
      title: 'Measurement',
      text: 'After a visit, the affected household can apply for measurement. The application asks for a noise diary.',
    },
  },
  facts: {
    forms: {
      title: 'What the center’s forms ask',
      text: 'The diary asks for your name, signature, contact and address, then the time, type, and duration or count of each noise. The measurement application asks for the date of the visit, the noise since then, its main source and type, and its time of day. Report prepares both.',
    },
    scope: {
      title: 'Outside the center’s scope',
      text: 'Plumbing, animals, building work and machine vibration are generally not handled by the center.',
    },
    others: {
      title: 'Other bodies',
      text: 'A building may have its own inter-floor noise committee (층간소음관리위원회). After it come the housing management dispute committee (공동주택관리 분쟁조정위원회) or the environmental dispute committee (환경분쟁조정위원회).',
    },
  },
  notAdvice: 'This is general information, not advice. The center confirms what applies to you.',
} as const;
