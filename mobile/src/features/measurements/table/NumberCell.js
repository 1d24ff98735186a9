import {View} from 'react-native';

import {
  estimateTextWidth,
  fitTextSize,
} from '../../../components/fitTextSize.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';
import {CELL_INSET, CELL_PADDINGS} from './columnLayout.js';

const OUTLINE_HEIGHT = 40;
const MAX_WIDTH_FACTOR = 1.5;

/** A text too wide for `column` first shrinks, then widens its cell, and at last wraps. */
function layoutCell({widths, numberSizes}, column, text) {
  const columnWidth = widths[column];
  const inset = column === 'difference' ? SPACING.sm : CELL_INSET;
  const size = fitTextSize(text, columnWidth - inset, numberSizes);
  const contentWidth = Math.ceil(estimateTextWidth(text, size)) + inset;
  const width = Math.min(
    Math.max(columnWidth, contentWidth),
    columnWidth * MAX_WIDTH_FACTOR,
  );
  return {size, width};
}

/** A right-aligned number. With `onPress` it is a button. */
export function NumberCell({
  layout,
  column,
  text,
  color,
  isBold,
  isActive = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const paddingRight = CELL_PADDINGS[column];
  const {size, width} = layoutCell(layout, column, text);
  const placeholder = isActive ? '' : '–';
  const Container = touchableProps.onPress ? Touchable : View;

  return (
    <Container
      aria-valuetext={text}
      style={[styles.cell, {width, paddingRight}]}
      {...touchableProps}>
      {isActive && <View style={styles.outline} />}
      <Text
        isBold={isBold && text !== ''}
        size={size}
        color={text ? color : 'textMuted'}
        align="right">
        {text || placeholder}
      </Text>
    </Container>
  );
}

const useStyles = createStyles(colors => ({
  cell: {flexShrink: 1, justifyContent: 'center'},
  outline: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: OUTLINE_HEIGHT,
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.activeBorder,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
}));
