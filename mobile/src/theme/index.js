export {
  createStyles,
  ThemeProvider,
  useFontScale,
  useTheme,
} from './ThemeProvider.js';
export {THEMES, TONES} from './themes.js';
export * from './tokens.js';
