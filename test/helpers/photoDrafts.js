import {storeDraft} from '../../mobile/src/store/photoDrafts/draftStorage.js';
import {buildPhoto, buildProjectData} from './builders.js';
import {buildJpeg} from './buildSavedPhoto.js';
import {createTestStore} from './createTestStore.js';

/** Stores a draft of the first point of `item`, as the shutter does, and resolves to it. */
export async function addDraft({item, services, store}, fields) {
  const photo = buildPhoto({entries: [{item, point: item.points[0]}]});
  const draft = {
    id: photo.id,
    workTypeId: item.workTypeId,
    itemId: item.id,
    snapshot: photo.blackboardSnapshot,
    board: null,
    resolutionId: 'cals-2',
    orientation: 'landscape',
    quarterTurns: 0,
    sourceSize: {widthPx: 64, heightPx: 48},
    takenAt: photo.takenAt,
    fix: null,
    ...fields,
  };
  const sourceUri = services.fileSystem.getTemporaryUri('capture.jpg');
  services.fileSystem.files.set(sourceUri, buildJpeg(draft.sourceSize));
  await store.dispatch(storeDraft(draft, sourceUri));
  return draft;
}

/** Resolves to `{item, services, store}` for a project with one measured point. */
export async function createStoreWithPoint() {
  const projectData = buildProjectData({
    items: [{points: [{designValue: '500', actualValue: '496'}]}],
  });
  return {
    item: projectData.items[0],
    ...(await createTestStore({projectData})),
  };
}

export function listDraftFiles({fileSystem}) {
  return [...fileSystem.files.keys()].filter(uri =>
    uri.includes('/photo-drafts/'),
  );
}
