/**
 * Resolves to `{drawing}` for a built-in sketch, `{uri, widthPx, heightPx}` for
 * the user's own, and null when `sketch` or its file is missing.
 */
export async function loadSketchGraphic(fileSystem, sketch) {
  if (!sketch) {
    return null;
  }
  const uri = fileSystem.getDocumentUri(sketch.imageUri);
  if (!(await fileSystem.exists(uri))) {
    return null;
  }
  if (sketch.source === 'builtin') {
    const {drawing} = JSON.parse(await fileSystem.readText(uri));
    return {drawing};
  }
  return {uri, widthPx: sketch.widthPx, heightPx: sketch.heightPx};
}
