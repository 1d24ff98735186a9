import {mergePoints} from '@sokuten/core';

import {pointsReordered, pointsUpserted} from '../projects/itemsSlice.js';
import {selectItem} from '../projects/projectSelectors.js';

/**
 * Applies `mergePoints` to each `{item, rows}` of `merges`. All items change in
 * one action, so an item that would exceed a limit leaves every item unchanged.
 */
export function mergePointRows(merges) {
  return (dispatch, getState, {crypto}) => {
    const results = merges.map(({item, rows}) => ({
      itemId: item.id,
      points: mergePoints(
        selectItem(getState(), item.id),
        rows,
        crypto.createUuid,
      ),
    }));
    dispatch(pointsUpserted(results.flatMap(result => result.points)));
    for (const {itemId, points} of results) {
      const storedPoints = selectItem(getState(), itemId).points;
      const pointIds = points.map(point => point.id);
      if (pointIds.some((id, index) => id !== storedPoints[index].id)) {
        dispatch(pointsReordered({itemId, pointIds}));
      }
    }
  };
}

/** Resets `field` to its value in `previousPoints`, skipping points that were deleted since. */
export function restorePointValues({itemId, field, previousPoints}) {
  return (dispatch, getState) => {
    const storedPoints = selectItem(getState(), itemId)?.points ?? [];
    const storedIds = new Set(storedPoints.map(point => point.id));
    const changes = previousPoints
      .filter(point => storedIds.has(point.id))
      .map(point => ({id: point.id, itemId, [field]: point[field]}));
    dispatch(pointsUpserted(changes));
  };
}
