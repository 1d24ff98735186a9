import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, SIZES, SPACING} from '../theme/index.js';

/**
 * A screen clear of the system bars, at most SIZES.maxContentWidth wide.
 * `footer` holds the main action and stays above the keyboard. With
 * `isScrollable` the children scroll inside the gutter and keep the focused
 * field in view; without it they fill the screen, as a list needs.
 */
export function Screen({
  header,
  footer,
  background,
  isScrollable = false,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {background}
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + SIZES.control}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyle]}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <KeyboardStickyView offset={{opened: tabBarHeight ?? insets.bottom}}>
            <View
              style={styles.footer}
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
  },
  fill: {flex: 1},
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
