import {buildRectangle} from './shapes.js';

export const LABEL_FONT_SIZE = 13;

// Approximate glyph metrics of Noto Sans JP, in em.
const CAP_HEIGHT = 0.76;
const DESCENDER_DEPTH = 0.2;
const DEFAULT_ADVANCE = 0.6;
const ADVANCES = [
  {pattern: /[il.,:' ]/, advance: 0.3},
  {pattern: /[tfrℓ]/, advance: 0.44},
  {pattern: /[wHDGNφ]/, advance: 0.8},
  {pattern: /[WMm%△]/, advance: 0.95},
];

function getAdvance(character) {
  return (
    ADVANCES.find(({pattern}) => pattern.test(character))?.advance ??
    DEFAULT_ADVANCE
  );
}

export function getLabelSize(text) {
  const advance = [...text].reduce(
    (sum, character) => sum + getAdvance(character),
    0,
  );
  return {
    width: advance * LABEL_FONT_SIZE,
    height: CAP_HEIGHT * LABEL_FONT_SIZE,
  };
}

/** Returns the rectangle that a drawing's label covers, enlarged by padding. */
export function getLabelBox({text, x, y}, padding = 0) {
  const {width, height} = getLabelSize(text);
  const left = x - width / 2;
  const descent = /[gjpqyφ]/.test(text) ? DESCENDER_DEPTH * LABEL_FONT_SIZE : 0;
  return buildRectangle(
    left - padding,
    y - height - padding,
    left + width + padding,
    y + descent + padding,
  );
}
