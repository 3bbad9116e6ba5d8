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
