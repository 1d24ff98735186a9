/**
 * Resolves to the bytes at `path` in the documents directory, or to null when the
 * file is absent or unreadable, so that one damaged file does not stop a whole job.
 */
export async function readDocumentFile({crashReporter, fileSystem}, path) {
  const uri = fileSystem.getDocumentUri(path);
  try {
    return (await fileSystem.exists(uri))
      ? await fileSystem.readBytes(uri)
      : null;
  } catch (error) {
    crashReporter.recordError(error);
    return null;
  }
}
