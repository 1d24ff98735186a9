export default {
  title: 'Electronic delivery',
  locked: {
    title: 'Photo data for your client',
    message:
      'Checks your photos and builds the PHOTO folder, with PHOTO.XML and the sketches.',
  },
  empty: {
    title: 'No photos to deliver',
    message: 'Photograph your points in a CALS size, then come back here.',
  },
  verificationFailed: 'The check did not finish',
  summary: {
    included: 'To deliver',
    excluded: 'Left out',
    representative: 'Representative',
  },
  passed: {
    title: 'No problems found',
    message:
      'Every photo is unaltered, in a CALS size and up to date, and its text is allowed.',
  },
  truncated: {
    title_one: 'The text of {{count}} photo is shortened',
    title_other: 'The text of {{count}} photos is shortened',
    message:
      'A field of PHOTO.XML ends at 127 full-width characters. The blackboard keeps the full text.',
  },
  problems: {
    fileMissing: {
      title: 'File missing',
      message: 'Open the photo and re-import a copy, or restore a backup.',
    },
    altered: {
      title: 'Altered',
      message:
        'An edited photo cannot be delivered. Re-importing an untouched copy repairs it.',
    },
    forbiddenCharacters: {
      title: 'Characters not allowed',
      message:
        'The standard forbids these characters. Replace each one to deliver its photos.',
    },
    standardSize: {
      title: 'Standard size',
      message: 'Delivery takes 1 to 3 MP. Retake in a CALS size if you can.',
    },
    outdated: {
      title: 'Value changed since photo',
      message:
        'The blackboard no longer matches the report form. Retake if you can.',
    },
  },
  excludedCount: '{{count}} left out',
  acceptedCount: '{{count}} accepted',
  accept: 'Deliver anyway',
  acceptHint: 'Only if the client has agreed',
  hasSubstitute: 'Another photo of this point is delivered',
  retake: 'Retake',
  open: 'Open',
  showAll: 'Show all {{photoCount}}',
  fields: {
    constructionType: 'Work type',
    middleClassification: 'Category (種別)',
    smallClassification: 'Subcategory (細別)',
    shootingSpot: 'Point',
    title: 'Photo title',
    controlValues: 'Values',
    contractorRemarks: 'Blackboard text',
    sketchTitle: 'Sketch name',
  },
  replacement: {
    title: 'Replace {{character}}',
    scope: 'In PHOTO.XML only. The photos are not changed.',
    label: 'Write it as',
    hint: 'Leave this empty to drop the character.',
    notAllowed: 'This is not allowed either. Use a common kanji or kana.',
    action: 'Replace',
    change: 'Change',
    inUse: '{{character}} is written as {{replacement}}',
    dropped: '{{character}} is dropped',
  },
  media: {
    title: 'Disc',
    cd: 'CD-R',
    dvd: 'DVD-R',
    hint: 'A larger delivery is split by medium number, into one zip file for each disc.',
  },
  standard: {
    title: 'Follows MLIT’s photo standard of March 2023',
    message:
      'Run the client’s checker before you submit. Sokuten’s tamper check is not J-COMSIA certified, so the client must agree to it.',
  },
  export_one: 'Export {{count}} photo',
  export_other: 'Export {{count}} photos',
  progress: 'Building the PHOTO folder…',
  ready: {
    title: 'The PHOTO folder is ready',
    oneMedium:
      'Unzip the file on a PC and add the PHOTO folder to the rest of the delivery.',
    severalMedia:
      'Each file is one disc, in medium number order. Unzip it on a PC and add its PHOTO folder to that disc.',
  },
  errors: {
    deliveryPhotoChanged:
      'A photo’s file changed after the check. See the list above, then export again.',
  },
};
