export default {
  tabs: {csv: 'CSV', transfer: 'Send to PC', history: 'History'},
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  archives: {
    share: 'Share',
    shared: 'Shared',
    shareFile: 'Share {{fileName}}',
    sharePart: 'Share part {{partNumber}} of {{partCount}}',
  },
  csv: {
    changeProject: 'Change project',
    selectAll: 'Select all',
    selectAllOf: 'Select all of {{name}}',
    clear: 'Clear',
    clearOf: 'Clear {{name}}',
    wholeProject: 'Whole project',
    nothingSelected: 'Choose at least one item.',
    export: 'Export CSV',
    emptyTitle: 'Nothing to export yet',
    emptyMessage:
      'Each point becomes one row, ready to paste into a spreadsheet. Add points first.',
  },
  contents: {
    photos: 'Photos',
    points: 'Points',
    size: 'Size',
    altered_one: '{{count}} photo is altered',
    altered_other: '{{count}} photos are altered',
    alteredMessage: 'Altered photos are included and stay marked.',
    missing_one: '{{count}} photo file is missing',
    missing_other: '{{count}} photo files are missing',
    missingMessage: 'Only the blackboard values are included.',
  },
  progress: {
    preparing: 'Preparing…',
    verifying: 'Checking photos…',
    packing: 'Packing photos…',
    uploading: 'Uploading…',
    confirming: 'Waiting for Sokuten Office…',
    restoring: 'Restoring…',
    keepOpen: 'Keep Sokuten open until this is done.',
    keepOpenForPart:
      'File {{partNumber}} of {{partCount}}. Keep Sokuten open until this is done.',
  },
  transfer: {
    title: 'Share / export to PC',
    lockedMessage:
      'With a license, you can send photos, values and blackboards to the PC ledger, sorted by work type.',
    contents: 'What is sent',
    destination: 'Send with',
    office: 'Sokuten Office',
    officeHint: 'Goes straight into the PC ledger. Needs a connection.',
    share: 'Zip file',
    shareHint: 'Share it to a cloud drive, mail or a nearby PC.',
    upload: 'Upload to Sokuten Office',
    signIn: 'Sign in to upload',
    linkKey: 'Link the key to your account',
    failedTitle: 'Not sent. Everything is still on this phone.',
    createZip: 'Create zip file',
    readyTitle: 'Ready to share',
    readyMessage_one: 'Add this file to Sokuten Office on the PC.',
    readyMessage_other: 'Share all {{count}} parts, one after another.',
    sentTitle: 'Sent to Sokuten Office',
    sentMessage: 'Open this address on the PC and sign in.',
  },
  uploadNotice: {
    title: 'Who can see this transfer',
    message:
      'You, and every account that holds your license key, can see its photos, values and locations in Sokuten Office. Only you can delete it.',
    confirm: 'Upload',
  },
  otherExports: {
    title: 'Other exports',
    album: 'Photo album',
    albumHint: 'A PDF per work type, three photos a page',
    delivery: 'Electronic delivery',
    deliveryHint: 'The PHOTO folder for the client',
  },
  history: {
    emptyTitle: 'No exports yet',
    emptyMessage:
      'Each CSV and each transfer to the PC is listed here. One that fails can be retried.',
    csv: 'CSV',
    office: 'Sokuten Office',
    share: 'Zip file',
    pending: 'In progress',
    done: 'Done',
    failed: 'Failed',
    canceled: 'Canceled',
    retryJob: 'Retry {{title}}',
  },
  backup: {
    title: 'Back up project',
    never: 'Not backed up yet',
    last: 'Last backed up {{date}}',
    neverMessage:
      'If this phone is lost or broken, its photos and values are lost with it.',
    outdatedMessage: 'The project has changed since then.',
    outdatedSummary:
      'Last backed up {{date}}. The project has changed since then.',
    currentMessage: 'No values or photos have changed since then.',
    contents: 'What is saved',
    steps: {
      create: 'Create the backup',
      createHint:
        'Every value, photo, sketch and blackboard. No account or license is needed.',
      save: 'Save it off this phone',
      saveHint:
        'Share each file to a cloud drive or a PC. “Restore project” on the project list brings it back.',
      confirm: 'Confirm that it arrived',
      confirmHint: 'Sokuten cannot see where the file went. Check there first.',
    },
    create: 'Create backup',
    confirm: 'I saved the backup',
    fileNameSuffix: 'backup',
    confirmed: 'Project backed up',
  },
  restore: {
    title: 'Restore project',
    introTitle: 'Restore from a backup',
    introMessage:
      'Choose its zip file, or all its parts. Only what this phone lacks is added, and nothing is overwritten.',
    choose: 'Choose backup files',
    chooseMore: 'More files',
    open: 'Open project',
    restored: 'Restored',
    partlyRestored: 'Partly restored',
    unchanged: 'Already on this phone',
    added: 'Added to this phone',
    addedItems: 'Items',
    missingParts_one:
      'Part {{partNumbers}} of {{partCount}} is still to be restored',
    missingParts_other:
      'Parts {{partNumbers}} of {{partCount}} are still to be restored',
    partSeparator: ', ',
    missingPartsMessage:
      'Each part holds its own photos. Restore them in any order, and skip any that you restored earlier.',
    alteredMessage: 'The photo ledger shows which, under “Needs attention”.',
    failedFile: '{{fileName}} was not restored',
    differences_one: '{{count}} value differs from the backup',
    differences_other: '{{count}} values differ from the backup',
    differencesMessage: 'The values on this phone were kept.',
    backupValue: 'Backup {{value}}',
    fields: {
      designValue: 'Design',
      actualValue: 'Actual',
      standardMin: 'Standard minimum',
      standardMax: 'Standard maximum',
    },
  },
  errors: {
    exportInterrupted: 'The export stopped before it was finished.',
    exportSelectionDeleted:
      'What you chose for this export has been deleted. Start a new export.',
    freeSpaceInsufficient:
      'The phone is nearly full. Free {{missingMegabytes}} MB and try again. Restarting Sokuten clears earlier exports.',
    packageDamaged:
      'The file is damaged or incomplete. Copy or download it again.',
    packageForeign:
      'This is not a Sokuten file. Choose the zip that Sokuten made, without unpacking it.',
    packageTooLarge: 'The file is larger than Sokuten accepts.',
    packageVersionUnsupported:
      'The file comes from a newer version of Sokuten. Update and try again.',
    restoreUnitConflict:
      '“{{itemName}}” has another unit in the backup. Change its unit back, or delete the item, and try again.',
    storageQuotaExceeded:
      'Your space in Sokuten Office is full. Delete old transfers there and try again.',
    transferConflict:
      'Sokuten Office has a newer copy of this transfer. Check the date and time on the phone.',
    transferIncomplete:
      'Sokuten Office no longer has the earlier parts. Retry to send them all.',
  },
};
