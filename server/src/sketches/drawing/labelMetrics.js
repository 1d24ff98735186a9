import {buildRectangle} from './shapes.js';

export const LABEL_FONT_SIZE = 13;

// Approximate glyph metrics of Noto Sans JP Bold, the blackboard font, in em.
const CAP_HEIGHT = 0.76;
const DEFAULT_ADVANCE = 0.62;
const ADVANCES = {
  i: 0.3,
  t: 0.42,
  ℓ: 0.51,
  B: 0.68,
  D: 0.71,
  Δ: 0.71,
  H: 0.76,
  w: 0.86,
  W: 0.92,
};

export function getLabelSize(text) {
  const advance = [...text].reduce(
    (sum, character) => sum + (ADVANCES[character] ?? DEFAULT_ADVANCE),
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
  return buildRectangle(
    x - width / 2 - padding,
    y - height - padding,
    x + width / 2 + padding,
    y + padding,
  );
}
