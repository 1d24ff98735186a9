import {writeTransferPackage} from '../archives/writeTransferPackage.js';

/** Resolves to the zip files that hold the whole project. Needs no account and no license. */
export function createBackup({
  projectId,
  nameSuffix,
  language,
  onProgress,
  signal,
}) {
  return (dispatch, getState, {crypto}) =>
    dispatch(
      writeTransferPackage({
        projectId,
        transferId: crypto.createUuid(),
        nameSuffix,
        includesUnusedBlackboards: true,
        language,
        onProgress,
        signal,
      }),
    );
}
