import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {signInAs} from '../../../../test/helpers/accountActions.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {pressButtons} from '../../../../test/helpers/controls.js';
import {renderApp} from '../../../../test/helpers/renderApp.js';
import {signOutUser} from '../../store/account/accountThunks.js';
import {loadSketchGraphic} from '../../store/sketches/loadSketchGraphic.js';
import {
  setItemSketch,
  storePackSketch,
  storeUserSketch,
} from '../../store/sketches/sketchThunks.js';
import {PACK_CATEGORIES, SAMPLE_SKETCHES} from './packSummary.js';

const ITEM_ID = 'width';
const wall = SAMPLE_SKETCHES.find(sketch => sketch.id === 'gravity-wall');

let app;

async function openPicker(options) {
  app = await renderApp({
    projectData: buildProjectData({items: [{id: ITEM_ID}]}),
    route: ['SketchPicker', {itemId: ITEM_ID}],
    ...options,
  });
}

function getAttachedSketch() {
  const {items, sketches} = app.store.getState();
  return sketches[items[ITEM_ID].sketchId];
}

const getRoute = () => app.navigationRef.getCurrentRoute();

describe('signed out', () => {
  beforeEach(() => openPicker());

  test('lists the categories with their counts', () => {
    const [{name, sketchCount}] = PACK_CATEGORIES;

    expect(screen.getByText(name.en)).toBeOnTheScreen();
    expect(screen.getByText(`${sketchCount} sketches`)).toBeOnTheScreen();
  });

  test('leads from a locked sample to registration', async () => {
    await pressButtons(`${wall.title.en}, locked`, 'Register to use');

    expect(getRoute().name).toBe('Welcome');
  });

  test('attaches an image from the library', async () => {
    app.services.imagePicker.nextImage = {
      content: buildJpeg(),
      mimeType: 'image/jpeg',
    };

    await pressButtons('From library', 'Use this sketch');

    expect(getAttachedSketch().source).toBe('library');
  });

  test('stores the image as it was trimmed and rotated', async () => {
    app.services.imagePicker.nextImage = {
      content: buildJpeg(),
      mimeType: 'image/jpeg',
    };

    await pressButtons(
      'From library',
      'Trim: Left',
      'Rotate',
      'Use this sketch',
    );

    expect(app.services.imageProcessor.requests.at(-1)).toMatchObject({
      rotationDegrees: 90,
      crop: {x: 0, y: 0.05, width: 1, height: 0.95},
    });
  });

  test('converts a HEIC image without Skia, which cannot decode it', async () => {
    const renderDisplayList = jest.spyOn(
      app.services.photoCompositor,
      'renderDisplayList',
    );
    app.services.imagePicker.nextImage = {
      content: buildJpeg(),
      mimeType: 'image/heic',
    };

    await pressButtons('From library', 'Use this sketch');

    expect(renderDisplayList).not.toHaveBeenCalled();
  });

  test('stays on the picker when the library is canceled', async () => {
    await pressButtons('From library');

    expect(getRoute().name).toBe('SketchPicker');
  });

  test('explains an image that cannot be opened', async () => {
    app.services.imagePicker.nextImage = {
      content: 'not an image',
      mimeType: 'image/jpeg',
    };

    await pressButtons('From library');

    expect(screen.getByText(/This image cannot be opened/)).toBeOnTheScreen();
  });

  const photographSketch = () =>
    pressButtons('Sketch camera', 'Photograph the drawing', 'Use this sketch');

  test('attaches a photo from the sketch camera', async () => {
    await photographSketch();

    expect(getAttachedSketch().source).toBe('camera');
  });

  test('returns from the sketch camera to the screen before the picker', async () => {
    await photographSketch();

    expect(getRoute().name).toBe('ProjectList');
  });

  test('offers the settings when the camera is denied', async () => {
    app.services.camera.isPermissionGranted = false;

    await pressButtons('Sketch camera');

    expect(
      screen.getByRole('button', {name: 'Open settings'}),
    ).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  const actions = [signInAs('unlicensed')];

  test('narrows the grid to the search', async () => {
    await openPicker({actions});

    fireEvent.changeText(screen.getByLabelText(/^Search/), 'ぼっくす');

    expect(screen.queryByRole('button', {name: wall.title.en})).toBeNull();
    expect(
      screen.getByRole('button', {name: /box culvert/i}),
    ).toBeOnTheScreen();
  });

  test('narrows the grid to a category', async () => {
    await openPicker({actions});

    await pressButtons('Show all categories', wall.category.en);

    expect(screen.getByRole('button', {name: wall.title.en})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /box culvert/i})).toBeNull();
  });

  test('lists a sketch that was used before first', async () => {
    const [firstInPack] = SAMPLE_SKETCHES;

    await openPicker({actions: [...actions, storePackSketch(wall, 'en')]});

    const buttons = screen.getAllByRole('button');
    const getIndex = ({title}) =>
      buttons.indexOf(screen.getByRole('button', {name: title.en}));
    expect(getIndex(wall)).toBeLessThan(getIndex(firstInPack));
  });

  test('keeps an attached sketch working after sign-out', async () => {
    await openPicker({actions});
    await pressButtons(wall.title.en, 'Use this sketch');

    await act(() => app.store.dispatch(signOutUser()));

    expect(await loadSketchGraphic(app.services, getAttachedSketch())).toEqual({
      drawing: wall.drawing,
    });
  });

  test('starts a work type with the sketch on each of its measured items', async () => {
    const projectData = buildProjectData({workTypes: []});
    await openPicker({
      actions,
      projectData,
      route: ['WorkTypeForm', {projectId: projectData.project.id}],
    });

    await pressButtons(
      /Start from a sketch/,
      wall.title.en,
      'Use this sketch',
      'Save and continue',
    );

    const items = Object.values(app.store.getState().items);
    expect(items.map(item => item.sketchId)).toEqual(
      wall.measuredItems.map(() => wall.id),
    );
  });

  test('downloads the pack on Retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.api.sketches, 'downloadPack')
      .mockRejectedValueOnce(new Error());
    await openPicker({actions, services});

    await pressButtons('Retry');

    expect(
      screen.getByLabelText(`Search ${SAMPLE_SKETCHES.length} sketches`),
    ).toBeOnTheScreen();
  });
});

