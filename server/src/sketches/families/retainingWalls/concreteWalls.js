import {
  CENTER_X,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  drawBedrock,
  drawCenterLine,
  drawGround,
  drawHatch,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPointAtY,
  interpolatePoint,
} from '../../drawing/index.js';
import {
  drawAdjacentGround,
  drawBedding,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

const WALL_TOP = 30;
const WALL_BOTTOM = 118;
const FOOTING_TOP = 103;

/** Draws a plain concrete wall from the x ranges of its crest and base. */
export function drawMassWall({
  crest,
  base,
  top = WALL_TOP,
  drawRetainedSide = drawLevelBackfill,
}) {
  const wall = [
    [crest.left, top],
    [crest.right, top],
    [base.right, WALL_BOTTOM],
    [base.left, WALL_BOTTOM],
  ];
  const [crestFront, crestBack, , toe] = wall;
  const frontGround = getPointAtY(crestFront, toe, WALL_BOTTOM - 13);
  return [
    drawSection(wall, 'concrete'),
    drawBedding(wall, {thickness: 7}),
    drawGround([base.left - 24, frontGround[1]], frontGround),
    drawRetainedSide(wall),
    drawLevelMark(interpolatePoint(crestFront, crestBack, 0.5)),
    drawWidth('w1', [crestFront, crestBack], top - 12),
    drawWidth('w2', wall.slice(2), WALL_BOTTOM + 13),
    drawHeight('h', wall, base.left - 32),
  ];
}

function drawLevelBackfill([, crestBack]) {
  return drawGround(crestBack, [174, crestBack[1]]);
}

export function drawRetainedFootway([, [x, y]]) {
  return [
    drawThinSection(buildRectangle(x, y, 176, y + 7), 'asphalt'),
    drawThinSection(buildRectangle(x, y + 7, 176, y + 20), 'gravel'),
    drawGround([x, y + 20], [176, y + 20]),
  ];
}

export function drawRetainedRock([, crestBack, heel]) {
  return drawBedrock(
    heel,
    crestBack,
    [crestBack[0] + 14, crestBack[1]],
    [crestBack[0] + 40, crestBack[1] - 22],
  );
}

/** Draws a stem on a footing that projects by toeLength and heelLength. */
export function drawCantileverWall({toeLength, heelLength, hasCounterfort}) {
  const [front, back] = [84, 98];
  const left = front - toeLength;
  const right = back + heelLength;
  const stem = buildRectangle(front, WALL_TOP, back, FOOTING_TOP);
  const footing = buildRectangle(left, FOOTING_TOP, right, WALL_BOTTOM);
  const wall = [stem[3], ...stem.slice(0, 3), ...footing.slice(1), footing[0]];
  const counterfort = [
    [back, WALL_TOP + 8],
    [right - 3, FOOTING_TOP],
    [back, FOOTING_TOP],
  ];
  return [
    drawSection(wall, 'concrete'),
    hasCounterfort && drawSection(counterfort, 'existing'),
    drawBedding(wall, {thickness: 7}),
    drawGround([left - 14, 92], [front, 92]),
    drawGround([back, WALL_TOP], [Math.max(right + 10, back + 44), WALL_TOP]),
    drawLevelMark([(front + back) / 2, WALL_TOP]),
    drawWidth('w1', stem, WALL_TOP - 12),
    drawWidth('w2', footing, WALL_BOTTOM + 13),
    drawHeight('h', wall, left - 22),
    drawHeight('t', footing, right + 14),
  ];
}

export function drawUWall() {
  const wall = buildSymmetricShape([
    [44, WALL_BOTTOM],
    [44, WALL_TOP],
    [55, WALL_TOP],
    [59, 96],
    [66, FOOTING_TOP],
  ]);
  return [
    drawSection(wall, 'concrete'),
    drawThinSection(buildRectangle(66, 96, 134, FOOTING_TOP), 'asphalt'),
    drawCenterLine([CENTER_X, 56], [CENTER_X, 96]),
    drawAdjacentGround(wall, WALL_TOP + 8, 18),
    drawBedding(wall, {thickness: 7}),
    drawLevelMark([150.5, WALL_TOP]),
    drawWidth('w1', wall.slice(1, 3), WALL_TOP - 10),
    drawWidth('w2', wall, WALL_BOTTOM + 13),
    drawHeight('h', wall, 19),
    drawHeight('t', buildRectangle(44, FOOTING_TOP, 156, WALL_BOTTOM), 171),
  ];
}

export function drawCastWall() {
  const wall = [
    [74, WALL_TOP],
    [90, WALL_TOP],
    [108, 100],
    [132, 104],
    [132, WALL_BOTTOM],
    [48, WALL_BOTTOM],
    [48, 104],
    [66, 100],
  ];
  const drainageLayer = [
    [92, 38],
    [114, 38],
    [130, 100],
    [108, 100],
  ];
  const weepHole = buildMember(
    [
      [67, 90],
      [104, 84],
    ],
    4,
  );
  return [
    drawSection(wall, 'concrete'),
    drawThinOutline(weepHole),
    drawThinSection(drainageLayer, 'gravel'),
    drawBedding(wall, {thickness: 7}),
    drawGround(wall[1], [170, WALL_TOP]),
    drawLevelMark([82, WALL_TOP]),
    drawWidth('w1', wall.slice(0, 2), WALL_TOP - 12),
    drawWidth('w2', wall, WALL_BOTTOM + 13),
    drawHeight('h', wall, 32),
    drawHeight('t1', wall.slice(3, 5), 148),
    drawLength('t2', [99, 64], [121, 64], 0, {side: 'end'}),
  ];
}

function buildPrecastLSection(top) {
  return [
    [50, top],
    [58, top],
    [60, 94],
    [74, 108],
    [122, 110],
    [122, 116],
    [50, 116],
  ];
}

export function drawPrecastWallRun() {
  const section = buildPrecastLSection(44);
  const depth = [56, -34];
  return [
    drawSection(section, 'concrete'),
    drawJointedExtrusion(section, depth, 3),
    drawBedding(section),
    drawGround([22, 104], [50, 104]),
    drawLevelMark([110, 10]),
    drawExtrusionLength('L', [122, 116], depth, -13),
  ];
}

export function drawPrecastLWall() {
  const section = buildPrecastLSection(34);
  const levelingConcrete = buildRectangle(45, 116, 127, 121);
  const backfill = [
    [62, 42],
    [140, 42],
    [140, 100],
    [76, 104],
    [63, 92],
  ];
  return [
    drawOutline(section),
    drawHatch(backfill, 'soil'),
    drawThinSection(levelingConcrete, 'sand'),
    drawBedding(levelingConcrete, {thickness: 7, overhang: 3}),
    drawGround(section[1], [150, 34]),
    drawLevelMark([66, 34]),
    drawWidth('w1', section.slice(0, 2), 22),
    drawWidth('w2', section, 134),
    drawHeight('h', section, 30),
    drawHeight('t', section.slice(4, 6), 140),
  ];
}
