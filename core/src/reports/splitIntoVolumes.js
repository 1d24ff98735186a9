// A file is written in one step that cannot be canceled, so its size bounds how long the app is busy.
const MAX_POINT_COUNT = 2000;
const MAX_ITEM_COUNT = 100;
// Android prints at most 20 MiB of HTML, which about 45 photographed sketches fill.
const MAX_SKETCH_COUNT = 30;

function fitsInVolume(entries) {
  const items = entries.map(entry => entry.item);
  const pointCount = items.reduce((sum, item) => sum + item.points.length, 0);
  const sketchIds = new Set(items.map(item => item.sketchId).filter(Boolean));
  return (
    items.length <= MAX_ITEM_COUNT &&
    pointCount <= MAX_POINT_COUNT &&
    sketchIds.size <= MAX_SKETCH_COUNT
  );
}

/** Splits `[{workType, item}]` into the contents of consecutive report files. An item is never split. */
export function splitIntoVolumes(entries) {
  const volumes = [];
  for (const entry of entries) {
    const volume = volumes.at(-1);
    if (volume && fitsInVolume([...volume, entry])) {
      volume.push(entry);
    } else {
      volumes.push([entry]);
    }
  }
  return volumes;
}
