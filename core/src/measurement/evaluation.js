import Big from 'big.js';

import {compareDecimals, isZero, roundDecimal} from './decimals.js';
import {getUnitPrecision} from './units.js';

const OUTLIER_FACTOR = 10;

function isPresent(value) {
  return value !== null && value !== undefined && value !== '';
}

export function listBounds(item) {
  return [item.standardMin, item.standardMax].filter(isPresent);
}

/** Bounds are inclusive, and an absent bound does not limit. */
export function isWithinStandard({standardMin, standardMax}, difference) {
  const isTooLow =
    isPresent(standardMin) && compareDecimals(difference, standardMin) < 0;
  const isTooHigh =
    isPresent(standardMax) && compareDecimals(difference, standardMax) > 0;
  return !isTooLow && !isTooHigh;
}

/** Returns actual minus design at the precision of `item.unit`, or null without either. */
export function calculateDifference(item, {designValue, actualValue}) {
  if (!isPresent(designValue) || !isPresent(actualValue)) {
    return null;
  }
  const exactDifference = new Big(actualValue).minus(designValue);
  return roundDecimal(exactDifference, getUnitPrecision(item.unit));
}

/** Returns what a pending point lacks: 'noActual', 'noDesign', 'noStandard', or null. */
export function getPendingReason(item, point) {
  if (!isPresent(point.actualValue)) {
    return 'noActual';
  }
  if (!isPresent(point.designValue)) {
    return 'noDesign';
  }
  return listBounds(item).length === 0 ? 'noStandard' : null;
}

/** The rounded difference is judged, so that what is shown is what is judged. */
export function evaluatePoint(item, point) {
  const difference = calculateDifference(item, point);
  if (getPendingReason(item, point) !== null) {
    return {difference, judgement: 'pending'};
  }
  const judgement = isWithinStandard(item, difference) ? 'pass' : 'fail';
  return {difference, judgement};
}

/** Whether the point passes although its exact difference is outside the standard. */
export function isPassedByRounding(item, point) {
  return (
    evaluatePoint(item, point).judgement === 'pass' &&
    !isWithinStandard(item, new Big(point.actualValue).minus(point.designValue))
  );
}

/**
 * Whether the difference is over ten times the largest non-zero bound, as after
 * a misplaced decimal point. A one-sided standard can pass such a value.
 */
export function isOutlier(item, point) {
  const difference = calculateDifference(item, point);
  const bounds = listBounds(item).filter(bound => !isZero(bound));
  if (difference === null || bounds.length === 0) {
    return false;
  }
  const magnitude = new Big(difference).abs();
  return bounds.every(bound =>
    magnitude.gt(new Big(bound).abs().times(OUTLIER_FACTOR)),
  );
}
