import {getDifferenceUnit, getUnitPrecision} from '@sokuten/core';
import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {getFontScale} from '../../../components/fitTextSize.js';
import {SIZES, SPACING} from '../../../theme/index.js';

const NARROW_TABLE_WIDTH = 360;
const MIN_RESULT_WIDTH = 86;
const WIDTH_FRACTIONS = {
  designValue: 0.17,
  actualValue: 0.2,
  difference: 0.115,
  decimalDifference: 0.16,
  result: 0.18,
};

/** The width of each column of a table of `items`, and the text sizes that its numbers try in turn. */
export function useColumnLayout(items) {
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const fontScale = getFontScale();
  const hasDecimalDifferences = items.some(
    item => getUnitPrecision(getDifferenceUnit(item)) > 0,
  );

  return useMemo(() => {
    const isNarrow = width / fontScale < NARROW_TABLE_WIDTH;
    const gutter = isNarrow ? SPACING.md : SPACING.lg;
    const getWidth = name => Math.round(width * WIDTH_FRACTIONS[name]);
    const widths = {
      designValue: getWidth('designValue'),
      actualValue: getWidth('actualValue'),
      difference: getWidth(
        hasDecimalDifferences ? 'decimalDifference' : 'difference',
      ),
      result: Math.max(MIN_RESULT_WIDTH * fontScale, getWidth('result')),
    };
    const titleWidth = Object.values(widths).reduce(
      (rest, columnWidth) => rest - columnWidth,
      width - gutter,
    );
    return {
      gutter,
      widths: {...widths, title: titleWidth},
      numberSizes: isNarrow
        ? ['body', 'caption']
        : ['large', 'body', 'caption'],
    };
  }, [width, fontScale, hasDecimalDifferences]);
}
