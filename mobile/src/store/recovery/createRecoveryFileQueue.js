import {deleteRecoveryFiles, writeRecoveryFile} from './recoveryFiles.js';

/**
 * Changes recovery files one operation at a time. Overlapping writes would share
 * a file name, and a write that overlaps a deletion would outlive its project.
 */
export function createRecoveryFileQueue(fileSystem) {
  const writtenDataByProjectId = new Map();
  let lastOperation = Promise.resolve();

  function enqueueOperation(runOperation) {
    lastOperation = Promise.allSettled([lastOperation]).then(runOperation);
    return lastOperation;
  }

  return {
    /** Skips `projectData` when it is what the file already holds. */
    writeFile(projectData) {
      const projectId = projectData.project.id;
      return enqueueOperation(async () => {
        if (writtenDataByProjectId.get(projectId) !== projectData) {
          await writeRecoveryFile(fileSystem, projectData);
          writtenDataByProjectId.set(projectId, projectData);
        }
      });
    },

    deleteFiles(projectId) {
      return enqueueOperation(() => {
        writtenDataByProjectId.delete(projectId);
        return deleteRecoveryFiles(fileSystem, projectId);
      });
    },
  };
}
