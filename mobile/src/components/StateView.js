import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/index.js';
import {Button} from './Button.js';
import {IconCircle} from './IconCircle.js';
import {Text} from './Text.js';

/**
 * An empty, locked, denied, failed or successful state that fills its parent.
 * It shows `illustration` or else `icon`. `action` is the props of a Button.
 */
export function StateView({
  illustration,
  icon,
  tone = 'info',
  title,
  message,
  action,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration ?? <IconCircle isLarge icon={icon} tone={tone} />}
      </View>
      <Text role="heading" isBold size="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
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
  action: {marginTop: SPACING.md},
});
