import {
  createCancellationCheck,
  encodeUtf8,
  formatLocalTimestamp,
  listPhotos,
  listTransferEntries,
  omitUnusedBlackboards,
  planTransferPackage,
} from '@sokuten/core';

import {verifyPhotos} from '../photos/verifyPhotos.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {formatExportFileName} from './formatExportFileName.js';
import {filterPhotos, readFileSizes} from './packageContents.js';

/** A digest that stays the same as long as each part would have the same content. */
async function computeRevision(crypto, parts, signal) {
  const checkCancellation = createCancellationCheck(signal);
  let revision = '';
  for (const {projectData, files} of parts) {
    await checkCancellation();
    const content = JSON.stringify({revision, projectData, files});
    revision = await crypto.computeSha256(encodeUtf8(content));
  }
  return revision;
}

/**
 * Runs the tamper check on a project's photos, then plans its transfer package.
 * Resolves to `{revision, archives}`, with `archives` ready for `writeArchives`.
 */
export function prepareTransferArchives({
  projectId,
  photoIds,
  transferId,
  nameSuffix,
  includesUnusedBlackboards = false,
  language,
  onProgress,
  signal,
}) {
  return async (dispatch, getState, services) => {
    const {crypto, fileSystem} = services;
    function getProjectData() {
      const selectedData = filterPhotos(
        selectProjectData(getState(), projectId),
        photoIds,
      );
      return includesUnusedBlackboards
        ? selectedData
        : omitUnusedBlackboards(selectedData);
    }

    await dispatch(
      verifyPhotos({
        photos: listPhotos(getProjectData()),
        onProgress: progress => onProgress?.({...progress, stage: 'verifying'}),
        signal,
      }),
    );

    const projectData = getProjectData();
    const byteCountsByFileUri = await readFileSizes(
      services,
      projectData,
      signal,
    );
    const parts = planTransferPackage({
      projectData,
      byteCountsByFileUri,
      language,
    });
    const revision = await computeRevision(crypto, parts, signal);
    const createdAt = formatLocalTimestamp(new Date());
    const readFile = fileUri =>
      fileSystem.readBytes(fileSystem.getDocumentUri(fileUri));

    const archives = parts.map(part => ({
      fileName: formatExportFileName({
        name: projectData.project.name,
        suffix: nameSuffix,
        extension: 'zip',
        partNumber: part.partNumber,
        partCount: part.partCount,
      }),
      maxByteCount: part.maxByteCount,
      entries: listTransferEntries({
        part,
        transferId,
        revision,
        createdAt,
        readFile,
      }),
    }));
    return {revision, archives};
  };
}
