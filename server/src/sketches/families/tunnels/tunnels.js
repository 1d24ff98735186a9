import {
  CENTER_X,
  buildArc,
  buildBand,
  buildCircle,
  buildCurve,
  buildRectangle,
  buildTrapezoid,
  clipMarks,
  drawAngle,
  drawBedrock,
  drawBothSides,
  drawCenterLine,
  drawDashedLine,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {drawExtrusionLength, drawFilterTrench} from '../../parts/index.js';

const ARCH_CENTER = [CENTER_X, 80];
const FLOOR_Y = 116;

function buildArch(radius) {
  return [
    [CENTER_X - radius, FLOOR_Y],
    ...buildArc(ARCH_CENTER, radius, 180, 360),
    [CENTER_X + radius, FLOOR_Y],
  ];
}

function buildLining(innerRadius, outerRadius) {
  return [...buildArch(outerRadius), ...buildArch(innerRadius).reverse()];
}

function drawLiningThickness(innerRadius, outerRadius) {
  return drawLength(
    't',
    getPolarPoint(ARCH_CENTER, outerRadius, 318),
    getPolarPoint(ARCH_CENTER, innerRadius, 318),
    0,
    {side: 'end'},
  );
}

function drawTunnelFloor() {
  return drawGround([36, FLOOR_Y], [164, FLOOR_Y]);
}

export function drawTunnelShotcrete() {
  const nozzle = [88, 76];
  return [
    drawBedrock(...buildArch(62).reverse()),
    drawSection(buildLining(52, 62), 'sand'),
    drawTunnelFloor(),
    drawHeavyLine(nozzle, [100, 87]),
    drawThinLine(...buildCurve([100, 87], [122, 110], [138, FLOOR_Y])),
    [205, 220, 235].map(angle =>
      drawDashedLine(nozzle, getPolarPoint(ARCH_CENTER, 50, angle)),
    ),
    drawLiningThickness(52, 62),
  ];
}

export function drawRockBolts() {
  const bolts = spreadValues(180, 360, 7).map(angle => [
    getPolarPoint(ARCH_CENTER, 36, angle),
    getPolarPoint(ARCH_CENTER, 74, angle),
  ]);
  const plates = spreadValues(180, 360, 7).map(angle =>
    drawHeavyLine(...buildArc(ARCH_CENTER, 39, angle - 5, angle + 5)),
  );
  return [
    drawThinOutline(buildLining(40, 44)),
    drawBedrock(...buildArch(44).reverse()),
    bolts.map(bolt => drawLine(...bolt)),
    plates,
    drawTunnelFloor(),
    drawLength('a', bolts[1][1], bolts[2][1], 7),
    drawLength('ℓ', [140, 80], bolts[6][1], -10, {labelRatio: 0.65}),
    drawCenterLine(bolts[4][0], ARCH_CENTER, bolts[6][0]),
    drawAngle('θ', ARCH_CENTER, 13, 300, 360),
  ];
}

export function drawTunnelLining({isCutAndCover}) {
  const cover = [
    drawGround([8, 34], [28, FLOOR_Y + 10], [172, FLOOR_Y + 10], [192, 34]),
    drawDashedLine([8, 34], [52, 8], [148, 8], [192, 34]),
    drawSection(buildRectangle(36, FLOOR_Y, 164, FLOOR_Y + 10), 'concrete'),
  ];
  return [
    drawSection(buildLining(50, 63), 'concrete'),
    isCutAndCover
      ? cover
      : [drawBedrock(...buildArch(66).reverse()), drawTunnelFloor()],
    drawLength('w', [50, 82], [150, 82], 0, {labelRatio: 0.25}),
    drawLength('h', [CENTER_X, 30], [CENTER_X, FLOOR_Y], 0, {labelRatio: 0.8}),
    drawLevelMark([CENTER_X, 29]),
    drawLiningThickness(50, 63),
  ];
}

export function drawTunnelDeck() {
  const center = [CENTER_X, 74];
  const deck = buildRectangle(48, 86, 152, 98);
  return [
    drawThinSection(buildCircle(center, 65), 'existing', {
      holes: [buildCircle(center, 56)],
    }),
    drawSection(deck, 'concrete'),
    drawBothSides(drawThinOutline(buildRectangle(78, 98, 84, 126))),
    drawWidth('w', deck, 72),
    drawHeight('t', deck, 176),
  ];
}

export function drawTunnelInvert() {
  const upperFace = buildCurve([48, 102], [CENTER_X, 124], [152, 102]);
  const lowerFace = buildCurve([40, 112], [CENTER_X, 144], [160, 112]);
  const lining = clipMarks(drawThinSection(buildLining(52, 60), 'existing'), [
    [0, 0],
    [200, 0],
    [161, 112],
    [151, 102],
    [49, 102],
    [39, 112],
  ]);
  return [
    lining,
    drawSection([...upperFace, ...lowerFace.toReversed()], 'concrete'),
    drawBedrock(...lowerFace),
    drawWidth('w', lowerFace, 143),
    drawLength('t', [CENTER_X, 113], [CENTER_X, 128], 0, {side: 'start'}),
  ];
}

export function drawTunnelPortal() {
  const opening = buildArch(36);
  const headwall = [
    [38, FLOOR_Y],
    ...opening,
    [162, FLOOR_Y],
    [162, 28],
    [38, 28],
  ];
  return [
    drawSection(headwall, 'concrete'),
    drawThinLine(...buildArch(42)),
    drawGround(...buildCurve([28, 24], [CENTER_X, -16], [186, 30])),
    drawGround([28, FLOOR_Y], [182, FLOOR_Y]),
    drawLevelMark([CENTER_X, 28]),
    drawLength('w1', [64, 92], [136, 92], 0),
    drawWidth('w2', headwall, 128),
    drawHeight('h', headwall, 22),
  ];
}

export function drawSteelRibs() {
  const rib = buildArch(46);
  const pitch = [21, -11];
  const farRibs = [1, 2].map(index =>
    drawLine(...translatePoints(rib, [pitch[0] * index, pitch[1] * index])),
  );
  return [
    drawSection(buildLining(41, 47), 'steel'),
    maskMarks(farRibs, buildArch(47)),
    drawBothSides(drawHeavyLine([49, FLOOR_Y], [63, FLOOR_Y])),
    drawHeavyLine([CENTER_X, 30], [CENTER_X, 42]),
    drawWidth('w', rib, 127),
    drawHeight('h', rib, 40),
    drawExtrusionLength('a', [167, 105], pitch),
  ];
}

export function drawCenterDrain() {
  const trench = buildTrapezoid({
    top: 84,
    bottom: 122,
    topWidth: 52,
    bottomWidth: 38,
  });

  return [
    drawThinSection(
      buildBand(buildArc([CENTER_X, 84], 72, 180, 360), 8),
      'existing',
    ),
    drawThinSection(buildRectangle(38, 76, 162, 84), 'asphalt'),
    drawFilterTrench(trench, {
      material: 'crushedStone',
      pipeCenter: [CENTER_X, 106],
      pipeRadius: 12,
    }),
    drawBedrock([28, 84], trench[0]),
    drawWidth('w', trench.slice(2), 130),
    drawHeight('h', trench, 142),
  ];
}

export function drawLiningRecess() {
  const recess = buildRectangle(114, 64, 144, 104);
  const innerFace = buildCurve([30, 28], [110, 24], [114, 62]);
  const outerFace = buildCurve([30, 10], [112, 6], [134, 48]);
  const rockFace = [...outerFace, [160, 48], [160, 132]];
  return [
    drawSection(
      [
        ...rockFace,
        [114, 132],
        ...recess.toReversed(),
        ...innerFace.toReversed(),
      ],
      'concrete',
    ),
    drawBedrock(...rockFace.toReversed()),
    drawThinSection(buildRectangle(24, 124, 114, 132), 'asphalt'),
    drawLength('d', [114, 90], [144, 90], 0),
    drawHeight('h', recess, 100),
  ];
}
