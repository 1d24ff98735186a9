/** Set `nextFiles` to the `[{name, content}]` that the user picks next. Left empty, the user cancels. */
export function createFakeDocumentPicker({fileSystem}) {
  let fileCount = 0;

  async function copyToCache({name, content}) {
    fileCount += 1;
    const uri = fileSystem.getTemporaryUri(`picked/${fileCount}/${name}`);
    await fileSystem.writeFile(uri, content);
    return {uri, name};
  }

  const documentPicker = {
    nextFiles: [],
    pickFiles: () => Promise.all(documentPicker.nextFiles.map(copyToCache)),
  };
  return documentPicker;
}
