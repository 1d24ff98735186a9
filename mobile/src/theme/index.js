export {createStyles, ThemeProvider, useTheme} from './ThemeProvider.js';
export {THEMES, TONES} from './themes.js';
export * from './tokens.js';
