import {flushStore} from '../persistence/flushStore.js';
import {
  itemDeleted,
  projectDeleted,
  workTypeDeleted,
} from './projectActions.js';
import {photosDeleted, pointsDeleted} from './itemsSlice.js';
import {getProjectDirectory} from './projectPaths.js';
import {
  selectItem,
  selectItems,
  selectPhotosDeletedWithItem,
  selectPhotosDeletedWithPoints,
  selectProjectItems,
  selectWorkType,
  selectWorkTypes,
} from './projectSelectors.js';

// Each thunk stores the deletion of the records before it deletes their files,
// so that an interruption never leaves a record without its photo.

const FILES_PER_BATCH = 100;

const getId = record => record.id;

function deletePhotoFiles(photos, onProgress) {
  return async (dispatch, getState, {fileSystem}) => {
    for (const [index, photo] of photos.entries()) {
      await fileSystem.deleteFile(fileSystem.getDocumentUri(photo.fileUri));
      if ((index + 1) % FILES_PER_BATCH === 0) {
        onProgress?.({completedCount: index + 1, totalCount: photos.length});
        // Native deletion is synchronous. A timer lets the screen draw between batches.
        await new Promise(resolve => setTimeout(resolve));
      }
    }
  };
}

export function deletePhotos(photos, onProgress) {
  return async dispatch => {
    dispatch(photosDeleted(photos));
    await dispatch(flushStore());
    await dispatch(deletePhotoFiles(photos, onProgress));
  };
}

export function deletePoints({itemId, pointIds}) {
  return async (dispatch, getState) => {
    const {workTypeId} = selectItem(getState(), itemId);
    const photos = selectPhotosDeletedWithPoints(
      getState(),
      workTypeId,
      pointIds,
    );
    dispatch(pointsDeleted({itemId, pointIds}));
    await dispatch(flushStore());
    await dispatch(deletePhotoFiles(photos));
  };
}

export function deleteItem(itemId, onProgress) {
  return async (dispatch, getState) => {
    const item = selectItem(getState(), itemId);
    const {projectId} = selectWorkType(getState(), item.workTypeId);
    const photos = selectPhotosDeletedWithItem(getState(), itemId);
    dispatch(itemDeleted({projectId, item}));
    await dispatch(flushStore());
    await dispatch(deletePhotoFiles(photos, onProgress));
  };
}

export function deleteWorkType(workTypeId, onProgress) {
  return async (dispatch, getState) => {
    const workType = selectWorkType(getState(), workTypeId);
    const items = selectItems(getState(), workTypeId);
    const photos = items.flatMap(item => item.photos);
    dispatch(workTypeDeleted({workType, itemIds: items.map(getId)}));
    await dispatch(flushStore());
    await dispatch(deletePhotoFiles(photos, onProgress));
  };
}

/** Keeps a directory that still holds a JPEG: the user confirmed the deletion of recorded photos only. */
function deleteProjectDirectory(projectId) {
  return async (dispatch, getState, {fileSystem}) => {
    const uri = fileSystem.getDocumentUri(getProjectDirectory(projectId));
    const names = await fileSystem.listNames(uri);
    if (!names.some(name => name.endsWith('.jpg'))) {
      await fileSystem.deleteDirectory(uri);
    }
  };
}

export function deleteProject(projectId, onProgress) {
  return async (dispatch, getState, {persistence}) => {
    const workTypes = selectWorkTypes(getState(), projectId);
    const items = selectProjectItems(getState(), projectId);
    const photos = items.flatMap(item => item.photos);
    dispatch(
      projectDeleted({
        projectId,
        workTypeIds: workTypes.map(getId),
        itemIds: items.map(getId),
      }),
    );
    await dispatch(flushStore());
    await persistence.recoveryFileQueue.deleteFiles(projectId);
    await dispatch(deletePhotoFiles(photos, onProgress));
    await dispatch(deleteProjectDirectory(projectId));
  };
}
