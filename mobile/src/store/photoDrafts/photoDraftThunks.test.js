import {verifyPhotoRecord} from '@sokuten/core';

import {
  buildPhoto,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {computeSha256} from '../../../../test/helpers/buildSavedPhoto.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  addDraft,
  createStoreWithPoint,
  listDraftFiles,
} from '../../../../test/helpers/photoDrafts.js';
import {readPhotoFile} from '../../../../test/helpers/photoFiles.js';
import {deleteItem, deletePoints} from '../projects/deletionThunks.js';
import {selectItem} from '../projects/projectSelectors.js';
import {listUnsavedDrafts} from './draftStorage.js';
import {compositeDraft, saveDraft} from './photoDraftThunks.js';

let context;

beforeEach(async () => {
  context = await createStoreWithPoint();
});

async function compositeAndSave(draft) {
  const image = await context.store.dispatch(compositeDraft(draft));
  return context.store.dispatch(saveDraft(draft, image));
}

function getPhotos() {
  return selectItem(context.store.getState(), context.item.id).photos;
}

test('saves a file that verifies against its record', async () => {
  await compositeAndSave(await addDraft(context));

  const [photo] = getPhotos();
  const bytes = await readPhotoFile(context.services, photo);
  expect(await verifyPhotoRecord(bytes, photo, computeSha256)).toBe('ok');
});

test('deletes the draft after saving', async () => {
  await compositeAndSave(await addDraft(context));

  expect(listDraftFiles(context.services)).toEqual([]);
});

test('saves a draft whose point was deleted as an overview', async () => {
  const {item, store} = context;
  const draft = await addDraft(context);
  await store.dispatch(
    deletePoints({itemId: item.id, pointIds: [item.points[0].id]}),
  );

  await compositeAndSave(draft);

  expect(getPhotos()).toMatchObject([{pointId: null, pointIds: []}]);
});

test("saves a station's draft under the points that remain", async () => {
  const projectData = buildProjectData({
    items: [{points: [{}]}, {points: [{}]}],
  });
  const entries = projectData.items.map(item => ({
    item,
    point: item.points[0],
  }));
  const [deletedEntry, remainingEntry] = entries;
  context = {
    item: deletedEntry.item,
    ...(await createTestStore({projectData})),
  };
  const snapshot = buildPhoto({entries}).blackboardSnapshot;
  const draft = await addDraft(context, {snapshot});
  await context.store.dispatch(deleteItem(deletedEntry.item.id));

  expect(await compositeAndSave(draft)).toMatchObject({
    itemId: remainingEntry.item.id,
    pointIds: [remainingEntry.point.id],
  });
});

describe.each([
  ['the disk', 'fileSystem', {freeByteCount: 0}],
  ['the database', 'keyValueStorage', {isFull: true}],
])('when %s is full', (name, serviceName, fullState) => {
  let draft;

  beforeEach(async () => {
    draft = await addDraft(context);
    Object.assign(context.services[serviceName], fullState);
    await expect(compositeAndSave(draft)).rejects.toThrow();
  });

  test('records no photo', () => {
    expect(getPhotos()).toEqual([]);
  });

  test('keeps the draft', async () => {
    expect(await context.store.dispatch(listUnsavedDrafts())).toEqual([draft]);
  });
});

test('composites the board without a sketch whose file is missing', async () => {
  const pathNode = {type: 'path', d: 'M0 0H4V3Z'};
  const nodes = [pathNode, {type: 'image', uri: 'file:///missing.jpg'}];
  const draft = await addDraft(context, {board: {displayList: {nodes}}});

  await context.store.dispatch(compositeDraft(draft));

  const [{board}] = context.services.photoCompositor.requests;
  expect(board.displayList.nodes).toEqual([pathNode]);
});
