import {
  buildRectangle,
  buildTrapezoid,
  drawGround,
  drawLength,
  drawLevelMark,
  drawOutline,
  drawThinLine,
  drawThinSection,
  drawWater,
  getAngle,
  getDistance,
  getPointAtY,
  getPolarPoint,
  interpolatePoint,
  offsetPolyline,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildStone,
  drawStackedUnits,
  transformToSlope,
} from '../../parts/index.js';

// A facing is drawn flat, with its face on y = 0 from x = 0 at the toe to
// x = length at the crest. drawFacedSlope rotates it onto the slope.

const STACKED_FACE = [
  [62, 112],
  [102, 20],
];
const PITCHED_FACE = [
  [30, 106],
  [128, 38],
];

export function drawWedgeBlocks({length, thickness}) {
  const pitch = length / 6;
  const blocks = spreadValues(pitch / 2, length - pitch / 2, 6).map(centerX =>
    buildTrapezoid({
      centerX,
      top: 0,
      bottom: thickness - 3,
      topWidth: pitch,
      bottomWidth: 5,
    }),
  );
  return [
    blocks.map(drawOutline),
    drawOutline(buildRectangle(0, 0, length, thickness)),
  ];
}

export function drawFlatBlocks({length, thickness}) {
  return buildBlockRow([0, 0], [length, 0], {thickness, count: 7}).map(
    drawOutline,
  );
}

export function drawNaturalStones({length, thickness}) {
  const radius = thickness / 2;
  const count = Math.round(length / thickness);
  return drawStackedUnits(
    spreadValues(radius, length - radius, count).map((x, index) =>
      buildStone([x, radius], radius * 1.1, index),
    ),
  );
}

/** face and back are the two sides of a facing, each from the toe to the crest. */
function drawFacingThickness(symbol, {face, back, isSteep}) {
  if (isSteep) {
    return drawLength(symbol, face[1], back[1], 12);
  }
  const ends = [face, back].map(side => interpolatePoint(...side, 0.64));
  return drawLength(symbol, ...ends, 0, {side: 'start'});
}

/** Draws crushed stone between the back of a facing and the excavated slope. */
function drawBackfill(symbol, {back, excavation, thickness}) {
  const [[, bottom], [, top]] = excavation;
  const [heel] = back;
  const start = interpolatePoint(...back, 0.4);
  const end = getPolarPoint(start, thickness, getAngle(...back) + 90);
  return [
    drawThinSection(
      [heel, [heel[0], bottom], ...excavation, getPointAtY(...back, top)],
      'crushedStone',
    ),
    drawLength(symbol, start, end, 0, {side: 'end'}),
  ];
}

/**
 * Draws a stacked wall (isSteep) or a pitched slope. symbols names the
 * thickness dimensions of the facing and the backfill, where they are measured.
 */
export function drawFacedSlope({
  drawFacing,
  thickness,
  isSteep,
  backfillThickness = 0,
  symbols = {},
  hasFooting = true,
  hasLevelMark = true,
  hasWater,
}) {
  const face = isSteep ? STACKED_FACE : PITCHED_FACE;
  const [toe, crest] = face;
  const [[toeX, toeY], [, crestY]] = face;
  const back = offsetPolyline(face, thickness);
  const [heel] = back;
  const baseY = heel[1] + 9;
  const footing = [
    [toeX - 8, toeY],
    toe,
    heel,
    [heel[0], baseY],
    [toeX - 8, baseY],
  ];
  const hasBackfill = backfillThickness > 0;
  const excavation = [hasBackfill ? baseY : heel[1], crestY].map(y =>
    getPointAtY(...offsetPolyline(back, backfillThickness), y),
  );
  const [, [shoulderX]] = excavation;
  return [
    transformToSlope(
      drawFacing({length: getDistance(...face), thickness}),
      ...face,
    ),
    hasFooting && drawThinSection(footing, 'concrete'),
    hasBackfill &&
      drawBackfill(symbols.backfill, {
        back,
        excavation,
        thickness: backfillThickness,
      }),
    drawGround([toeX - 24, toeY], hasFooting ? footing[0] : toe),
    drawGround(...excavation, [shoulderX + 14, crestY]),
    drawThinLine(crest, [shoulderX, crestY]),
    hasWater && drawWater(toeX - 62, toeX + 6, toeY - 16),
    hasLevelMark && drawLevelMark([shoulderX - 4, crestY]),
    drawLength('ℓ', ...face, isSteep ? 15 : 24),
    symbols.facing &&
      drawFacingThickness(symbols.facing, {face, back, isSteep}),
  ];
}
