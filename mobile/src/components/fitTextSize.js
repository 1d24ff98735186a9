import {PixelRatio} from 'react-native';

import {MAX_FONT_SCALE, TEXT_SIZES} from '../theme/index.js';

// Advance widths of Noto Sans JP Bold, in em. Any other character is full-width.
const CHARACTER_CLASSES = [
  {pattern: /[\d+−·]/, width: 0.59},
  {pattern: /[ .,:Iijl]/, width: 0.33},
  {pattern: /[frt()/-]/, width: 0.42},
  {pattern: /[MWmw%]/, width: 0.94},
  {pattern: /[A-Z]/, width: 0.75},
  {pattern: /[!-~]/, width: 0.63},
];

function getCharacterWidth(character) {
  return (
    CHARACTER_CLASSES.find(({pattern}) => pattern.test(character))?.width ?? 1
  );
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
