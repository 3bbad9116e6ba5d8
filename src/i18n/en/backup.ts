export const backup = {
  title: 'Backup',
  help: 'There is no cloud copy. To move to a new phone, or in case this one is lost, keep a backup file somewhere else.',
  readable: 'Anyone who has the file can read it.',
  save: 'Save a backup',
  never: 'No backup made yet',
  last: 'Last backup made {{at}}',
  newer: '{{count, number}} records are newer',
  newer_one: '1 record is newer',
  check: 'The backup exists only where you saved or sent it.',
  notKept: 'I didn’t save it',
  noneNewer: 'No records are newer',
} as const;

export const restore = {
  action: 'Restore from backup',
  offer: 'Moving from another phone?',
  checking: 'Checking the backup…',
  working: 'Restoring…',
  review: 'Restore this backup?',
  from: 'Made {{at}}. Nothing on this phone is deleted; where both have a record, the later change is kept.',
  nothing: 'This phone already has every record in this backup.',
  kinds: { disputes: 'Disputes', events: 'Events', steps: 'Steps' },
  tally: '{{added, number}} to add, {{updated, number}} to update',
  confirm: 'Restore',
  done: 'Backup restored',
  refused: 'This file can’t be restored',
  unchanged: 'Nothing on this phone was changed.',
  stopped: 'The restore didn’t finish',
  runAgain: 'Nothing was lost. Restore the same file again to finish.',
} as const;

export const wipe = {
  action: 'Delete all data',
  title: 'Delete all data?',
  help: 'Every dispute, event and setting on this phone is deleted. Files that you have already exported remain.',
  word: 'DELETE',
  prompt: 'Type {{word}} to confirm',
} as const;
