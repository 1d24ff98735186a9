// The picker lists two kinds of sketch: entries of the pack, and the user's stored records.

export function isPackSketch(sketch) {
  return sketch.drawing !== undefined;
}

export function getSketchTitle(sketch, language) {
  return isPackSketch(sketch) ? sketch.title[language] : sketch.title;
}
