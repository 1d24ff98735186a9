export {
  areDecimalsEqual,
  compareDecimals,
  negateDecimal,
  parseDecimal,
  roundDecimal,
} from './decimals.js';
export {
  evaluatePoint,
  getPendingReason,
  isOutlier,
  isPassedByRounding,
} from './evaluation.js';
export {normalizeLabel} from './labels.js';
export {
  appendUnit,
  formatDifference,
  formatStandard,
  formatValue,
} from './notation.js';
export {listStations, sortByStation} from './stations.js';
export {calculateStatistics} from './statistics.js';
export {
  canConvertUnit,
  convertFromDifferenceUnit,
  convertToDifferenceUnit,
  formatUnit,
  getDifferenceUnit,
  getUnitPrecision,
  listDifferenceUnits,
  UNITS,
} from './units.js';
export {applyKey, createDraft, getDraftValue} from './keypadDraft.js';
export {
  DEFAULT_LABEL_PREFIX,
  generateLabels,
  suggestNextPoint,
} from './labelSeries.js';
export {mergePoints, summarizeMerge} from './mergePoints.js';
export {convertColumnUnits} from './pointTable/convertColumnUnits.js';
export {getColumnUnit, matchColumns} from './pointTable/matchColumns.js';
export {
  MAX_TABLE_LENGTH,
  parsePointTable,
} from './pointTable/parsePointTable.js';
export {decodeTableFile} from './pointTable/tableCells.js';
export {listColumnRows} from './pointTable/listColumnRows.js';
