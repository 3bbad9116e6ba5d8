export const record = {
  title: 'Record',
  start: 'Start measuring',
  stop: 'Stop',
  heard: 'Just heard it',
  hint: 'Tap the button when you hear noise',
  today: 'Today: {{count, number}}',
  measuring: 'Measuring',
  listening: 'Listening…',
  timingOnly: 'Timing only, no loudness',
  logged: 'Logged at {{time}}',
  undo: 'Undo',
  addDetails: 'Add details',
  offer:
    'The microphone only measures loudness; no sound is recorded. Allow it now, so the question doesn’t come mid-noise.',
  allow: 'Allow microphone',
  notNow: 'Not now',
  denied:
    'Microphone access is off, so loudness will not be captured. Time and duration are still logged.',
  openSettings: 'Open system settings',
  microphoneFailed:
    'The microphone didn’t start, so loudness will not be captured. Another app may be using it.',
  parked: 'Your memo from {{time}} is too long. Only its start is saved so far.',
  review: 'Review',
} as const;

export const sheet = {
  saved: 'Noise logged',
  limit: 'Logged, 5-minute limit',
  failed: 'Not saved yet',
  skip: 'Skip',
  keepMeasuring: 'Keep measuring',
  discardEvent: 'Discard this event?',
  discardEventHelp: 'It has not been saved, and can’t be brought back.',
} as const;

export const details = {
  type: 'Type',
  memo: 'Memo',
  memoHint: 'What you heard, and where',
} as const;

export const timeline = {
  title: 'Timeline',
  empty: 'No records yet — tap the button on Record when you hear noise.',
  emptyTitle: 'A quiet timeline',
  toRecord: 'Go to Record',
  add: 'Add a past event',
  max: 'max {{level}} dB (reference)',
  levels: 'Peak {{peak}} · avg {{avg}} dB (reference)',
  manual: 'Manual entry, not measured',
  noMic: 'No microphone, not measured',
  stopSelecting: 'End selection',
  search: 'Search memos',
  filters: 'Filters',
  night: 'Night',
  untyped: 'No type yet',
  matches: '{{count, number}} matches',
  matches_one: '1 match',
  noMatch: 'No matching events',
  noMatchHelp: 'Try other words, or fewer filters.',
  clear: 'Clear filters',
  jump: 'Jump to a date',
  jumpHelp: 'A date with no records opens the closest one before it.',
  go: 'Go',
  select: 'Select events',
  selected: '{{count, number}} selected',
  selectAll: 'Select all',
  setType: 'Set type',
  typeFor: 'Type for {{count, number}} events',
  typeFor_one: 'Type for 1 event',
  replacesType: '{{count, number}} of them have a type already, which this replaces.',
  replacesType_one: '1 of them has a type already, which this replaces.',
} as const;

export const event = {
  title: 'Event',
  newTitle: 'Past event',
  date: 'Date',
  time: 'Start time',
  duration: 'Duration',
  hours: 'Hours',
  minutes: 'Minutes',
  seconds: 'Seconds',
  peak: 'Peak dB (reference)',
  avg: 'Average dB (reference)',
  marks: 'Marks shown in reports',
  editNote: 'Changing the start time or duration marks this event as edited.',
  delete: 'Delete event',
  confirmDelete: 'Delete this event?',
} as const;

export const steps = {
  title: 'Steps taken',
  empty: 'No steps yet',
  help: 'Note when you told the office, called the center or had a visit. The center’s forms ask for these dates.',
  add: 'Add a step',
  one: 'Step',
  kind: 'What happened',
  note: 'Note',
  noteHint: 'Who you spoke to, and what was agreed',
  delete: 'Delete step',
  confirmDelete: 'Delete this step?',
} as const;
