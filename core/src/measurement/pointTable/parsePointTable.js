import {LIMITS} from '../../project/limits.js';
import {parseDecimal} from '../decimals.js';
import {normalizeLabel} from '../labels.js';
import {splitTable} from './tableCells.js';
import {
  detectLayout,
  hasSideBySideBlocks,
  isTransposed,
} from './tableLayout.js';

export const MAX_TABLE_LENGTH = 1_000_000;
const MAX_VALUE_COLUMN_COUNT = 100;

const BLANK_CELL = /^[-−‐–—―ー]*$/;
// Excel writes a negative this way, and a drawing a reference dimension.
const PARENTHESIZED_NUMBER = /^\([\d.,]+\)$/;
const DECIMAL_COMMA_NUMBER = /^[+−-]?(\d*|\d{1,3}(\.\d{3})+),\d+$/;
const POINT_GROUPED_NUMBER = /^[+−-]?[1-9]\d{0,2}(\.\d{3})+$/;
const COMMA_DELIMITERS = [',', '，'];
const THOUSANDS_GROUP = /^[+−-]?[1-9]\d{0,2}$/;
const ZERO_PADDED_GROUP = /^0\d\d(\.\d+)?$/;

function parseDecimalCommaCell(cell) {
  if (DECIMAL_COMMA_NUMBER.test(cell)) {
    return parseDecimal(cell.replaceAll('.', '').replace(',', '.'));
  }
  // Beside decimal commas, `7.000` may be seven or seven thousand.
  return POINT_GROUPED_NUMBER.test(cell)
    ? {errorCode: 'tableAmbiguousNumber'}
    : parseDecimal(cell);
}

function selectCellParser(delimiter, pointRows) {
  const hasDecimalCommas =
    delimiter === ';' &&
    pointRows.some(row =>
      row.cells.some(cell => DECIMAL_COMMA_NUMBER.test(cell)),
    );
  return hasDecimalCommas ? parseDecimalCommaCell : parseDecimal;
}

/** Finds a row in which an unquoted `7,050` fills two value columns. Its table may split `7,500` too, unnoticed. */
function findSplitNumberRow({pointRows, valueColumns}, delimiter) {
  if (!COMMA_DELIMITERS.includes(delimiter)) {
    return undefined;
  }
  const leftColumns = valueColumns.filter(column =>
    valueColumns.includes(column + 1),
  );
  return pointRows.find(({cells}) =>
    leftColumns.some(
      column =>
        THOUSANDS_GROUP.test(cells[column]) &&
        ZERO_PADDED_GROUP.test(cells[column + 1]),
    ),
  );
}

function getRowErrorCode({label, cells}, header, usedKeys) {
  if (label === '') {
    return 'tableMissingLabel';
  }
  if (label.length > LIMITS.labelLength) {
    return 'tableLabelTooLong';
  }
  if (usedKeys.has(normalizeLabel(label))) {
    return 'tableDuplicateLabel';
  }
  // An unquoted `7,000` shifts every later cell of its row.
  const extraCells = header ? cells.slice(header.cells.length) : [];
  return extraCells.some(cell => cell !== '') ? 'tableExtraCells' : null;
}

function readPointRows({header, pointRows, valueColumns}, parseCell) {
  const rows = [];
  const errors = [];
  const usedKeys = new Set();

  function readDesignValue({rowNumber, label, cells}, columnIndex) {
    const text = cells[valueColumns[columnIndex]] ?? '';
    if (BLANK_CELL.test(text)) {
      return null;
    }
    const {value = null, errorCode} = PARENTHESIZED_NUMBER.test(text)
      ? {errorCode: 'tableParenthesizedNumber'}
      : parseCell(text);
    if (errorCode) {
      errors.push({errorCode, rowNumber, label, columnIndex, text});
    }
    return value;
  }

  for (const row of pointRows) {
    const {rowNumber, label} = row;
    const errorCode = getRowErrorCode(row, header, usedKeys);
    if (errorCode) {
      errors.push({errorCode, rowNumber, label, columnIndex: null});
      continue;
    }
    usedKeys.add(normalizeLabel(label));
    rows.push({
      label,
      designValues: valueColumns.map((_, index) => readDesignValue(row, index)),
    });
  }
  return {rows, errors};
}

function rejectTable(errorCode, details) {
  return {columnNames: [], rows: [], errors: [{errorCode, ...details}]};
}

/**
 * Reads spreadsheet cells or CSV text: a label column and columns of design values.
 *
 * - `columnNames` has one entry per value column, null where there is no header.
 * - `rows` is `[{label, designValues}]`, with null for an empty or invalid cell.
 * - `errors` is `[{errorCode, rowNumber, label, columnIndex, text}]`. A null
 *   `columnIndex` means that the whole row is left out. A table that cannot be
 *   read at all has no columns and one error.
 */
export function parsePointTable(text) {
  if (text.length > MAX_TABLE_LENGTH) {
    return rejectTable('tableTooLarge');
  }
  if (text.includes('\0')) {
    return rejectTable('tableNotText');
  }
  const {delimiter, rows, malformedRowNumber} = splitTable(text);
  if (rows.length === 0) {
    return rejectTable('tableEmpty');
  }
  if (malformedRowNumber !== null) {
    return rejectTable('tableUnbalancedQuote', {rowNumber: malformedRowNumber});
  }
  if (isTransposed(rows)) {
    return rejectTable('tableTransposed');
  }
  const layout = detectLayout(rows);
  if (layout === null) {
    return rejectTable('tableNoValues');
  }
  if (layout.valueColumns.length > MAX_VALUE_COLUMN_COUNT) {
    return rejectTable('tableTooLarge');
  }
  if (hasSideBySideBlocks(layout)) {
    return rejectTable('tableSideBySide');
  }
  const splitRow = findSplitNumberRow(layout, delimiter);
  if (splitRow) {
    return rejectTable('tableSplitNumber', {rowNumber: splitRow.rowNumber});
  }
  return {
    columnNames: layout.valueColumns.map(
      column => layout.header?.cells[column] || null,
    ),
    ...readPointRows(layout, selectCellParser(delimiter, layout.pointRows)),
  };
}
