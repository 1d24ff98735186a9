/** Row numbers start at 1, as in cell references. */
export const SHEET_ROWS = {figures: 6, tableHeader: 10, firstPoint: 11};

export const SHEET_COLUMNS = {
  label: 'A',
  difference: 'D',
  standardMin: 'E',
  standardMax: 'F',
};

export const COLUMN_COUNT = 8;

/** The chart spans this many columns of the figures row, and the sketch the rest. */
export const CHART_COLUMN_COUNT = 6;
