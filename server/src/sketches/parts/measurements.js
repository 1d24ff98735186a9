import {
  drawCenterLine,
  drawDot,
  drawLength,
  drawLevelMark,
  drawWidth,
  getBounds,
  translatePoints,
} from '../drawing/index.js';

/** Dimensions the receding edge of an extrusion that starts at corner. */
export function drawExtrusionLength(symbol, corner, depth, offset = -9) {
  const [farCorner] = translatePoints([corner], depth);
  return drawLength(symbol, corner, farCorner, offset);
}

/** Dimensions the clear width and height inside opening and marks its floor. */
export function drawClearance(
  opening,
  {widthSymbol = 'w', heightSymbol = 'h'} = {},
) {
  const {left, top, right, bottom} = getBounds(opening);
  const widthY = top + (bottom - top) * 0.38;
  const heightX = left + (right - left) * 0.6;
  return [
    drawLength(widthSymbol, [left, widthY], [right, widthY], 0, {
      labelRatio: 0.35,
    }),
    drawLength(heightSymbol, [heightX, top], [heightX, bottom], 0, {
      labelRatio: 0.64,
    }),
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
