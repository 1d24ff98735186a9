import {normalizeLabel} from '../measurement/index.js';

/** Returns the items that the user chose for the work type's station board. */
export function listBoardItems(workType, items) {
  const chosenItems = items.filter(item =>
    workType.stationItemIds?.includes(item.id),
  );
  return chosenItems.length > 0 ? chosenItems : items;
}

function findEntries(items, stationLabel) {
  const stationKey = normalizeLabel(stationLabel ?? '');
  return items
    .map(item => ({
      item,
      point: item.points.find(
        point => normalizeLabel(point.label) === stationKey,
      ),
    }))
    .filter(entry => entry.point);
}

/**
 * Returns the board's rows at a station as `[{item, point}]`. Where none of the
 * chosen items is measured, the station's own items are shown. Without such a
 * station, the rows have no points.
 */
export function listStationEntries({workType, items, stationLabel}) {
  const boardItems = listBoardItems(workType, items);
  const entries = findEntries(items, stationLabel);
  if (entries.length === 0) {
    return boardItems.map(item => ({item, point: null}));
  }
  const chosenEntries = entries.filter(({item}) => boardItems.includes(item));
  return chosenEntries.length > 0 ? chosenEntries : entries;
}
