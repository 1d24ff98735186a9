export default {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading…',
  moreActions: 'More actions',
  openSettings: 'Open settings',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  yesterday: 'yesterday',
  progressCount: '{{completedCount}} of {{totalCount}}',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  dateFormats: {
    date: 'D MMM YYYY',
    dateTime: 'D MMM YYYY, HH:mm',
    monthAndDay: 'D MMM',
  },
  projectTabs: {
    Measure: 'Measure',
    Ledger: 'Photo ledger',
    Report: 'Report',
    Export: 'Export CSV',
    ProjectSettings: 'Settings',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered on this screen has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  validation: {
    required: 'Fill in this field.',
    tooLong: 'Use {{limit}} characters or fewer.',
  },
  errors: {
    unexpected:
      'Something went wrong. Try again, and check the phone’s free space.',
    storageWriteFailed:
      'Could not save. Free some space on the phone and try again.',
    pointLimitExceeded:
      '“{{name}}” can hold {{limit}} points. Continue in another item.',
    itemTooLarge:
      '“{{name}}” is full. Delete photos that you do not need, or continue in another item.',
    storeTooLarge:
      'This phone holds too many projects. Back up and delete a finished one first.',
  },
};
