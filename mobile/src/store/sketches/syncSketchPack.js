import {selectUser} from '../account/accountSlice.js';
import {callWithSession} from '../account/callWithSession.js';
import {reportUnexpectedError} from '../reportUnexpectedError.js';
import {writeFileAtomically} from '../writeFileAtomically.js';
import {
  packDownloadProgressed,
  packLoaded,
  packSyncEnded,
  packSyncStarted,
  selectSketchPack,
} from './sketchPackSlice.js';

const PACK_PATH = 'sketch-pack.json';

function loadStoredPack() {
  return async (dispatch, getState, {crashReporter, fileSystem}) => {
    const uri = fileSystem.getDocumentUri(PACK_PATH);
    if (
      selectSketchPack(getState()).sketches ||
      !(await fileSystem.exists(uri))
    ) {
      return;
    }
    try {
      dispatch(packLoaded(JSON.parse(await fileSystem.readText(uri))));
    } catch (error) {
      // The download that follows replaces an unreadable file.
      crashReporter.recordError(error);
    }
  };
}

function downloadChangedPack() {
  return async (dispatch, getState, {api, fileSystem}) => {
    const {etag} = selectSketchPack(getState());
    const onProgress = progress => dispatch(packDownloadProgressed(progress));
    const download = await dispatch(
      callWithSession(token =>
        api.sketches.downloadPack({token, etag, onProgress}),
      ),
    );
    if (download) {
      const uri = fileSystem.getDocumentUri(PACK_PATH);
      await writeFileAtomically(fileSystem, uri, JSON.stringify(download));
      dispatch(packLoaded(download));
    }
  };
}

/** For a signed-in user, loads the stored pack and downloads a newer one. A failure sets `errorCode` and keeps the pack. */
export function syncSketchPack() {
  return async (dispatch, getState, {crashReporter}) => {
    if (!selectUser(getState()) || selectSketchPack(getState()).isSyncing) {
      return;
    }
    dispatch(packSyncStarted());
    try {
      await dispatch(loadStoredPack());
      await dispatch(downloadChangedPack());
      dispatch(packSyncEnded({errorCode: null}));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      dispatch(packSyncEnded({errorCode: error.code ?? 'unexpected'}));
    }
  };
}
