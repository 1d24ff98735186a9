import {REHYDRATE} from 'redux-persist';

import {flushStore} from '../persistence/flushStore.js';
import {removeDuplicatePhotos} from '../persistence/movedPhotos.js';
import {PERSIST_KEY} from '../persistence/storedValues.js';
import {projectDataStored} from '../projects/projectActions.js';
import {
  getProjectDirectory,
  PROJECTS_DIRECTORY,
} from '../projects/projectPaths.js';
import {
  selectProject,
  selectProjectData,
  selectProjectItems,
} from '../projects/projectSelectors.js';
import {readRecoveryFile, writeRecoveryFile} from './recoveryFiles.js';

const RECORD_TABLE_NAMES = [
  'projects',
  'workTypes',
  'items',
  'sketches',
  'customBlackboards',
];

/** Rewrites the recovery file of each of `projectIds` that changed. A failure keeps the older file. */
export function updateRecoveryFiles(projectIds) {
  return async (
    dispatch,
    getState,
    {crashReporter, fileSystem, persistence},
  ) => {
    const {recoveryFileContents} = persistence;
    for (const projectId of projectIds) {
      const projectData = selectProjectData(getState(), projectId);
      if (
        !projectData.project ||
        recoveryFileContents.get(projectId) === projectData
      ) {
        continue;
      }
      recoveryFileContents.set(projectId, projectData);
      try {
        await writeRecoveryFile(fileSystem, projectData);
      } catch (error) {
        recoveryFileContents.delete(projectId);
        crashReporter.recordError(error);
      }
    }
  };
}

/** Resolves to `[{savedAt, projectData}]` for the recovery files whose project is not in the store. */
export function listRecoverableProjects() {
  return async (dispatch, getState, services) => {
    const {fileSystem} = services;
    const projectIds = await fileSystem.listNames(
      fileSystem.getDocumentUri(PROJECTS_DIRECTORY),
    );
    const missingIds = projectIds.filter(id => !selectProject(getState(), id));
    const recoveryFiles = await Promise.all(
      missingIds.map(id => readRecoveryFile(services, id)),
    );
    return recoveryFiles.filter(Boolean);
  };
}

function storeRecoveredProject(projectData) {
  const project = {...projectData.project, isRecovered: true};
  return projectDataStored({...projectData, project});
}

/** Resolves to the paths of the photos that were saved after a recovered project's recovery file. */
export function listUnrecordedPhotoPaths(projectId) {
  return async (dispatch, getState, {fileSystem}) => {
    if (!selectProject(getState(), projectId).isRecovered) {
      return [];
    }
    const directory = getProjectDirectory(projectId);
    const names = await fileSystem.listNames(
      fileSystem.getDocumentUri(directory),
    );
    const recordedPaths = new Set(
      selectProjectItems(getState(), projectId)
        .flatMap(item => item.photos)
        .map(photo => photo.fileUri),
    );
    return names
      .map(name => `${directory}/${name}`)
      .filter(path => path.endsWith('.jpg') && !recordedPaths.has(path));
  };
}

/** Restores a project from its recovery file. Does nothing when it is in the store or has no such file. */
export function recoverProject(projectId) {
  return async (dispatch, getState, services) => {
    if (selectProject(getState(), projectId)) {
      return;
    }
    const recoveryFile = await readRecoveryFile(services, projectId);
    if (recoveryFile) {
      dispatch(storeRecoveredProject(recoveryFile.projectData));
      await dispatch(flushStore());
    }
  };
}

/**
 * Starts the app after a failed read. Records that were readable are kept,
 * since they are at least as new; the recovery files supply the others.
 */
export function rebuildStore() {
  return async (dispatch, getState, {persistence}) => {
    for (const {projectData} of await dispatch(listRecoverableProjects())) {
      dispatch(storeRecoveredProject(projectData));
    }
    const state = {...persistence.getReadableState()};
    for (const name of RECORD_TABLE_NAMES) {
      state[name] = {...getState()[name], ...state[name]};
    }
    state.items = removeDuplicatePhotos(state.items);
    dispatch({type: REHYDRATE, key: PERSIST_KEY, payload: state});
    await dispatch(flushStore());
  };
}
