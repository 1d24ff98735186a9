export default {
  title: 'Sketch',
  fromLibrary: 'From library',
  sketchCamera: 'Sketch camera',
  search: 'Search {{sketchCount}} sketches',
  searchWithoutPack: 'Search sketches',
  category: 'Category',
  all: 'All',
  userSketches: 'My sketches',
  categories: 'Categories',
  showCategories: 'Show all categories',
  sketchCount_one: '{{count}} sketch',
  sketchCount_other: '{{count}} sketches',
  attached: 'On this item',
  detach: 'Remove',
  detached: 'Sketch removed from this item',
  use: 'Use this sketch',
  measuredItems: 'Measured items',
  name: 'Sketch name',
  defaultName: 'Sketch {{dateTime}}',
  rename: 'Rename',
  locked: {
    title: '{{sketchCount}} reference sketches',
    message: 'Free with an account. They work offline once downloaded.',
    action: 'Register to use',
    label: '{{title}}, locked',
  },
  download: {
    label: 'Downloading sketches',
    progress: 'Downloading sketches… {{downloadPercent}}%',
    failed: 'The sketches were not downloaded',
  },
  noMatch: {
    title: 'No sketch found',
    message:
      'Try a shorter word in Japanese or English, or photograph your own drawing.',
  },
  noUserSketches: {
    title: 'Add your own sketch',
    message:
      'Photograph a drawing or pick an image. It stays here for any item.',
  },
  deletion: {
    title: 'Delete “{{title}}”?',
    message_zero: 'Photos already taken keep it on their blackboard.',
    message_one:
      'It is removed from {{count}} item. Photos already taken keep it on their blackboard.',
    message_other:
      'It is removed from {{count}} items. Photos already taken keep it on their blackboard.',
  },
  camera: {
    hint: 'Hold the phone square to the drawing.\nYou can crop it next.',
    shutter: 'Photograph the drawing',
  },
  crop: {
    title: 'Crop and rotate',
    hint: 'Drag the corners, or trim an edge',
    rotate: 'Rotate',
    reset: 'Reset',
    edges: {left: 'Left', top: 'Top', bottom: 'Bottom', right: 'Right'},
    trimTitle: 'Trim an edge',
    trim: 'Trim: {{edge}}',
  },
  errors: {
    sketchImageUnreadable:
      'This image cannot be opened. Choose a JPEG, PNG or HEIC image.',
  },
};
