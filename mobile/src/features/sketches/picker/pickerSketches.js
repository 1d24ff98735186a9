// The picker lists two kinds of sketch: entries of the pack, and the user's stored records.

export function isPackSketch(sketch) {
  return sketch.drawing !== undefined;
}

export function getSketchTitle(sketch, language) {
  return isPackSketch(sketch) ? sketch.title[language] : sketch.title;
}

/** Returns `[{name, unit}]`, with the symbol in each name. Only a pack sketch has any. */
export function listMeasuredItems({measuredItems = []}, language) {
  return measuredItems.map(({name, symbol, unit}) => ({
    name: symbol ? `${name[language]} ${symbol}` : name[language],
    unit,
  }));
}
