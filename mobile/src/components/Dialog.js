import {ScrollView, View} from 'react-native';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Overlay} from './Overlay.js';
import {Text} from './Text.js';

/** A centred dialog, open while mounted. `footer` holds the buttons, and stays in view while the rest scrolls. */
export function Dialog({title, message, footer, onClose, children}) {
  const styles = useStyles();
  return (
    <Overlay style={styles.overlay} onClose={onClose}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" isBold size="large">
            {title}
          </Text>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {
    justifyContent: 'center',
    alignItems: 'center',
    padding: SPACING.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {gap: SPACING.lg, paddingHorizontal: SPACING.xl},
  footer: {paddingHorizontal: SPACING.xl},
}));
