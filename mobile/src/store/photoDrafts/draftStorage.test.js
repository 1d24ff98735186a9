import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {buildPhoto} from '../../../../test/helpers/builders.js';
import {loadStore} from '../../../../test/helpers/loadStore.js';
import {
  addDraft,
  createStoreWithPoint,
  listDraftFiles,
} from '../../../../test/helpers/photoDrafts.js';
import {photoAdded} from '../projects/itemsSlice.js';
import {
  deleteDraft,
  getDraftUris,
  listUnsavedDrafts,
  storeDraftFields,
  storeDraftFix,
} from './draftStorage.js';

const FIX = {latitude: 35.68124, longitude: 139.76713, accuracy: 4};

let context;

beforeEach(async () => {
  context = await createStoreWithPoint();
});

async function listDraftsAfterRestart(services = context.services) {
  const store = await loadStore(services);
  return store.dispatch(listUnsavedDrafts());
}

test('lists a stored draft after a restart', async () => {
  const draft = await addDraft(context);

  expect(await listDraftsAfterRestart()).toEqual([draft]);
});

test('keeps a fix that arrived after the shutter', async () => {
  const draft = await addDraft(context);

  await context.store.dispatch(storeDraftFix(draft.id, FIX));

  expect(await listDraftsAfterRestart()).toEqual([{...draft, fix: FIX}]);
});

test('lists the oldest draft first', async () => {
  const newer = await addDraft(context, {takenAt: '2027-01-08T10:00:00+09:00'});
  const older = await addDraft(context, {takenAt: '2027-01-08T09:00:00+09:00'});

  expect(await listDraftsAfterRestart()).toEqual([older, newer]);
});

test('lists the other drafts when one is unreadable', async () => {
  const {fileSystem} = context.services;
  const unreadableDraft = await addDraft(context);
  const draft = await addDraft(context);
  await fileSystem.writeFile(
    getDraftUris(fileSystem, unreadableDraft.id).fieldsUri,
    '{',
  );

  expect(await listDraftsAfterRestart()).toEqual([draft]);
});

test('stores the fields later when the disk was full at the shutter', async () => {
  context.services.fileSystem.freeByteCount = 0;
  const draft = await addDraft(context);
  context.services.fileSystem.freeByteCount = Infinity;

  await context.store.dispatch(storeDraftFields(draft));

  expect(await listDraftsAfterRestart()).toEqual([draft]);
});

test('lists a draft whose project is missing', async () => {
  const draft = await addDraft(context);
  const {fileSystem} = context.services;

  expect(
    await listDraftsAfterRestart(createFakeServices({fileSystem})),
  ).toEqual([draft]);
});

test("resolves the board's sketch after the documents directory moved", async () => {
  const nodes = [{type: 'image', uri: 'file:///previous/sketches/trench.jpg'}];
  await addDraft(context, {board: {displayList: {nodes}}});

  const [{board}] = await listDraftsAfterRestart();

  expect(board.displayList.nodes[0].uri).toBe(
    context.services.fileSystem.getDocumentUri('sketches/trench.jpg'),
  );
});

test('deletes a draft whose photo is already saved', async () => {
  const {item, services, store} = context;
  const {id} = await addDraft(context);
  store.dispatch(
    photoAdded(buildPhoto({id, entries: [{item, point: item.points[0]}]})),
  );

  expect(await store.dispatch(listUnsavedDrafts())).toEqual([]);
  expect(listDraftFiles(services)).toEqual([]);
});

test('deletes a fix that was written after its draft was discarded', async () => {
  const {id} = await addDraft(context);
  await context.store.dispatch(deleteDraft(id));
  await context.store.dispatch(storeDraftFix(id, FIX));

  await listDraftsAfterRestart();

  expect(listDraftFiles(context.services)).toEqual([]);
});
