// A draft is a capture that awaits Save, with all that the shutter fixed:
// `{id, itemId, snapshot, board, resolutionId, orientation, quarterTurns, sourceSize, takenAt, fix}`.
// It is kept in the documents directory, so that it outlives the process.
import {
  createPhotoRecord,
  getFrameSize,
  getResolution,
  writePhotoMetadata,
} from '@sokuten/core';

import {selectIsLicenseActive} from '../license/licenseSelectors.js';
import {selectItem, selectWorkType} from '../projects/projectSelectors.js';
import {storePhoto} from '../projects/storePhoto.js';
import {writeFileAtomically} from '../writeFileAtomically.js';

const DRAFTS_DIRECTORY = 'photo-drafts';

function getDirectoryUri(fileSystem, draftId) {
  return fileSystem.getDocumentUri(`${DRAFTS_DIRECTORY}/${draftId}`);
}

function getFieldsUri(fileSystem, draftId) {
  return `${getDirectoryUri(fileSystem, draftId)}/draft.json`;
}

export function getCaptureUri(fileSystem, draftId) {
  return `${getDirectoryUri(fileSystem, draftId)}/capture.jpg`;
}

/** Never rejects: the draft in memory can still be saved after a failed write. */
export function storeDraftFields(draft) {
  return (dispatch, getState, {crashReporter, fileSystem}) =>
    writeFileAtomically(
      fileSystem,
      getFieldsUri(fileSystem, draft.id),
      JSON.stringify(draft),
    ).catch(error => crashReporter.recordError(error));
}

/** Moves the camera's file at `captureUri` out of the cache and stores `draft` beside it. */
export function storeDraft(draft, captureUri) {
  return async (dispatch, getState, {fileSystem}) => {
    await fileSystem.moveFile(captureUri, getCaptureUri(fileSystem, draft.id));
    await dispatch(storeDraftFields(draft));
  };
}

/** Never rejects: `findUnsavedDraft` deletes what is left of a saved draft. */
export function deleteDraft(draftId) {
  return (dispatch, getState, {crashReporter, fileSystem}) =>
    fileSystem
      .deleteDirectory(getDirectoryUri(fileSystem, draftId))
      .catch(error => crashReporter.recordError(error));
}

async function readDraft(fileSystem, draftId) {
  const fieldsUri = getFieldsUri(fileSystem, draftId);
  const isComplete =
    (await fileSystem.exists(fieldsUri)) &&
    (await fileSystem.exists(getCaptureUri(fileSystem, draftId)));
  return isComplete ? JSON.parse(await fileSystem.readText(fieldsUri)) : null;
}

/** False when the draft is already saved, or the user has deleted what it shows. */
function selectIsDraftPending(state, draft) {
  const item = selectItem(state, draft.itemId);
  if (!item || item.photos.some(photo => photo.id === draft.id)) {
    return false;
  }
  const [{pointId}] = draft.snapshot.rows;
  return pointId === null || item.points.some(point => point.id === pointId);
}

/** Resolves to a draft that an earlier process left unsaved, or to null. Deletes obsolete drafts. */
export function findUnsavedDraft() {
  return async (dispatch, getState, {crashReporter, fileSystem}) => {
    for (const draftId of await fileSystem.listNames(
      fileSystem.getDocumentUri(DRAFTS_DIRECTORY),
    )) {
      try {
        const draft = await readDraft(fileSystem, draftId);
        if (draft && selectIsDraftPending(getState(), draft)) {
          return draft;
        }
        await dispatch(deleteDraft(draftId));
      } catch (error) {
        // An unreadable draft is kept, and must not hide the others.
        crashReporter.recordError(error);
      }
    }
    return null;
  };
}

/** A sketch whose file is gone is left out, as it is on screen, so that it never blocks a photo. */
async function loadBoard(fileSystem, {displayList, placement}) {
  const imageBytesByUri = {};
  for (const {type, uri} of displayList.nodes) {
    if (type === 'image' && (await fileSystem.exists(uri))) {
      imageBytesByUri[uri] = await fileSystem.readBytes(uri);
    }
  }
  const nodes = displayList.nodes.filter(
    ({type, uri}) => type !== 'image' || uri in imageBytesByUri,
  );
  return {displayList: {...displayList, nodes}, placement, imageBytesByUri};
}

/** Resolves to `{bytes, widthPx, heightPx}`: the draft's JPEG with its board, before metadata. */
export function compositeDraft(draft) {
  return async (dispatch, getState, {fileSystem, photoCompositor}) =>
    photoCompositor.compositePhoto({
      captureBytes: await fileSystem.readBytes(
        getCaptureUri(fileSystem, draft.id),
      ),
      quarterTurns: draft.quarterTurns,
      frameSize: getFrameSize(
        getResolution(draft.resolutionId),
        draft.orientation,
      ),
      board: draft.board && (await loadBoard(fileSystem, draft.board)),
    });
}

/** Stores `image`, the result of `compositeDraft`, with its metadata. Resolves to the photo record. */
export function saveDraft(draft, image) {
  return async (dispatch, getState, {camera, crypto}) => {
    const state = getState();
    const {id, itemId, snapshot, takenAt, fix} = draft;
    const record = createPhotoRecord({
      id,
      itemId,
      snapshot,
      takenAt,
      fix,
      size: image,
      mode: getResolution(draft.resolutionId).mode,
      workType: selectWorkType(state, selectItem(state, itemId).workTypeId),
      isLicenseActive: selectIsLicenseActive(state),
    });
    const {bytes, hash} = await writePhotoMetadata(
      {jpegBytes: image.bytes, photo: record, device: camera.deviceInfo},
      crypto.computeSha256,
    );
    const photo = {...record, hash};
    await dispatch(storePhoto({photo, bytes}));
    await dispatch(deleteDraft(id));
    return photo;
  };
}