describe('with the user’s own sketch attached', () => {
  async function attachUserSketch(dispatch, getState, {fileSystem}) {
    const uri = fileSystem.getTemporaryUri('source.jpg');
    await fileSystem.writeFile(uri, buildJpeg());
    const sketch = await dispatch(
      storeUserSketch({uri, source: 'library', title: 'Manhole'}),
    );
    dispatch(setItemSketch(ITEM_ID, sketch.id));
  }

  beforeEach(() => openPicker({actions: [attachUserSketch]}));

  test('removes it from the item', async () => {
    await pressButtons('Remove');

    expect(getAttachedSketch()).toBeUndefined();
  });

  test('ignores Undo of a removal once the sketch is deleted', async () => {
    await pressButtons('Remove', 'Manhole', 'Delete', 'Delete', 'Undo');

    expect(app.store.getState().items[ITEM_ID].sketchId).toBeNull();
  });

  test('reuses it', async () => {
    await pressButtons('Remove', 'Manhole', 'Use this sketch');

    expect(getAttachedSketch().title).toBe('Manhole');
  });

  test('renames it', async () => {
    await pressButtons('Manhole', 'Rename');

    fireEvent.changeText(
      screen.getByLabelText('Sketch name'),
      ' 1号マンホール ',
    );
    await pressButtons('Save');

    expect(getAttachedSketch().title).toBe('1号マンホール');
  });

  test('detaches it when it is deleted', async () => {
    await pressButtons('Manhole', 'Delete', 'Delete');

    expect(app.store.getState().items[ITEM_ID].sketchId).toBeNull();
  });

  test('deletes its file with it', async () => {
    const {fileSystem} = app.services;
    const uri = fileSystem.getDocumentUri(getAttachedSketch().imageUri);

    await pressButtons('Manhole', 'Delete', 'Delete');

    expect(await fileSystem.exists(uri)).toBe(false);
  });
});
