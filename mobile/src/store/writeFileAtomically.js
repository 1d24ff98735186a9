/** Writes under a temporary name and renames, so that `uri` never holds a partial file. */
export async function writeFileAtomically(fileSystem, uri, content) {
  const temporaryUri = `${uri}.tmp`;
  try {
    await fileSystem.writeFile(temporaryUri, content);
  } catch (error) {
    await fileSystem.deleteFile(temporaryUri);
    throw error;
  }
  await fileSystem.moveFile(temporaryUri, uri);
}
