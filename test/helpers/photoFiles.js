import {listPhotos} from '@sokuten/core';

import {createFakeServices} from '../fakes/createFakeServices.js';
import {buildPhotographedProject} from './transferPackages.js';

// Inside the compressed image data, before the end-of-image marker.
const IMAGE_BYTE_OFFSET_FROM_END = 10;

/**
 * Resolves to `{projectData, photos, services}`: a project with a real photo of
 * each point, and fake services that hold its files. Takes buildProjectData's fields.
 */
export async function buildProjectWithFiles(fields) {
  const {projectData, bytesByFileUri} = await buildPhotographedProject(fields);
  const services = createFakeServices();
  const photos = listPhotos(projectData);
  for (const photo of photos) {
    await writePhotoFile(services, photo, bytesByFileUri.get(photo.fileUri));
  }
  return {projectData, photos, services};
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
