export default {
  closeCamera: 'Close camera',
  takePhoto: 'Take photo',
  lastPhoto: 'Last photo',
  zoom: 'Zoom: {{zoom}}',
  flash: {
    off: 'Flash: off',
    auto: 'Flash: automatic',
    on: 'Flash: on',
    torch: 'Flash: torch',
  },
  flashBadges: {auto: 'Auto'},
  timer: {
    off: 'Self-timer: off',
    on: 'Self-timer: {{seconds}} seconds',
    badge: '{{seconds}} s',
    stop: 'Stop self-timer',
  },
  orientation: {
    landscape: 'Shoot in landscape',
    portrait: 'Shoot in portrait',
    refused: 'Turn the device to change the orientation.',
  },
  subject: {
    overview: 'Overview',
    previous: 'Previous point',
    next: 'Next point',
    position: '{{number}} of {{total}}',
  },
  problems: {
    denied: {
      title: 'Allow the camera',
      message:
        'Sokuten needs the camera to take site photos. Allow it in the phone’s settings, then come back. Your values are saved.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
  resolution: {
    title: 'Photo size',
    label: 'Photo size: {{name}}',
    megapixels: '{{nominalMegapixels}} MP',
    names: {
      cals: 'CALS {{nominalMegapixels}} MP',
      standard: 'Standard {{nominalMegapixels}} MP',
    },
    uses: {cals: 'For electronic delivery', standard: 'For your own records'},
    unsuitable: 'Not suitable for electronic submission',
  },
  location: {
    title: 'Location',
    switchTitle: 'Record location',
    switchSubtitle: 'Writes latitude and longitude into each photo.',
    states: {
      off: 'GPS off',
      searching: 'Searching',
      unavailable: 'No GPS',
      fixed: 'GPS on',
    },
    accuracy: 'GPS ±{{accuracy}} m',
    compactAccuracy: '±{{accuracy}} m',
    denied: {
      title: 'Location permission was denied',
      message: 'Photos are saved without a location.',
    },
    unavailable: {
      title: 'Location is unavailable',
      message:
        'In the phone’s settings, turn location on and allow it for Sokuten.',
    },
  },
  board: {
    label: 'Blackboard',
    hint: 'Correct its values or text',
    tools: 'Blackboard tools',
    corner: 'Corner',
    cornerLabel: 'Move to next corner',
    smaller: 'Smaller',
    larger: 'Larger',
    lock: 'Lock',
    unlock: 'Unlock',
    hide: 'Hide',
    show: 'Show',
    values: 'Values',
    template: 'Template',
    loadFailed: 'The blackboard did not load.',
    hidden: 'The blackboard is hidden.',
    unsupportedCharacters:
      'The blackboard cannot show {{characters}}. Change the text first.',
    unsupportedDiameter:
      'The blackboard cannot show {{characters}}. Write a diameter with φ.',
    customLocked:
      'Your custom blackboard needs a license. A built-in one is shown.',
  },
  entry: {
    actualValue: 'Actual value',
    text: 'Blackboard text',
    design: 'Design {{value}}',
    nothingToEnter:
      'This blackboard has nothing to type. Choose a template with notes to add text.',
  },
  review: {
    photo: 'Photo to save',
    retake: 'Retake',
    rotate: 'Rotate',
    saveAndContinue: 'Save and take another',
    saveWithoutLocation: 'Save without location',
    locating: 'Finding the location…',
    noFix: 'No location found',
    locationOff: 'Location is off',
    recovered: 'This earlier photo is not saved yet.',
    pointDeleted:
      'This photo’s point was deleted. Save keeps it with the item’s overview photos.',
    postpone: 'Keep for later',
    postponed: {
      title: 'The photo is kept, but not saved',
      message: 'It will be shown again the next time you open the camera.',
    },
    discard: 'Discard',
    discardTitle: 'Discard the photo of {{subject}}?',
    discardMessage: 'It has not been saved.',
    keep: 'Keep photo',
    notSaved: 'The photo is not saved yet',
    saved: 'Photo of {{subject}} saved',
    savedWithoutLocation: 'Saved without a location: none was found in time.',
  },
  unsaved: {
    title: 'The photo of {{subject}} is not saved yet',
    message:
      'It is still on this phone. Save it to add it to the photo ledger.',
    itemDeleted:
      'Its item is no longer on this phone. Share the photo to keep a copy, or restore a backup to save it.',
    share: 'Share',
    later: 'Later',
    open: 'Open photo',
  },
  errors: {
    captureFailed:
      'No photo was taken. Check the free space on the phone and take it again.',
  },
};
