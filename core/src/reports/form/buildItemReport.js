import Big from 'big.js';

import {
  calculateStatistics,
  convertToDifferenceUnit,
  evaluatePoint,
  formatDifference,
  getDifferenceUnit,
  getPendingReason,
  getUnitPrecision,
  roundDecimal,
} from '../../measurement/index.js';

// Inspectors grade the work by how many points lie within 50% and 80% of the standard.
const TOLERANCE_PERCENTS = [100, 80, 50];
const AVERAGE_EXTRA_DECIMAL_PLACES = 1;
const UNDEFINED_FIGURE = {value: null, text: ''};

function buildDifferenceFigure(item, difference, extraDecimalPlaces = 0) {
  if (difference === null) {
    return UNDEFINED_FIGURE;
  }
  const decimalPlaces =
    getUnitPrecision(getDifferenceUnit(item)) + extraDecimalPlaces;
  return {
    value: roundDecimal(
      convertToDifferenceUnit(item, difference),
      decimalPlaces,
    ),
    text: formatDifference(item, difference, {extraDecimalPlaces}),
  };
}

function buildUnsignedFigure(value) {
  return value === null
    ? UNDEFINED_FIGURE
    : {value: String(value), text: String(value)};
}

function buildStatistics(item) {
  const statistics = calculateStatistics(item);
  const standardDeviation = buildDifferenceFigure(
    item,
    statistics.standardDeviation,
    AVERAGE_EXTRA_DECIMAL_PLACES,
  );
  return {
    measuredPointCount: buildUnsignedFigure(statistics.measuredPointCount),
    mean: buildDifferenceFigure(
      item,
      statistics.mean,
      AVERAGE_EXTRA_DECIMAL_PLACES,
    ),
    maximum: buildDifferenceFigure(item, statistics.maximum),
    minimum: buildDifferenceFigure(item, statistics.minimum),
    mode: buildDifferenceFigure(item, statistics.mode),
    standardDeviation: buildUnsignedFigure(standardDeviation.value),
    within50PercentCount: buildUnsignedFigure(statistics.within50PercentCount),
    within80PercentCount: buildUnsignedFigure(statistics.within80PercentCount),
  };
}

function buildRow(item, point) {
  const {difference, judgement} = evaluatePoint(item, point);
  return {
    point,
    difference: buildDifferenceFigure(item, difference),
    judgement,
    pendingReason: getPendingReason(item, point),
  };
}

function listToleranceLines(item) {
  const sides = ['standardMax', 'standardMin'].filter(
    side => item[side] !== null,
  );
  return TOLERANCE_PERCENTS.flatMap(percent =>
    sides.map(side => {
      const bound = new Big(convertToDifferenceUnit(item, item[side]));
      return {side, percent, value: bound.times(percent).div(100).toNumber()};
    }),
  );
}

/**
 * Calculates the report form of one item, for the screen, the PDF and the
 * workbook alike. A figure is `{value, text}`: the rounded decimal string in the
 * item's difference unit, or null, and its notation.
 */
export function buildItemReport({workType, item}) {
  return {
    workType,
    item,
    rows: item.points.map(point => buildRow(item, point)),
    statistics: buildStatistics(item),
    toleranceLines: listToleranceLines(item),
  };
}
