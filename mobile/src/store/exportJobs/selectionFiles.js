// A retry needs the ids that the user chose. Thousands of them would not fit in the
// store's root value, so they are kept in a file until the job is done.
import {getProjectDirectory} from '../projects/projectPaths.js';
import {writeFileAtomically} from '../writeFileAtomically.js';

function getSelectionUri(fileSystem, job) {
  return fileSystem.getDocumentUri(
    `${getProjectDirectory(job.projectId)}/exports/${job.id}.json`,
  );
}

export function writeSelection(fileSystem, job, selectedIds) {
  return writeFileAtomically(
    fileSystem,
    getSelectionUri(fileSystem, job),
    JSON.stringify(selectedIds),
  );
}

/** Resolves to undefined for a job that exports the whole project. */
export async function readSelection(fileSystem, job) {
  const uri = getSelectionUri(fileSystem, job);
  return (await fileSystem.exists(uri))
    ? JSON.parse(await fileSystem.readText(uri))
    : undefined;
}

export function deleteSelection(fileSystem, job) {
  return fileSystem.deleteFile(getSelectionUri(fileSystem, job));
}
