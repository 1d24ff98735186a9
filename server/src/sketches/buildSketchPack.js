import {buildCategorySketches} from './buildCategorySketches.js';
import {CATEGORIES} from './catalog/index.js';

const PACK_VERSION = 1;

/** Draws every sketch. The result is deterministic, so callers should cache it. */
export function buildSketchPack() {
  return {
    version: PACK_VERSION,
    sketches: CATEGORIES.flatMap(buildCategorySketches),
  };
}
