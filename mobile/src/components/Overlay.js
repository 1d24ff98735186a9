import {Portal} from '@gorhom/portal';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useId} from 'react';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useBackButton} from '../hooks/useBackButton.js';
import {
  createStyles,
  SPACING,
  ThemeProvider,
  useTheme,
} from '../theme/index.js';
import {useOverlayRegistration} from './OverlayHost.js';

const ENTRY_DURATION_MS = 160;
const ENTRY_OFFSET = SPACING.xl;

function OverlayContent({style, onClose, children}) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * ENTRY_OFFSET}],
  }));

  const {isCovered} = useOverlayRegistration();
  useBackButton(() => onClose?.());
  useEffect(() => {
    // withTiming jumps to the end when the system asks for reduced motion.
    progress.set(withTiming(1, {duration: ENTRY_DURATION_MS}));
  }, [progress]);

  return (
    <Animated.View
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View style={[styles.fill, style, slideStyle]}>
          <Pressable
            aria-hidden
            accessible={false}
            style={StyleSheet.absoluteFill}
            onPress={() => onClose?.()}
          />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Shows `children` above the app while mounted. The scrim and Android's back button call `onClose`. */
export function Overlay(props) {
  const id = useId();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);

  // This runs before the portal mounts the children, so it leaves their autoFocus alone.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <ThemeProvider key={id} name={theme.name}>
        <NavigationContext value={navigation}>
          <OverlayContent {...props} />
        </NavigationContext>
      </ThemeProvider>
    </Portal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {overflow: 'hidden', backgroundColor: colors.scrim},
  fill: {flex: 1},
}));
