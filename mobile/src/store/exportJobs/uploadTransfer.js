import {AppError} from '@sokuten/core';

import {callWithSession} from '../account/callWithSession.js';
import {prepareTransferArchives} from '../archives/prepareTransferArchives.js';
import {writeArchives} from '../archives/writeArchives.js';
import {exportJobProgressed} from './exportJobsSlice.js';

/** Writes, uploads and deletes one part, so that the phone needs space for only one. */
function uploadArchive({archive, onProgress, signal}) {
  return async (dispatch, getState, {api, fileSystem}) => {
    const [{uri, byteCount}] = await dispatch(
      writeArchives({
        archives: [archive],
        onProgress: progress => onProgress({...progress, stage: 'packing'}),
        signal,
      }),
    );
    const reportSentBytes = ({sentByteCount, totalByteCount}) =>
      onProgress({
        stage: sentByteCount < totalByteCount ? 'uploading' : 'confirming',
        completedCount: sentByteCount,
        totalCount: totalByteCount,
      });
    reportSentBytes({sentByteCount: 0, totalByteCount: byteCount});
    try {
      return await dispatch(
        callWithSession(token =>
          api.exports.upload({token, uri, onProgress: reportSentBytes, signal}),
        ),
      );
    } finally {
      await fileSystem.deleteFile(uri);
    }
  };
}

/**
 * Uploads a project to Sokuten Office. The job's id is the transfer's id, so the
 * server keeps one copy however often it is retried. A retry of unchanged content
 * resumes after the last part that the server confirmed.
 */
export function uploadTransfer({job, photoIds, language, onProgress, signal}) {
  return async dispatch => {
    const {id, projectId} = job;
    const {revision, archives} = await dispatch(
      prepareTransferArchives({
        projectId,
        photoIds,
        transferId: id,
        language,
        onProgress,
        signal,
      }),
    );
    const partCount = archives.length;
    const skippedPartCount = job.revision === revision ? job.sentPartCount : 0;

    for (
      let partNumber = skippedPartCount + 1;
      partNumber <= partCount;
      partNumber += 1
    ) {
      const {status} = await dispatch(
        uploadArchive({
          archive: archives[partNumber - 1],
          onProgress: progress =>
            onProgress?.({...progress, partNumber, partCount}),
          signal,
        }),
      );
      if (partNumber === partCount && status !== 'done') {
        dispatch(exportJobProgressed({id, revision, sentPartCount: 0}));
        throw new AppError(
          'transferIncomplete',
          `status is ${status} after all ${partCount} parts`,
        );
      }
      dispatch(exportJobProgressed({id, revision, sentPartCount: partNumber}));
    }
  };
}
