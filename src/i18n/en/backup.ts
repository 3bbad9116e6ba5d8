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
  kept: 'I saved it',
  notKept: 'I didn’t save it',
  noneNewer: 'No records are newer',
  reminder: 'Some records are in no backup',
  incomplete: 'This backup will be incomplete',
  gaps: {
    records: '{{count, number}} records can’t be read and will be left out.',
    records_one: '1 record can’t be read and will be left out.',
    disputes:
      '{{count, number}} disputes can’t be read and will be left out, with all their records.',
    disputes_one: '1 dispute can’t be read and will be left out, with all its records.',
    salvaged: '{{count, number}} disputes were damaged and may lack some records.',
    salvaged_one: '1 dispute was damaged and may lack some records.',
  },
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
  bringBack: 'Bring back {{count, number}} deleted records',
  bringBack_one: 'Bring back 1 deleted record',
  bringBackHelp: 'What you deleted or cleared on this phone stays gone unless you tick this.',
  rebuilds:
    '“{{name}}” can’t be read on this phone. Restoring rebuilds it, and may lose its latest records if the backup lacks them. Try restarting the phone first.',
  confirm: 'Restore',
  done: 'Backup restored',
  switchHelp: 'The records are in “{{name}}”, which is not the selected dispute.',
  switch: 'Switch to it',
  stay: 'Not now',
  refused: 'This file can’t be restored',
  unchanged: 'Nothing on this phone was changed.',
  stopped: 'The restore didn’t finish',
  runAgain: 'Nothing was lost. Restore the same file again to finish.',
  unfinished:
    'The restore didn’t finish, so records may be missing. Restore the backup of {{at}} again.',
  salvaged:
    '“{{name}}” was damaged, and some of its records may be missing. Restore a backup to get them back.',
  salvagedName: 'Recovered records',
  openSettings: 'Go to Backup',
  dismiss: 'Go on without them',
} as const;

export const wipe = {
  action: 'Delete all data',
  title: 'Delete all data?',
  help: 'Every dispute, event and setting on this phone is deleted. Files that you have already exported remain.',
  word: 'DELETE',
  prompt: 'Type {{word}} to confirm',
  unfinished: 'Deleting didn’t finish',
} as const;
