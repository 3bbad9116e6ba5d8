export const notice = {
  title: 'Notice',
  tagline: 'One tap when you hear it. A clear report when you need it.',
  reference: {
    title: 'dB values are reference only',
    text: 'A phone microphone is not an official measurement or legal evidence. The mediation center offers official measurement.',
  },
  advice: {
    title: 'No legal or medical advice',
    text: 'This app keeps your records. For advice, ask a professional.',
  },
  defamation: {
    title: 'Don’t publish your records',
    text: 'Records are for your own complaint or mediation filing. Posting them publicly or giving them to third parties may be defamatory.',
  },
  accept: 'I understand',
} as const;

export const dispute = {
  createTitle: 'Create dispute',
  editTitle: 'Edit dispute',
  intro: 'A dispute keeps all records about one source of noise together.',
  name: 'Name',
  nameHint: 'e.g. Upstairs footsteps',
  nameHelp: 'Only you see this. It is never in a report.',
  source: 'Source description (optional)',
  sourceHint: 'e.g. unit above',
  sourceHelp: 'Shown in reports.',
  startDate: 'Start date',
  status: 'Status',
  statuses: { active: 'Active', closed: 'Closed' },
  statusHelp: 'A closed dispute can be viewed and reported, but takes no new events.',
  since: 'since {{date}}',
  delete: 'Delete dispute',
  confirmDelete: 'Delete this dispute?',
  deleteHelp: 'All its events and steps are deleted with it.',
  switch: 'Switch dispute',
  edit: 'Edit {{name}}',
  add: 'New dispute',
  none: 'No dispute yet',
  noneHelp: 'Create a dispute to start logging noise.',
  create: 'Create a dispute',
  unselected: 'No dispute selected',
  unselectedHelp: 'Choose a dispute, or create one, to log noise.',
  choose: 'Choose a dispute',
  closed: 'This dispute is closed',
  closedHelp: 'Reopen it to log new events.',
  reopen: 'Reopen',
  locked: 'Stop measuring to change disputes or data.',
} as const;

export const settings = {
  title: 'Settings',
  disputes: 'Disputes',
  display: 'Display',
  language: 'Language',
  languages: { system: 'System', en: 'English', ko: '한국어' },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  notice: 'Disclaimer',
  noticeHelp: 'Read the notice again',
  privacy: 'On this device only',
  privacyHelp:
    'Your records stay on this phone unless you share a file yourself. There is no account, server, advertising or analytics. The microphone only measures loudness; no sound is recorded.',
  version: 'Noise Log {{version}}',
} as const;

export const calibration = {
  title: 'Calibration',
  offset: 'dB offset',
  help: 'From −20 to +20. It applies to later measurements only, and reports show it.',
  apply: 'Apply',
  applied: 'Offset set to {{offset}} dB',
  start: 'Match a reference meter',
  stop: 'Stop reading',
  how: 'Put the phone beside the meter, in a steady sound such as a fan.',
  reference: 'Reference meter shows (dB)',
  set: 'Set offset',
  capped: 'The two differ by more than 20 dB, so the offset is at its limit.',
  unavailable: 'The microphone isn’t available. Check its permission in system settings.',
} as const;

export const wipe = {
  action: 'Delete all data',
  title: 'Delete all data?',
  help: 'Every dispute, event and setting on this phone is deleted. Files that you have already exported remain.',
  word: 'DELETE',
  prompt: 'Type {{word}} to confirm',
} as const;
