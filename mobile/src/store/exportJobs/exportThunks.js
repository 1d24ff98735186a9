import {AppError, listPhotos} from '@sokuten/core';

import {
  countPhotoProblems,
  countPoints,
  filterPhotos,
} from '../archives/packageContents.js';
import {writeTransferPackage} from '../archives/writeTransferPackage.js';
import {selectIsLicenseActive} from '../license/licenseSelectors.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {
  exportJobCompleted,
  exportJobFailed,
  exportJobInterrupted,
  exportJobStarted,
  selectExportJobs,
} from './exportJobsSlice.js';
import {
  deleteSelection,
  readSelection,
  writeSelection,
} from './selectionFiles.js';
import {filterItems, shareCsv} from './shareCsv.js';
import {uploadTransfer} from './uploadTransfer.js';

function selectJobData(state, job, selectedIds) {
  const filterData = job.kind === 'csv' ? filterItems : filterPhotos;
  return filterData(selectProjectData(state, job.projectId), selectedIds);
}

function countContent(job, projectData) {
  return {
    rowCount: countPoints(projectData),
    photoCount: job.kind === 'csv' ? 0 : listPhotos(projectData).length,
  };
}

function assertCanRun(state, job, selectedIds) {
  const selectedCount = job.kind === 'csv' ? job.rowCount : job.photoCount;
  if (selectedIds && selectedCount === 0) {
    throw new AppError(
      'exportSelectionDeleted',
      `No selected record of job ${job.id} exists`,
    );
  }
  if (job.kind === 'pc_transfer' && !selectIsLicenseActive(state)) {
    throw new AppError(
      'licenseRequired',
      'A pc_transfer job needs an active license',
    );
  }
}

export function completeExport(job) {
  return (dispatch, getState, {fileSystem}) => {
    dispatch(exportJobCompleted(job.id));
    return deleteSelection(fileSystem, job);
  };
}

/** Resolves to the archives that are left to share, or to null once the job is done. */
function performExport(job, {projectData, selectedIds, ...options}) {
  return async dispatch => {
    if (job.kind === 'csv') {
      await dispatch(shareCsv({projectData, ...options}));
    } else if (job.destination === 'office') {
      await dispatch(uploadTransfer({job, photoIds: selectedIds, ...options}));
    } else {
      return dispatch(
        writeTransferPackage({
          projectId: job.projectId,
          transferId: job.id,
          photoIds: selectedIds,
          ...options,
        }),
      );
    }
    await dispatch(completeExport(job));
    return null;
  };
}

function runJob(jobFields, options) {
  return async (dispatch, getState) => {
    const getJobData = () =>
      selectJobData(getState(), jobFields, options.selectedIds);
    const projectData = getJobData();
    const job = {
      ...jobFields,
      ...countContent(jobFields, projectData),
      createdAt: new Date().toISOString(),
    };
    dispatch(exportJobStarted(job));
    try {
      assertCanRun(getState(), job, options.selectedIds);
      const archives = await dispatch(
        performExport(job, {...options, projectData}),
      );
      return {job, archives, photoProblems: countPhotoProblems(getJobData())};
    } catch (error) {
      const code = options.signal?.aborted ? 'canceled' : error.code;
      dispatch(
        exportJobFailed({id: job.id, error: {code, details: error.details}}),
      );
      throw error;
    }
  };
}

/** Runs a failed `job` again under its own id. Resolves as `startExport` does. */
export function retryExport(job, {language, onProgress, signal}) {
  return async (dispatch, getState, {fileSystem}) => {
    const selectedIds = await readSelection(fileSystem, job);
    return dispatch(runJob(job, {selectedIds, language, onProgress, signal}));
  };
}

/** Starting the export that failed last is a retry of it, so that it leaves no partial copy behind. */
async function findFailedJob(state, fileSystem, request) {
  const job = selectExportJobs(state, request.projectId).find(
    ({kind, destination}) =>
      kind === request.kind && destination === request.destination,
  );
  if (job?.status !== 'failed') {
    return null;
  }
  const selectedIds = await readSelection(fileSystem, job);
  return selectedIds?.join() === request.selectedIds?.join() ? job : null;
}

/**
 * Runs `request`, `{projectId, kind, destination, selectedIds}`, as a job in the history.
 * `selectedIds` are item ids for a CSV, and optional photo ids for a transfer.
 *
 * Resolves to `{job, archives, photoProblems}`. Only a transfer for the share sheet has
 * `archives`. It stays pending until they are shared and the caller dispatches `completeExport`.
 */
export function startExport(request, {language, onProgress, signal}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    const {selectedIds, ...requestFields} = request;
    const failedJob = await findFailedJob(getState(), fileSystem, request);
    const job = failedJob ?? {
      ...requestFields,
      id: crypto.createUuid(),
      revision: null,
      sentPartCount: 0,
    };
    if (selectedIds) {
      await writeSelection(fileSystem, job, selectedIds);
    }
    return dispatch(runJob(job, {selectedIds, language, onProgress, signal}));
  };
}

/** Dispatch at launch: a job that is still pending was cut off when the app last stopped. */
export function failInterruptedExports() {
  return (dispatch, getState) => {
    Object.values(getState().exportJobs)
      .filter(job => job.status === 'pending')
      .forEach(job => dispatch(exportJobInterrupted(job.id)));
  };
}
