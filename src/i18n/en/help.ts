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
      text: 'Residents first tell the building’s office, which contacts the other household.',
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
  notAdvice: 'This is general information, not advice. The center confirms what applies to you.',
} as const;
