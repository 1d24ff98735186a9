import {
  createCancellationCheck,
  listPhotos,
  replacePhotos,
} from '@sokuten/core';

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

/** Resolves to a Map from `fileUri` to size, for each photo and sketch whose file exists. */
export async function readFileSizes(fileSystem, projectData, signal) {
  const checkCancellation = createCancellationCheck(signal);
  const fileUris = [
    ...listPhotos(projectData).map(photo => photo.fileUri),
    ...projectData.sketches.map(sketch => sketch.imageUri),
  ];
  const byteCountsByFileUri = new Map();
  for (const fileUri of fileUris) {
    await checkCancellation();
    const uri = fileSystem.getDocumentUri(fileUri);
    if (await fileSystem.exists(uri)) {
      byteCountsByFileUri.set(fileUri, await fileSystem.getSize(uri));
    }
  }
  return byteCountsByFileUri;
}
