import sharp from 'sharp';

const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <g fill="none" stroke="#000" stroke-width="8">
    <path d="M330 130h110l130 340H290z"/>
    <path stroke-width="3" d="M330 90h110M330 75v30M440 75v30M200 130v340M185 130h30M185 470h30M290 520h280M290 505v30M570 505v30"/>
  </g>
</svg>`;

/** Returns a sharp pipeline for an 800 × 600 wall section: black lines on a transparent ground. */
export function buildSketchImage() {
  return sharp(Buffer.from(DRAWING));
}
