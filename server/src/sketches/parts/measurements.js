import {
  drawCenterLine,
  drawDot,
  drawLength,
  drawLevelMark,
  drawSection,
  drawWidth,
  getBounds,
  translatePoints,
} from '../drawing/index.js';

/** Dimensions the receding edge of an extrusion that starts at corner. */
export function drawExtrusionLength(symbol, corner, depth, offset = -9) {
  const [farCorner] = translatePoints([corner], depth);
  return drawLength(symbol, corner, farCorner, offset);
}

/** Dimensions the clear width and height inside opening. */
export function drawInnerSize(
  opening,
  {widthSymbol = 'w', heightSymbol = 'h'} = {},
) {
  const {left, top, right, bottom} = getBounds(opening);
  const widthY = top + (bottom - top) * 0.42;
  const heightX = left + (right - left) * 0.6;
  return [
    drawLength(widthSymbol, [left, widthY], [right, widthY], 0, {
      labelRatio: 0.35,
    }),
    drawLength(heightSymbol, [heightX, top], [heightX, bottom], 0, {
      labelRatio: 0.68,
    }),
  ];
}

/** Dimensions opening as drawInnerSize does and marks the elevation of its floor. */
export function drawClearance(opening, symbols) {
  const {left, right, bottom} = getBounds(opening);
  return [
    drawInnerSize(opening, symbols),
    drawLevelMark([left + (right - left) * 0.35, bottom]),
  ];
}

/** Draws the design axis beside the built centre, and their distance d. */
export function drawEccentricity([x, y], radius) {
  const designX = x - 9;
  const axisTop = y - radius - 5;
  return [
    drawCenterLine([designX, axisTop], [designX, y + radius + 4]),
    drawDot([x, y], 1.5),
    drawWidth(
      'd',
      [
        [designX, axisTop],
        [x, y],
      ],
      axisTop - 5,
    ),
  ];
}

/** Draws the four-sided section of a wall with its top width w1 and base width w2. */
export function drawWallSection(section, material) {
  const {top, bottom} = getBounds(section);
  return [
    drawSection(section, material),
    drawWidth('w1', section.slice(0, 2), top - 10),
    drawWidth('w2', section.slice(2), bottom + 12),
  ];
}
