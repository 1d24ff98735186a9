import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** Surrounds a form control with its label and its inline error or hint. */
export function Field({label, hint, error, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text isBold size="small" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.error}>
          <Icon name="alert-circle" size="small" color="danger" />
          <Text
            role="alert"
            aria-live="polite"
            size="small"
            color="danger"
            style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {Boolean(hint) && !error && (
        <Text size="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  error: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  errorText: {flex: 1},
});
