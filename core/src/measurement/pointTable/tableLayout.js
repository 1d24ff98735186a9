// Finds the label column, the header and the points among titles, unit rows and notes.
import {groupBy} from '../../common/index.js';

const STATION_LABEL = /^(no|sta|№)[.\s]*-?\d/i;
const CODE_LABEL = /^[a-z]{0,3}[\d\s.+-]*$/i;
const NUMBER_START = /^[+−-]?\s*[.,]?\d/;
const LABEL_COLUMN_NAME =
  /^(測\s*点|測定位置|測定箇所|位置|station|point|label)\s*(名|番号|no\.?|name)?$/i;
const DECIMAL_FRACTION = /^[+−-]?\d+\.\d+$/;
const REMARKS_COLUMN_NAME = /^(備\s*考|摘\s*要|remarks?|notes?|comments?)$/i;
const END_POINT_LABEL = /^(bp|ep|起点|終点)$/i;
const SUMMARY_LABELS = [
  /^([合小総]?\s*計|(平\s*均|最\s*[大小])\s*値?|規格値|単\s*位):?$/,
  /^((sub|grand )?total|sum|average|mean|(max|min)(imum)?|tolerance|unit):?$/i,
];

function isStationLabel(cell) {
  return STATION_LABEL.test(cell);
}

function isLabelColumnName(cell) {
  return LABEL_COLUMN_NAME.test(cell);
}

function listFilledColumns(rows) {
  const columns = new Set();
  for (const {cells} of rows) {
    cells.forEach((cell, column) => {
      if (cell !== '') {
        columns.add(column);
      }
    });
  }
  return [...columns].sort((left, right) => left - right);
}

/** On a tie, returns the value that first occurs later, since titles precede the points. */
function findMostFrequentValue(values) {
  const groups = [...groupBy(values, value => value).values()];
  groups.sort((left, right) => left.length - right.length);
  return groups.at(-1)[0];
}

function findNamedColumn(rows, isColumnName) {
  const row = rows.findLast(({cells}) => cells.some(isColumnName));
  return row ? row.cells.findIndex(isColumnName) : -1;
}

/** Lists the rows that name a station, each as the columns that do. A station in the remarks is no label. */
function listStationColumnsByRow(rows) {
  const remarksColumn = findNamedColumn(
    rows.filter(({cells}) => cells.some(isLabelColumnName)),
    cell => REMARKS_COLUMN_NAME.test(cell),
  );
  return rows
    .map(({cells}) =>
      [...cells.keys()].filter(
        column => column !== remarksColumn && isStationLabel(cells[column]),
      ),
    )
    .filter(columns => columns.length > 0);
}

/** The column of the stations, or the one headed 測点, or else the first of the rows that hold numbers. */
function findLabelColumn(rows) {
  const firstStationColumns = listStationColumnsByRow(rows).map(
    ([column]) => column,
  );
  if (firstStationColumns.length > 0) {
    return findMostFrequentValue(firstStationColumns);
  }
  const namedColumn = findNamedColumn(rows, isLabelColumnName);
  if (namedColumn !== -1) {
    return namedColumn;
  }
  const numericRows = rows.filter(row =>
    row.cells.slice(1).some(cell => NUMBER_START.test(cell)),
  );
  return listFilledColumns(numericRows)[0] ?? 0;
}

function describeRow(row, labelColumn) {
  const values = row.cells.filter(
    (cell, column) => cell !== '' && column !== labelColumn,
  );
  return {
    ...row,
    label: row.cells[labelColumn] ?? '',
    valueCount: values.length,
    hasNumber: values.some(cell => NUMBER_START.test(cell)),
  };
}

function hasPointLabel({label}) {
  const patterns = [STATION_LABEL, CODE_LABEL, END_POINT_LABEL];
  return label !== '' && patterns.some(pattern => pattern.test(label));
}

/** A title such as `Contract no., 412` holds a number too, so a point-like label counts first. */
function findFirstPointIndex(rows) {
  const index = rows.findIndex(
    row => hasPointLabel(row) && (row.hasNumber || isMistypedPoint(row)),
  );
  return index === -1 ? rows.findIndex(row => row.hasNumber) : index;
}

/** A point whose only value is mistyped must be reported, not taken for the header. */
function isMistypedPoint({label, valueCount}) {
  return valueCount > 0 && (/\d/.test(label) || END_POINT_LABEL.test(label));
}

/** The row that names the most columns. A title names fewer, and a unit row has no label. */
function findHeader(leadingRows) {
  const candidates = leadingRows.filter(
    row =>
      row.valueCount > 0 && (!row.hasNumber || isLabelColumnName(row.label)),
  );
  candidates.sort(
    (left, right) =>
      left.valueCount - right.valueCount ||
      isLabelColumnName(left.label) - isLabelColumnName(right.label) ||
      Boolean(left.label) - Boolean(right.label) ||
      left.rowNumber - right.rowNumber,
  );
  return candidates.at(-1) ?? null;
}

function isPointRow(row, header) {
  if (row.label === '') {
    return row.hasNumber;
  }
  if (row.valueCount === 0) {
    return hasPointLabel(row);
  }
  const isRepeatedHeader = row.label === header?.label;
  const isSummary = SUMMARY_LABELS.some(pattern => pattern.test(row.label));
  return !isRepeatedHeader && !isSummary;
}

/** Whether only the value columns were copied, so that values would become labels. */
function lacksLabelColumn(header, pointRows) {
  return (
    !isLabelColumnName(header?.label ?? '') &&
    pointRows.every(row => DECIMAL_FRACTION.test(row.label))
  );
}

/** Whether the stations run along one row instead of down a column. */
export function isTransposed(rows) {
  const columnsByRow = listStationColumnsByRow(rows);
  return columnsByRow.length === 1 && columnsByRow[0].length > 1;
}

/** Whether the header of a `detectLayout` result starts a second block of points beside the first. */
export function hasSideBySideBlocks({header}) {
  if (!header || !isLabelColumnName(header.label)) {
    return false;
  }
  return header.cells.filter(cell => cell === header.label).length > 1;
}

/** Returns `{header, pointRows, valueColumns}`. `header` may be null. Returns null without labels or values. */
export function detectLayout(tableRows) {
  const labelColumn = findLabelColumn(tableRows);
  const rows = tableRows.map(row => describeRow(row, labelColumn));
  const firstPointIndex = findFirstPointIndex(rows);
  if (firstPointIndex === -1) {
    return null;
  }
  const header = findHeader(rows.slice(0, firstPointIndex));
  const pointRows = rows
    .slice(rows.indexOf(header) + 1)
    .filter(row => isPointRow(row, header));
  const columnCount = header?.cells.length ?? Infinity;
  const valueColumns = listFilledColumns(
    header ? [header, ...pointRows] : pointRows,
  ).filter(column => column !== labelColumn && column < columnCount);
  if (valueColumns.length === 0 || lacksLabelColumn(header, pointRows)) {
    return null;
  }
  return {header, pointRows, valueColumns};
}
