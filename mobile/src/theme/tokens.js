import {Dimensions} from 'react-native';

const REFERENCE_WIDTH = 390;
const SCALE_DAMPING = 0.35;
const MAX_SCALE = 1.12;
const MIN_FONT_SIZE = 12;

const {width, height} = Dimensions.get('window');
const widthRatio = Math.min(width, height) / REFERENCE_WIDTH;
const screenScale = Math.min(MAX_SCALE, 1 + (widthRatio - 1) * SCALE_DAMPING);

/** Scales `size` moderately with the screen's shorter side. */
export function scaleSize(size) {
  return Math.round(size * screenScale);
}

function createTextSize(fontSize, lineHeight) {
  return {
    fontSize: Math.max(MIN_FONT_SIZE, scaleSize(fontSize)),
    lineHeight: scaleSize(lineHeight),
  };
}

export const FONTS = {
  regular: 'NotoSansJP_400Regular',
  bold: 'NotoSansJP_700Bold',
};

export const TEXT_SIZES = {
  caption: createTextSize(12, 17),
  small: createTextSize(13, 19),
  body: createTextSize(15, 22),
  large: createTextSize(17, 24),
  title: createTextSize(22, 30),
  headline: createTextSize(28, 36),
  display: createTextSize(32, 40),
};

/** The largest system text size that the layouts follow. */
export const MAX_FONT_SCALE = 1.3;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADII = {
  thumbnail: 8,
  control: 12,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const SIZES = {
  border: 1,
  activeBorder: 2,
  touchTarget: 48,
  control: 52,
  key: 56,
  row: 56,
  chip: 38,
  maxContentWidth: 720,
  maxDialogWidth: 420,
};

export const ICON_SIZES = {small: 16, medium: 20, large: 24, hero: 36};

export const OPACITIES = {pressed: 0.6, disabled: 0.4};
