import {
  buildEllipse,
  buildRectangle,
  buildWave,
  drawDashedLine,
  drawGround,
  drawHatch,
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

export function drawCribWall() {
  const tiers = [30, 42, 54].map((width, index) =>
    buildRectangle(0, index * 32, width, (index + 1) * 32),
  );
  const members = tiers.map(tier => {
    const {top, right} = getBounds(tier);
    return [top, top + 16].map(y => [
      drawOutline(buildRectangle(0, y, right, y + 7)),
      [2, right - 10].map(x =>
        drawSolid(buildRectangle(x, y + 8, x + 8, y + 15)),
      ),
      drawHatch(buildRectangle(10, y + 7, right - 10, y + 16), 'crushedStone'),
    ]);
  });
  const lean = 15;
  const [crest, , , toe] = rotatePoints(buildRectangle(0, 0, 54, 96), lean);
  const thicknesses = tiers.map((tier, index) => {
    const {top, right} = getBounds(tier);
    const [start, end] = rotatePoints(
      buildRectangle(0, top + 3.5, right + 1, top),
      lean,
    );
    return drawLength(`t${index + 1}`, start, end, 0, {side: 'end'});
  });
  return [
    rotateMarks(
      [members, drawThinSection(buildRectangle(-5, 96, 59, 106), 'concrete')],
      lean,
    ),
    thicknesses,
    drawGround([-70, 92], [-30, 92]),
    drawGround([30, 6], [60, -8], [92, -8]),
    drawLevelMark([8, 1]),
    drawLength('ℓ', toe, crest, 14),
  ];
}
