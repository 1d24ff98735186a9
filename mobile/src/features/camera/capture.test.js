import {findBuiltInTemplate, layoutBlackboard} from '@sokuten/core';
import {act, fireEvent, screen} from '@testing-library/react-native';
import sharp from 'sharp';

import {renderCamera} from '../../../../test/helpers/cameraScreen.js';
import {getButton, pressButtons} from '../../../../test/helpers/controls.js';
import {loadBlackboardFont} from '../../../../test/helpers/loadBlackboardFont.js';
import {listDraftFiles} from '../../../../test/helpers/photoDrafts.js';
import {advanceTime} from '../../../../test/helpers/renderApp.js';

const LOCATION_ON = {settings: {isLocationEnabled: true}};
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

/** Both presses arrive before React renders the first one's result. */
async function pressTwice(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

function layoutExpectedBoard(snapshot, date) {
  return layoutBlackboard({
    font: loadBlackboardFont(),
    template: findBuiltInTemplate('values-only'),
    snapshot,
    date,
    language: 'en',
    sketchGraphic: null,
  });
}

test('a double tap on the shutter takes one picture', async () => {
  const {services} = await renderCamera();

  await pressTwice('Take photo');

  expect(services.camera.captureCount).toBe(1);
});

test('a double tap on Save stores one photo', async () => {
  const {getPhotos} = await renderCamera();
  await pressButtons('Take photo');

  await pressTwice('Save');

  expect(getPhotos()).toHaveLength(1);
});

test('composites once, while the preview shows', async () => {
  const {requests} = (await renderCamera()).services.photoCompositor;

  await pressButtons('Take photo');
  expect(requests).toHaveLength(1);
  await pressButtons('Save');
  expect(requests).toHaveLength(1);
});

test('Retake deletes the capture', async () => {
  const {services} = await renderCamera();

  await pressButtons('Take photo', 'Retake');

  expect(listDraftFiles(services)).toEqual([]);
});

test('the back button asks before it discards the photo', async () => {
  const {services} = await renderCamera();
  await pressButtons('Take photo');

  await act(async () => {
    services.device.pressBackButton();
  });

  expect(screen.getByText('Discard the photo of No.0?')).toBeOnTheScreen();
});

test('an empty capture shows an error and stores no photo', async () => {
  const {getPhotos, services} = await renderCamera();
  services.camera.captureBytes = new Uint8Array();

  await pressButtons('Take photo');

  expect(screen.getByText(/^No photo was taken/)).toBeOnTheScreen();
  expect(getPhotos()).toEqual([]);
});

test("after a step, every board value is the next point's", async () => {
  const {getLastRequest, getPhotos, item} = await renderCamera();

  await pressButtons('Next point', 'Take photo', 'Save');

  const [{blackboardSnapshot, takenAt}] = getPhotos();
  expect(blackboardSnapshot).toMatchObject({
    pointLabel: 'No.1',
    rows: [
      {pointId: item.points[1].id, designValue: '700', actualValue: '712'},
    ],
  });
  expect(getLastRequest().board.displayList).toEqual(
    layoutExpectedBoard(blackboardSnapshot, takenAt.split('T')[0]),
  );
});

test('the step before the first point takes an overview', async () => {
  const {getPhotos} = await renderCamera();

  await pressButtons('Previous point', 'Take photo', 'Save');

  expect(getPhotos()).toMatchObject([{pointId: null, pointIds: []}]);
});

test("a station's photo lists the point of each item", async () => {
  const {getPhotos} = await renderCamera({
    items: [{name: 'Width'}, {name: 'Thickness'}],
    getParams: ({workTypeId}) => ({workTypeId, stationLabel: 'No.1'}),
  });

  await pressButtons('Take photo', 'Save');

  expect(getPhotos()[0].pointIds).toHaveLength(2);
});

test('a portrait capture under a landscape screen is saved in landscape', async () => {
  const {getPhotos} = await renderCamera({orientation: 'landscape'});

  await pressButtons('Take photo', 'Save');

  expect(getPhotos()).toMatchObject([{widthPx: 64, heightPx: 48}]);
});

test('Rotate turns the photo that is saved', async () => {
  const {getPhotos} = await renderCamera();

  await pressButtons('Take photo', 'Rotate', 'Save');

  expect(getPhotos()).toMatchObject([{widthPx: 64, heightPx: 48}]);
});

test('the preview shows the real size of a small sensor', async () => {
  await renderCamera({settings: {defaultResolutionId: 'standard-8'}});

  await pressButtons('Take photo');

  expect(screen.getByText('48 × 64 · Standard 8 MP')).toBeOnTheScreen();
});

test('a 12 MP capture at 08:30 JST on 8 January is 1600 × 1200 and dated the 8th', async () => {
  const create = {width: 4032, height: 3024, channels: 3, background: 'gray'};
  const captureBytes = await sharp({create}).jpeg().toBuffer();
  const camera = await renderCamera({orientation: 'landscape'});
  camera.services.camera.captureBytes = captureBytes;
  jest.setSystemTime(new Date('2027-01-07T23:29:59Z'));
  await advanceTime(1000);

  await pressButtons('Take photo', 'Save');

  const [photo] = camera.getPhotos();
  const {exif} = await camera.readPhotoTags();
  expect(photo).toMatchObject({
    widthPx: 1600,
    heightPx: 1200,
    takenAt: '2027-01-08T08:30:00+09:00',
  });
  expect(exif.DateTimeOriginal.description).toBe('2027:01:08 08:30:00');
  expect(camera.getLastRequest().board.displayList).toEqual(
    layoutExpectedBoard(photo.blackboardSnapshot, '2027-01-08'),
  );
});

describe('location', () => {
  test('is not watched by default', async () => {
    const {services} = await renderCamera();

    expect(getButton('GPS off')).toBeOnTheScreen();
    expect(services.location.isWatching()).toBe(false);
  });

  test('the indicator shows the accuracy until the fix is 30 s old', async () => {
    const {services} = await renderCamera(LOCATION_ON);

    act(() => services.location.emitFix({accuracy: 3.2}));
    expect(getButton('GPS ±4 m')).toBeOnTheScreen();
    await advanceTime(30_000);
    expect(getButton('Searching')).toBeOnTheScreen();
  });

  test('Save waits for a network fix that arrives after the shutter', async () => {
    const {getPhotos, services} = await renderCamera(LOCATION_ON);
    await pressButtons('Take photo', 'Save');

    await advanceTime(9000);
    act(() => services.location.emitFix({accuracy: 65}));
    await advanceTime();

    expect(getPhotos()).toMatchObject([
      {locationSource: 'network', locationAccuracy: 65},
    ]);
  });

  test('Save without location ends the wait', async () => {
    const {getPhotos} = await renderCamera(LOCATION_ON);

    await pressButtons('Take photo', 'Save', 'Save without location');

    expect(getPhotos()).toMatchObject([{locationSource: 'none'}]);
  });

  test('with only a two-hour-old fix, the photo is saved without a location and with a notice', async () => {
    const {getPhotos, readPhotoTags, services} =
      await renderCamera(LOCATION_ON);
    act(() =>
      services.location.emitFix({timestamp: Date.now() - TWO_HOURS_MS}),
    );

    await pressButtons('Take photo', 'Save');
    await advanceTime(10_000);

    expect(getPhotos()).toMatchObject([{locationSource: 'none'}]);
    expect(screen.getByText(/^Saved without a location/)).toBeOnTheScreen();
    expect((await readPhotoTags()).gps).toBeUndefined();
  });
});
