import {PixelRatio} from 'react-native';

import {MAX_FONT_SCALE, TEXT_SIZES} from '../theme/index.js';

// Advance widths of Noto Sans JP Bold, in em. Letters average a digit's width.
const DIGIT_WIDTH = 0.59;
const NARROW_CHARACTER_WIDTH = 0.33;
const NARROW_CHARACTER = /[ .ilt]/;
const HALF_WIDTH_CHARACTER = /[!-~−]/;

function getCharacterWidth(character) {
  if (NARROW_CHARACTER.test(character)) {
    return NARROW_CHARACTER_WIDTH;
  }
  return HALF_WIDTH_CHARACTER.test(character) ? DIGIT_WIDTH : 1;
}

export function getFontScale() {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

export function estimateTextWidth(text, size) {
  const emCount = [...text].reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );
  return emCount * TEXT_SIZES[size].fontSize * getFontScale();
}

/** Returns the first of the descending `sizes` at which `text` fits `width`, or else the last. */
export function fitTextSize(text, width, sizes) {
  return (
    sizes.find(size => estimateTextWidth(text, size) <= width) ?? sizes.at(-1)
  );
}
