import {ActivityIndicator} from 'react-native';

import {createStyles, RADII, SIZES, SPACING, useTheme} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'link',
  danger: 'danger',
  link: 'link',
};

/** `variant` is 'primary', 'secondary', 'danger' or 'link'. A busy button ignores presses. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
  onPress,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
      onPress={onPress}>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        isBold
        size={variant === 'link' ? 'body' : 'large'}
        color={color}
        align="center"
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.surfaceSelected,
    borderWidth: SIZES.border,
    borderColor: colors.linkOutline,
  },
  danger: {
    backgroundColor: colors.dangerTint,
    borderWidth: SIZES.border,
    borderColor: colors.dangerOutline,
  },
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
}));
