import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {renderCamera} from '../../../../test/helpers/cameraScreen.js';
import {pressButtons} from '../../../../test/helpers/controls.js';
import {listDraftFiles} from '../../../../test/helpers/photoDrafts.js';
import {advanceTime, renderApp} from '../../../../test/helpers/renderApp.js';
import {deleteItem, deletePoints} from '../../store/projects/deletionThunks.js';

describe('after a failed save', () => {
  let camera;

  beforeEach(async () => {
    camera = await renderCamera();
    await pressButtons('Take photo');
    camera.services.fileSystem.freeByteCount = 0;
    await pressButtons('Save');
  });

  test('Retry saves the photo', async () => {
    camera.services.fileSystem.freeByteCount = Infinity;

    await pressButtons('Retry');

    expect(camera.getPhotos()).toHaveLength(1);
  });

  test('a photo kept for later is shown when the camera next opens', async () => {
    await pressButtons('Keep for later', 'Close camera');

    await camera.openCamera();

    expect(
      screen.getByText('This earlier photo is not saved yet.'),
    ).toBeOnTheScreen();
  });
});

test('a photo left unsaved by the last process is saved with its location', async () => {
  const {item, services} = await renderCamera({
    settings: {isLocationEnabled: true},
  });
  await pressButtons('Take photo');
  act(() => services.location.emitFix({latitude: 36.5}));
  await advanceTime();
  screen.unmount();
  const {store} = await renderApp({services});

  await pressButtons('Open photo', 'Save');

  expect(store.getState().items[item.id].photos).toMatchObject([
    {pointId: item.points[0].id, latitude: 36.5},
  ]);
});

test('reviewing the last unsaved photo at launch returns to the project list', async () => {
  const {services} = await renderCamera();
  await pressButtons('Take photo');
  screen.unmount();
  const {navigationRef} = await renderApp({services});

  await pressButtons('Open photo', 'Keep for later');

  expect(navigationRef.getCurrentRoute().name).toBe('ProjectList');
});

test('an unsaved photo is still offered after its point is deleted', async () => {
  const {item, services, store} = await renderCamera();
  await pressButtons('Take photo');
  screen.unmount();
  const pointIds = [item.points[0].id];
  await store.dispatch(deletePoints({itemId: item.id, pointIds}));
  await renderApp({services});

  await pressButtons('Open photo');

  expect(screen.getByText(/point was deleted/)).toBeOnTheScreen();
});

describe('an unsaved photo whose item is deleted', () => {
  let services;

  beforeEach(async () => {
    const camera = await renderCamera();
    services = camera.services;
    await pressButtons('Take photo');
    screen.unmount();
    await camera.store.dispatch(deleteItem(camera.item.id));
    await renderApp({services});
  });

  test('can be shared', async () => {
    await pressButtons('Share');

    expect(services.sharing.sharedFiles).toMatchObject([
      {name: expect.stringMatching(/^No\.0 .*\.jpg$/)},
    ]);
  });

  test('can be discarded', async () => {
    await pressButtons('Discard');
    const dialog = within(screen.getByLabelText('Discard the photo of No.0?'));

    fireEvent.press(dialog.getByRole('button', {name: 'Discard'}));
    await advanceTime();

    expect(listDraftFiles(services)).toEqual([]);
  });
});
