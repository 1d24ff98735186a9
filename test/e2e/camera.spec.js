import {getFrameSize, RESOLUTIONS} from '@sokuten/core';
import ExifReader from 'exifreader';
import jpeg from 'jpeg-js';

import {
  BOARD_GREEN,
  findColorBounds,
  getMaxDeviation,
} from '../helpers/findColorBounds.js';
import {
  expect,
  getStoreState,
  openApp,
  readDocumentFile,
  tapButton,
  test,
} from '../helpers/preview.js';
import {dragFingers, moveFingers} from '../helpers/touchGestures.js';

const CAMERA_PARAMS = {itemId: 'width', pointId: 'width-3'};
const MAX_DEVIATION = 0.005;
const VIEWPORTS = {
  portrait: {width: 390, height: 844},
  landscape: {width: 844, height: 390},
};

function getBoard(page) {
  return page.getByRole('button', {name: 'Blackboard', exact: true});
}

async function openCamera(page, parameters) {
  await openApp(page, {
    sample: '',
    route: ['Camera', CAMERA_PARAMS],
    ...parameters,
  });
  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  await getBoard(page).tap({trial: true});
}

/** Resolves to the board's bounds on screen, in fractions of the frame. */
async function measureBoard(page) {
  const frame = await page.getByTestId('photo-frame').boundingBox();
  const board = await getBoard(page).boundingBox();
  return {
    x: (board.x - frame.x) / frame.width,
    y: (board.y - frame.y) / frame.height,
    width: board.width / frame.width,
    height: board.height / frame.height,
  };
}

/** Resolves to a finger path that starts at `origin`, in fractions of the board, and moves by `offset` pixels. */
async function buildFingerPath(page, origin, offset) {
  const {x, y, width, height} = await getBoard(page).boundingBox();
  const start = {x: x + origin.x * width, y: y + origin.y * height};
  return [start, {x: start.x + offset.x, y: start.y + offset.y}];
}

function buildDragPath(page) {
  return buildFingerPath(page, {x: 0.5, y: 0.5}, {x: 70, y: -180});
}

async function selectResolution(page, {longSidePx}) {
  await page.getByRole('button', {name: /^Photo size/}).tap();
  await page
    .getByRole('radio')
    .filter({hasText: `${longSidePx} ×`})
    .tap();
}

async function turnOnLocation(page) {
  await tapButton(page, 'GPS off');
  await page.getByRole('switch').tap();
}

async function readLastPhoto(page) {
  const {items} = await getStoreState(page);
  const photo = items[CAMERA_PARAMS.itemId].photos.at(-1);
  return {photo, bytes: await readDocumentFile(page, photo.fileUri)};
}

async function savePhoto(page, buttonName = 'Save') {
  await tapButton(page, buttonName);
  await expect(page.getByRole('img', {name: 'Photo to save'})).toBeHidden();
  return readLastPhoto(page);
}

async function takeAndSavePhoto(page, buttonName) {
  await tapButton(page, 'Take photo');
  return savePhoto(page, buttonName);
}

test('acceptance check 6: the board is dragged and pinched, and the saved photo has it there', async ({
  page,
}) => {
  await openCamera(page);
  const initialBounds = await measureBoard(page);

  await dragFingers(page, [await buildDragPath(page)]);
  const draggedBounds = await measureBoard(page);
  await dragFingers(page, [
    await buildFingerPath(page, {x: 0.2, y: 0.5}, {x: -60, y: 0}),
    await buildFingerPath(page, {x: 0.8, y: 0.5}, {x: 60, y: 0}),
  ]);
  const pinchedBounds = await measureBoard(page);
  const {photo, bytes} = await takeAndSavePhoto(page);

  expect(draggedBounds.x).toBeGreaterThan(initialBounds.x + 0.1);
  expect(draggedBounds.y).toBeLessThan(initialBounds.y - 0.2);
  expect(pinchedBounds.width).toBeGreaterThan(draggedBounds.width * 1.1);
  const savedBounds = await findColorBounds(bytes, BOARD_GREEN);
  expect(getMaxDeviation(savedBounds, pinchedBounds)).toBeLessThan(
    MAX_DEVIATION,
  );
  expect(photo.blackboardSnapshot.rows).toMatchObject([
    {designValue: '7000', actualValue: '7012'},
  ]);
});

test('acceptance check 7: CALS 2 MP stores a photo of 1200 × 1600', async ({
  page,
}) => {
  await openCamera(page);
  await selectResolution(page, {longSidePx: 1600});

  const {bytes} = await takeAndSavePhoto(page);

  const {width, height} = jpeg.decode(bytes);
  expect([width, height]).toEqual([1200, 1600]);
});

for (const [latitude, longitude] of [
  [35.68124, 139.76713],
  [-33.44889, -70.66927],
]) {
  test(`acceptance check 8: with location on, Exif has ${latitude}, ${longitude}`, async ({
    page,
  }) => {
    await openCamera(page, {location: `${latitude},${longitude}`});
    await turnOnLocation(page);
    await tapButton(page, 'Close');

    const {bytes} = await takeAndSavePhoto(page);

    const {gps} = ExifReader.load(bytes, {expanded: true});
    expect(gps.Latitude).toBeCloseTo(latitude, 6);
    expect(gps.Longitude).toBeCloseTo(longitude, 6);
  });
}

test('acceptance check 8: a denied permission reverts the switch with a message', async ({
  page,
}) => {
  await openCamera(page, {location: 'denied'});

  await turnOnLocation(page);

  await expect(page.getByText('Location permission was denied')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
  test(`in ${orientation}, each size has the board within 0.5% of its position on screen`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openCamera(page);
    await dragFingers(page, [await buildDragPath(page)]);
    const expectedBounds = await measureBoard(page);

    for (const resolution of RESOLUTIONS) {
      await selectResolution(page, resolution);
      const {photo, bytes} = await takeAndSavePhoto(
        page,
        'Save and take another',
      );

      const savedBounds = await findColorBounds(bytes, BOARD_GREEN);
      expect(photo).toMatchObject(getFrameSize(resolution, orientation));
      expect(getMaxDeviation(savedBounds, expectedBounds)).toBeLessThan(
        MAX_DEVIATION,
      );
    }
  });
}

/** Counts React's commits in `window.commitCount`, through the hook that its developer tools use. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot() {
      window.commitCount += 1;
    },
  };
}

test('React renders nothing until the finger that drags the board is lifted', async ({
  page,
}) => {
  const getCommitCount = () => page.evaluate(() => window.commitCount);
  await page.addInitScript(installCommitCounter);
  await openCamera(page);
  const initialBounds = await measureBoard(page);
  const initialCommitCount = await getCommitCount();

  const liftFingers = await moveFingers(page, [await buildDragPath(page)]);

  expect((await measureBoard(page)).y).toBeLessThan(initialBounds.y - 0.2);
  expect(await getCommitCount()).toBe(initialCommitCount);
  await liftFingers();
  await expect.poll(getCommitCount).toBeGreaterThan(initialCommitCount);
});

test('a photo left unsaved by a restart is offered at launch and saved', async ({
  page,
}) => {
  await openCamera(page);
  await tapButton(page, 'Take photo');
  await page.getByRole('img', {name: 'Photo to save'}).waitFor();

  await openApp(page);
  await tapButton(page, 'Open photo');
  const {photo, bytes} = await savePhoto(page);

  expect(photo.pointId).toBe(CAMERA_PARAMS.pointId);
  expect(await findColorBounds(bytes, BOARD_GREEN)).not.toBeNull();
});
