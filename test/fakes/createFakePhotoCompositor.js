import {inspectCapture, planPhotoGeometry} from '@sokuten/core';

import {buildJpeg} from '../helpers/buildSavedPhoto.js';

/** Reports the size that the real compositor gives, but draws nothing. `requests` lists the photo requests. */
export function createFakePhotoCompositor() {
  const requests = [];
  return {
    requests,

    async compositePhoto(request) {
      requests.push(request);
      const sourceSize = inspectCapture(request.captureBytes);
      const {widthPx, heightPx} = planPhotoGeometry({...request, sourceSize});
      return {bytes: buildJpeg(), widthPx, heightPx};
    },

    async renderDisplayList({displayList, widthPx}) {
      const heightPx = Math.round(
        (widthPx * displayList.height) / displayList.width,
      );
      return {bytes: buildJpeg(), widthPx, heightPx};
    },
  };
}
