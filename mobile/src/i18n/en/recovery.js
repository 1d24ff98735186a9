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
  fallbackProjectName: 'Recovered measurements',
  offerTitle: '“{{name}}” can be restored',
  offerMessage:
    'It is missing from the list, but its recovery copy of {{date}} is on this phone.',
  unrecorded: {
    title: 'Photos outside the ledger',
    message:
      'These were taken after the recovery copy was written, so they are in no export or backup. Share each one to keep it, and enter its values again from its blackboard.',
    share: 'Share',
    deleteTitle: 'Delete this photo?',
    deleteMessage: 'Unless you have shared it, this is the only copy.',
  },
  updateTitle: 'Update Sokuten',
  updateMessage:
    'Your records were saved by a newer version. They are unchanged, and will open after you update.',
  writeFailedTitle: 'Your last changes are not saved',
  writeFailedMessage: 'Keep Sokuten open and free some space on the phone.',
};
