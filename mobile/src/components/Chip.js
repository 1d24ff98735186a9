import {View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/** A pill inside a full-size touch target. */
export function Chip({
  title,
  label = title,
  icon,
  iconColor,
  trailingIcon,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size="small" color={iconColor ?? color} />}
        <Text
          isBold
          size="small"
          color={color}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size="small" color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
  title: {flexShrink: 1},
}));
