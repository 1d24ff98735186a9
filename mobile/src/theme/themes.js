import {COLOR_TOKENS} from '@sokuten/core';

const TINT_ALPHA = '1C';
const OUTLINE_ALPHA = '66';

function createTheme(name) {
  const palette = COLOR_TOKENS[name];
  return {
    name,
    isDark: name === 'navy',
    colors: {
      ...palette,
      accentTint: palette.accent + TINT_ALPHA,
      successTint: palette.success + TINT_ALPHA,
      dangerTint: palette.danger + TINT_ALPHA,
      warningTint: palette.warning + TINT_ALPHA,
      neutralTint: palette.textMuted + TINT_ALPHA,
      linkOutline: palette.link + OUTLINE_ALPHA,
      dangerOutline: palette.danger + OUTLINE_ALPHA,
      scrim: '#000610B8',
      switchTrack: '#5F7189',
      switchThumb: '#FFFFFF',
      board: '#12402F',
      onBoard: '#FFFFFF',
    },
  };
}

export const THEMES = {
  navy: createTheme('navy'),
  daylight: createTheme('daylight'),
};

/** The colour names and icon of each kind of status. A status is never shown by colour alone. */
export const TONES = {
  neutral: {color: 'textSecondary', tint: 'neutralTint', icon: null},
  info: {color: 'link', tint: 'accentTint', icon: 'information-circle'},
  success: {color: 'success', tint: 'successTint', icon: 'checkmark-circle'},
  warning: {color: 'warning', tint: 'warningTint', icon: 'warning'},
  danger: {color: 'danger', tint: 'dangerTint', icon: 'close-circle'},
};
