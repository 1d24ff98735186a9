import {compositePhoto, renderDisplayList} from '@sokuten/core';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import {loadSkia} from '../../test/helpers/loadSkia.js';

// CanvasKit blocks the page's thread, so the screen gets this long to draw first.
const START_DELAY_MS = 300;

/** Runs the phone's worklets on CanvasKit, which loads on first use. */
export function createPreviewPhotoCompositor() {
  let skiaPromise = null;

  async function runWorklet(worklet, request) {
    skiaPromise ??= loadSkia({locateFile: () => canvasKitUrl});
    await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
    return worklet(await skiaPromise, request);
  }

  return {
    compositePhoto: request => runWorklet(compositePhoto, request),
    renderDisplayList: request => runWorklet(renderDisplayList, request),
  };
}
