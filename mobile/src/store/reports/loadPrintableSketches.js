import {loadSketchGraphic} from '../sketches/loadSketchGraphic.js';

async function embedImage(fileSystem, graphic) {
  if (!graphic.uri) {
    return graphic;
  }
  const base64 = await fileSystem.readBase64(graphic.uri);
  return {...graphic, uri: `data:image/jpeg;base64,${base64}`};
}

/** Resolves to the graphics of the sketches of `items` by sketch id. Images are data URIs, as the printer needs. */
export function loadPrintableSketches(items) {
  return async (dispatch, getState, services) => {
    const {sketches} = getState();
    const graphics = {};
    for (const sketchId of new Set(items.map(item => item.sketchId))) {
      const graphic = await loadSketchGraphic(services, sketches[sketchId]);
      if (graphic) {
        graphics[sketchId] = await embedImage(services.fileSystem, graphic);
      }
    }
    return graphics;
  };
}
