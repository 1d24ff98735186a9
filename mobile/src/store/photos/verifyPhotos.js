import {createCancellationCheck, verifyPhotoRecord} from '@sokuten/core';

import {photosUpdated} from '../projects/itemsSlice.js';
import {selectItem} from '../projects/projectSelectors.js';
import {readDocumentFile} from '../readDocumentFile.js';

async function checkPhotoFile(photo, services) {
  const bytes = await readDocumentFile(services, photo.fileUri);
  if (!bytes) {
    return {tamperState: 'unknown', isFileMissing: true};
  }
  const {computeSha256} = services.crypto;
  return {
    tamperState: await verifyPhotoRecord(bytes, photo, computeSha256),
    isFileMissing: false,
  };
}

function matchesRecord(status, photo) {
  return (
    status.tamperState === photo.tamperState &&
    status.isFileMissing === Boolean(photo.isFileMissing)
  );
}

/**
 * Checks the file of each of `photos` against its record and resolves to
 * `[{photoId, tamperState, isFileMissing}]`. Changed states are recorded, also
 * those found before a cancellation. `onProgress` gets `{completedCount, totalCount}`.
 */
export function verifyPhotos({photos, onProgress, signal}) {
  return async (dispatch, getState, services) => {
    const checkCancellation = createCancellationCheck(signal);
    const results = [];
    const updates = [];
    try {
      for (const photo of photos) {
        await checkCancellation();
        const status = await checkPhotoFile(photo, services);
        results.push({photoId: photo.id, ...status});
        if (!matchesRecord(status, photo)) {
          updates.push({itemId: photo.itemId, id: photo.id, changes: status});
        }
        onProgress?.({
          completedCount: results.length,
          totalCount: photos.length,
        });
      }
      return results;
    } finally {
      // An item may have been deleted during the check.
      const applicableUpdates = updates.filter(({itemId}) =>
        selectItem(getState(), itemId),
      );
      if (applicableUpdates.length > 0) {
        dispatch(photosUpdated(applicableUpdates));
      }
    }
  };
}
