import sharp from 'sharp';

import {readDocumentFile} from './preview.js';

export function getSamplePhotoPath(pointId) {
  return `projects/road/photo-${pointId}.jpg`;
}

/** Resolves to a sharp pipeline that brightens the sample photo of `pointId`, as an image editor would. */
export async function editSamplePhoto(page, pointId) {
  const bytes = await readDocumentFile(page, getSamplePhotoPath(pointId));
  return sharp(bytes).modulate({brightness: 1.2});
}

/** Overwrites the sample photo of `pointId` without updating its record. Null `bytes` deletes it. */
export function replaceSamplePhoto(page, pointId, bytes) {
  return page.evaluate(
    ({path, base64}) => {
      const {fileSystem} = window.preview.services;
      const uri = fileSystem.getDocumentUri(path);
      if (!base64) {
        return fileSystem.deleteFile(uri);
      }
      const content = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      return fileSystem.writeFile(uri, content);
    },
    {path: getSamplePhotoPath(pointId), base64: bytes?.toString('base64')},
  );
}
