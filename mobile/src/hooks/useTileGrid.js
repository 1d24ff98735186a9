import {useWindowDimensions} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';

const MIN_WIDTH_FOR_THREE_COLUMNS = 600;

/** Returns `{columnCount, tileWidth}` for tiles that lie SPACING.md apart inside the screen gutter. */
export function useTileGrid() {
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const columnCount = width < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
  const spacingWidth = 2 * SPACING.lg + (columnCount - 1) * SPACING.md;
  return {columnCount, tileWidth: (width - spacingWidth) / columnCount};
}
