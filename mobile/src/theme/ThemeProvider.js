import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {THEMES} from './themes.js';

const ThemeContext = createContext(THEMES.navy);

/** `name` is 'navy' or 'daylight'. Nest one to fix a screen's theme. */
export function ThemeProvider({name, children}) {
  return <ThemeContext value={THEMES[name]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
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
