import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

/**
 * A tracked capital heading with optional link `actions`, a list of
 * `{title, label, onPress}`. `unit` follows the title and keeps its case.
 * Set `isCaseKept` for a title that the user typed, which may hold units.
 */
export function SectionLabel({
  title,
  unit,
  isCaseKept = false,
  actions = [],
  trailing,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        isBold
        size="caption"
        color="textMuted"
        numberOfLines={2}
        style={[styles.title, isCaseKept && styles.originalCase]}>
        {title}
        {Boolean(unit) && (
          <Text
            isBold
            size="caption"
            color="textMuted"
            style={styles.originalCase}>{` (${unit})`}</Text>
        )}
      </Text>
      {actions.map(action => (
        <Touchable
          key={action.title}
          label={action.label ?? action.title}
          style={styles.action}
          onPress={action.onPress}>
          <Text isBold size="small" color="link">
            {action.title}
          </Text>
        </Touchable>
      ))}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: {flex: 1, letterSpacing: 1, textTransform: 'uppercase'},
  originalCase: {textTransform: 'none'},
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
