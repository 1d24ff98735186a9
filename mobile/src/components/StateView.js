import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';
import {IconCircle} from './IconCircle.js';
import {Text} from './Text.js';

/**
 * An empty, locked, denied, failed or successful state that fills its parent.
 * It shows `illustration` or else `icon`.
 */
export function StateView({
  illustration,
  icon,
  tone = 'info',
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration ?? <IconCircle isLarge icon={icon} tone={tone} />}
      </View>
      <Text
        role="heading"
        isBold
        size="title"
        align="center"
        maxFontSizeMultiplier={1}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  picture: {alignItems: 'center', marginBottom: SPACING.md},
});
