import {
  appendUnit,
  evaluatePoint,
  formatDifference,
  formatStandard,
  formatValue,
  getDifferenceUnit,
} from '../measurement/index.js';
import {getBlackboardTerm} from './terms.js';

const MISSING_VALUE = {text: '–'};

function formatQuantity(text, unit) {
  return text === '' ? MISSING_VALUE : {text, unitText: appendUnit('', unit)};
}

const BOARD_FORMATTERS = {
  projectName: ({snapshot}) => snapshot.projectName,
  contractNo: ({snapshot}) => snapshot.contractNo ?? '',
  contractor: ({snapshot}) => snapshot.contractor ?? '',
  workTypeName: ({snapshot}) => snapshot.workTypeName,
  pointLabel: ({snapshot, language}) =>
    snapshot.pointLabel ?? getBlackboardTerm('overview', language),
  date: ({date}) => date,
};

const ROW_FORMATTERS = {
  itemName: row => ({text: row.itemName}),
  standard: (row, language) => {
    const text = formatStandard(row, language);
    // The text already has its unit, which Japanese puts in the middle.
    return text === null ? MISSING_VALUE : {text, unitText: ''};
  },
  designValue: row => formatQuantity(formatValue(row.designValue), row.unit),
  actualValue: row => formatQuantity(formatValue(row.actualValue), row.unit),
  difference: row => {
    const {difference} = evaluatePoint(row, row);
    return formatQuantity(
      formatDifference(row, difference),
      getDifferenceUnit(row),
    );
  },
  judgement: (row, language) => {
    const {judgement} = evaluatePoint(row, row);
    return judgement === 'pending'
      ? MISSING_VALUE
      : {text: getBlackboardTerm(judgement, language)};
  },
};

/** The keys of bound fields that have one value for each row of the snapshot. */
export const ROW_FIELD_KEYS = Object.keys(ROW_FORMATTERS);

/** A field with one of these keys is bound to project data. Any other field is manual. */
export const BOUND_FIELD_KEYS = [
  ...Object.keys(BOARD_FORMATTERS),
  ...ROW_FIELD_KEYS,
];

export function isManualField(field) {
  return !BOUND_FIELD_KEYS.includes(field.key);
}

/**
 * Returns what `field` shows as `[{text, unitText}]`: one entry for each
 * snapshot row for a row field, otherwise a single one. Only numbers have `unitText`.
 */
export function listFieldValues(field, {snapshot, date, language}) {
  if (isManualField(field)) {
    const manualText = snapshot.manualTexts.find(({key}) => key === field.key);
    return [{text: manualText?.text ?? ''}];
  }
  if (ROW_FIELD_KEYS.includes(field.key)) {
    return snapshot.rows.map(row => ROW_FORMATTERS[field.key](row, language));
  }
  return [{text: BOARD_FORMATTERS[field.key]({snapshot, date, language})}];
}
