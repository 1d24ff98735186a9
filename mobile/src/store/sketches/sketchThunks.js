import {flushStore} from '../persistence/flushStore.js';
import {itemUpdated} from '../projects/itemsSlice.js';
import {writeFileAtomically} from '../writeFileAtomically.js';
import {
  selectItemsWithSketch,
  sketchDeleted,
  sketchStored,
} from './sketchesSlice.js';

const SKETCH_MAX_SIDE_PX = 1280;

/** `sketchId` may be null. */
export function setItemSketch(itemId, sketchId) {
  return itemUpdated({id: itemId, changes: {sketchId}});
}

/** Copies a sketch out of the pack, so that it keeps working when signed out. Resolves to its record. */
export function storePackSketch(packSketch, language) {
  return async (dispatch, getState, {fileSystem}) => {
    const sketch = {
      id: packSketch.id,
      source: 'builtin',
      title: packSketch.title[language],
      workCategory: packSketch.category[language],
      imageUri: `sketches/${packSketch.id}.json`,
    };
    const uri = fileSystem.getDocumentUri(sketch.imageUri);
    await writeFileAtomically(fileSystem, uri, JSON.stringify(packSketch));
    dispatch(sketchStored(sketch));
    return sketch;
  };
}

/** Rotates and crops the image at `uri` and stores it as a bounded JPEG. Resolves to its record. */
export function storeUserSketch({uri, rotationDegrees, crop, source, title}) {
  return async (dispatch, getState, {crypto, fileSystem, imageProcessor}) => {
    const image = await imageProcessor.convertToJpeg({
      uri,
      rotationDegrees,
      crop,
      maxSidePx: SKETCH_MAX_SIDE_PX,
    });
    const id = crypto.createUuid();
    const sketch = {
      id,
      source,
      title,
      workCategory: '',
      imageUri: `sketches/${id}.jpg`,
      widthPx: image.widthPx,
      heightPx: image.heightPx,
    };
    await fileSystem.moveFile(
      image.uri,
      fileSystem.getDocumentUri(sketch.imageUri),
    );
    dispatch(sketchStored(sketch));
    return sketch;
  };
}

/** Detaches `sketch` from its items, and deletes its file once that is stored. */
export function deleteSketch(sketch) {
  return async (dispatch, getState, {fileSystem}) => {
    for (const item of selectItemsWithSketch(getState(), sketch.id)) {
      dispatch(setItemSketch(item.id, null));
    }
    dispatch(sketchDeleted(sketch.id));
    await dispatch(flushStore());
    await fileSystem.deleteFile(fileSystem.getDocumentUri(sketch.imageUri));
  };
}
