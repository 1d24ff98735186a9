import {SAMPLE_SKETCHES} from '../../mobile/src/features/sketches/packSummary.js';
import {storePackSketch} from '../../mobile/src/store/sketches/sketchThunks.js';

/** Stores the sketches that the sample items refer to. */
export async function addSampleSketches({language, store}) {
  const items = Object.values(store.getState().items);
  for (const sketch of SAMPLE_SKETCHES) {
    if (items.some(item => item.sketchId === sketch.id)) {
      await store.dispatch(storePackSketch(sketch, language));
    }
  }
}
