import {randomUUID} from 'node:crypto';

import sharp from 'sharp';

import {pickFiles} from '../helpers/pickFiles.js';
import {
  expect,
  getStoreState,
  openApp,
  readDocumentFile,
  tapButton,
  test,
} from '../helpers/preview.js';
import {buildSketchImage} from '../helpers/sketchImages.js';

const ITEM_ID = 'revetment-item';

test.beforeEach(({page}) =>
  openApp(page, {sample: '', route: ['SketchPicker', {itemId: ITEM_ID}]}),
);

function pickFromLibrary(page, bytesByName) {
  return pickFiles(page, () => tapButton(page, 'From library'), bytesByName);
}

/** Confirms the sketch on screen and resolves to the item's sketch record. */
async function attachSketch(page) {
  await tapButton(page, 'Use this sketch');
  await page.getByRole('heading', {name: 'Projects'}).waitFor();
  const {items, sketches} = await getStoreState(page);
  return sketches[items[ITEM_ID].sketchId];
}

async function dragElement(page, locator, offset) {
  const {x, y, width, height} = await locator.boundingBox();
  const center = {x: x + width / 2, y: y + height / 2};
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x + offset.x, center.y + offset.y, {steps: 10});
  await page.mouse.up();
}

test('acceptance check 4: registering unlocks the 436 built-in sketches', async ({
  page,
}) => {
  await expect(
    page.getByRole('button', {name: 'Gravity wall, locked'}),
  ).toBeVisible();

  await tapButton(page, 'Register to use');
  await page
    .getByRole('textbox', {name: 'Email'})
    .fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill('correct horse');
  await tapButton(page, 'Create account');

  await page.getByRole('textbox', {name: 'Search 436 sketches'}).fill('ﾓﾀﾚ');
  await tapButton(page, 'Leaning wall');
  expect(await attachSketch(page)).toMatchObject({
    source: 'builtin',
    title: 'Leaning wall',
  });
});

test('acceptance check 5: an image from the library becomes the item’s sketch', async ({
  page,
}) => {
  await pickFromLibrary(page, {
    'transparent.png': await buildSketchImage().png().toBuffer(),
  });

  const sketch = await attachSketch(page);

  const image = sharp(await readDocumentFile(page, sketch.imageUri));
  expect(await image.metadata()).toMatchObject({
    format: 'jpeg',
    width: 800,
    height: 600,
  });
  // The lines stay black, and the transparent background turns white.
  const [{min, mean}] = (await image.stats()).channels;
  expect(min).toBeLessThan(30);
  expect(mean).toBeGreaterThan(230);
});

test('a 48 MP image is stored at 1280 pixels', async ({page}) => {
  const image = sharp({
    create: {width: 8000, height: 6000, channels: 3, background: 'white'},
  });
  await pickFromLibrary(page, {'large.jpg': await image.jpeg().toBuffer()});

  const sketch = await attachSketch(page);

  expect(sketch).toMatchObject({widthPx: 1280, heightPx: 960});
});

test('dragging a corner sideways crops the width only', async ({page}) => {
  await pickFromLibrary(page, {
    'wall.png': await buildSketchImage().png().toBuffer(),
  });

  await dragElement(page, page.getByTestId('crop-left-top'), {x: 150, y: 0});

  const sketch = await attachSketch(page);
  expect(sketch.widthPx).toBeLessThan(550);
  expect(sketch.heightPx).toBe(600);
});
