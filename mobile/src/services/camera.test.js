import {act, render} from '@testing-library/react-native';
import {Camera} from 'expo-camera';
import {Accelerometer} from 'expo-sensors';
import {createRef} from 'react';
import {Platform} from 'react-native';

import {createCamera} from './camera.js';

const mockView = {props: null, takePictureAsync: jest.fn()};

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView({ref, ...props}) {
    mockView.props = props;
    jest.requireActual('react').useImperativeHandle(ref, () => mockView);
    return null;
  },
}));
jest.mock('expo-constants', () => ({expoConfig: {version: '1.2.3'}}));
jest.mock('expo-device', () => ({manufacturer: 'Kyocera', modelName: null}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({remove: jest.fn()})),
  },
}));

const CAPTURE_URI = 'file:///cache/Camera/1.jpg';

function renderViewfinder(props) {
  const {Viewfinder} = createCamera();
  const ref = createRef();
  render(<Viewfinder ref={ref} flashMode="off" zoomLevel={0} {...props} />);
  return ref.current;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockView.takePictureAsync.mockResolvedValue({uri: CAPTURE_URI});
});

test('names the device and the app version for Exif', () => {
  expect(createCamera().deviceInfo).toEqual({
    make: 'Kyocera',
    model: 'Unknown',
    software: 'Sokuten 1.2.3',
  });
});

test('does not request a permission that is already granted', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({granted: true});

  expect(await createCamera().requestPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a refused permission', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({granted: false});
  Camera.requestCameraPermissionsAsync.mockResolvedValue({granted: false});

  expect(await createCamera().requestPermission()).toBe(false);
});

test('checks the permission without a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({granted: true});

  expect(await createCamera().hasPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('sets a 4:3 picture size on Android only', () => {
  renderViewfinder();

  const {ratio, pictureSize} = mockView.props;
  expect({ratio, pictureSize}).toEqual(
    Platform.select({
      android: {ratio: '4:3', pictureSize: '4096x3072'},
      ios: {},
    }),
  );
});

test.each([
  ['auto', {flash: 'auto', enableTorch: false}],
  ['torch', {flash: 'off', enableTorch: true}],
])('maps the flash mode %s', (flashMode, expected) => {
  renderViewfinder({flashMode, onReady: jest.fn()});

  act(() => mockView.props.onCameraReady());

  expect(mockView.props).toMatchObject(expected);
});

test('keeps the torch off until the camera is ready', () => {
  renderViewfinder({flashMode: 'torch'});

  expect(mockView.props.enableTorch).toBe(false);
});

test('reports that the camera is ready', () => {
  const onReady = jest.fn();
  renderViewfinder({onReady});

  act(() => mockView.props.onCameraReady());

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('passes a mount error on as an Error', () => {
  const onError = jest.fn();
  renderViewfinder({onError});

  mockView.props.onMountError({message: 'Camera is in use'});

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test('captures without processing, and asks for Exif on iOS only', async () => {
  await renderViewfinder().takePicture();

  expect(mockView.takePictureAsync).toHaveBeenCalledWith({
    skipProcessing: true,
    quality: 1,
    ...Platform.select({ios: {exif: true}}),
  });
});

test.each([undefined, {uri: null}])(
  'resolves to null for the result %j',
  async result => {
    mockView.takePictureAsync.mockResolvedValue(result);

    expect(await renderViewfinder().takePicture()).toBeNull();
  },
);

test('reports an unknown device rotation as null', async () => {
  expect(await renderViewfinder().takePicture()).toEqual({
    uri: CAPTURE_URI,
    deviceQuarterTurns: null,
  });
});

test.each([
  {top: 'up', Orientation: 6, gravity: {x: 0, y: 1, z: 0}, expected: 0},
  {top: 'left', Orientation: 1, gravity: {x: 1, y: 0, z: 0}, expected: 1},
  {top: 'down', Orientation: 8, gravity: {x: 0, y: -1, z: 0}, expected: 2},
  {top: 'right', Orientation: 3, gravity: {x: -1, y: 0, z: 0}, expected: 3},
])(
  'reports $expected quarter turns when the top of the phone points $top',
  async ({Orientation, gravity, expected}) => {
    const viewfinder = renderViewfinder();
    if (Platform.OS === 'ios') {
      mockView.takePictureAsync.mockResolvedValue({
        uri: CAPTURE_URI,
        exif: {Orientation},
      });
    } else {
      const [emitReading] = Accelerometer.addListener.mock.lastCall;
      emitReading(gravity);
    }

    expect((await viewfinder.takePicture()).deviceQuarterTurns).toBe(expected);
  },
);
