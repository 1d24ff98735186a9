import {
  createCancellationCheck,
  listPhotos,
  replacePhotos,
} from '@sokuten/core';

import {readDocumentFile} from '../readDocumentFile.js';

export function countPoints({items}) {
  return items.reduce((sum, item) => sum + item.points.length, 0);
}

export function countPhotoProblems(projectData) {
  const photos = listPhotos(projectData);
  return {
    alteredCount: photos.filter(photo => photo.tamperState === 'altered')
      .length,
    missingCount: photos.filter(photo => photo.isFileMissing).length,
  };
}

/** Returns `projectData` with only the photos in `photoIds`, or with all when that is undefined. */
export function filterPhotos(projectData, photoIds) {
  if (!photoIds) {
    return projectData;
  }
  const selectedIds = new Set(photoIds);
  const photos = listPhotos(projectData).filter(({id}) => selectedIds.has(id));
  return replacePhotos(projectData, photos);
}

/** Resolves to a Map from `fileUri` to size, for each photo and sketch whose file can be packed. */
export async function readFileSizes(services, projectData, signal) {
  const {fileSystem} = services;
  const checkCancellation = createCancellationCheck(signal);
  const byteCountsByFileUri = new Map();
  for (const {fileUri, isFileMissing} of listPhotos(projectData)) {
    await checkCancellation();
    const uri = fileSystem.getDocumentUri(fileUri);
    if (!isFileMissing && (await fileSystem.exists(uri))) {
      byteCountsByFileUri.set(fileUri, await fileSystem.getSize(uri));
    }
  }
  for (const {imageUri} of projectData.sketches) {
    await checkCancellation();
    const bytes = await readDocumentFile(services, imageUri);
    if (bytes) {
      byteCountsByFileUri.set(imageUri, bytes.length);
    }
  }
  return byteCountsByFileUri;
}
