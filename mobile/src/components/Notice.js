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
  isActionBelow = false,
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
      <View style={styles.content}>
        <View accessible role="alert">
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
        {action && isActionBelow && (
          <Button variant="link" style={styles.actionBelow} {...action} />
        )}
      </View>
      {action && !isActionBelow && (
        <Button variant="link" style={styles.action} {...action} />
      )}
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
  content: {flex: 1, paddingVertical: SPACING.md},
  action: {maxWidth: '40%', paddingHorizontal: SPACING.xs},
  actionBelow: {
    alignSelf: 'flex-start',
    marginBottom: -SPACING.md,
    paddingHorizontal: 0,
  },
});
