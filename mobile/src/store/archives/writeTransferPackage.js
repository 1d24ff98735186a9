import {prepareTransferArchives} from './prepareTransferArchives.js';
import {writeArchives} from './writeArchives.js';

/** Writes all parts of a package for the share sheet. `options` are those of `prepareTransferArchives`. */
export function writeTransferPackage(options) {
  return async dispatch => {
    const {onProgress, signal} = options;
    const {archives} = await dispatch(prepareTransferArchives(options));
    return dispatch(
      writeArchives({
        archives,
        onProgress: progress => onProgress?.({...progress, stage: 'packing'}),
        signal,
      }),
    );
  };
}
