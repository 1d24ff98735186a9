import {layoutSketch} from '@sokuten/core';

import {loadSketchGraphic} from './loadSketchGraphic.js';

const DRAWING_WIDTH_PX = 800;

/** Resolves to a sketch as a JPEG, `{bytes, widthPx, heightPx}`, or to null when it or its file is missing. */
export function renderSketchJpeg(sketch) {
  return async (dispatch, getState, services) => {
    const {blackboardFont, fileSystem, photoCompositor} = services;
    const graphic = await loadSketchGraphic(services, sketch);
    if (!graphic) {
      return null;
    }
    if (graphic.drawing) {
      const font = await blackboardFont.loadFont();
      return photoCompositor.renderDisplayList({
        displayList: layoutSketch(font, graphic.drawing),
        widthPx: DRAWING_WIDTH_PX,
      });
    }
    const {uri, widthPx, heightPx} = graphic;
    return {bytes: await fileSystem.readBytes(uri), widthPx, heightPx};
  };
}
