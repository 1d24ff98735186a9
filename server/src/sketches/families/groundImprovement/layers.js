import {
  buildChamferedRectangle,
  buildCurve,
  buildRectangle,
  buildTrapezoid,
  drawDashedOutline,
  drawDot,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawWater,
  drawWidth,
  listSegments,
  maskMarks,
  spreadPoints,
  spreadValues,
} from '../../drawing/index.js';

export function drawStabilizedSubgrade() {
  const layer = buildRectangle(24, 72, 164, 102);
  return [
    drawSection(layer, 'stabilized'),
    drawDashedOutline(buildRectangle(32, 56, 156, 72)),
    drawDashedOutline(buildRectangle(38, 47, 150, 56)),
    drawGround([8, 72], layer[0], layer[3], [170, 102]),
    drawLevelMark([94, 72]),
    drawWidth('w', layer, 118),
    drawHeight('t', layer, 176),
  ];
}

export function drawSoilReplacement() {
  const replacement = buildTrapezoid({
    centerX: 92,
    top: 52,
    bottom: 102,
    topWidth: 128,
    bottomWidth: 80,
  });
  return [
    maskMarks(drawHatch(buildRectangle(8, 56, 170, 120), 'clay'), replacement),
    drawThinLine([8, 52], [170, 52]),
    drawSection(replacement, 'gravel'),
    drawLevelMark([92, 52]),
    drawWidth('w', replacement, 34),
    drawHeight('t', replacement, 180),
  ];
}

export function drawSeabedSandMat() {
  const mat = buildTrapezoid({
    top: 76,
    bottom: 102,
    topWidth: 88,
    bottomWidth: 160,
  });
  return [
    drawWater(8, 192, 22),
    drawSection(mat, 'sand'),
    drawThinLine([8, 102], [192, 102]),
    drawHatch(buildRectangle(8, 104, 192, 128), 'clay'),
    drawLevelMark([76, 76]),
    drawWidth('w', mat.slice(0, 2), 60),
    drawLength('ℓ', mat[1], mat[2], 11),
  ];
}

export function drawSandMat({hasPileNet}) {
  const mat = buildRectangle(22, 62, 164, 78);
  const fill = buildTrapezoid({
    centerX: 93,
    top: 34,
    bottom: 62,
    topWidth: 60,
    bottomWidth: 124,
  });
  const heads = spreadPoints([36, 80], [150, 80], 5);
  const pileNet = [
    heads.map(([x, y]) => [
      drawHeavyLine([x, y], [x, 130]),
      drawDot([x, y + 2], 3.5),
    ]),
    listSegments(heads).map(([start, end]) =>
      drawLine(...buildCurve(start, [(start[0] + end[0]) / 2, 96], end)),
    ),
  ];
  return [
    drawSection(mat, 'sand'),
    drawDashedOutline(fill),
    drawThinLine([8, 78], [170, 78]),
    drawHatch(buildRectangle(8, 82, 176, 118), 'clay'),
    hasPileNet && [pileNet, drawLevelMark([93, 62])],
    drawWidth('w', mat, 24),
    drawHeight('t', mat, 178),
  ];
}

export function drawTrencherMixing() {
  const block = buildRectangle(30, 58, 112, 118);
  const trencher = buildChamferedRectangle(114, 34, 124, 118, 3);
  return [
    drawSection(block, 'stabilized'),
    drawOutline(trencher),
    spreadValues(44, 110, 8).map(y => drawThinLine([124, y], [129, y + 2])),
    drawThinOutline(buildChamferedRectangle(146, 49, 190, 58, 3)),
    drawThinOutline(buildRectangle(154, 33, 186, 49)),
    drawHeavyLine([156, 35], [140, 14], [119, 32]),
    drawGround([124, 58], [194, 58]),
    drawHatch(buildRectangle(132, 68, 194, 118), 'clay'),
    drawLevelMark([70, 58]),
    drawWidth('w', block, 128),
    drawHeight('t', block, 19),
  ];
}
