import {
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  drawBothSides,
  drawDot,
  drawHeavyLine,
  drawLine,
  drawOutline,
  drawThinOutline,
  getPolarPoint,
  maskMarks,
  spreadValues,
  translateMarks,
} from '../drawing/index.js';

/** Draws a compaction roller that stands on position. */
export function drawRoller(position) {
  const drums = [-11, 11].map(x => buildCircle([x, -6], 6));
  const body = [
    buildRectangle(-15, -16, 15, -8),
    buildRectangle(0, -25, 11, -16),
  ];
  return translateMarks(
    [
      drums.map(drawThinOutline),
      maskMarks(body.map(drawThinOutline), ...drums),
    ],
    position,
  );
}

export function drawMillingDrum(center, radius) {
  const teeth = spreadValues(0, 330, 12).map(angle =>
    drawLine(
      getPolarPoint(center, radius - 5, angle),
      getPolarPoint(center, radius, angle + 10),
    ),
  );
  return [
    drawThinOutline(buildCircle(center, radius - 5)),
    drawDot(center),
    teeth,
  ];
}

export function drawPaintRoller([x, y]) {
  return [
    drawOutline(buildChamferedRectangle(x - 5, y - 15, x + 5, y + 15, 2)),
    drawLine([x, y + 15], [x, y + 20], [x + 13, y + 20], [x + 13, y]),
    drawHeavyLine([x + 13, y], [x + 32, y]),
  ];
}

/** Draws an open clamshell bucket that hangs from hinge. */
export function drawGrabBucket(hinge) {
  const jaw = [
    [0, 0],
    [-15, 9],
    [-14, 21],
    [-4, 25],
    [-6, 12],
  ];
  return translateMarks(drawBothSides(drawThinOutline(jaw), 0), hinge);
}
