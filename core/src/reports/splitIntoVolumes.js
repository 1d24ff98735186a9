// A file is written in one step that cannot be canceled, so its size bounds how long the app is busy.
const MAX_POINT_COUNT = 2000;
const MAX_ITEM_COUNT = 100;

/** Splits `[{workType, item}]` into the contents of consecutive report files. An item is never split. */
export function splitIntoVolumes(entries) {
  const volumes = [];
  let pointCount = 0;
  for (const entry of entries) {
    const volume = volumes.at(-1);
    pointCount += entry.item.points.length;
    if (
      volume &&
      volume.length < MAX_ITEM_COUNT &&
      pointCount <= MAX_POINT_COUNT
    ) {
      volume.push(entry);
    } else {
      volumes.push([entry]);
      pointCount = entry.item.points.length;
    }
  }
  return volumes;
}
