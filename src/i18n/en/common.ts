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
