import {flushStore} from '../persistence/flushStore.js';
import {writeFileAtomically} from '../writeFileAtomically.js';
import {photoAdded, photosDeleted} from './itemsSlice.js';

/**
 * Writes `bytes` to `photo.fileUri` and records `photo`. Resolves once both are
 * stored. After a rejection the photo has no record, and the call can be repeated.
 */
export function storePhoto({photo, bytes}) {
  return async (dispatch, getState, {fileSystem}) => {
    await writeFileAtomically(
      fileSystem,
      fileSystem.getDocumentUri(photo.fileUri),
      bytes,
    );
    dispatch(photoAdded(photo));
    try {
      await dispatch(flushStore());
    } catch (error) {
      dispatch(photosDeleted([photo]));
      throw error;
    }
  };
}
