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

/** The item's standard, with the unit of its values where that differs. Without room in `width`, that unit alone. */
function describeItem(item, language, width) {
  const unit = formatUnit(item.unit);
  const standard = formatStandard(item, language);
  if (standard === null) {
    return unit;
  }
  const text =
    getDifferenceUnit(item) === item.unit ? standard : `${unit} · ${standard}`;
  return estimateTextWidth(text, 'caption') <= width ? text : unit;
}

/**
 * Describes the row of each of `entries`. A title too wide for its column
 * moves to a heading above the values. `rowLayout` lets the list scroll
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
    const hasHeading =
      estimateTextWidth(title, 'caption') > getTitleWidth(layout, photoStatus);
    const subtitleWidth = hasHeading ? Infinity : layout.widths.title;
    const subtitle =
      mode === 'station' ? describeItem(item, language, subtitleWidth) : '';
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
