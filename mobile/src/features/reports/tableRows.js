import {formatValue} from '@sokuten/core';

import {estimateTextWidth} from '../../components/fitTextSize.js';
import {ICON_SIZES, scaleSize, SPACING} from '../../theme/index.js';

export const EMPTY_VALUE = '–';
export const NUMBER_COLUMNS = ['design', 'actual', 'difference'];

// A longer label wraps inside its column.
const MAX_LABEL_COLUMN_WIDTH = scaleSize(120);
const BADGE_PADDING = 2 * SPACING.sm;
const BADGE_ICON_WIDTH = ICON_SIZES.small + SPACING.xs;

/** Converts the report's rows to the texts of the table on screen. */
export function buildTableRows(report, t) {
  return report.rows.map(({point, difference, judgement, pendingReason}) => ({
    point,
    judgement,
    label: point.label,
    design: formatValue(point.designValue) || EMPTY_VALUE,
    actual: formatValue(point.actualValue) || EMPTY_VALUE,
    difference: difference.text || EMPTY_VALUE,
    result: t(`measurements:judgement.${pendingReason ?? judgement}`),
  }));
}

function estimateBadgeWidth({result, judgement}) {
  const iconWidth = judgement === 'pending' ? 0 : BADGE_ICON_WIDTH;
  return estimateTextWidth(result, 'caption') + iconWidth + BADGE_PADDING;
}

/** Sizes each column for its longest text, so that virtualized rows line up and no number is cut. */
export function measureColumnWidths(rows, t) {
  const measureCells = column =>
    Math.max(...rows.map(row => estimateTextWidth(row[column], 'body')));
  const numberWidths = NUMBER_COLUMNS.map(column => [
    column,
    Math.max(
      measureCells(column),
      estimateTextWidth(t(`columns.${column}`), 'caption'),
    ),
  ]);
  return {
    label: Math.min(measureCells('label'), MAX_LABEL_COLUMN_WIDTH),
    ...Object.fromEntries(numberWidths),
    result: Math.max(...rows.map(estimateBadgeWidth)),
  };
}
