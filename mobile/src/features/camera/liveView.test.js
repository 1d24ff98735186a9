import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {
  renderCamera,
  setWindowOrientation,
} from '../../../../test/helpers/cameraScreen.js';
import {getButton, pressButtons} from '../../../../test/helpers/controls.js';
import {advanceTime} from '../../../../test/helpers/renderApp.js';

const FRAME_SIZE = {width: 390, height: 520};
const UNSUITABLE_NOTICE = 'Not suitable for electronic submission';

describe('the camera', () => {
  test('explains a denied permission and opens the settings', async () => {
    const services = createFakeServices();
    services.camera.isPermissionGranted = false;
    const openSettings = jest.spyOn(services.device, 'openSettings');
    await renderCamera({services});

    await pressButtons('Open settings');

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
  });

  test('starts when the user returns with the permission granted', async () => {
    const services = createFakeServices();
    services.camera.isPermissionGranted = false;
    await renderCamera({services});

    services.camera.isPermissionGranted = true;
    await act(async () => services.device.setAppState('active'));

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('starts on Retry after a mount error', async () => {
    const services = createFakeServices();
    services.camera.mountError = new Error('Camera is in use');
    await renderCamera({services});

    services.camera.mountError = null;
    await pressButtons('Retry');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test.each([
    [
      'in the background',
      ({services}) => services.device.setAppState('background'),
    ],
    [
      'under another screen',
      ({navigationRef}) => navigationRef.navigate('License'),
    ],
  ])(
    'is released %s, with the location and the wake lock',
    async (name, leaveCamera) => {
      const app = await renderCamera({settings: {isLocationEnabled: true}});
      const {camera, keepAwake, location} = app.services;
      const listResourceStates = () => [
        camera.viewfinderProps !== null,
        location.isWatching(),
        keepAwake.activeTags.size > 0,
      ];
      expect(listResourceStates()).toEqual([true, true, true]);

      await act(async () => leaveCamera(app));

      expect(listResourceStates()).toEqual([false, false, false]);
    },
  );

  test('is not released until a picture in progress is complete', async () => {
    const {camera, device} = (await renderCamera()).services;
    camera.takePicture = () => new Promise(() => {});
    await pressButtons('Take photo');

    await act(async () => device.setAppState('background'));

    expect(camera.viewfinderProps).not.toBeNull();
  });

  test('receives the chosen flash mode and zoom', async () => {
    const {camera} = (await renderCamera()).services;

    await pressButtons(
      'Flash: off',
      'Flash: automatic',
      'Flash: on',
      'Zoom: 1×',
    );

    expect(camera.viewfinderProps).toEqual({flashMode: 'torch', zoomLevel: 1});
  });
});

test.each([
  ['CALS 3 MP', 0],
  ['Standard 5 MP', 1],
])('choosing %s shows %i submission warnings', async (name, expectedCount) => {
  const {user} = await renderCamera();
  await pressButtons(/^Photo size/);

  await user.press(screen.getByRole('radio', {name: new RegExp(name)}));

  expect(screen.queryAllByText(UNSUITABLE_NOTICE)).toHaveLength(expectedCount);
});

describe('the self-timer', () => {
  test('takes the picture when its 3 s have passed', async () => {
    const {camera} = (await renderCamera()).services;
    await pressButtons('Self-timer: off', 'Take photo');

    await advanceTime(1000);
    await advanceTime(1000);
    expect(camera.captureCount).toBe(0);
    await advanceTime(1000);
    expect(camera.captureCount).toBe(1);
  });

  test.each(['Stop self-timer', 'Blackboard tools'])(
    'stops on %s',
    async buttonName => {
      await renderCamera();

      await pressButtons('Self-timer: off', 'Take photo', buttonName);

      expect(screen.queryByRole('timer')).toBeNull();
    },
  );
});

describe('the orientation button', () => {
  test('remembers landscape for the next visit', async () => {
    const {navigationRef, openCamera} = await renderCamera();
    await pressButtons('Shoot in landscape', 'Close camera');

    await openCamera();

    expect(navigationRef.getCurrentOptions().orientation).toBe('landscape');
  });

  test('says what to do when the system ignores it', async () => {
    await renderCamera();

    await pressButtons('Shoot in landscape');
    await advanceTime(1500);

    expect(screen.getByText(/^Turn the device/)).toBeOnTheScreen();
  });
});

describe('the board', () => {
  async function capturePlacement({getLastRequest}) {
    await pressButtons('Take photo', 'Retake');
    return getLastRequest().board.placement;
  }

  /** `position` is in fractions of the frame, and `translation` in points. */
  async function fireGesture(testId, position, translation) {
    fireEvent(screen.getByTestId('photo-frame'), 'layout', {
      nativeEvent: {layout: FRAME_SIZE},
    });
    await advanceTime();
    const touch = {
      x: position.x * FRAME_SIZE.width,
      y: position.y * FRAME_SIZE.height,
      translationX: 0,
      translationY: 0,
    };
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        touch,
        touch,
        {...touch, ...translation},
      ]),
    );
    await advanceTime();
  }

  async function enterNotes(text) {
    await pressButtons('Blackboard tools', 'Values', /^Blackboard text/);
    fireEvent.changeText(screen.getByLabelText('Notes'), text);
    await pressButtons('Done');
  }

  test('is resized by a corner handle about the opposite corner', async () => {
    const camera = await renderCamera();
    const {x, y, width} = await capturePlacement(camera);

    await fireGesture(
      'board-pan',
      {x: x + width, y},
      {translationX: 40, translationY: -30},
    );

    const placement = await capturePlacement(camera);
    expect(placement.width).toBeGreaterThan(width);
    expect(placement.x).toBeCloseTo(x);
  });

  test.each([
    ['grows', 'Larger', 'width', 1],
    ['shrinks', 'Smaller', 'width', -1],
    ['moves right', 'Move to next corner', 'x', 1],
  ])('%s on %s', async (description, buttonName, key, expectedSign) => {
    const camera = await renderCamera();
    const initialPlacement = await capturePlacement(camera);

    await pressButtons('Blackboard tools', buttonName, 'Done');

    const placement = await capturePlacement(camera);
    expect(Math.sign(placement[key] - initialPlacement[key])).toBe(
      expectedSign,
    );
  });

  test('has one placement per orientation', async () => {
    const camera = await renderCamera();
    await pressButtons('Blackboard tools', 'Move to next corner', 'Done');
    const portraitPlacement = await capturePlacement(camera);

    setWindowOrientation('landscape');
    await pressButtons('Blackboard tools', 'Larger', 'Done');
    setWindowOrientation('portrait');

    expect(await capturePlacement(camera)).toEqual(portraitPlacement);
  });

  test('ignores a drag while it is locked', async () => {
    const camera = await renderCamera();
    const placement = await capturePlacement(camera);
    await pressButtons('Blackboard tools', 'Lock', 'Done');

    await fireGesture('board-pan', {x: 0.3, y: 0.8}, {translationY: -100});

    expect(await capturePlacement(camera)).toEqual(placement);
  });

  test('is left out of the photo while it is hidden', async () => {
    const {getLastRequest} = await renderCamera();

    await pressButtons('Blackboard tools', 'Hide', 'Done', 'Take photo');

    expect(getLastRequest().board).toBeNull();
  });

  test('takes a corrected actual value after a tap', async () => {
    const {getItem} = await renderCamera();

    await fireGesture('board-tap', {x: 0.3, y: 0.8});
    await pressButtons('5', '0', '3', 'Done');

    expect(getItem().points[0].actualValue).toBe('503');
    expect(screen.getByText('Pass +3')).toBeOnTheScreen();
  });

  test('offers to undo an overwritten actual value', async () => {
    const {getItem} = await renderCamera();
    await pressButtons('Blackboard tools', 'Values', '5', '0', '3', 'Done');

    await pressButtons('Undo');

    expect(getItem().points[0].actualValue).toBe('496');
  });

  test("keeps manual text in the photo's snapshot after the text changes", async () => {
    const {getPhotos} = await renderCamera({
      items: [{blackboardTemplateId: 'notes'}],
    });
    await enterNotes('Before backfill');
    await pressButtons('Take photo', 'Save and take another');

    await enterNotes('After backfill');

    expect(getPhotos()[0].blackboardSnapshot.manualTexts).toMatchObject([
      {text: 'Before backfill'},
    ]);
  });

  test('points out a character that the font lacks', async () => {
    await renderCamera({items: [{name: 'Pipe ⌀300'}]});

    expect(screen.getByText(/^The blackboard cannot show ⌀/)).toBeOnTheScreen();
  });
});
