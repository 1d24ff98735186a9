export {
  compareDecimals,
  negateDecimal,
  parseDecimal,
  roundDecimal,
} from './decimals.js';
export {evaluatePoint, getPendingReason, isOutlier} from './evaluation.js';
export {compareStationLabels, normalizeLabel} from './labels.js';
export {
  appendUnit,
  formatDifference,
  formatStandard,
  formatValue,
} from './notation.js';
export {listStations, sortByStation} from './stations.js';
export {calculateStatistics} from './statistics.js';
export {
  convertFromDifferenceUnit,
  convertToDifferenceUnit,
  formatUnit,
  getDifferenceUnit,
  getUnitPrecision,
  UNITS,
} from './units.js';
