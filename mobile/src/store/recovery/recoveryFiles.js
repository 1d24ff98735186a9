import {getProjectDirectory} from '../projects/projectPaths.js';
import {writeFileAtomically} from '../writeFileAtomically.js';

// Android deletes the whole key-value database after one SQLite error, so each
// project also has a JSON copy beside its photos.

const RECOVERY_FILE_VERSION = 1;
const RECOVERY_FILE_NAME = /^recovery-(\d+)\.json$/;

function getRecoveryFileUri(fileSystem, projectId, sequenceNumber) {
  return fileSystem.getDocumentUri(
    `${getProjectDirectory(projectId)}/recovery-${sequenceNumber}.json`,
  );
}

/** The sequence numbers of the project's recovery files, newest first. */
async function listSequenceNumbers(fileSystem, projectId) {
  const names = await fileSystem.listNames(
    fileSystem.getDocumentUri(getProjectDirectory(projectId)),
  );
  return names
    .map(name => RECOVERY_FILE_NAME.exec(name))
    .filter(Boolean)
    .map(match => Number(match[1]))
    .sort((left, right) => right - left);
}

async function deleteFiles(fileSystem, projectId, sequenceNumbers) {
  for (const sequenceNumber of sequenceNumbers) {
    await fileSystem.deleteFile(
      getRecoveryFileUri(fileSystem, projectId, sequenceNumber),
    );
  }
}

/** Writes a new file and then deletes the older ones, since an overwrite deletes its target first. */
export async function writeRecoveryFile(fileSystem, projectData) {
  const projectId = projectData.project.id;
  const olderNumbers = await listSequenceNumbers(fileSystem, projectId);
  await writeFileAtomically(
    fileSystem,
    getRecoveryFileUri(fileSystem, projectId, (olderNumbers[0] ?? 0) + 1),
    JSON.stringify({
      version: RECOVERY_FILE_VERSION,
      savedAt: new Date().toISOString(),
      projectData,
    }),
  );
  await deleteFiles(fileSystem, projectId, olderNumbers);
}

/** The records are the store's own and are not validated: one refused field would cost the whole project. */
function parseRecoveryFile(text) {
  const {version, savedAt, projectData} = JSON.parse(text);
  if (version !== RECOVERY_FILE_VERSION) {
    throw new Error(
      `Recovery file version is ${version}; expected ${RECOVERY_FILE_VERSION}`,
    );
  }
  return {savedAt, projectData};
}

/** Resolves to `{savedAt, projectData}` from the newest valid file, or null. */
export async function readRecoveryFile({fileSystem, crashReporter}, projectId) {
  for (const sequenceNumber of await listSequenceNumbers(
    fileSystem,
    projectId,
  )) {
    try {
      const text = await fileSystem.readText(
        getRecoveryFileUri(fileSystem, projectId, sequenceNumber),
      );
      return parseRecoveryFile(text);
    } catch (error) {
      crashReporter.recordError(error);
    }
  }
  return null;
}

export async function deleteRecoveryFiles(fileSystem, projectId) {
  await deleteFiles(
    fileSystem,
    projectId,
    await listSequenceNumbers(fileSystem, projectId),
  );
}
