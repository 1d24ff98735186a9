import {listDrawnToleranceLines} from '../form/listDrawnToleranceLines.js';

/** Row numbers start at 1, as in cell references. */
export const SHEET_ROWS = {figures: 6, tableHeader: 10, firstPoint: 11};

export const SHEET_COLUMNS = {
  label: 'A',
  difference: 'D',
  standardMin: 'E',
  standardMax: 'F',
  remarks: 'H',
};

export const COLUMN_COUNT = 8;

/** The chart spans this many columns of the figures row, and the sketch the rest. */
export const CHART_COLUMN_COUNT = 6;

// Right of the form, after an empty column, and outside the print area.
const INNER_LINE_COLUMNS = ['J', 'K', 'L', 'M'];

/** Lists the 80% and 50% lines, each with the `column` from which the chart reads its value. */
export function listInnerLines(report) {
  return listDrawnToleranceLines(report)
    .filter(line => line.percent !== 100)
    .map((line, index) => ({...line, column: INNER_LINE_COLUMNS[index]}));
}

/** A range needs a row, so a report without points counts as having one. */
export function getLastRowNumber(report) {
  return SHEET_ROWS.tableHeader + Math.max(report.rows.length, 1);
}
