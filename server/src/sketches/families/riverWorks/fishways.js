import {
  CENTER_X,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawHeavyLine,
  drawLine,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawWater,
  listSegments,
  offsetPolyline,
  spreadPoints,
  translatePoints,
} from '../../drawing/index.js';
import {buildStone} from '../../parts/index.js';
import {drawCastChannel} from '../drainage/ditches.js';

// Each fishway is drawn in section, above a profile along PROFILE_FLOOR.
const PROFILE_FLOOR = [
  [26, 143],
  [174, 158],
];

function drawFish(position) {
  const outline = [
    ...buildCurve([-12, 0], [-2, -10], [12, 5]),
    ...buildCurve([12, -5], [-2, 10], [-12, 0]),
  ];
  return drawThinLine(...translatePoints(outline, position));
}

export function drawPoolFishway() {
  const notchedBaffle = buildSymmetricShape([
    [70, 76],
    [82, 76],
    [82, 60],
  ]);
  const orifice = buildRectangle(117, 91, 128, 102);
  const pools = listSegments(spreadPoints(...PROFILE_FLOOR, 5)).map(
    ([[left], [right, floorY]]) => [
      drawThinLine([left, floorY - 11], [right, floorY - 11]),
      drawHeavyLine([right, floorY - 11], [right, floorY]),
    ],
  );
  return [
    drawCastChannel(),
    drawLine(...notchedBaffle),
    drawThinOutline(orifice),
    drawFish([CENTER_X, 78]),
    drawLine(...PROFILE_FLOOR),
    pools,
  ];
}

export function drawBoulderFishway() {
  const sectionBoulders = [
    buildStone([118, 91], 11),
    buildStone([77, 95], 7, 2),
  ];
  const profileBoulders = spreadPoints(...offsetPolyline(PROFILE_FLOOR, -6), 8)
    .slice(1, -1)
    .map((center, index) => buildStone(center, 6.5, index));
  return [
    drawCastChannel(),
    sectionBoulders.map(boulder => drawSection(boulder, 'sand')),
    drawWater(70, 130, 56),
    drawFish([96, 76]),
    drawLine(...PROFILE_FLOOR),
    profileBoulders.map(drawThinOutline),
  ];
}
