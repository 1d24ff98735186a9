import {act, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {renderCamera} from '../../../../test/helpers/cameraScreen.js';
import {
  getButton,
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {advanceTime} from '../../../../test/helpers/renderApp.js';

const UNSUITABLE_NOTICE = 'Not suitable for electronic submission';

describe('the camera', () => {
  test('opens the settings after a denied permission', async () => {
    const services = createFakeServices();
    services.camera.isPermissionGranted = false;
    const openSettings = jest.spyOn(services.device, 'openSettings');
    await renderCamera({services});
    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();

    await pressButtons('Open settings');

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

  test('receives the chosen flash mode', async () => {
    const {camera} = (await renderCamera()).services;

    await pressButtons('Flash: off', 'Flash: automatic', 'Flash: on');

    expect(camera.viewfinderProps.flashMode).toBe('torch');
  });

  test('receives the chosen zoom level', async () => {
    const {camera} = (await renderCamera()).services;

    await pressButtons('Zoom: 1×');

    expect(camera.viewfinderProps.zoomLevel).toBe(1);
  });
});

test.each([
  ['CALS 3 MP', 0],
  ['Standard 5 MP', 1],
])('choosing %s shows %i submission warnings', async (name, expectedCount) => {
  await renderCamera();
  await pressButtons(/^Photo size/);

  await pressControls('radio', new RegExp(name));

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
