export default {
  overview: 'Overview',
  share: 'Share',
  transfer: 'Share / export to PC',
  filterLabel: 'Photos to show',
  filters: {
    all: 'All',
    failed: 'Failed',
    attention: 'Needs attention',
    attention_narrow: 'Attention',
  },
  warnings: {
    fileMissing: 'File missing',
    altered: 'Altered',
    outdated: 'Value changed',
  },
  tamperStates: {ok: 'Unaltered', altered: 'Altered', unknown: 'Unknown'},
  empty: {
    all: {
      title: 'No photos yet',
      message:
        'Photograph a point from its measurement sheet. The photo files itself here, by work type and item.',
    },
    failed: {
      title: 'No failed points',
      message: 'No photo shows a value outside its standard.',
    },
    attention: {
      title: 'Nothing needs attention',
      message:
        'A photo appears here when it is altered, its file is missing or its value changes.',
    },
  },
  menu: {
    label: 'Ledger actions',
    goToWorkType: 'Go to work type',
    checkAll: 'Check all',
    checkAllHint: 'Run the tamper check on every photo',
  },
  selection: {
    start: 'Select photos',
    title: '{{count}} selected',
    hint: 'Tap photos to export or delete',
    selectAll: 'Select all',
    selectAllOf: 'Select all of {{name}}',
    clear: 'Clear',
    clearOf: 'Clear {{name}}',
    export: 'Export',
  },
  deletion: {
    action: 'Delete photo',
    photoTitle: 'Delete this photo of {{label}}?',
    title_one: 'Delete {{count}} photo?',
    title_other: 'Delete {{count}} photos?',
    message: 'This cannot be undone. Measured values are kept.',
    lastPhotoMessage_one:
      '{{count}} point will have no photo left. This cannot be undone, and buried work cannot be photographed again.',
    lastPhotoMessage_other:
      '{{count}} points will have no photo left. This cannot be undone, and buried work cannot be photographed again.',
    progress: 'Deleting photos…',
  },
  check: {
    title: 'Tamper check',
    again: 'Check again',
    checking: 'Checking…',
    checkedAt: 'Checked {{time}}',
    incomplete: 'The check did not finish',
    progress: 'Checking photos…',
    photoPassed: 'This photo is unaltered',
    passed_one: 'The photo is unaltered',
    passed_other: 'All {{count}} photos are unaltered',
    failed_one: '{{count}} photo is altered or missing',
    failed_other: '{{count}} photos are altered or missing',
  },
  viewer: {
    photoOf: 'Photo of {{label}}',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    expand: 'Full screen',
    collapse: 'Show details',
    pan: {
      left: 'Look left',
      right: 'Look right',
      up: 'Look up',
      down: 'Look down',
    },
  },
  values: {
    standard: 'Standard {{standard}}',
    design: 'Design ({{unit}})',
    actual: 'Actual ({{unit}})',
    difference: 'Diff. ({{unit}})',
    current: 'Now {{value}}',
    currentStandard: 'Standard now {{standard}}',
  },
  location: {gnss: 'GPS', network: 'Network', none: 'No location recorded'},
  representative: {
    title: 'Representative photo',
    badge: 'Representative',
    hint: 'Marked as such in electronic delivery',
  },
  notices: {
    repair: 'Re-import',
    retake: 'Retake',
    fileMissing: {
      title: 'The photo’s file is missing',
      message: 'Re-import a copy that you shared earlier, or restore a backup.',
    },
    altered: {
      title: 'This photo has been altered',
      message:
        'The file changed after it was taken. An untouched copy repairs it.',
    },
    editedCopy: {
      title: 'This copy has been altered',
      message:
        'It was edited outside Sokuten. It does not replace the original or count as the point’s photo.',
    },
    outdated: {
      title: 'Value changed since photo',
      message: 'The blackboard shows the earlier value.',
      retakenMessage:
        'Another photo shows the current value, so no retake is needed.',
    },
  },
  reimport: {
    title: 'Re-import photo',
    hint: 'Check a shared copy, or repair a lost photo with it',
    photoHint: 'Compare a file with this photo',
    resultTitle: 'Re-import result',
    outcomes: {
      unaltered: {
        title: 'Unaltered',
        message:
          'The file is identical to the photo in the ledger. Nothing was added.',
      },
      repaired: {
        title: 'Repaired',
        message:
          'The file is the untouched original. It is back in the ledger.',
      },
      altered: {
        title: 'Altered',
        message:
          'The file differs from the photo as it was taken. It is filed beside the original, with a warning.',
      },
      unmatchedUnaltered: {
        title: 'Not in the ledger',
        message:
          'The file passes its own tamper check, but this phone has no record of it. Restore the project’s backup to bring it back.',
      },
      unmatchedAltered: {
        title: 'Altered, and not in the ledger',
        message:
          'The file was edited, and this phone has no record of it. Nothing was added.',
      },
      unknown: {
        title: 'Unknown',
        message:
          'The file has no Sokuten tamper data. If an editor removed it, open the photo in the ledger and re-import from there.',
      },
      unreadable: {
        title: 'Not a complete JPEG',
        message: 'The file is cut short or of another kind. Copy it again.',
      },
      tooLarge: {
        title: 'Too large',
        message: 'The file is far larger than any photo that Sokuten takes.',
      },
    },
  },
  album: {
    title: 'Photo album',
    layout: 'A4 with a cover, three photos a page',
    limits:
      'Each PDF holds up to {{photoCount}} reduced copies. A station photo is printed under each of its items.',
    workType: 'Work type',
    fileCount_one: '{{count}} PDF',
    fileCount_other: '{{count}} PDFs',
    create: 'Create PDF',
    progress: 'Creating the album…',
    readyTitle: 'The album is ready',
    readyMessage: 'Share each PDF to print it or send it to the office.',
    warningTitle_one: '{{count}} photo is printed with a warning',
    warningTitle_other: '{{count}} photos are printed with a warning',
    warningMessage:
      'See “Needs attention” in the photo ledger before you submit the album.',
    emptyMessage: 'Each work type gets an album once it has a photo.',
    lockedTitle: 'An album for each work type',
    lockedMessage:
      'Three photos a page with their values and sketch, as a PDF ready to print.',
  },
};
