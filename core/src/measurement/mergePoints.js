import {createPoint} from '../project/records.js';
import {areDecimalsEqual} from './decimals.js';
import {normalizeLabel} from './labels.js';
import {mergeLabelOrders} from './stations.js';

function indexByLabel(records) {
  return new Map(records.map(record => [normalizeLabel(record.label), record]));
}

function changesDesignValue(row, point) {
  return (
    row.designValue !== null &&
    !areDecimalsEqual(row.designValue, point.designValue)
  );
}

/**
 * Counts what `mergePoints` would do with the same `item` and `rows`.
 * `previousValues` maps the label of each changed row to the design value that it replaces.
 */
export function summarizeMerge(item, rows) {
  const pointsByKey = indexByLabel(item.points);
  let addedCount = 0;
  const previousValues = new Map();
  for (const row of rows) {
    const point = pointsByKey.get(normalizeLabel(row.label));
    if (point === undefined) {
      addedCount += 1;
    } else if (changesDesignValue(row, point)) {
      previousValues.set(row.label, point.designValue);
    }
  }
  return {
    addedCount,
    changedCount: previousValues.size,
    previousValues,
    pointCount: item.points.length + addedCount,
  };
}

/**
 * Returns the item's points after applying `rows`, a list of `{label, designValue}`.
 * A row with a known label changes only that point's design value, and a null
 * design value changes nothing. Other rows become points, in station order.
 */
export function mergePoints(item, rows, createId) {
  const pointsByKey = indexByLabel(item.points);
  const rowsByKey = indexByLabel(rows);
  const orderedKeys = mergeLabelOrders(
    [...pointsByKey.keys()],
    new Set(rowsByKey.keys()),
  );
  return orderedKeys.map((key, sortOrder) => {
    const point = pointsByKey.get(key);
    const row = rowsByKey.get(key);
    if (point === undefined) {
      return createPoint({id: createId(), itemId: item.id, ...row, sortOrder});
    }
    const designValue = row?.designValue ?? point.designValue;
    return {...point, designValue, sortOrder};
  });
}
