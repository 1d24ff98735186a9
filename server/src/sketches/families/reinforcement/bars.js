import {
  CENTER_X,
  buildChamferedRectangle,
  buildCircle,
  buildCurve,
  buildEllipse,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawDashedLine,
  drawDot,
  drawHeight,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawWidth,
  mirrorPoints,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  drawBarRing,
  drawBedding,
  listPerimeterBars,
} from '../../parts/index.js';

function drawBars(positions) {
  return positions.map(position => drawDot(position, 2.8));
}

export function drawBarMat() {
  const formwork = buildRectangle(24, 34, 168, 128);
  const columns = spreadValues(44, 148, 5);
  const rows = spreadValues(48, 114, 4);
  return [
    drawThinOutline(formwork),
    columns.map(x => drawLine([x, 40], [x, 122])),
    rows.map(y => drawLine([32, y], [160, y])),
    drawWidth('d', buildRectangle(columns[1], 40, columns[2], 122), 24),
    drawHeight('t', buildRectangle(32, 34, 162, rows[0]), 178),
  ];
}

export function drawWallBars() {
  const wall = buildSymmetricShape([
    [36, 138],
    [36, 120],
    [72, 120],
    [72, 26],
  ]);
  const horizontalBars = spreadPoints([89, 38], [89, 110], 5);
  return [
    drawThinOutline(wall),
    drawBothSides([
      drawLine([85, 32], [85, 130], [50, 130]),
      drawBars(horizontalBars),
    ]),
    drawHeight('d', mirrorPoints(horizontalBars.slice(1, 3)), 144),
    drawWidth('t', buildRectangle(72, 28, 85, 40), 18),
  ];
}

function drawSlabBars(slab) {
  const upperBars = spreadPoints([40, 76], [160, 76], 7);
  return [
    drawThinOutline(slab),
    [72, 92].map(y => drawLine([32, y], [168, y])),
    drawBars([...upperBars, ...translatePoints(upperBars, [0, 12])]),
    drawWidth('d', upperBars.slice(0, 2), 48),
    drawHeight('t', buildRectangle(32, 60, 172, 72), 186),
  ];
}

export function drawBaseSlabBars() {
  const slab = buildSymmetricShape([
    [22, 104],
    [22, 60],
    [86, 60],
    [86, 24],
  ]);
  const starterBar = drawLine([93, 16], [93, 96], [72, 96]);
  return [
    drawSlabBars(slab),
    drawBothSides(starterBar),
    drawBedding(slab, {thickness: 10}),
  ];
}

export function drawTopSlabBars() {
  const slab = buildSymmetricShape([
    [22, 60],
    [22, 140],
    [46, 140],
    [46, 116],
    [58, 104],
  ]);
  const wallBar = drawLine([32, 72], [32, 136]);
  const haunchBar = drawLine([34, 118], [68, 84]);
  return [drawSlabBars(slab), drawBothSides([wallBar, haunchBar])];
}

export function drawColumnBars() {
  const column = buildRectangle(48, 30, 152, 134);
  const corners = buildRectangle(65, 47, 135, 117);
  const bars = listPerimeterBars(corners, 3);
  return [
    drawThinOutline(column),
    drawOutline(buildChamferedRectangle(61, 43, 139, 121, 3)),
    drawLine([62, 51], [75, 64]),
    drawLine([69, 44], [82, 57]),
    drawBars(bars),
    drawWidth('d', bars.slice(0, 2), 21),
    drawHeight('t', buildRectangle(61, 30, 139, 43), 163),
  ];
}

export function drawBeamBars() {
  const beam = buildSymmetricShape([
    [22, 18],
    [22, 40],
    [60, 40],
    [60, 122],
  ]);
  const bottomBars = spreadPoints([76, 105], [124, 105], 4);
  return [
    drawThinOutline(beam),
    drawOutline(buildChamferedRectangle(72, 28, 128, 109, 3)),
    drawBars([
      ...spreadPoints([76, 32], [124, 32], 2),
      ...bottomBars,
      ...translatePoints(bottomBars, [0, -12]),
    ]),
    drawWidth('d', bottomBars.slice(1, 3), 131),
    drawHeight('t', buildRectangle(72, 109, 128, 122), 152),
  ];
}

export function drawPileCage() {
  const hoopLevels = spreadValues(26, 126, 6);
  const planCenter = [142, 80];
  return [
    spreadValues(38, 78, 4).map(x => drawLine([x, 12], [x, 136])),
    hoopLevels.map(y => drawThinOutline(buildEllipse([58, y], 22, 4))),
    drawThinOutline(buildCircle(planCenter, 40)),
    drawOutline(buildCircle(planCenter, 28)),
    drawBarRing(planCenter, 25, 12),
    drawHeight('d', buildRectangle(36, hoopLevels[2], 80, hoopLevels[3]), 24),
    drawWidth('t', buildRectangle(170, 80, 182, 80), 38),
  ];
}

function drawDeformedBar(bar) {
  return drawSection(bar, 'existing');
}

export function drawLapSplice() {
  const lap = buildRectangle(56, 64, 144, 88);
  return [
    drawDeformedBar(buildRectangle(8, 64, 144, 76)),
    drawDeformedBar(buildRectangle(56, 76, 192, 88)),
    [68, 100, 132].map(x => drawLine([x - 2, 61], [x + 2, 91], [x - 3, 97])),
    drawWidth('L', lap, 44),
  ];
}

export function drawPressureWeld() {
  const profile = [
    [10, 62],
    ...buildCurve([72, 62], [80, 62], [86, 56]),
    ...buildCurve([87, 55], [100, 44], [113, 55]),
    ...buildCurve([114, 56], [120, 62], [128, 62]),
    [168, 62],
  ];
  const bar = [...profile, ...profile.map(([x, y]) => [x, 156 - y]).reverse()];
  const ribs = [...spreadValues(18, 62, 5), ...spreadValues(138, 160, 3)];
  return [
    drawOutline(bar),
    ribs.map(x => drawThinLine([x, 60], [x, 96])),
    drawDashedLine([CENTER_X, 50], [CENTER_X, 106]),
    drawWidth('ℓ', buildRectangle(72, 62, 128, 94), 34),
    drawHeight('D', bar, 178),
  ];
}
