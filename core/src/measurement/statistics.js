import Big from 'big.js';

import {
  calculateDifference,
  isWithinStandard,
  listBounds,
} from './evaluation.js';

const DOUBLE_SIGNIFICANT_DIGITS = 15;

/** Returns `[{difference, count}]` in ascending order. Few differences are distinct, so later sums are short. */
function buildHistogram(item) {
  const counts = new Map();
  for (const point of item.points) {
    const difference = calculateDifference(item, point);
    if (difference !== null) {
      counts.set(difference, (counts.get(difference) ?? 0) + 1);
    }
  }
  return [...counts]
    .map(([difference, count]) => ({difference, count}))
    .sort((left, right) => left.difference - right.difference);
}

function countPoints(histogram) {
  return histogram.reduce((total, {count}) => total + count, 0);
}

function sumPowers(histogram, exponent) {
  return histogram.reduce(
    (sum, {difference, count}) =>
      sum.plus(new Big(difference).pow(exponent).times(count)),
    new Big(0),
  );
}

function calculateMean(histogram) {
  const count = countPoints(histogram);
  return count === 0 ? null : sumPowers(histogram, 1).div(count).toFixed();
}

/** On a tie, returns the value nearest zero, and of two equally near the negative one. */
function findMode(histogram) {
  const [modalBin] = [...histogram].sort(
    (left, right) =>
      right.count - left.count ||
      Math.abs(left.difference) - Math.abs(right.difference) ||
      left.difference - right.difference,
  );
  return modalBin?.difference ?? null;
}

function calculateSampleStandardDeviation(histogram) {
  const count = countPoints(histogram);
  if (count < 2) {
    return null;
  }
  const variance = sumPowers(histogram, 2)
    .times(count)
    .minus(sumPowers(histogram, 1).pow(2))
    .div(count * (count - 1));
  // Big's own square root iterates, and costs more than the rest of a report form.
  return new Big(Math.sqrt(variance.toNumber()))
    .prec(DOUBLE_SIGNIFICANT_DIGITS)
    .toFixed();
}

function countWithinTolerance(item, histogram, ratio) {
  if (listBounds(item).length === 0) {
    return null;
  }
  const scaleBound = bound => bound && new Big(bound).times(ratio);
  const scaledStandard = {
    standardMin: scaleBound(item.standardMin),
    standardMax: scaleBound(item.standardMax),
  };
  return countPoints(
    histogram.filter(bin => isWithinStandard(scaledStandard, bin.difference)),
  );
}

/**
 * Summarizes the differences of `item.points` as decimal strings in `item.unit`.
 * A figure that is undefined is null: all without a difference, the standard
 * deviation below two, and the tolerance counts without a bound.
 */
export function calculateStatistics(item) {
  const histogram = buildHistogram(item);
  return {
    measuredPointCount: countPoints(histogram),
    mean: calculateMean(histogram),
    maximum: histogram.at(-1)?.difference ?? null,
    minimum: histogram.at(0)?.difference ?? null,
    mode: findMode(histogram),
    standardDeviation: calculateSampleStandardDeviation(histogram),
    within50PercentCount: countWithinTolerance(item, histogram, '0.5'),
    within80PercentCount: countWithinTolerance(item, histogram, '0.8'),
  };
}
