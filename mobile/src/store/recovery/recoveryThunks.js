import {flushStore} from '../persistence/flushStore.js';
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
import {readRecoveryFile} from './recoveryFiles.js';

/** Rewrites the recovery file of each of `projectIds` that changed. A failure keeps the older file. */
export function updateRecoveryFiles(projectIds) {
  return async (dispatch, getState, {crashReporter, persistence}) => {
    for (const projectId of projectIds) {
      const projectData = selectProjectData(getState(), projectId);
      if (projectData.project) {
        await persistence.recoveryFileQueue
          .writeFile(projectData)
          .catch(error => crashReporter.recordError(error));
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
      const {projectData} = recoveryFile;
      const project = {...projectData.project, isRecovered: true};
      dispatch(projectDataStored({...projectData, project}));
      await dispatch(flushStore());
    }
  };
}
