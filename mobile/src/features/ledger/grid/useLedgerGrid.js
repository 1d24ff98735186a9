import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {THUMBNAIL_ASPECT_RATIO} from '../../../components/PhotoThumbnail.js';
import {SIZES, SPACING} from '../../../theme/index.js';
import {layoutLedgerRows} from './layoutLedgerRows.js';

export const TILE_GAP = SPACING.md;
export const TILE_CAPTION_HEIGHT = SIZES.chip;
const MIN_COLUMN_COUNT = 2;
const PREFERRED_TILE_WIDTH = 200;

/** Lays out the entries of `sections` under `filter` for the window's width. */
export function useLedgerGrid(sections, filter) {
  const {width} = useWindowDimensions();

  return useMemo(() => {
    const gridWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg;
    const columnCount = Math.max(
      MIN_COLUMN_COUNT,
      Math.floor(gridWidth / PREFERRED_TILE_WIDTH),
    );
    const tileWidth = (gridWidth - (columnCount - 1) * TILE_GAP) / columnCount;
    const thumbnailHeight = Math.round(tileWidth / THUMBNAIL_ASPECT_RATIO);
    const heights = {
      workType: SIZES.touchTarget,
      item: SIZES.touchTarget,
      photos: thumbnailHeight + TILE_CAPTION_HEIGHT + SPACING.xs,
    };
    const layout = layoutLedgerRows({sections, filter, columnCount, heights});
    return {...layout, heights, tileWidth};
  }, [sections, filter, width]);
}
