export default {
  title: 'Your records could not be opened',
  message: 'Nothing has been changed or deleted.',
  restartTitle: 'First, restart Sokuten',
  restartMessage:
    'Swipe it away in the app switcher and open it again. This usually solves it.',
  restoreTitle: 'If you see this again',
  restoreMessage:
    'Sokuten keeps everything that it can still read, and takes the rest from each project’s recovery copy. Photos are not touched.',
  restore: 'Restore from recovery copies',
  confirmTitle: 'Restore from recovery copies?',
  confirmMessage:
    'A recovery copy dates from the last time you left the project or the app. Check the values that you entered after that.',
  confirm: 'Restore',
  offerTitle: '“{{name}}” can be restored',
  offerMessage:
    'It is missing from the list, but its recovery copy of {{date}} is on this phone.',
  updateTitle: 'Update Sokuten',
  updateMessage:
    'Your records were saved by a newer version. They are unchanged, and will open after you update.',
  writeFailedTitle: 'Your last changes are not saved',
  writeFailedMessage: 'Keep Sokuten open and free some space on the phone.',
};
