import {COLOR_TOKENS} from '@sokuten/core';

const TINT_ALPHAS = {navy: '1C', daylight: '29'};
const OUTLINE_ALPHA = '66';

function createTheme(name) {
  const palette = COLOR_TOKENS[name];
  // Daylight's own status colours are dark, and would give grey tints.
  const getTint = colorName => COLOR_TOKENS.navy[colorName] + TINT_ALPHAS[name];
  return {
    name,
    isDark: name === 'navy',
    colors: {
      ...palette,
      accentTint: getTint('accent'),
      successTint: getTint('success'),
      dangerTint: getTint('danger'),
      warningTint: getTint('warning'),
      neutralTint: getTint('textMuted'),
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
