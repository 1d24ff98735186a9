import {
  CENTER_X,
  FRAME_HEIGHT,
  buildArc,
  buildCurve,
  buildRectangle,
  buildSweptFace,
  buildSymmetricShape,
  buildTrapezoid,
  clipMarks,
  drawBedrock,
  drawBothSides,
  drawCenterLine,
  drawExtrusion,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getPointAtY,
  interpolatePoint,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawExtrusionLength,
  drawJointedExtrusion,
  drawLiftJoints,
} from '../../parts/index.js';

const FOUNDATION_Y = 116;

function drawDamToe() {
  return drawThinSection(
    [
      [8, 24],
      [16, 24],
      ...buildCurve([40, 78], [48, 98], [62, 98]),
      [62, FOUNDATION_Y],
      [8, FOUNDATION_Y],
    ],
    'existing',
  );
}

export function drawGravityDam() {
  const body = [
    [66, 30],
    [86, 30],
    [86, 44],
    [146, FOUNDATION_Y],
    [60, FOUNDATION_Y],
    [66, 78],
  ];
  const gallery = [[74, 110], ...buildArc([79, 102], 5, 180, 360), [84, 110]];
  return [
    drawSection(body, 'concrete', {holes: [gallery]}),
    drawLiftJoints(body, [44, 60, 76, 92]),
    drawWater(12, 66, 42),
    drawBedrock([12, FOUNDATION_Y], [180, FOUNDATION_Y]),
    drawLevelMark([76, 30]),
    drawWidth('w1', body.slice(0, 2), 17),
    drawWidth('w2', body, 130),
    drawHeight(
      'h',
      [60, 76].map(y => getPointAtY(body[2], body[3], y)),
      140,
    ),
  ];
}

export function drawStillingBasin() {
  const slabs = buildBlockRow([62, 98], [188, 98], {thickness: 18, count: 3});
  const baffles = [124, 180].map(centerX =>
    buildTrapezoid({
      centerX,
      top: 84,
      bottom: 98,
      topWidth: 6,
      bottomWidth: 16,
    }),
  );
  return [
    drawDamToe(),
    slabs.map(slab => drawSection(slab, 'concrete')),
    baffles.map(drawOutline),
    drawBedrock([8, FOUNDATION_Y], [192, FOUNDATION_Y]),
    drawWater(112, 190, 64),
    drawLevelMark([156, 98]),
    drawWidth('a', slabs[0], 80),
    drawWidth('L', slabs.flat(), 131),
  ];
}

export function drawCounterDam() {
  const body = [
    [122, 64],
    [138, 64],
    [166, FOUNDATION_Y],
    [122, FOUNDATION_Y],
  ];
  return [
    drawDamToe(),
    drawThinOutline(buildRectangle(62, 104, 122, FOUNDATION_Y)),
    drawSection(body, 'concrete'),
    drawLiftJoints(body, [81, 98]),
    drawWater(37, 122, 70),
    drawBedrock([8, FOUNDATION_Y], [186, FOUNDATION_Y]),
    drawLevelMark([130, 64]),
    drawWidth('w', body, 131),
    drawHeight(
      'h',
      [81, 98].map(y => getPointAtY(body[1], body[2], y)),
      174,
    ),
  ];
}

export function drawTrainingWall() {
  const wall = [
    [24, 24],
    [48, 24],
    [106, 72],
    [166, 72],
    [166, 112],
    [88, 112],
    [24, 58],
  ];
  const depth = [10, -8];
  const joints = [64, 100, 134].map(x => drawLine([x, 0], [x, FRAME_HEIGHT]));
  return [
    drawOutline(wall),
    drawExtrusion(wall, depth),
    clipMarks(joints, wall),
    drawLiftJoints(wall, [52, 72, 92]),
    drawBedrock([24, 58], [88, 112], [170, 112]),
    drawLevelMark([150, 68]),
    drawWidth('a', buildRectangle(100, 66, 134, 72), 44),
    drawWidth('L', wall, 128),
    drawHeight('h', buildRectangle(134, 92, 166, 112), 184),
    drawExtrusionLength('t', wall[0], depth, 7),
  ];
}

/** Draws a zoned rockfill dam. markedZone is 'core', 'filter' or 'rock'. */
export function drawRockfillDam({markedZone}) {
  const buildZone = (topWidth, bottomWidth) =>
    buildTrapezoid({top: 42, bottom: FOUNDATION_Y, topWidth, bottomWidth});
  const [core, filter, shell] = [
    buildZone(12, 42),
    buildZone(28, 76),
    buildZone(42, 184),
  ];
  const buildFlank = (inner, outer) => [inner[1], outer[1], outer[2], inner[2]];
  const zones = {
    core: {marks: drawSection(core, 'binder'), boundary: core},
    filter: {
      marks: drawBothSides(drawSection(buildFlank(core, filter), 'sand')),
      boundary: filter,
    },
    rock: {
      marks: drawBothSides(drawSection(buildFlank(filter, shell), 'stone')),
      boundary: shell,
    },
  };
  const {marks, boundary} = zones[markedZone];

  return [
    [core, filter, shell].map(drawThinOutline),
    marks,
    drawWater(6, 62, 60),
    drawBedrock([6, FOUNDATION_Y], [194, FOUNDATION_Y]),
    drawCenterLine([CENTER_X, 18], [CENTER_X, FOUNDATION_Y]),
    drawLevelMark(boundary[1]),
    drawWidth('B', [[CENTER_X, FOUNDATION_Y], boundary[2]], 131),
    markedZone === 'filter' && drawWidth('w', [core[3], filter[3]], 131),
  ];
}

export function drawSpillway() {
  const section = buildSymmetricShape(
    [
      [62, 122],
      [70, 74],
      [79, 74],
      [79, 110],
    ],
    106,
  );
  const depth = [42, -58];
  const waterway = buildRectangle(79, 74, 133, 110);
  const damFace = buildSweptFace([[36, 74], section[1]], depth);
  const toe = section.at(-1);
  return [
    drawThinSection(damFace, 'stone'),
    drawSection(section, 'concrete'),
    drawLiftJoints(section, [92]),
    drawJointedExtrusion(section, depth, 2),
    drawLevelMark([108, 110]),
    drawWidth('w', waterway, 131),
    drawHeight('h', [section[1], getPointAtY(section[0], section[1], 92)], 50),
    drawHeight('t', buildRectangle(62, 110, 150, 122), 50),
    drawExtrusionLength('a', toe, interpolatePoint([0, 0], depth, 0.5), -7),
    drawExtrusionLength('L', toe, depth, -27),
  ];
}

export function drawGroutHoles() {
  const holePositions = spreadValues(64, 154, 4);
  const rig = [
    drawOutline(buildRectangle(142, 40, 172, 52)),
    drawHeavyLine([154, 12], [154, 52]),
    drawThinLine([154, 14], [170, 40]),
  ];
  const fissures = holePositions
    .slice(0, 3)
    .map(x =>
      [78, 100, 120].map(y =>
        drawThinLine(
          [x - 10, y + 4],
          [x - 4, y - 1],
          [x + 4, y + 1],
          [x + 10, y - 5],
        ),
      ),
    );
  return [
    drawBedrock([36, 52], [186, 52]),
    holePositions.map((x, index) =>
      drawOutline(buildRectangle(x - 2, 52, x + 2, index === 3 ? 96 : 134)),
    ),
    rig,
    fissures,
    drawCenterLine([82, 40], [82, 70]),
    drawWidth('d', buildRectangle(82, 52, 94, 70), 36),
    drawHeight('L', buildRectangle(62, 52, 66, 134), 30),
  ];
}
