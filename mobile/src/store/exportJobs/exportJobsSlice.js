import {createSelector, createSlice} from '@reduxjs/toolkit';

import {projectDeleted} from '../projects/projectActions.js';
import {removeRecords} from '../recordTables.js';

// All jobs share the store's root value, whose length is limited.
const MAX_JOB_COUNT = 200;

/**
 * A job is `{id, projectId, kind, destination, createdAt, rowCount, photoCount, status,
 * error, revision, sentPartCount}`. `kind` is 'csv' or 'pc_transfer', `destination` is
 * 'share' or 'office', and `status` is 'pending', 'done' or 'failed'. The table keeps
 * the jobs in the order in which they were last started.
 */
export const exportJobsSlice = createSlice({
  name: 'exportJobs',
  initialState: {},
  reducers: {
    exportJobStarted(jobs, {payload: job}) {
      const otherJobs = Object.values(jobs).filter(({id}) => id !== job.id);
      const keptJobs = [
        ...otherJobs,
        {...job, status: 'pending', error: null},
      ].slice(-MAX_JOB_COUNT);
      return Object.fromEntries(keptJobs.map(keptJob => [keptJob.id, keptJob]));
    },

    /** Records how many parts of `revision` the server has, so that a retry can skip them. */
    exportJobProgressed(jobs, {payload: {id, revision, sentPartCount}}) {
      Object.assign(jobs[id], {revision, sentPartCount});
    },

    exportJobCompleted(jobs, {payload: id}) {
      jobs[id].status = 'done';
    },

    /** `error` is `{code, details}`. Ignores a job that has ended or was deleted with its project. */
    exportJobFailed(jobs, {payload: {id, error}}) {
      if (jobs[id]?.status === 'pending') {
        Object.assign(jobs[id], {status: 'failed', error});
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(projectDeleted, (jobs, {payload: {projectId}}) => {
      const projectJobs = Object.values(jobs).filter(
        job => job.projectId === projectId,
      );
      removeRecords(
        jobs,
        projectJobs.map(job => job.id),
      );
    }),
});

export const {
  exportJobCompleted,
  exportJobFailed,
  exportJobProgressed,
  exportJobStarted,
} = exportJobsSlice.actions;

export function exportJobInterrupted(id) {
  return exportJobFailed({id, error: {code: 'exportInterrupted'}});
}

/** The project's jobs, newest first. */
export const selectExportJobs = createSelector(
  [state => state.exportJobs, (state, projectId) => projectId],
  (jobs, projectId) =>
    Object.values(jobs)
      .filter(job => job.projectId === projectId)
      .reverse(),
);
