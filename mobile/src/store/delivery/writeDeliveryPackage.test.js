import {listDeliveryEntries} from '@sokuten/core';
import {unzipSync} from 'fflate';

import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
  deletePhotoFile,
  makePhotoFileUnreadable,
  readPhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {writeDeliveryPackage} from './writeDeliveryPackage.js';

const SKETCH = {
  id: 'trench',
  source: 'camera',
  title: '床掘',
  imageUri: 'sketches/trench.jpg',
};
// A capacity so small that each medium holds one photo.
const ONE_PHOTO_PER_MEDIUM = 1;

async function setUpDelivery() {
  const project = await buildProjectWithFiles({
    items: [{sketchId: SKETCH.id, points: [{}, {}]}],
  });
  project.projectData.sketches = [SKETCH];
  const {store, services} = await createTestStore(project);

  /** Resolves to each medium's files, as an object from path to bytes. */
  async function exportMedia(capacityByteCount = Infinity) {
    const archives = await store.dispatch(
      writeDeliveryPackage({
        projectId: project.projectData.project.id,
        entries: listDeliveryEntries(project.projectData),
        capacityByteCount,
      }),
    );
    return Promise.all(
      archives.map(async ({uri}) =>
        unzipSync(await services.fileSystem.readBytes(uri)),
      ),
    );
  }
  return {...project, exportMedia};
}

test('writes PHOTO.XML, its DTD, DRA and PIC', async () => {
  const {
    services: {fileSystem},
    exportMedia,
  } = await setUpDelivery();
  await fileSystem.writeFile(
    fileSystem.getDocumentUri(SKETCH.imageUri),
    buildJpeg(),
  );

  const [files] = await exportMedia();

  expect(Object.keys(files)).toEqual([
    'PHOTO/PHOTO.XML',
    'PHOTO/PHOTO05.DTD',
    'PHOTO/DRA/D0000001.JPG',
    'PHOTO/PIC/P0000001.JPG',
    'PHOTO/PIC/P0000002.JPG',
  ]);
});

test('does not refer to a sketch whose file is missing', async () => {
  const {exportMedia} = await setUpDelivery();

  const [files] = await exportMedia();

  expect(String.fromCharCode(...files['PHOTO/PHOTO.XML'])).not.toMatch(
    /DRA|D0000001/,
  );
});

test('copies each photo byte for byte', async () => {
  const {photos, services, exportMedia} = await setUpDelivery();

  const [files] = await exportMedia();

  expect([
    files['PHOTO/PIC/P0000001.JPG'],
    files['PHOTO/PIC/P0000002.JPG'],
  ]).toEqual(
    await Promise.all(photos.map(photo => readPhotoFile(services, photo))),
  );
});

test('gives each medium PHOTO.XML, its DTD and its own photos', async () => {
  const {exportMedia} = await setUpDelivery();

  const media = await exportMedia(ONE_PHOTO_PER_MEDIUM);

  expect(media.map(Object.keys)).toEqual([
    ['PHOTO/PHOTO.XML', 'PHOTO/PHOTO05.DTD', 'PHOTO/PIC/P0000001.JPG'],
    ['PHOTO/PHOTO.XML', 'PHOTO/PHOTO05.DTD', 'PHOTO/PIC/P0000002.JPG'],
  ]);
});

test.each([
  ['altered', alterPhotoFile],
  ['deleted', deletePhotoFile],
  ['made unreadable', makePhotoFileUnreadable],
])(
  'stops at a file that was %s after the check',
  async (_, damagePhotoFile) => {
    const {photos, services, exportMedia} = await setUpDelivery();
    await damagePhotoFile(services, photos[1]);

    await expect(exportMedia()).rejects.toMatchObject({
      code: 'deliveryPhotoChanged',
    });
  },
);
