import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, SPACING, TONES, useTheme} from '../theme/index.js';
import {Button} from './Button.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** An inline message. `tone` names an entry of TONES, and `action` is the props of a link Button. */
export function Notice({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  trailing,
  style,
}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.notice,
        {backgroundColor: colors[TONES[tone].tint]},
        style,
      ]}>
      {icon && <Icon name={icon} color={TONES[tone].color} />}
      <View accessible role="alert" style={styles.texts}>
        {Boolean(title) && (
          <Text isBold size="small">
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text size="small" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="link" style={styles.action} {...action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  texts: {flex: 1, paddingVertical: SPACING.md},
  action: {maxWidth: '40%', paddingHorizontal: SPACING.xs},
});
