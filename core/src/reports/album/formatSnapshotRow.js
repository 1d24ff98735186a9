import {
  appendUnit,
  evaluatePoint,
  formatDifference,
  formatValue,
  getDifferenceUnit,
} from '../../measurement/index.js';

function formatQuantity(text, unit) {
  return text === '' ? '' : appendUnit(text, unit);
}

/** Writes the values of one row of a `blackboardSnapshot` with their units. A missing value is empty. */
export function formatSnapshotRow(row) {
  const {difference, judgement} = evaluatePoint(row, row);
  return {
    design: formatQuantity(formatValue(row.designValue), row.unit),
    actual: formatQuantity(formatValue(row.actualValue), row.unit),
    difference: formatQuantity(
      formatDifference(row, difference),
      getDifferenceUnit(row),
    ),
    judgement,
  };
}
