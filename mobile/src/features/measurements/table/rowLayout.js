import {
  formatStandard,
  formatUnit,
  getDifferenceUnit,
  getPointPhotoStatus,
} from '@sokuten/core';

import {
  estimateTextWidth,
  fitTextSize,
  getFontScale,
} from '../../../components/fitTextSize.js';
import {ICON_SIZES, SIZES, SPACING, TEXT_SIZES} from '../../../theme/index.js';
import {getRowTitle} from '../entry/cells.js';

const PHOTO_MARK_WIDTH = ICON_SIZES.small + SPACING.xs;
const TITLE_SIZES = ['body', 'small', 'caption'];

/** The height of a row's heading or note, each one line across the row. */
export function getExtraLineHeight() {
  return Math.ceil(TEXT_SIZES.small.lineHeight * getFontScale()) + SPACING.xs;
}

/** The forms of the item's standard with the unit of its values, longest first. */
function listSubtitles(item, language) {
  const unit = formatUnit(item.unit);
  const standard = formatStandard(item, language);
  if (standard === null) {
    return [unit];
  }
  return getDifferenceUnit(item) === item.unit
    ? [standard, formatStandard(item, language, {hasUnit: false})]
    : [`${unit} · ${standard}`, standard];
}

/** A title or subtitle too wide for its column moves both to a heading above the values. Only a station's rows have a subtitle. */
function layoutTitle({item, point, photoStatus}, {layout, mode, language}) {
  const hasSubtitle = mode === 'station';
  const markWidth = photoStatus === 'current' ? PHOTO_MARK_WIDTH : 0;
  const widthBesideMark = layout.widths.title - markWidth;
  const title = getRowTitle(mode, {item, point});
  const titleWidth = hasSubtitle ? layout.widths.title : widthBesideMark;
  const subtitles = hasSubtitle ? listSubtitles(item, language) : [];
  const fittingSubtitle = subtitles.find(
    text => estimateTextWidth(text, 'caption') <= widthBesideMark,
  );
  const hasHeading =
    estimateTextWidth(title, 'caption') > titleWidth ||
    (hasSubtitle && fittingSubtitle === undefined);
  if (hasHeading) {
    return {
      title,
      titleSize: 'small',
      subtitle: subtitles[0] ?? null,
      hasHeading,
    };
  }
  return {
    title,
    titleSize: fitTextSize(title, titleWidth, TITLE_SIZES),
    subtitle: fittingSubtitle ?? null,
    hasHeading,
  };
}

/** Describes the row of each of `entries`. `rowLayout` lets the list scroll to a row that it has not rendered. */
export function layoutRows({entries, photosByPointId, layout, mode, language}) {
  const extraLineHeight = getExtraLineHeight();
  let offset = 0;
  return entries.map(({item, point}, index) => {
    const photoStatus = getPointPhotoStatus(
      point,
      photosByPointId.get(point.id),
    );
    const titleProps = layoutTitle(
      {item, point, photoStatus},
      {layout, mode, language},
    );
    const extraLineCount =
      Number(titleProps.hasHeading) + Number(photoStatus === 'outdated');
    const rowLayout = {
      index,
      offset,
      length: SIZES.control + extraLineCount * extraLineHeight,
    };
    offset += rowLayout.length;
    return {item, point, photoStatus, rowLayout, ...titleProps};
  });
}
