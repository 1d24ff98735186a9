import {
  createPhotoRecord,
  getFrameSize,
  getResolution,
  sanitizeFileName,
  writePhotoMetadata,
} from '@sokuten/core';

import {selectIsLicenseActive} from '../license/licenseSelectors.js';
import {selectWorkType} from '../projects/projectSelectors.js';
import {storePhoto} from '../projects/storePhoto.js';
import {selectDraftTarget} from './draftSelectors.js';
import {deleteDraft, getDraftUris} from './draftStorage.js';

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
        getDraftUris(fileSystem, draft.id).captureUri,
      ),
      quarterTurns: draft.quarterTurns,
      frameSize: getFrameSize(
        getResolution(draft.resolutionId),
        draft.orientation,
      ),
      board: draft.board && (await loadBoard(fileSystem, draft.board)),
    });
}

function buildPhotoRecord(state, draft, image) {
  const {id, itemId, snapshot, takenAt, fix} = draft;
  const record = createPhotoRecord({
    id,
    itemId,
    snapshot,
    takenAt,
    fix,
    size: image,
    mode: getResolution(draft.resolutionId).mode,
    workType: selectWorkType(state, draft.workTypeId),
    isLicenseActive: selectIsLicenseActive(state),
  });
  return {...record, ...selectDraftTarget(state, draft)};
}

/** Stores `image`, the result of `compositeDraft`, with its metadata. Resolves to the photo record. */
export function saveDraft(draft, image) {
  return async (dispatch, getState, {camera, crypto}) => {
    const record = buildPhotoRecord(getState(), draft, image);
    const {bytes, hash} = await writePhotoMetadata(
      {jpegBytes: image.bytes, photo: record, device: camera.deviceInfo},
      crypto.computeSha256,
    );
    const photo = {...record, hash};
    await dispatch(storePhoto({photo, bytes}));
    await dispatch(deleteDraft(draft.id));
    return photo;
  };
}

/** Offers the capture with its board, and without metadata, to the share sheet. The draft is kept. */
export function shareDraft(draft) {
  return async (dispatch, getState, {fileSystem, sharing}) => {
    const {workTypeName, pointLabel} = draft.snapshot;
    const name = sanitizeFileName(
      [pointLabel, workTypeName].filter(Boolean).join(' '),
    );
    const uri = fileSystem.getTemporaryUri(`photos/${draft.id}/${name}.jpg`);
    const {bytes} = await dispatch(compositeDraft(draft));
    await fileSystem.writeFile(uri, bytes);
    await sharing.shareFile({uri, mimeType: 'image/jpeg'});
  };
}
