import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsShortScreen} from '../hooks/useIsShortScreen.js';
import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {IconButton} from './IconButton.js';
import {Overlay} from './Overlay.js';
import {SheetScrollView} from './SheetScrollView.js';
import {Text} from './Text.js';

const MAX_SHEET_WIDTH = 560;

/**
 * A bottom sheet, open while mounted. Its children render one pass after their
 * parent, so keep a text input's state in a component inside the sheet.
 * Turn `isScrollable` off when the child is a virtualized list.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const topMargin = isShortScreen ? 0 : SPACING.sm;
  return (
    <Overlay
      style={[styles.overlay, {paddingTop: insets.top + topMargin}]}
      onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, {paddingBottom: insets.bottom + SPACING.md}]}
        onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <View style={[styles.titles, !isShortScreen && styles.paddedTitles]}>
            <Text role="heading" isBold size="large" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text size="small" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('close')}
            onPress={() => onClose()}
          />
        </View>
        {isScrollable ? (
          <SheetScrollView style={styles.body} contentStyle={styles.content}>
            {children}
          </SheetScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {justifyContent: 'flex-end', alignItems: 'center'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  titles: {flex: 1},
  paddedTitles: {paddingVertical: SPACING.sm},
  body: {flexGrow: 0, flexShrink: 1},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
}));
