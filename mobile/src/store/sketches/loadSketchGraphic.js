import {decodeUtf8} from '@sokuten/core';

import {readDocumentFile} from '../readDocumentFile.js';

/**
 * Resolves to `{drawing}` for a built-in sketch, `{uri, widthPx, heightPx}` for
 * the user's own, and null without a `sketch` or a readable file.
 */
export async function loadSketchGraphic(services, sketch) {
  const bytes = sketch && (await readDocumentFile(services, sketch.imageUri));
  if (!bytes) {
    return null;
  }
  if (sketch.source !== 'builtin') {
    const uri = services.fileSystem.getDocumentUri(sketch.imageUri);
    return {uri, widthPx: sketch.widthPx, heightPx: sketch.heightPx};
  }
  try {
    return {drawing: JSON.parse(decodeUtf8(bytes)).drawing};
  } catch (error) {
    services.crashReporter.recordError(error);
    return null;
  }
}
