export const action = {
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  back: 'Back',
  delete: 'Delete',
  discard: 'Discard',
  retry: 'Retry',
  keepEditing: 'Keep editing',
} as const;

export const state = {
  loading: 'Loading…',
  failed: 'Your records didn’t open',
  crashed: 'Something went wrong',
  crashedHelp: 'Your saved records are not affected.',
  resetSettings: 'Reset settings',
  gone: 'This record no longer exists',
  goneHelp: 'It may have been deleted.',
  unreadable: '{{count, number}} records can’t be read and are left out.',
  unreadable_one: '1 record can’t be read and is left out.',
  unreadableDisputes: '{{count, number}} disputes can’t be read. They have not been changed.',
  unreadableDisputes_one: '1 dispute can’t be read. It has not been changed.',
  leave: 'Discard your changes?',
  leaveHelp: 'What you entered has not been saved.',
  permanent: 'Deletion is permanent. There is no cloud copy.',
} as const;

export const faults = {
  storeUnreadable: 'The records on this phone couldn’t be read. Nothing was changed.',
  settingsDamaged: 'The app’s settings are damaged. Resetting them keeps all your records.',
  storeNewer:
    'These records are from a newer version of Noise Log. Update the app to open them. Nothing was changed.',
  storeWrite: 'Couldn’t save to this phone’s storage. Try again.',
  storeFull: 'Couldn’t save: the storage is full. Free some space and try again.',
  disputeGone: 'Couldn’t save: the dispute was deleted.',
  tooManySteps: 'A dispute holds at most {{steps}} steps. Delete one first.',
  printFailed: 'The PDF couldn’t be made. Check the free space, or choose a shorter period.',
  printTimeout: 'Making the PDF took too long. Try again, or choose a shorter period.',
  backupTooLarge:
    'Your records pass the 100 MB limit of a backup. Export and delete an old dispute first.',
  fileWrite: 'The file couldn’t be written or removed. Check the free space and try again.',
  fileRead: 'The file couldn’t be opened. Save it to this phone and choose it again.',
  shareFailed: 'The share sheet didn’t open. Try again.',
  copyFailed: 'Couldn’t copy to the clipboard. Try again.',
  cancelled: 'Cancelled.',
  unknown: 'That didn’t work. Try again.',
} as const;

export const invalid = {
  required: 'This can’t be empty.',
  tooLong: 'Use {{limit}} characters or fewer.',
  notDate: 'Choose a real date.',
  notNumber: 'Enter a number, such as 3.',
  offsetRange: 'Enter a number from −20 to +20.',
  levelRange: 'Enter a level from 0 to 120.',
  durationRange: 'The duration must be from 1 s to {{limit}}.',
  future: 'The start time can’t be in the future.',
  futureDate: 'The date can’t be in the future.',
  tooEarly: 'The earliest date is {{limit}}, 365 days before the dispute’s start.',
  periodOrder: 'The start date must be on or before the end date.',
  other: 'Check this value.',
} as const;
