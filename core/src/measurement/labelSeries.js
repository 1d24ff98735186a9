import {convertToHalfWidth} from './decimals.js';
import {normalizeLabel, parseLabel} from './labels.js';

export const DEFAULT_LABEL_PREFIX = 'No.';

// The counter of `No.3+10` is its first number, and that of `KA2-1` its last.
const CHAINAGE_COUNTER = /^(\D*?)(-?\d+)/;
const TRAILING_COUNTER = /^(.*?)(\d+)(\D*)$/;

/**
 * Lists the labels from `firstNumber` to `lastNumber`, which is included even
 * when `step` passes it. With `offset` '10', No.0+10 follows No.0, and so on.
 */
export function generateLabels({
  prefix,
  firstNumber,
  lastNumber,
  step,
  offset,
}) {
  const labels = [];
  for (let number = firstNumber; number < lastNumber; number += step) {
    labels.push(`${prefix}${number}`);
    if (offset) {
      labels.push(`${prefix}${number}+${offset}`);
    }
  }
  return [...labels, `${prefix}${lastNumber}`];
}

/** Splits the labels of the series that a new point continues: the stations, or else all numbered labels. */
function listCounters(labels) {
  const stationLabels = labels.filter(label => parseLabel(label).isChainage);
  const hasStations = stationLabels.length > 0;
  const pattern = hasStations ? CHAINAGE_COUNTER : TRAILING_COUNTER;
  return (hasStations ? stationLabels : labels)
    .map(label => pattern.exec(convertToHalfWidth(label)))
    .filter(match => match !== null)
    .map(([, prefix, digits, suffix = '']) => ({
      prefix,
      suffix,
      number: Number(digits),
      width: digits.startsWith('0') ? digits.length : 1,
    }))
    .filter(counter => Number.isSafeInteger(counter.number));
}

function suggestLabel(labels) {
  if (labels.length === 0) {
    return `${DEFAULT_LABEL_PREFIX}0`;
  }
  const counters = listCounters(labels).reverse();
  if (counters.length === 0) {
    return '';
  }
  const [{prefix, suffix, number, width}] = counters;
  const previous = counters.find(
    counter => counter.prefix === prefix && counter.number !== number,
  );
  const step = previous ? number - previous.number : 1;
  const digits = String(number + step).padStart(width, '0');
  const label = `${prefix}${digits}${suffix}`;
  const isTaken = labels.map(normalizeLabel).includes(normalizeLabel(label));
  return isTaken ? '' : label;
}

/** Continues the labels of `points` at their latest step, with the latest design value. */
export function suggestNextPoint(points) {
  const designValues = points
    .map(point => point.designValue)
    .filter(value => value !== null);
  return {
    label: suggestLabel(points.map(point => point.label)),
    designValue: designValues.at(-1) ?? null,
  };
}
