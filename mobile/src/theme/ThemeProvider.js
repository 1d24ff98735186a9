import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {THEMES} from './themes.js';

const ThemeContext = createContext(THEMES.navy);
const FontScaleContext = createContext(1);

/** `name` is 'navy' or 'daylight'. Nest one to fix a screen's theme. */
export function ThemeProvider({name, children}) {
  const {fontScale} = useWindowDimensions();
  return (
    <ThemeContext value={THEMES[name]}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** The system's text size, without a Dimensions listener for each text. */
export function useFontScale() {
  return useContext(FontScaleContext);
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes. Each theme's is built once. */
export function createStyles(buildStyles) {
  const styleSheetsByTheme = new Map(
    Object.values(THEMES).map(theme => [
      theme,
      StyleSheet.create(buildStyles(theme.colors)),
    ]),
  );
  return function useStyles() {
    return styleSheetsByTheme.get(useTheme());
  };
}
