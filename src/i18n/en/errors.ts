export const errors = {
  storeUnreadable: 'The records on this phone couldn’t be read. Nothing was changed.',
  settingsDamaged: 'The app’s settings can’t be read. Resetting them keeps all your records.',
  storeNewer:
    'These records are from a newer version of Noise Log. Update the app to open them. Nothing was changed.',
  storeWrite: 'Couldn’t save to this phone’s storage. Try again.',
  storeFull: 'Couldn’t save: the storage is full. Free some space and try again.',
  wipeUnfinished:
    'Some of your data is still on this phone. The app will finish deleting it the next time it opens.',
  wipeFailed: 'Couldn’t delete everything. Some of your data is still on this phone. Try again.',
  disputeGone: 'Couldn’t save: the dispute was deleted.',
  tooManySteps: 'A dispute holds at most {{steps}} steps. Delete one first.',
  printFailed: 'The PDF couldn’t be made. Check the free space, or choose a shorter period.',
  printTimeout: 'Making the PDF took too long. Try again, or choose a shorter period.',
  backupTooLarge:
    'Your records pass the 50 MB limit of a backup. Export and delete an old dispute first.',
  fileWrite: 'The file couldn’t be written or removed. Check the free space and try again.',
  fileRead: 'The file couldn’t be opened. Save it to this phone and choose it again.',
  shareFailed: 'The share sheet didn’t open. Try again.',
  copyFailed: 'Couldn’t copy to the clipboard. Try again.',
  cancelled: 'Cancelled.',
  unknown: 'That didn’t work. Try again.',
} as const;
