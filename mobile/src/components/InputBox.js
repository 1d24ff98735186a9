import {View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Touchable} from './Touchable.js';

/** The outline of a form control. With `onPress` and `label` it is a button. */
export function InputBox({
  isFocused = false,
  hasError = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
