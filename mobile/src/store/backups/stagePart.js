import {
  createCancellationCheck,
  listPhotos,
  readTransferPart,
  readZipEntry,
  throwIfAborted,
  verifyPhotoRecord,
} from '@sokuten/core';

import {assertFreeSpace} from '../archives/assertFreeSpace.js';
import {selectProjectData} from '../projects/projectSelectors.js';

/** Resolves to the part's files that the phone lacks or, at its last check, could not read. */
function listNeededFiles({manifest, entriesByFileUri}, signal) {
  return async (dispatch, getState, {fileSystem}) => {
    const checkCancellation = createCancellationCheck(signal);
    const projectId = manifest.projectData.project.id;
    const missingFileUris = new Set(
      listPhotos(selectProjectData(getState(), projectId))
        .filter(photo => photo.isFileMissing)
        .map(photo => photo.fileUri),
    );
    const files = [];
    for (const [fileUri, entry] of entriesByFileUri) {
      await checkCancellation();
      const uri = fileSystem.getDocumentUri(fileUri);
      const isReplacement = await fileSystem.exists(uri);
      if (!isReplacement || missingFileUris.has(fileUri)) {
        files.push({fileUri, entry, isReplacement});
      }
    }
    return files;
  };
}

/**
 * Unpacks the files that the phone needs into `stagingDirectory`. Resolves to
 * `{manifest, stagedFiles: [{fileUri, stagedUri, tamperState}]}`.
 */
export function stagePart({reader, stagingDirectory, onProgress, signal}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    const part = await readTransferPart(reader);
    const {manifest} = part;
    const files = await dispatch(listNeededFiles(part, signal));
    await assertFreeSpace(
      fileSystem,
      files.reduce((sum, {entry}) => sum + entry.byteCount, 0),
    );

    const photosByFileUri = new Map(
      listPhotos(manifest.projectData).map(photo => [photo.fileUri, photo]),
    );
    const checkCancellation = createCancellationCheck(signal);
    const stagedFiles = [];
    for (const [index, {fileUri, entry, isReplacement}] of files.entries()) {
      await checkCancellation();
      const bytes = await readZipEntry(reader, entry);
      const photo = photosByFileUri.get(fileUri);
      const tamperState =
        photo && (await verifyPhotoRecord(bytes, photo, crypto.computeSha256));
      // The read failure may have been temporary, so only an intact copy replaces a file.
      if (!isReplacement || tamperState === 'ok') {
        const stagedUri = fileSystem.getTemporaryUri(
          `${stagingDirectory}/${index}`,
        );
        await fileSystem.writeFile(stagedUri, bytes);
        stagedFiles.push({fileUri, stagedUri, tamperState});
      }
      onProgress?.({completedCount: index + 1, totalCount: files.length});
    }
    throwIfAborted(signal);
    return {manifest, stagedFiles};
  };
}
