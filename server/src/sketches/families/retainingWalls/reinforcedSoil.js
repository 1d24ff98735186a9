import {
  buildEllipse,
  buildRectangle,
  buildWave,
  drawDashedLine,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getBounds,
  interpolatePoint,
  rotateMarks,
  rotatePoints,
  spreadPoints,
  spreadValues,
} from '../../drawing/index.js';
import {buildBlockRow} from '../../parts/index.js';

export function drawSteelStrip(start, end) {
  const ribs = spreadPoints(start, end, 11)
    .slice(1)
    .map(([x, y]) => drawThinLine([x, y - 3], [x, y + 3]));
  return [drawLine(start, end), ribs];
}

export function drawAnchorTie(start, end) {
  const [endX, y] = end;
  const [turnbuckleX] = interpolatePoint(start, end, 0.35);
  return [
    drawThinLine(start, end),
    drawSolid(buildRectangle(turnbuckleX - 5, y - 2, turnbuckleX + 5, y + 2)),
    drawHeavyLine([endX, y - 6], [endX, y + 6]),
  ];
}

export function drawGeotextile(start, end) {
  const [x, y] = start;
  return [
    drawLine(...buildWave(start, end, {amplitude: 1.3, waveCount: 9})),
    drawThinOutline(buildEllipse([x + 12, y - 6], 9, 3.5)),
  ];
}

export function drawReinforcedSoilWall({drawReinforcement}) {
  const [top, bottom] = [32, 120];
  const panels = buildBlockRow([52, bottom], [52, top], {
    thickness: 7,
    count: 4,
  });
  const levels = spreadValues(top + 13, bottom - 9, 4);
  return [
    panels.map(drawOutline),
    drawThinSection(buildRectangle(45, bottom, 66, bottom + 8), 'concrete'),
    levels.map(y => drawReinforcement([59, y], [160, y])),
    drawGround([59, top], [184, top]),
    drawGround([12, bottom], [45, bottom]),
    drawDashedLine([52, bottom], [43, top]),
    drawLevelMark([58, top]),
    drawWidth('Δ', buildRectangle(43, top, 52, bottom), top - 14),
    drawHeight('h', buildRectangle(43, top, 52, bottom), 26),
    drawLength('ℓ', [59, levels.at(-1)], [160, levels.at(-1)], -23, {
      labelRatio: 0.55,
    }),
  ];
}

/** Draws two headers, each on a course of stretchers with stone between them. */
function drawCribTier(tier, symbol) {
  const {top, right, bottom} = getBounds(tier);
  const courseHeight = (bottom - top) / 4;
  const courses = [1, 3].map(index => {
    const upperY = top + index * courseHeight;
    const lowerY = upperY + courseHeight;
    return [
      drawThinSection(
        buildRectangle(8, upperY, right - 8, lowerY),
        'crushedStone',
      ),
      [0, right - 8].map(x =>
        drawSolid(buildRectangle(x, upperY, x + 8, lowerY)),
      ),
    ];
  });
  const dimensionY = top + 2.5 * courseHeight;
  return [
    drawOutline(tier),
    courses,
    drawLength(symbol, [0, dimensionY], [right, dimensionY], 0, {side: 'end'}),
  ];
}

export function drawCribWall() {
  const lean = 14;
  const tiers = [40, 56, 72].map((width, index) =>
    drawCribTier(
      buildRectangle(0, index * 34, width, (index + 1) * 34),
      `t${index + 1}`,
    ),
  );
  const footing = drawThinSection(buildRectangle(-5, 102, 77, 111), 'concrete');
  const [crest, crestBack, , toe] = rotatePoints(
    buildRectangle(0, 0, 40, 102),
    lean,
  );
  return [
    rotateMarks([tiers, footing], lean),
    drawGround([-64, 98], [-30, 98]),
    drawGround(crestBack, [68, -6], [96, -6]),
    drawLevelMark([8, 1]),
    drawLength('ℓ', toe, crest, 14),
  ];
}
