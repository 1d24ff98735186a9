import {PACKAGE_LIMITS} from '@sokuten/core';

import {createFakeServices} from '../fakes/createFakeServices.js';

/** Fake services whose documents directory holds the Map `bytesByFileUri`. */
export async function createServicesWithFiles(bytesByFileUri) {
  const services = createFakeServices();
  const {fileSystem} = services;
  for (const [fileUri, bytes] of bytesByFileUri) {
    await fileSystem.writeFile(fileSystem.getDocumentUri(fileUri), bytes);
  }
  return services;
}

/** Makes `fileSystem` report each photo as so large that it needs a part of its own. */
export function simulateLargePhotos(fileSystem) {
  const {getSize} = fileSystem;
  fileSystem.getSize = async uri =>
    /projects.*\.jpg$/.test(uri)
      ? PACKAGE_LIMITS.partByteCount / 2
      : getSize(uri);
}

/** Lists the paths in a memory file system that match `pattern`. */
export function listFileUris(fileSystem, pattern = /./) {
  return [...fileSystem.files.keys()].filter(uri => pattern.test(uri));
}
