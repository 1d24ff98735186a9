import {View} from 'react-native';

import {fitTextSize} from '../../../components/fitTextSize.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES} from '../../../theme/index.js';
import {CELL_INSET, CELL_PADDINGS} from './columnLayout.js';

const OUTLINE_HEIGHT = 40;

/** A right-aligned number that shrinks, and at last wraps, to fit `column`. With `onPress` it is a button. */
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
  const width = layout.widths[column];
  const paddingRight = CELL_PADDINGS[column];
  const size = fitTextSize(
    text,
    width - (column === 'difference' ? paddingRight : CELL_INSET),
    layout.numberSizes,
  );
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
