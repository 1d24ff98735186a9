import {listPhotos, PACKAGE_LIMITS} from '@sokuten/core';

import {createFakeServices} from '../fakes/createFakeServices.js';
import {buildPhotographedProject} from './transferPackages.js';

// Inside the compressed image data, before the end-of-image marker.
const IMAGE_BYTE_OFFSET_FROM_END = 10;

/** Fake services whose documents directory holds the Map `bytesByFileUri`. */
export async function createServicesWithFiles(bytesByFileUri) {
  const services = createFakeServices();
  const {fileSystem} = services;
  for (const [fileUri, bytes] of bytesByFileUri) {
    await fileSystem.writeFile(fileSystem.getDocumentUri(fileUri), bytes);
  }
  return services;
}

/**
 * Resolves to `{projectData, photos, services}`: a project with a real photo of
 * each point, and fake services that hold its files. Takes buildProjectData's fields.
 */
export async function buildProjectWithFiles(fields) {
  const {projectData, bytesByFileUri} = await buildPhotographedProject(fields);
  const services = await createServicesWithFiles(bytesByFileUri);
  return {projectData, photos: listPhotos(projectData), services};
}

export function readPhotoFile({fileSystem}, photo) {
  return fileSystem.readBytes(fileSystem.getDocumentUri(photo.fileUri));
}

export function writePhotoFile({fileSystem}, photo, bytes) {
  return fileSystem.writeFile(fileSystem.getDocumentUri(photo.fileUri), bytes);
}

export function deletePhotoFile({fileSystem}, photo) {
  return fileSystem.deleteFile(fileSystem.getDocumentUri(photo.fileUri));
}

/** Returns a copy of a JPEG with one bit of its image changed and its metadata intact. */
export function alterImage(bytes) {
  const alteredBytes = bytes.slice();
  alteredBytes[bytes.length - IMAGE_BYTE_OFFSET_FROM_END] ^= 1;
  return alteredBytes;
}

export async function alterPhotoFile(services, photo) {
  const bytes = await readPhotoFile(services, photo);
  await writePhotoFile(services, photo, alterImage(bytes));
}

/** Makes each read of the photo's present file fail, as on damaged storage. A replacement is readable. */
export function makePhotoFileUnreadable({fileSystem}, photo) {
  const {files, readBytes} = fileSystem;
  const unreadableBytes = files.get(fileSystem.getDocumentUri(photo.fileUri));
  fileSystem.readBytes = async uri => {
    if (files.get(uri) === unreadableBytes) {
      throw new Error(`EIO: cannot read ${uri}`);
    }
    return readBytes(uri);
  };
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
