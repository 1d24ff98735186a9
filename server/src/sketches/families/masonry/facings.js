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
  getPolarPoint,
  rotatePoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {buildBlockRow, buildStone, placeOnSlope} from '../../parts/index.js';

// A facing is drawn flat, with its face on y = 0 from x = 0 at the toe to
// x = length at the crest. drawFacedSlope rotates it onto the slope.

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
  return spreadValues(radius, length - radius, count).map((x, index) =>
    drawOutline(buildStone([x, radius], radius * 1.1, index)),
  );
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
  const toe = isSteep ? [62, 112] : [34, 106];
  const crest = isSteep ? [102, 20] : [146, 34];
  const length = getDistance(toe, crest);
  const totalThickness = thickness + backfillThickness;
  const [toeX, toeY] = toe;
  const heel = getPolarPoint(toe, thickness, getAngle(toe, crest) + 90);
  const footingBottom = heel[1] + 9;
  const footing = [
    [toeX - 8, toeY],
    toe,
    heel,
    [heel[0], footingBottom],
    [toeX - 8, footingBottom],
  ];
  const backfillX = length * 0.45;
  const slope = [
    drawFacing({length, thickness}),
    backfillThickness > 0
      ? drawThinSection(
          buildRectangle(0, thickness, length, totalThickness),
          'crushedStone',
        )
      : drawGround([0, totalThickness + 1], [length, totalThickness + 1]),
  ];
  const getSlopePoint = (distance, depth) =>
    translatePoints(
      rotatePoints([[distance, depth]], getAngle(toe, crest)),
      toe,
    )[0];
  const backEdge = getSlopePoint(length, totalThickness);
  const backTop = [backEdge[0] + (isSteep ? 7 : 0), crest[1]];
  return [
    placeOnSlope(slope, toe, crest),
    hasFooting && drawThinSection(footing, 'concrete'),
    drawGround([toeX - 28, toeY], [toeX - (hasFooting ? 8 : 0), toeY]),
    drawThinLine(backEdge, backTop),
    drawThinLine(crest, backTop),
    drawGround(backTop, [backTop[0] + 27, backTop[1]]),
    hasWater && drawWater(toeX - 62, toeX + 6, toeY - 16),
    hasLevelMark && drawLevelMark([backTop[0] + 20, crest[1]]),
    drawLength('ℓ', toe, crest, 15),
    symbols.facing &&
      drawLength(symbols.facing, crest, getSlopePoint(length, thickness), 12, {
        side: isSteep ? undefined : 'start',
      }),
    symbols.backfill &&
      drawLength(
        symbols.backfill,
        getSlopePoint(backfillX, thickness),
        getSlopePoint(backfillX, totalThickness),
        0,
        {side: 'end'},
      ),
  ];
}
