import {View} from 'react-native';

import {fitTextSize} from '../../../components/fitTextSize.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';

/** The right padding of each column after the title, in column order. */
export const CELL_PADDINGS = {
  designValue: SPACING.sm,
  actualValue: SPACING.sm,
  difference: SPACING.xs,
  result: SPACING.sm,
};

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
    width - paddingRight - SIZES.activeBorder,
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
  cell: {justifyContent: 'center'},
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
