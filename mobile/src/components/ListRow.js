import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/**
 * A row with an icon or `leading` element, a title and subtitle, then a `value`
 * text or `trailing` element. With `onPress` it is a button labelled by its title.
 */
export function ListRow({
  icon,
  iconColor = 'link',
  leading,
  title,
  titleColor = 'text',
  isBold = false,
  subtitle,
  value,
  trailing,
  hasChevron = false,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} size="large" color={iconColor} /> : leading}
      <View style={styles.texts}>
        <Text isBold={isBold} color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text size="small" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size="small" color="textMuted" />
      )}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={[subtitle, value].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
});
