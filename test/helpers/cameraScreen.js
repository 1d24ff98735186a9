import {act} from '@testing-library/react-native';
import ExifReader from 'exifreader';
import {Dimensions} from 'react-native';

import {selectItem} from '../../mobile/src/store/projects/projectSelectors.js';
import {buildProjectData} from './builders.js';
import {readPhotoFile} from './photoFiles.js';
import {advanceTime, renderApp} from './renderApp.js';

const WINDOW_SIZES = {
  portrait: {width: 390, height: 844},
  landscape: {width: 844, height: 390},
};
const POINTS = [
  {designValue: '500', actualValue: '496'},
  {designValue: '700', actualValue: '712'},
];

export function setWindowOrientation(orientation) {
  act(() =>
    Dimensions.set({
      window: {...WINDOW_SIZES[orientation], scale: 2, fontScale: 1},
    }),
  );
}

/**
 * Opens the camera on No.0, the first of two points that each of `items` has.
 * `getParams(item)` replaces the route's params. The other options are renderApp's.
 */
export async function renderCamera({
  items = [{}],
  orientation = 'portrait',
  getParams = item => ({itemId: item.id, pointId: item.points[0].id}),
  ...appOptions
} = {}) {
  const projectData = buildProjectData({
    items: items.map(fields => ({
      standardMin: '-10',
      standardMax: '10',
      blackboardTemplateId: 'values-only',
      points: POINTS,
      ...fields,
    })),
  });
  const [item] = projectData.items;
  setWindowOrientation(orientation);
  const app = await renderApp({projectData, ...appOptions});
  const getItem = () => selectItem(app.store.getState(), item.id);

  async function openCamera() {
    act(() => app.navigationRef.navigate('Camera', getParams(item)));
    await advanceTime();
  }

  async function readPhotoTags() {
    const bytes = await readPhotoFile(app.services, getItem().photos.at(-1));
    return ExifReader.load(Buffer.from(bytes), {expanded: true});
  }

  await openCamera();
  return {
    ...app,
    item,
    getItem,
    getPhotos: () => getItem().photos,
    getLastRequest: () => app.services.photoCompositor.requests.at(-1),
    openCamera,
    readPhotoTags,
  };
}
