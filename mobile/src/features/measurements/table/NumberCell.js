import {View} from 'react-native';

import {
  estimateTextWidth,
  fitTextSize,
} from '../../../components/fitTextSize.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES} from '../../../theme/index.js';
import {CELL_INSET, CELL_PADDINGS} from './columnLayout.js';

const OUTLINE_HEIGHT = 40;

/** The text shrinks to fit `column`. At the smallest size, a longer value wraps and a longer difference widens its cell. */
function layoutCell({widths, numberSizes}, column, text) {
  const width = widths[column];
  if (column !== 'difference') {
    return {size: fitTextSize(text, width - CELL_INSET, numberSizes), width};
  }
  const padding = CELL_PADDINGS.difference;
  const size = fitTextSize(text, width - padding, numberSizes);
  const contentWidth = Math.ceil(estimateTextWidth(text, size)) + padding;
  return {size, width: Math.max(width, contentWidth)};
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
