import {
  calculateMegapixels,
  createCancellationCheck,
  indexById,
  inspectCapture,
  listPhotos,
  readPhotoIdentity,
  verifyPhoto,
  verifyPhotoRecord,
} from '@sokuten/core';

import {flushStore} from '../persistence/flushStore.js';
import {getPhotoPath} from '../projects/projectPaths.js';
import {selectItem, selectWorkType} from '../projects/projectSelectors.js';
import {storePhoto} from '../projects/storePhoto.js';
import {writeFileAtomically} from '../writeFileAtomically.js';
import {verifyPhotos} from './verifyPhotos.js';

// Several times the largest photo that the app takes. A file is read whole.
const MAX_FILE_BYTE_COUNT = 40_000_000;

const UNMATCHED_OUTCOMES = {
  ok: 'unmatchedUnaltered',
  altered: 'unmatchedAltered',
  unknown: 'unknown',
};

/** Returns `{widthPx, heightPx}`, or null when `bytes` is not a complete JPEG. */
function readJpegSize(bytes) {
  try {
    return inspectCapture(bytes);
  } catch (error) {
    if (error.code === 'invalidJpeg') {
      return null;
    }
    throw error;
  }
}

function selectCurrentRecord(state, photo) {
  return selectItem(state, photo.itemId).photos.find(({id}) => id === photo.id);
}

/** Resolves to the record as it is after the new file's check. */
function replacePhotoFile(photo, bytes) {
  return async (dispatch, getState, {fileSystem}) => {
    const uri = fileSystem.getDocumentUri(photo.fileUri);
    await writeFileAtomically(fileSystem, uri, bytes);
    const photos = [selectCurrentRecord(getState(), photo)];
    await dispatch(verifyPhotos({photos}));
    await dispatch(flushStore());
    return selectCurrentRecord(getState(), photo);
  };
}

function importUntouchedFile(original, bytes) {
  return async dispatch => {
    const [storedFile] = await dispatch(verifyPhotos({photos: [original]}));
    if (storedFile.tamperState === 'ok') {
      return {outcome: 'unaltered', photo: original};
    }
    return {
      outcome: 'repaired',
      photo: await dispatch(replacePhotoFile(original, bytes)),
    };
  };
}

/** Stores an edited file beside its original, once however often it is imported. */
function importEditedFile({original, projectId, bytes, size}) {
  return async (dispatch, getState, {crypto}) => {
    const hash = await crypto.computeSha256(bytes);
    const {photos} = selectItem(getState(), original.itemId);
    const existingCopy = photos.find(
      photo => photo.originalPhotoId === original.id && photo.hash === hash,
    );
    if (existingCopy) {
      return {
        outcome: 'altered',
        photo: await dispatch(replacePhotoFile(existingCopy, bytes)),
      };
    }

    const id = crypto.createUuid();
    const photo = {
      ...original,
      id,
      fileUri: getPhotoPath(projectId, id),
      widthPx: size.widthPx,
      heightPx: size.heightPx,
      megapixels: calculateMegapixels(size),
      hash,
      tamperState: 'altered',
      isFileMissing: false,
      isRepresentative: false,
      originalPhotoId: original.id,
    };
    await dispatch(storePhoto({photo, bytes}));
    return {outcome: 'altered', photo};
  };
}

function reimportFile({uri, fallbackPhotoId, photosById}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    if ((await fileSystem.getSize(uri)) > MAX_FILE_BYTE_COUNT) {
      return {outcome: 'tooLarge'};
    }
    const bytes = await fileSystem.readBytes(uri);
    const size = readJpegSize(bytes);
    if (!size) {
      return {outcome: 'unreadable'};
    }

    const photoId = readPhotoIdentity(bytes)?.id ?? fallbackPhotoId;
    const original = photosById.get(photoId);
    if (!original) {
      const tamperState = await verifyPhoto(bytes, crypto.computeSha256);
      return {outcome: UNMATCHED_OUTCOMES[tamperState]};
    }

    const {workTypeId} = selectItem(getState(), original.itemId);
    const {projectId} = selectWorkType(getState(), workTypeId);
    const tamperState = await verifyPhotoRecord(
      bytes,
      original,
      crypto.computeSha256,
    );
    const result = await dispatch(
      tamperState === 'ok'
        ? importUntouchedFile(original, bytes)
        : importEditedFile({original, projectId, bytes, size}),
    );
    return {...result, projectId};
  };
}

/**
 * Matches each picked file to its record by the id inside it, or to
 * `fallbackPhotoId` when it has none, and deletes the picked copies. Resolves
 * to `[{file, outcome, photo, projectId}]`; the last two only after a match.
 * An intact original is never written to.
 */
export function reimportPhotos({files, fallbackPhotoId, onProgress, signal}) {
  return async (dispatch, getState, {fileSystem}) => {
    const checkCancellation = createCancellationCheck(signal);
    const items = Object.values(getState().items);
    const photosById = indexById(listPhotos({items}));
    const results = [];
    try {
      for (const file of files) {
        await checkCancellation();
        const result = await dispatch(
          reimportFile({uri: file.uri, fallbackPhotoId, photosById}),
        );
        results.push({file, ...result});
        onProgress?.({
          completedCount: results.length,
          totalCount: files.length,
        });
      }
      return results;
    } finally {
      for (const file of files) {
        await fileSystem.deleteFile(file.uri);
      }
    }
  };
}
