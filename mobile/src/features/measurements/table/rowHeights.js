import {getFontScale} from '../../../components/fitTextSize.js';
import {SIZES, SPACING, TEXT_SIZES} from '../../../theme/index.js';

/** The height of a row's heading or note, each one line across the row. */
export function getExtraLineHeight() {
  return Math.ceil(TEXT_SIZES.small.lineHeight * getFontScale()) + SPACING.xs;
}

/** Rows have known heights, so that the list can scroll to one that it has not rendered. */
export function getRowHeight({hasHeading, photoStatus}) {
  const extraLineCount =
    Number(hasHeading) + Number(photoStatus === 'outdated');
  return SIZES.control + extraLineCount * getExtraLineHeight();
}
