// Finds the label column, the header and the points among titles, unit rows and notes.

const STATION_LABEL = /^(no|sta|№)[.\s]*-?\d/i;
const CODE_LABEL = /^[a-z]{0,3}[\d\s.+-]*$/i;
const NUMBER_START = /^[+−-]?\s*[.,]?\d/;
const LABEL_COLUMN_NAME =
  /^(測\s*点|測定位置|測定箇所|位置|station|point|label)\s*(名|番号|no\.?|name)?$/i;
const DECIMAL_FRACTION = /^[+−-]?\d+\.\d+$/;
const TOTAL_LABEL =
  /^([合小総]?\s*計|平\s*均|(sub|grand )?total|sum|average):?$/i;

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

/** The column of the stations, or the one headed 測点, or else the first of the rows that hold numbers. */
function findLabelColumn(rows) {
  for (const isLabelCell of [isStationLabel, isLabelColumnName]) {
    const row = rows.findLast(({cells}) => cells.some(isLabelCell));
    if (row) {
      return row.cells.findIndex(isLabelCell);
    }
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
  return label !== '' && (isStationLabel(label) || CODE_LABEL.test(label));
}

/** A title such as `Contract no., 412` holds a number too, so a point-like label counts first. */
function findFirstPointIndex(rows) {
  const index = rows.findIndex(
    row => hasPointLabel(row) && (row.hasNumber || isNumberedPoint(row)),
  );
  return index === -1 ? rows.findIndex(row => row.hasNumber) : index;
}

/** A numbered point whose only value is mistyped must be reported, not taken for the header. */
function isNumberedPoint(row) {
  return row.valueCount > 0 && /\d/.test(row.label);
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
  return !isRepeatedHeader && !TOTAL_LABEL.test(row.label);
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
  const stationRows = rows.filter(row => row.cells.some(isStationLabel));
  return (
    stationRows.length === 1 &&
    stationRows[0].cells.filter(isStationLabel).length > 1
  );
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
