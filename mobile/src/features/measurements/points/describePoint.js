import {
  appendUnit,
  evaluatePoint,
  formatDifference,
  formatValue,
  getDifferenceUnit,
} from '@sokuten/core';

const NO_BREAK_SPACE = '\u00a0';

/** A point's values in one line: `Actual 7012 mm (+12 mm)`, or its design value until it is measured. */
export function describePoint(t, item, point) {
  const field = point.actualValue === null ? 'designValue' : 'actualValue';
  if (point[field] === null) {
    return t('judgement.noDesign');
  }
  const text = `${t(`columns.${field}`)} ${appendUnit(formatValue(point[field]), item.unit)}`;
  const {difference} = evaluatePoint(item, point);
  if (difference === null) {
    return text;
  }
  const differenceText = appendUnit(
    formatDifference(item, difference),
    getDifferenceUnit(item),
  );
  return `${text} (${differenceText.replace(' ', NO_BREAK_SPACE)})`;
}
