import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {captureImage} from './captureImage.js';

const CAPTURE_ERROR = {code: 'captureFailed'};

let services;

beforeEach(() => {
  services = createFakeServices();
});

test.each([
  ['an empty', new Uint8Array()],
  ['a truncated', buildJpeg().slice(0, -20)],
])('rejects and deletes %s capture', async (name, captureBytes) => {
  services.camera.captureBytes = captureBytes;

  await expect(captureImage(services.camera, services)).rejects.toMatchObject(
    CAPTURE_ERROR,
  );
  expect(services.fileSystem.files.size).toBe(0);
});

test('rejects when the disk is full', async () => {
  services.fileSystem.freeByteCount = 0;

  await expect(captureImage(services.camera, services)).rejects.toMatchObject(
    CAPTURE_ERROR,
  );
});

test('rejects after 15 s when takePicture never settles', async () => {
  jest.useFakeTimers();
  const viewfinder = {takePicture: () => new Promise(() => {})};
  const errorPromise = captureImage(viewfinder, services).catch(error => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject(CAPTURE_ERROR);
});

test.each([
  {device: 1, screen: 1, expected: 0},
  {device: 0, screen: 1, expected: 3},
  {device: 0, screen: 3, expected: 1},
  {device: 3, screen: 1, expected: 2},
  {device: null, screen: 1, expected: 0},
])(
  'estimates $expected quarter turns for a device at $device and a screen at $screen',
  async ({device, screen, expected}) => {
    services.camera.deviceQuarterTurns = device;
    services.orientation.screenQuarterTurns = screen;

    const {quarterTurns} = await captureImage(services.camera, services);

    expect(quarterTurns).toBe(expected);
  },
);
