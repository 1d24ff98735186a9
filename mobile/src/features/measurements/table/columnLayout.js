import {formatValue, getDifferenceUnit, getUnitPrecision} from '@sokuten/core';

import {
  estimateTextWidth,
  getFontScale,
} from '../../../components/fitTextSize.js';
import {SIZES, SPACING} from '../../../theme/index.js';

/** The right padding of each column after the title, in column order. */
export const CELL_PADDINGS = {
  designValue: SPACING.sm,
  actualValue: SPACING.sm,
  difference: SPACING.xs,
  result: SPACING.sm,
};

/** The width of a number cell that its text cannot use. */
export const CELL_INSET = SPACING.sm + 2 * SIZES.activeBorder;

const NUMBER_SIZES = ['large', 'body', 'small', 'caption'];
const NARROW_TABLE_WIDTH = 360;
const MIN_TITLE_WIDTH = 60;
const MIN_RESULT_WIDTH = 84;
const MIN_WIDTH_FRACTIONS = {
  designValue: 0.165,
  actualValue: 0.19,
  difference: 0.115,
  result: 0.18,
};
// A longer value wraps in its own cell instead of squeezing every row.
const MAX_VALUE_LENGTH = 9;

/** The longest design or actual value of `entries`, cut to the length that sizes a column. */
export function getValueSample(entries) {
  const longestValue = entries
    .flatMap(({point}) => [point.designValue, point.actualValue])
    .reduce(
      (longest, value) => (value?.length > longest.length ? value : longest),
      '',
    );
  return formatValue(longestValue.slice(0, MAX_VALUE_LENGTH)).replace(
    /\d/g,
    '0',
  );
}

/** A usual difference of the item that shows the most decimals. */
export function getDifferenceSample(items) {
  const decimalPlaces = Math.max(
    ...items.map(item => getUnitPrecision(getDifferenceUnit(item))),
  );
  return decimalPlaces === 0 ? '+00' : `+0.${'0'.repeat(decimalPlaces)}`;
}

function calculateWidths(
  {width, gutter, valueSample, differenceSample},
  numberSize,
) {
  const getTextWidth = text => estimateTextWidth(text, numberSize) + CELL_INSET;
  const getWidth = (column, contentWidth) =>
    Math.ceil(Math.max(contentWidth, width * MIN_WIDTH_FRACTIONS[column]));
  const widths = {
    designValue: getWidth('designValue', getTextWidth(valueSample)),
    actualValue: getWidth(
      'actualValue',
      getTextWidth(valueSample) + SPACING.xs,
    ),
    difference: getWidth('difference', getTextWidth(differenceSample)),
    result: getWidth('result', MIN_RESULT_WIDTH * getFontScale()),
  };
  const usedWidth = Object.values(widths).reduce(
    (sum, columnWidth) => sum + columnWidth,
    gutter,
  );
  return {...widths, title: width - usedWidth};
}

/**
 * Sizes the columns of a table `width` wide for the largest numbers that leave
 * room for a title. `numberSizes` are the text sizes that a cell tries in turn.
 */
export function calculateColumnLayout({width, ...samples}) {
  const gutter =
    width / getFontScale() < NARROW_TABLE_WIDTH ? SPACING.md : SPACING.lg;
  const layouts = NUMBER_SIZES.map((size, index) => ({
    gutter,
    widths: calculateWidths({width, gutter, ...samples}, size),
    numberSizes: NUMBER_SIZES.slice(index),
  }));
  return (
    layouts.find(
      ({widths}) => widths.title >= MIN_TITLE_WIDTH * getFontScale(),
    ) ?? layouts.at(-1)
  );
}
