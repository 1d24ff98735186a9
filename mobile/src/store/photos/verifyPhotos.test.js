import {writePhotoMetadata} from '@sokuten/core';

import {
  buildJpeg,
  computeSha256,
  TEST_DEVICE,
} from '../../../../test/helpers/buildSavedPhoto.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  alterPhotoFile,
  buildProjectWithFiles,
  deletePhotoFile,
  makePhotoFileUnreadable,
  writePhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {verifyPhotos} from './verifyPhotos.js';

async function setUpStore() {
  const project = await buildProjectWithFiles();
  const {store} = await createTestStore(project);
  const getRecords = () =>
    store.getState().items[project.photos[0].itemId].photos;
  return {...project, store, getRecords};
}

test('leaves the state untouched when every photo is unaltered', async () => {
  const {photos, store} = await setUpStore();
  const {items} = store.getState();

  await store.dispatch(verifyPhotos({photos}));

  expect(store.getState().items).toBe(items);
});

test('records a changed file as altered', async () => {
  const {photos, services, store, getRecords} = await setUpStore();
  await alterPhotoFile(services, photos[1]);

  await store.dispatch(verifyPhotos({photos}));

  expect(getRecords().map(photo => photo.tamperState)).toEqual([
    'ok',
    'altered',
    'ok',
  ]);
});

test('catches another image whose hash was recomputed', async () => {
  const {photos, services, store, getRecords} = await setUpStore();
  const jpegBytes = buildJpeg({getColor: () => [0, 0, 0]});
  const {bytes} = await writePhotoMetadata(
    {jpegBytes, photo: photos[0], device: TEST_DEVICE},
    computeSha256,
  );
  await writePhotoFile(services, photos[0], bytes);

  await store.dispatch(verifyPhotos({photos}));

  expect(getRecords()[0].tamperState).toBe('altered');
});

test('records a missing file without calling it altered', async () => {
  const {photos, services, store, getRecords} = await setUpStore();
  await deletePhotoFile(services, photos[0]);

  await store.dispatch(verifyPhotos({photos}));

  expect(getRecords()[0]).toMatchObject({
    isFileMissing: true,
    tamperState: 'unknown',
  });
});

test('records an unreadable file as missing and checks the rest', async () => {
  const {photos, services, store, getRecords} = await setUpStore();
  makePhotoFileUnreadable(services, photos[0]);
  await alterPhotoFile(services, photos[2]);

  await store.dispatch(verifyPhotos({photos}));

  expect(getRecords()).toMatchObject([
    {isFileMissing: true},
    {tamperState: 'ok'},
    {tamperState: 'altered'},
  ]);
});

test('keeps only what it found before a cancellation', async () => {
  const {photos, services, store, getRecords} = await setUpStore();
  await Promise.all(photos.map(photo => alterPhotoFile(services, photo)));
  const controller = new AbortController();

  const verification = store.dispatch(
    verifyPhotos({
      photos,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );

  await expect(verification).rejects.toMatchObject({code: 'canceled'});
  expect(getRecords().map(photo => photo.tamperState)).toEqual([
    'altered',
    'ok',
    'ok',
  ]);
});
