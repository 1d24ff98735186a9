import {estimateTextWidth} from '../../components/fitTextSize.js';
import {ICON_SIZES, scaleSize, SIZES, SPACING} from '../../theme/index.js';

export const NUMBER_COLUMNS = ['design', 'actual', 'difference'];
export const ROW_PADDING = SPACING.md;
export const CELL_GAP = SPACING.xs;
export const TABLE_MARGIN = SPACING.lg;

// A longer label wraps inside its column.
const MAX_LABEL_COLUMN_WIDTH = scaleSize(120);
// Fits the widest unit, mm, in the table's header.
const MIN_NUMBER_COLUMN_WIDTH = scaleSize(28);
const BADGE_PADDING = 2 * SPACING.sm;
const BADGE_ICON_WIDTH = ICON_SIZES.small + SPACING.xs;

function estimateBadgeWidth({result, judgement}) {
  const iconWidth = judgement === 'pending' ? 0 : BADGE_ICON_WIDTH;
  return estimateTextWidth(result, 'caption') + iconWidth + BADGE_PADDING;
}

/** Sizes each column for its longest text, so that virtualized rows line up and no number is cut. */
function measureColumnWidths(rows, t) {
  const measureCells = column =>
    Math.max(...rows.map(row => estimateTextWidth(row[column], 'body')));
  const measureTitle = column =>
    estimateTextWidth(t(`columns.${column}`), 'caption');
  const numberWidths = NUMBER_COLUMNS.map(column => [
    column,
    Math.max(
      MIN_NUMBER_COLUMN_WIDTH,
      measureCells(column),
      measureTitle(column),
    ),
  ]);
  return {
    label: Math.min(
      Math.max(measureCells('label'), measureTitle('point')),
      MAX_LABEL_COLUMN_WIDTH,
    ),
    ...Object.fromEntries(numberWidths),
    result: Math.max(...rows.map(estimateBadgeWidth)),
  };
}

/** Returns `{columnWidths, isStacked}`. A stacked row has its numbers on a second line. */
export function layoutTable({rows, windowWidth, t}) {
  const columnWidths = measureColumnWidths(rows, t);
  const requiredWidth = Object.values(columnWidths).reduce(
    (sum, width) => sum + CELL_GAP + width,
  );
  const inset = TABLE_MARGIN + SIZES.border + ROW_PADDING;
  const availableWidth =
    Math.min(windowWidth, SIZES.maxContentWidth) - 2 * inset;
  return {columnWidths, isStacked: requiredWidth > availableWidth};
}
