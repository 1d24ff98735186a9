import {getPointPhotoStatus, projectDataSchema} from '@sokuten/core';

import {
  buildJpeg,
  buildSavedPhoto,
} from '../../../../test/helpers/buildSavedPhoto.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  alterImage,
  alterPhotoFile,
  buildProjectWithFiles,
  deletePhotoFile,
  makePhotoFileUnreadable,
  readPhotoFile,
} from '../../../../test/helpers/photoFiles.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {reimportPhotos} from './reimportPhotos.js';

async function setUpStore() {
  const project = await buildProjectWithFiles();
  const {services, store} = await createTestStore(project);
  const [original] = project.photos;

  async function reimportContent(content, fallbackPhotoId) {
    services.documentPicker.nextFiles = [{name: 'picked.jpg', content}];
    const files = await services.documentPicker.pickFiles();
    const [result] = await store.dispatch(
      reimportPhotos({files, fallbackPhotoId}),
    );
    return result;
  }

  return {
    ...project,
    store,
    original,
    originalBytes: await readPhotoFile(services, original),
    reimportContent,
    getRecords: () => store.getState().items[original.itemId].photos,
  };
}

describe('an edited file', () => {
  test('becomes an altered record of its own', async () => {
    const {original, originalBytes, photos, reimportContent, getRecords} =
      await setUpStore();

    await reimportContent(alterImage(originalBytes));

    expect(getRecords()).toMatchObject([
      ...photos,
      {originalPhotoId: original.id, tamperState: 'altered'},
    ]);
  });

  test('never replaces the original file', async () => {
    const {original, originalBytes, services, reimportContent} =
      await setUpStore();

    await reimportContent(alterImage(originalBytes));

    expect(await readPhotoFile(services, original)).toEqual(originalBytes);
  });

  test("does not count as the point's photo", async () => {
    const {originalBytes, projectData, reimportContent} = await setUpStore();

    const {photo} = await reimportContent(alterImage(originalBytes));

    expect(getPointPhotoStatus(projectData.items[0].points[0], [photo])).toBe(
      'none',
    );
  });

  test('is stored once when it is imported twice', async () => {
    const {originalBytes, photos, reimportContent, getRecords} =
      await setUpStore();

    await reimportContent(alterImage(originalBytes));
    await reimportContent(alterImage(originalBytes));

    expect(getRecords()).toHaveLength(photos.length + 1);
  });

  test('leaves a project that a backup accepts', async () => {
    const {originalBytes, projectData, store, reimportContent} =
      await setUpStore();

    await reimportContent(alterImage(originalBytes));

    const storedData = selectProjectData(
      store.getState(),
      projectData.project.id,
    );
    expect(projectDataSchema.safeParse(storedData).error).toBeUndefined();
  });

  test('is matched to the open photo when its metadata was stripped', async () => {
    const {original, reimportContent} = await setUpStore();

    const result = await reimportContent(buildJpeg(), original.id);

    expect(result).toMatchObject({
      outcome: 'altered',
      photo: {originalPhotoId: original.id},
    });
  });
});

describe('an untouched file', () => {
  test('is unaltered and adds no duplicate', async () => {
    const {originalBytes, photos, reimportContent, getRecords} =
      await setUpStore();

    const {outcome} = await reimportContent(originalBytes);

    expect(outcome).toBe('unaltered');
    expect(getRecords()).toEqual(photos);
  });

  test('is matched to its own record when another photo is open', async () => {
    const {original, originalBytes, photos, reimportContent} =
      await setUpStore();

    const result = await reimportContent(originalBytes, photos[1].id);

    expect(result).toMatchObject({
      outcome: 'unaltered',
      photo: {id: original.id},
    });
  });

  test.each([
    ['a missing', deletePhotoFile],
    ['an altered', alterPhotoFile],
    ['an unreadable', makePhotoFileUnreadable],
  ])('repairs %s photo', async (_, damagePhotoFile) => {
    const {original, originalBytes, services, reimportContent} =
      await setUpStore();
    await damagePhotoFile(services, original);

    const result = await reimportContent(originalBytes);

    expect(result).toMatchObject({
      outcome: 'repaired',
      photo: {tamperState: 'ok', isFileMissing: false},
    });
    expect(await readPhotoFile(services, original)).toEqual(originalBytes);
  });
});

describe('a file without a record', () => {
  const buildOtherPhoto = async () => (await buildSavedPhoto()).bytes;

  test.each([
    ["another app's JPEG", 'unknown', () => buildJpeg()],
    ["another phone's photo", 'unmatchedUnaltered', buildOtherPhoto],
    [
      "another phone's edited photo",
      'unmatchedAltered',
      async () => alterImage(await buildOtherPhoto()),
    ],
    ['a truncated JPEG', 'unreadable', () => buildJpeg().slice(0, -20)],
    ['an empty file', 'unreadable', () => ''],
    ['a 50 MB file', 'tooLarge', () => new Uint8Array(50_000_000)],
  ])('reports %s as %s and adds nothing', async (_, expected, buildContent) => {
    const {photos, reimportContent, getRecords} = await setUpStore();

    const {outcome} = await reimportContent(await buildContent());

    expect(outcome).toBe(expected);
    expect(getRecords()).toEqual(photos);
  });
});

test("deletes the picker's cached copy", async () => {
  const {originalBytes, services, reimportContent} = await setUpStore();

  const {file} = await reimportContent(originalBytes);

  expect(await services.fileSystem.exists(file.uri)).toBe(false);
});
