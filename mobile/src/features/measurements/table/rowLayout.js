import {
  formatStandard,
  formatUnit,
  getDifferenceUnit,
  getPointPhotoStatus,
} from '@sokuten/core';

import {
  estimateTextWidth,
  getFontScale,
} from '../../../components/fitTextSize.js';
import {ICON_SIZES, SIZES, SPACING, TEXT_SIZES} from '../../../theme/index.js';
import {getRowTitle} from '../entry/cells.js';

const PHOTO_MARK_WIDTH = ICON_SIZES.small + SPACING.xs;

/** The height of a row's heading or note, each one line across the row. */
export function getExtraLineHeight() {
  return Math.ceil(TEXT_SIZES.small.lineHeight * getFontScale()) + SPACING.xs;
}

export function getTitleWidth(layout, photoStatus) {
  return (
    layout.widths.title - (photoStatus === 'current' ? PHOTO_MARK_WIDTH : 0)
  );
}

/** The item's standard, after the unit of its values when the standard is in another one. */
function describeItem(item, language) {
  const standard = formatStandard(item, language);
  if (standard === null) {
    return formatUnit(item.unit);
  }
  return getDifferenceUnit(item) === item.unit
    ? standard
    : `${formatUnit(item.unit)} · ${standard}`;
}

/**
 * Describes the row of each of `entries`. A title or subtitle too wide for its
 * column moves to a heading above the values. `rowLayout` lets the list scroll
 * to a row that it has not rendered.
 */
export function layoutRows({entries, photosByPointId, layout, mode, language}) {
  const extraLineHeight = getExtraLineHeight();
  let offset = 0;
  return entries.map(({item, point}, index) => {
    const photoStatus = getPointPhotoStatus(
      point,
      photosByPointId.get(point.id),
    );
    const title = getRowTitle(mode, {item, point});
    const subtitle = mode === 'station' ? describeItem(item, language) : '';
    const hasHeading =
      estimateTextWidth(title, 'caption') >
        getTitleWidth(layout, photoStatus) ||
      estimateTextWidth(subtitle, 'caption') > layout.widths.title;
    const extraLineCount =
      Number(hasHeading) + Number(photoStatus === 'outdated');
    const rowLayout = {
      index,
      offset,
      length: SIZES.control + extraLineCount * extraLineHeight,
    };
    offset += rowLayout.length;
    return {item, point, title, subtitle, photoStatus, hasHeading, rowLayout};
  });
}
