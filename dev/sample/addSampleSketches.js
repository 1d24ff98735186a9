import {SAMPLE_SKETCHES} from '../../mobile/src/features/sketches/packSummary.js';
import {selectItems} from '../../mobile/src/store/projects/projectSelectors.js';
import {
  setItemSketch,
  storePackSketch,
} from '../../mobile/src/store/sketches/sketchThunks.js';

const SKETCH_IDS_BY_WORK_TYPE_ID = {
  subbase: 'subbase-course',
  ditch: 'u-shaped-ditch',
};

export async function addSampleSketches({language, store}) {
  for (const [workTypeId, sketchId] of Object.entries(
    SKETCH_IDS_BY_WORK_TYPE_ID,
  )) {
    const packSketch = SAMPLE_SKETCHES.find(sketch => sketch.id === sketchId);
    await store.dispatch(storePackSketch(packSketch, language));
    for (const item of selectItems(store.getState(), workTypeId)) {
      store.dispatch(setItemSketch(item.id, sketchId));
    }
  }
}
