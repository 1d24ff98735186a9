import {
  AppError,
  listPhotos,
  listValueDifferences,
  mergeProjectData,
} from '@sokuten/core';

import {countPoints} from '../archives/packageContents.js';
import {flushStore} from '../persistence/flushStore.js';
import {photosUpdated} from '../projects/itemsSlice.js';
import {projectDataStored} from '../projects/projectActions.js';
import {selectProjectData} from '../projects/projectSelectors.js';
import {recoverProject} from '../recovery/recoveryThunks.js';
import {stagePart} from './stagePart.js';

function countStagedFiles(stagedFiles) {
  const photoFiles = stagedFiles.filter(file => file.tamperState);
  return {
    addedFileCount: stagedFiles.length,
    addedPhotoCount: photoFiles.length,
    alteredPhotoCount: photoFiles.filter(file => file.tamperState === 'altered')
      .length,
  };
}

/** Storing a record whose id belongs to another project would overwrite that project's record. */
function assertNoForeignIds(state, {project, workTypes, items}) {
  const storedWorkTypes = [
    ...workTypes.map(({id}) => state.workTypes[id]),
    ...items.map(({id}) => state.workTypes[state.items[id]?.workTypeId]),
  ].filter(Boolean);
  if (storedWorkTypes.some(workType => workType.projectId !== project.id)) {
    throw new AppError(
      'packageDamaged',
      `Project ${project.id} uses an id of another project`,
    );
  }
}

function countProjectRecords(projectData) {
  const topLevelRecords = Object.values(projectData).flat().filter(Boolean);
  return (
    topLevelRecords.length +
    countPoints(projectData) +
    listPhotos(projectData).length
  );
}

function countAddedRecords(previous, current) {
  return {
    addedRecordCount:
      countProjectRecords(current) - countProjectRecords(previous),
    addedItemCount: current.items.length - previous.items.length,
    addedPointCount: countPoints(current) - countPoints(previous),
  };
}

/** Returns the values that differ between the stored project and `backup`. */
function storeAbsentRecords(backup) {
  return (dispatch, getState) => {
    assertNoForeignIds(getState(), backup);
    const local = selectProjectData(getState(), backup.project.id);
    const merged = local.project ? mergeProjectData(local, backup) : backup;
    dispatch(projectDataStored(merged));
    return listValueDifferences(local, backup);
  };
}

/** Updates each record that calls a restored file missing, or has another tamper state for it. */
function updateRestoredPhotos(projectId, stagedFiles) {
  return (dispatch, getState) => {
    const tamperStatesByFileUri = new Map(
      stagedFiles.map(file => [file.fileUri, file.tamperState]),
    );
    const updates = [];
    for (const photo of listPhotos(selectProjectData(getState(), projectId))) {
      const tamperState = tamperStatesByFileUri.get(photo.fileUri);
      if (
        tamperState &&
        (photo.isFileMissing || photo.tamperState !== tamperState)
      ) {
        const changes = {tamperState, isFileMissing: false};
        updates.push({itemId: photo.itemId, id: photo.id, changes});
      }
    }
    dispatch(photosUpdated(updates));
  };
}

/**
 * Adds what the phone lacks from the part at `uri`. Nothing changes until all of
 * it has been unpacked and checked. Resolves to the part's identity, the counts of
 * what was added, and the `differences` of `listValueDifferences`.
 */
export function restorePart({uri, onProgress, signal}) {
  return async (dispatch, getState, {crypto, fileSystem}) => {
    const stagingDirectory = `restore/${crypto.createUuid()}`;
    const reader = await fileSystem.openReader(uri);
    try {
      const {manifest, stagedFiles} = await dispatch(
        stagePart({reader, stagingDirectory, onProgress, signal}),
      );
      const {projectData, transferId, partNumber, partCount} = manifest;
      const projectId = projectData.project.id;
      const previousData = selectProjectData(getState(), projectId);

      // A recovery file may be newer than the backup, and would be overwritten by it.
      await dispatch(recoverProject(projectId));
      // Records come before files because the store may refuse them. After a crash
      // between the two, the photos show as missing and a second restore repairs them.
      const differences = dispatch(storeAbsentRecords(projectData));
      for (const {fileUri, stagedUri} of stagedFiles) {
        await fileSystem.moveFile(
          stagedUri,
          fileSystem.getDocumentUri(fileUri),
        );
      }
      dispatch(updateRestoredPhotos(projectId, stagedFiles));
      await dispatch(flushStore());

      return {
        projectId,
        transferId,
        partNumber,
        partCount,
        ...countStagedFiles(stagedFiles),
        ...countAddedRecords(
          previousData,
          selectProjectData(getState(), projectId),
        ),
        differences,
      };
    } finally {
      await reader.close();
      await fileSystem.deleteDirectory(
        fileSystem.getTemporaryUri(stagingDirectory),
      );
    }
  };
}
