import {
  CENTER_X,
  FRAME_WIDTH,
  buildCircle,
  buildCurve,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  clipMarks,
  closePolygon,
  drawBedrock,
  drawBothSides,
  drawDashedOutline,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawRungs,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildStone,
  drawExtrusionLength,
  drawJointedExtrusion,
  drawLattice,
  drawWallSection,
} from '../../parts/index.js';

const DAM_AXIS_X = 66;
const DAM_ELEVATION = buildSymmetricShape(
  [
    [53, 68],
    [46, 52],
    [6, 47],
    [11, 72],
    [36, 114],
  ],
  DAM_AXIS_X,
);

/** Draws a closed dam from downstream, beside its section. */
function drawClosedDam(material, drainHoles = []) {
  const section = [
    [152, 68],
    [166, 68],
    [186, 114],
    [143, 114],
  ];
  return [
    drawSection(DAM_ELEVATION, material, {holes: drainHoles}),
    drawBedrock(...DAM_ELEVATION.slice(2, -2)),
    drawLevelMark([DAM_AXIS_X, 68]),
    drawWidth('ℓ', [DAM_ELEVATION[1], DAM_ELEVATION.at(-2)], 42),
    drawWidth('L1', DAM_ELEVATION, 22),
    drawWidth('L2', DAM_ELEVATION.slice(4, 6), 126),
    drawWallSection(section, material),
  ];
}

export function drawConcreteCheckDam() {
  const drainHoles = [
    [52, 86],
    [80, 86],
    [DAM_AXIS_X, 101],
  ].map(center => buildCircle(center, 3.5));
  return drawClosedDam('concrete', drainHoles);
}

export function drawSteelCribCheckDam() {
  const posts = spreadValues(21, 111, 6).map(x => drawLine([x, 40], [x, 114]));
  const beams = [68, 91].map(y => drawLine([0, y], [FRAME_WIDTH, y]));
  return [drawClosedDam('gravel'), clipMarks([posts, beams], DAM_ELEVATION)];
}

export function drawOpenCheckDam() {
  const wing = [
    [26, 36],
    [58, 40],
    [66, 56],
    [66, 106],
    [44, 106],
    [26, 70],
  ];
  const grid = buildRectangle(66, 56, 134, 106);
  const base = buildRectangle(44, 106, 156, 118);
  return [
    drawBothSides(drawThinSection(wing, 'concrete')),
    drawThinSection(base, 'concrete'),
    spreadValues(76, 124, 4).map(x => drawHeavyLine([x, 56], [x, 106])),
    [62, 78].map(y => drawHeavyLine([68, y], [132, y])),
    drawThinOutline(buildStone([CENTER_X, 100], 6)),
    drawWidth('ℓ', grid, 28),
    drawWidth('L', base, 128),
    drawHeight('H', grid, 184),
  ];
}

export function drawErectionTower() {
  const legs = [58, 102].map(x => [
    [x, 120],
    [x, 40],
  ]);
  const damFrameAxis = [
    [40, 25],
    [130, 25],
    [170, 118],
  ];
  return [
    legs.map(leg => drawHeavyLine(...leg)),
    drawRungs(...legs, 3),
    drawBothSides(drawLattice(...legs, 1), 80),
    drawSection(buildRectangle(50, 32, 110, 40), 'steel'),
    drawDashedOutline(buildMember(damFrameAxis, 12)),
    drawBothSides(drawHeavyLine([50, 121], [66, 121]), 80),
    drawGround([36, 123], [186, 123]),
    drawHeight('ℓ', legs[0], 32),
  ];
}

export function drawCheckDamSideWall() {
  const wall = [
    [50, 52],
    [124, 68],
    [124, 106],
    [58, 106],
  ];
  const section = [
    [162, 62],
    [174, 62],
    [178, 106],
    [150, 106],
  ];
  const dam = [
    [28, 22],
    [46, 22],
    [60, 118],
    [6, 118],
  ];
  return [
    drawThinSection(dam, 'existing'),
    drawThinSection(buildRectangle(124, 68, 135, 118), 'existing'),
    drawThinLine([60, 116], [124, 116]),
    drawSection(wall, 'concrete'),
    drawLevelMark([88, 60]),
    drawWidth('L', wall.slice(0, 2), 36),
    drawWallSection(section, 'concrete'),
  ];
}

export function drawSteelSideWall() {
  const section = [
    [62, 50],
    [96, 50],
    [96, 118],
    [42, 118],
  ];
  const depth = [66, -28];
  const nearEdge = section.slice(1, 3);
  return [
    drawSection(section, 'stone'),
    drawHeavyLine(...closePolygon(section), section[2]),
    drawJointedExtrusion(section, depth, 3),
    drawRungs(nearEdge, translatePoints(nearEdge, depth), 8),
    drawLevelMark([144, 22]),
    drawWidth('w1', section.slice(0, 2), 26),
    drawWidth('w2', section, 128),
    drawHeight('h', section, 28),
    drawExtrusionLength('L', section[2], depth),
  ];
}

export function drawCheckDamProfile() {
  const dam = [
    [38, 16],
    [56, 16],
    [68, 112],
    [8, 112],
  ];
  return [
    drawThinSection(dam, 'existing'),
    drawThinLine([20, 10], ...buildCurve([56, 10], [84, 12], [90, 86])),
    drawThinOutline(buildRectangle(158, 77, 168, 88)),
  ];
}
