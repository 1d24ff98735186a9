import {writeTransferPackage} from '../archives/writeTransferPackage.js';

/** Resolves to the zip files that hold the whole project. Needs no account and no license. */
export function createBackup({projectId, language, onProgress, signal}) {
  return (dispatch, getState, {crypto}) =>
    dispatch(
      writeTransferPackage({
        projectId,
        transferId: crypto.createUuid(),
        nameSuffix: 'backup',
        includesUnusedBlackboards: true,
        language,
        onProgress,
        signal,
      }),
    );
}
