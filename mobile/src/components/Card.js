import {View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Touchable} from './Touchable.js';

/** A hairline card. With `onPress` and `label` it is a button. */
export function Card({isSelected = false, style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
}));
