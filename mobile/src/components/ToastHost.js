import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {IconButton} from './IconButton.js';
import {Notice} from './Notice.js';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Shows a Notice for a few seconds: longer for a failure or when it has an `action`. */
export function showToast({tone = 'info', title, message, action}) {
  Toast.show({
    type: 'notice',
    visibilityTime:
      action || tone === 'danger' ? LONG_DURATION_MS : DURATION_MS,
    props: {tone, title, message, action},
  });
  AccessibilityInfo.announceForAccessibility(title ?? message);
}

/** A toast stays clear of controls: below the header, or between the side columns of the landscape camera. */
function useToastLayout() {
  const {width, height} = useWindowDimensions();
  return width > height
    ? {top: SPACING.xs, width: '50%'}
    : {top: SIZES.row, width: '92%'};
}

function ToastCard({action, ...noticeProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useToastLayout();

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  // A toast without an action lets taps through to the screen beneath it.
  return (
    <View style={[styles.card, {width}, !action && styles.transparentToTouch]}>
      <Notice
        {...noticeProps}
        action={action && {...action, onPress: runAction}}
        isActionBelow={Boolean(noticeProps.message)}
        trailing={
          action && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t('dismiss')}
              style={styles.dismissButton}
              onPress={() => Toast.hide()}
            />
          )
        }
      />
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({isVisible, props}) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {top} = useToastLayout();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + top}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    maxWidth: SIZES.maxDialogWidth,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dismissButton: {marginHorizontal: -SPACING.sm},
  transparentToTouch: {pointerEvents: 'none'},
}));
