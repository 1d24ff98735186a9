import {StyleSheet, View} from 'react-native';

import {RADII, SPACING, TONES, useTheme} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** A status as an icon, a word and a colour. `tone` names an entry of TONES. */
export function Badge({
  title,
  tone = 'neutral',
  icon = TONES[tone].icon,
  style,
}) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[tint]}, style]}>
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text isBold size="caption" color={color} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  title: {flexShrink: 1},
});
