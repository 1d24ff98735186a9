// A draft is a capture that awaits Save, with the values at the shutter:
// `{id, workTypeId, itemId, snapshot, board, resolutionId, orientation,
// quarterTurns, sourceSize, takenAt, fix}`.
// Each has a directory in the documents directory, so that it outlives the
// process. No file in it is overwritten, because that would delete it first.
import {writeFileAtomically} from '../writeFileAtomically.js';
import {selectIsDraftSaved} from './draftSelectors.js';

const DRAFTS_DIRECTORY = 'photo-drafts';

export function getDraftUris(fileSystem, draftId) {
  const directoryUri = fileSystem.getDocumentUri(
    `${DRAFTS_DIRECTORY}/${draftId}`,
  );
  return {
    directoryUri,
    captureUri: `${directoryUri}/capture.jpg`,
    fieldsUri: `${directoryUri}/draft.json`,
    fixUri: `${directoryUri}/fix.json`,
  };
}

/** Writes the fields of `draft` unless they are already stored. */
export function storeDraftFields(draft) {
  return async (dispatch, getState, {fileSystem}) => {
    const {fieldsUri} = getDraftUris(fileSystem, draft.id);
    if (!(await fileSystem.exists(fieldsUri))) {
      await writeFileAtomically(fileSystem, fieldsUri, JSON.stringify(draft));
    }
  };
}

/** Stores `draft` and moves the camera's file at `sourceUri` out of the cache. */
export function storeDraft(draft, sourceUri) {
  return async (dispatch, getState, {crashReporter, fileSystem}) => {
    // After a failed write, the draft in memory can still be saved.
    await dispatch(storeDraftFields(draft)).catch(error =>
      crashReporter.recordError(error),
    );
    const {captureUri} = getDraftUris(fileSystem, draft.id);
    await fileSystem.moveFile(sourceUri, captureUri);
  };
}

/** Never rejects: the fix in memory can still be saved. */
export function storeDraftFix(draftId, fix) {
  return (dispatch, getState, {crashReporter, fileSystem}) => {
    const {fixUri} = getDraftUris(fileSystem, draftId);
    return writeFileAtomically(fileSystem, fixUri, JSON.stringify(fix)).catch(
      error => crashReporter.recordError(error),
    );
  };
}

/** Never rejects: `listUnsavedDrafts` deletes what is left of a saved draft. */
export function deleteDraft(draftId) {
  return (dispatch, getState, {crashReporter, fileSystem}) =>
    fileSystem
      .deleteDirectory(getDraftUris(fileSystem, draftId).directoryUri)
      .catch(error => crashReporter.recordError(error));
}

async function readOptionalJson(fileSystem, uri) {
  return (await fileSystem.exists(uri))
    ? JSON.parse(await fileSystem.readText(uri))
    : null;
}

/** The documents directory moves between launches on iOS, so a stored `.../sketches/<file name>` URI is resolved again. */
function resolveSketchUri(fileSystem, node) {
  if (node.type !== 'image') {
    return node;
  }
  const path = node.uri.slice(node.uri.lastIndexOf('sketches/'));
  return {...node, uri: fileSystem.getDocumentUri(path)};
}

function resolveBoardUris(fileSystem, board) {
  const nodes = board.displayList.nodes.map(node =>
    resolveSketchUri(fileSystem, node),
  );
  return {...board, displayList: {...board.displayList, nodes}};
}

/** Resolves to null for a draft that is already saved or is incomplete. An unsaved capture is never deleted. */
function loadUnsavedDraft(draftId) {
  return async (dispatch, getState, {fileSystem}) => {
    const {captureUri, fieldsUri, fixUri} = getDraftUris(fileSystem, draftId);
    const hasCapture = await fileSystem.exists(captureUri);
    const draft = await readOptionalJson(fileSystem, fieldsUri);
    if (!hasCapture || (draft && selectIsDraftSaved(getState(), draft))) {
      await dispatch(deleteDraft(draftId));
      return null;
    }
    if (!draft) {
      return null;
    }
    return {
      ...draft,
      board: draft.board && resolveBoardUris(fileSystem, draft.board),
      fix: (await readOptionalJson(fileSystem, fixUri)) ?? draft.fix,
    };
  };
}

/** Resolves to the drafts that were neither saved nor discarded, oldest first. */
export function listUnsavedDrafts() {
  return async (dispatch, getState, {crashReporter, fileSystem}) => {
    const drafts = [];
    const directoryUri = fileSystem.getDocumentUri(DRAFTS_DIRECTORY);
    for (const draftId of await fileSystem.listNames(directoryUri)) {
      try {
        drafts.push(await dispatch(loadUnsavedDraft(draftId)));
      } catch (error) {
        // An unreadable draft must not hide the others.
        crashReporter.recordError(error);
      }
    }
    return drafts
      .filter(draft => draft !== null)
      .sort(
        (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
      );
  };
}
