import {
  CENTER_X,
  buildBand,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawArrow,
  drawBothSides,
  drawGrass,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRungs,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  interpolatePoint,
  maskMarks,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildUSection,
  drawBedding,
  drawExtrusionLength,
  drawFilterTrench,
  drawJointedExtrusion,
} from '../../parts/index.js';

function drawRicePlants(left, right, y) {
  return spreadValues(left, right, 3).map(x =>
    [-6, 0, 6].map(spread =>
      drawThinLine(...buildCurve([x, y], [x, y - 14], [x + spread, y - 22])),
    ),
  );
}

export function drawPaddyRidge() {
  const ridge = buildTrapezoid({
    top: 58,
    bottom: 100,
    topWidth: 36,
    bottomWidth: 84,
  });
  return [
    drawSection(ridge, 'soil'),
    drawGround([8, 100], [186, 100]),
    drawRicePlants(18, 48, 100),
    drawThinLine([8, 91], [63, 91]),
    drawLevelMark([CENTER_X, 58]),
    drawWidth('w', ridge.slice(0, 2), 40),
    drawHeight('h', ridge, 160),
  ];
}

export function drawEarthChannel() {
  const profile = buildSymmetricShape([
    [14, 62],
    [26, 48],
    [44, 48],
    [76, 104],
  ]);
  const channel = profile.slice(2, 6);
  return [
    drawGround(...profile),
    drawLine(...channel),
    drawBothSides(drawGrass(profile.slice(0, 3))),
    drawWater(57, 143, 70),
    drawLevelMark([CENTER_X, 104]),
    drawWidth('w', channel.slice(1, 3), 120),
    drawHeight('h', channel, 166, {labelRatio: 0.65}),
  ];
}

export function drawBenchFlume() {
  const innerFace = buildSymmetricShape(
    [[38, 66], ...buildCurve([44, 94], [47, 108], [60, 108])],
    76,
  );
  const section = buildBand(innerFace, 7);
  const depth = [56, -36];
  return [
    drawOutline(section),
    drawJointedExtrusion(section, depth, 2),
    drawGround([34, 115], [104, 115]),
    drawLevelMark([72, 108]),
    drawWidth('w', innerFace, 130),
    drawHeight('h', innerFace, 20),
    drawExtrusionLength('L', [108, 110], depth, -12),
  ];
}

export function drawLargeFlume() {
  const wall = [
    [36, 38],
    [44, 38],
    [47, 94],
    [57, 104],
    [78, 104],
    [78, 116],
    [36, 116],
  ];
  const channel = buildRectangle(44, 38, 156, 104);
  return [
    drawBothSides([
      drawSection(wall, 'concrete'),
      drawLine([68, 110], [94, 110]),
    ]),
    drawThinSection(buildRectangle(78, 104, 122, 116), 'sand'),
    drawBedding(buildSymmetricShape(wall)),
    drawGround([12, 42], [36, 42]),
    drawWater(45, 155, 58),
    drawLevelMark([CENTER_X, 104]),
    drawWidth('w', channel, 26),
    drawHeight('h', channel, 178),
  ];
}

export function drawPanelChannel() {
  const frame = buildUSection({
    left: 36,
    top: 60,
    right: 116,
    bottom: 120,
    thickness: 7,
  });
  const depth = [56, -36];
  const sides = [43, 116].map(x => {
    const edge = spreadPoints([x, 60], [x, 112], 2);
    const posts = [0.5, 1].map(ratio =>
      drawHeavyLine(
        ...translatePoints(edge, interpolatePoint([0, 0], depth, ratio)),
      ),
    );
    return [drawRungs(edge, translatePoints(edge, depth), 4), posts];
  });
  const channel = buildRectangle(43, 60, 109, 113);
  return [
    drawOutline(frame),
    maskMarks(sides, frame),
    drawLevelMark([82, 113]),
    drawWidth('w', channel, 130),
    drawHeight('h', channel, 24),
    drawExtrusionLength('L', [116, 120], depth),
  ];
}

export function drawFieldDrain() {
  const trench = buildRectangle(84, 58, 116, 120);

  return [
    drawThinSection(buildRectangle(20, 40, 172, 58), 'soil'),
    drawRicePlants(32, 80, 40),
    drawRicePlants(108, 156, 40),
    drawFilterTrench(trench, {
      material: 'gravel',
      pipeCenter: [CENTER_X, 108],
      pipeRadius: 11,
    }),
    drawBothSides(drawArrow([54, 70], [78, 88])),
    drawLevelMark([CENTER_X, 116]),
    drawWidth('w', trench, 129),
    drawHeight('h', buildRectangle(84, 40, 116, 120), 180),
  ];
}

export function drawPondEmbankment() {
  const body = buildTrapezoid({
    centerX: 92,
    top: 46,
    bottom: 108,
    topWidth: 34,
    bottomWidth: 160,
  });
  const slopingCore = [
    [79, 52],
    [90, 52],
    [58, 108],
    [54, 122],
    [38, 122],
    [32, 108],
  ];
  return [
    maskMarks(
      [drawSection(body, 'soil'), drawGround([4, 108], [174, 108])],
      slopingCore,
    ),
    drawThinSection(slopingCore, 'binder'),
    drawWater(4, 58, 62),
    drawLevelMark([92, 46]),
    drawWidth('w', body.slice(0, 2), 30),
    drawHeight('h', body, 181),
  ];
}

export function drawBottomOutlet() {
  const body = buildTrapezoid({
    centerX: 96,
    top: 32,
    bottom: 92,
    topWidth: 30,
    bottomWidth: 144,
  });
  const conduit = buildRectangle(22, 92, 170, 108);
  const inclinedIntake = buildBand(
    [
      [24, 92],
      [72, 41],
    ],
    -6,
  );
  return [
    drawThinSection(body, 'soil'),
    drawOutline(conduit),
    drawThinOutline(inclinedIntake),
    [82, 108].map(y => drawSolid(buildRectangle(82, y, 88, y + 10))),
    drawArrow([108, 100], [150, 100]),
    drawWater(6, 58, 48),
    drawLevelMark([44, 108]),
    drawWidth('L', conduit, 126),
    drawHeight('h', conduit, 180),
  ];
}

export function drawGravelRoad() {
  const crown = buildCurve([42, 68], [96, 58], [150, 68]);
  const surfacing = [...crown, [150, 86], [42, 86]];
  const formation = buildSymmetricShape(
    [
      [6, 106],
      [18, 106],
      [34, 86],
    ],
    96,
  );
  return [
    drawSection(surfacing, 'gravel'),
    drawGround(...formation),
    drawBothSides(drawGrass(formation.slice(0, 3)), 96),
    drawLevelMark([96, 63]),
    drawWidth('w', surfacing, 44),
    drawHeight('t', surfacing.slice(-3), 172),
  ];
}
