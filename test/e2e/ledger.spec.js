import {unzipSync} from 'fflate';
import sharp from 'sharp';

import {pickFiles} from '../helpers/pickFiles.js';
import {
  captureSharedFile,
  expect,
  getStoreState,
  navigateTo,
  openApp,
  readDocumentFile,
  tapButton,
  test,
} from '../helpers/preview.js';
import {
  getSamplePhotoPath,
  replaceSamplePhoto,
} from '../helpers/previewPhotos.js';
import {readPdf} from '../helpers/readPdf.js';
import {dragFingers} from '../helpers/touchGestures.js';
import {validateAgainstDtd} from '../helpers/validateAgainstDtd.js';

const projectId = 'road';
const LEDGER_ROUTE = ['Project', {projectId, screen: 'Ledger'}];
const DETAIL_ROUTE = ['PhotoDetail', {projectId, photoId: 'photo-elevation-1'}];

function openSample(page, route) {
  return openApp(page, {sample: '', photos: '', license: 'active', route});
}

/** Moves one finger per `[startX, endX]` of `fingerPaths` along a line through the photo. */
async function dragAcrossPhoto(page, fingerPaths) {
  const frame = await page.getByRole('img', {name: /^Photo of/}).boundingBox();
  const y = frame.y + frame.height / 2;
  await dragFingers(
    page,
    fingerPaths.map(path => path.map(x => ({x, y}))),
  );
}

test('acceptance check 9: a photo edited externally and re-imported is altered, with a warning', async ({
  page,
}) => {
  await openSample(page, LEDGER_ROUTE);
  await page.getByRole('button', {name: /^Elevation.*, No\.1,/}).tap();
  const sharedPhoto = await captureSharedFile(page, () =>
    tapButton(page, 'Share'),
  );
  const editedBytes = await sharp(sharedPhoto.bytes)
    .modulate({brightness: 1.2})
    .keepMetadata()
    .toBuffer();

  await tapButton(page, 'Back');
  await tapButton(page, 'Ledger actions');
  await pickFiles(page, () => tapButton(page, 'Re-import photo'), {
    'edited.jpg': editedBytes,
  });
  await tapButton(page, 'Done');
  await page.getByRole('button', {name: /, No\.1,.*, Altered$/}).tap();

  await expect(page.getByText('This copy has been altered')).toBeVisible();
  const storedBytes = await readDocumentFile(
    page,
    getSamplePhotoPath('elevation-1'),
  );
  expect(storedBytes.equals(sharedPhoto.bytes)).toBe(true);
});

test('a tile whose file fails to load is marked as missing', async ({page}) => {
  await openSample(page);
  await replaceSamplePhoto(page, 'elevation-1', null);

  await navigateTo(page, ...LEDGER_ROUTE);

  await expect(
    page.getByRole('button', {name: /, No\.1,.*, File missing$/}),
  ).toBeVisible();
});

test('"Go to work type" scrolls to its heading', async ({page}) => {
  await openSample(page, LEDGER_ROUTE);

  await tapButton(page, 'Ledger actions');
  await tapButton(page, 'Go to work type');
  await tapButton(page, 'Side ditch');

  await expect(
    page.getByRole('heading', {name: 'Side ditch'}),
  ).toBeInViewport();
});

test('the viewer handles swipe, pinch and drag gestures', async ({page}) => {
  await openSample(page, DETAIL_ROUTE);

  await test.step('a swipe shows the next photo', async () => {
    await dragAcrossPhoto(page, [[300, 100]]);
    await expect(page.getByRole('heading', {name: 'No.2'})).toBeVisible();
  });

  await test.step('a pinch zooms in', async () => {
    await dragAcrossPhoto(page, [
      [170, 90],
      [220, 300],
    ]);
    await expect(page.getByRole('button', {name: 'Zoom out'})).toBeEnabled();
  });

  await test.step('a drag on the zoomed photo does not show the next photo', async () => {
    await dragAcrossPhoto(page, [[300, 100]]);
    await expect(page.getByRole('heading', {name: 'No.2'})).toBeVisible();
  });
});

test('the buttons zoom and pan to the edge of the photo, and back', async ({
  page,
}) => {
  await openSample(page, DETAIL_ROUTE);
  const {width} = page.viewportSize();
  async function getPhotoEdges() {
    const frame = await page
      .getByRole('img', {name: 'Photo of No.1'})
      .boundingBox();
    return [frame.x, frame.x + frame.width];
  }
  const expectEdges = edges =>
    expect
      .poll(getPhotoEdges)
      .toEqual(edges.map(edge => expect.closeTo(edge, -1)));

  await tapButton(page, 'Zoom in');
  await expectEdges([-width / 2, 1.5 * width]);
  await tapButton(page, 'Look left');
  await tapButton(page, 'Look left');
  await expectEdges([0, 2 * width]);
  await tapButton(page, 'Zoom out');
  await expectEdges([0, width]);
});

test('the album is a PDF with a cover and three photos a page', async ({
  page,
}) => {
  await openSample(page, ['Album', {projectId}]);

  await tapButton(page, 'Create PDF');
  const album = await captureSharedFile(page, () => tapButton(page, 'Share'));

  const pages = await readPdf(album.bytes);
  expect(pages.map(({imageCount}) => imageCount)).toEqual([0, 3, 3, 3, 3, 2]);
});

test('electronic delivery exports the PHOTO directory', async ({page}) => {
  await openSample(page, ['Delivery', {projectId}]);
  await page.getByRole('switch', {name: /Deliver anyway/}).tap();

  await tapButton(page, 'Export 14 photos');
  const zip = await captureSharedFile(page, () => tapButton(page, 'Share'));
  const files = unzipSync(zip.bytes);

  await test.step('PHOTO.XML is valid against its DTD', () => {
    const result = validateAgainstDtd({
      xmlBytes: files['PHOTO/PHOTO.XML'],
      dtdBytes: files['PHOTO/PHOTO05.DTD'],
    });
    expect(result).toBe('valid');
  });

  await test.step('each photo is byte-identical to the stored one', async () => {
    const {items} = await getStoreState(page);
    const photos = Object.values(items)
      .flatMap(item => item.photos)
      .sort((left, right) => left.takenAt.localeCompare(right.takenAt));
    const photoEntryNames = Object.keys(files).filter(name =>
      name.includes('/PIC/P'),
    );
    for (const [index, photo] of photos.entries()) {
      const storedBytes = await readDocumentFile(page, photo.fileUri);
      expect(storedBytes.equals(files[photoEntryNames[index]])).toBe(true);
    }
  });

  await test.step('a built-in sketch is a JPEG', async () => {
    const metadata = await sharp(files['PHOTO/DRA/D0000001.JPG']).metadata();
    expect(metadata).toMatchObject({format: 'jpeg', width: 800, height: 600});
  });
});
