import {
  buildCircle,
  drawDot,
  drawHatch,
  drawLine,
  drawOutline,
  drawThinLine,
  drawThinOutline,
  getPolarPoint,
  spreadValues,
  translatePoints,
} from '../drawing/index.js';

export function drawPipeSection(center, outerRadius, wallThickness) {
  return [outerRadius, outerRadius - wallThickness].map(radius =>
    drawOutline(buildCircle(center, radius)),
  );
}

function drawPerforatedPipe(center, radius) {
  const perforations = spreadValues(200, 340, 4).map(angle =>
    drawLine(
      getPolarPoint(center, radius - 3, angle),
      getPolarPoint(center, radius, angle),
    ),
  );
  return [
    drawOutline(buildCircle(center, radius)),
    drawThinOutline(buildCircle(center, radius - 3)),
    perforations,
  ];
}

/** Returns the bell of a ductile iron pipe in profile. Its mouth faces left. */
export function buildPipeBell(mouthCenter, pipeRadius) {
  const upperEdge = translatePoints(
    [
      [0, -7],
      [5, -7],
      [5, -4],
      [16, -4],
      [22, 0],
    ],
    [0, -pipeRadius],
  );
  const lowerEdge = upperEdge.map(([x, y]) => [x, -y]).reverse();
  return translatePoints([...upperEdge, ...lowerEdge], mouthCenter);
}

/** Draws cable shelves that project to the left of a wall at x. */
export function drawCableRacks(x, levels) {
  return levels.map(y => [
    drawThinLine([x, y], [x - 16, y], [x - 16, y - 3]),
    drawDot([x - 5, y - 3], 2.4),
    drawDot([x - 11, y - 3], 2.4),
  ]);
}

/** Draws a trench of filter material around a perforated pipe. */
export function drawFilterTrench(trench, {material, pipeCenter, pipeRadius}) {
  return [
    drawOutline(trench),
    drawHatch(trench, material, {
      holes: [buildCircle(pipeCenter, pipeRadius + 1)],
    }),
    drawPerforatedPipe(pipeCenter, pipeRadius),
  ];
}
