import {
  CENTER_X,
  buildCurve,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  drawArrow,
  drawBothSides,
  drawColumnLines,
  drawDot,
  drawGround,
  drawHeavyLine,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getDistance,
  offsetPolyline,
  translatePoints,
} from '../../drawing/index.js';
import {drawLattice} from '../../parts/index.js';

const GIRDER_TOP = 80;
const APPROACH_Y = 85;
const SEAT_Y = 90;
const GROUND_Y = 122;
const [LEFT_SUPPORT_X, RIGHT_SUPPORT_X] = [34, 166];

function drawGirderBlock(left, right, top = GIRDER_TOP) {
  const block = buildRectangle(left, top, right, top + SEAT_Y - GIRDER_TOP);
  const stiffenerCount = Math.round((right - left) / 11) + 1;
  return [drawOutline(block), drawColumnLines(block, stiffenerCount)];
}

function drawSuspendedBlock([x, hookY], top) {
  return [
    drawThinLine([x, hookY], [x, top - 10]),
    drawThinLine([x - 12, top], [x, top - 10], [x + 12, top]),
    drawGirderBlock(x - 20, x + 20, top),
  ];
}

function drawLatticeBeam(start, end, depth) {
  const chords = [-depth / 2, depth / 2].map(offset =>
    offsetPolyline([start, end], offset),
  );
  return [
    drawThinOutline(buildMember([start, end], depth)),
    drawLattice(...chords, Math.round(getDistance(start, end) / 12)),
  ];
}

function drawCableTowers() {
  return drawBothSides([
    drawLatticeBeam([24, APPROACH_Y], [24, 16], 6),
    drawThinLine([24, 16], [6, APPROACH_Y]),
  ]);
}

export function drawCraneMethod() {
  const boomTip = [94, 12];
  return [
    drawGirderBlock(30, 80),
    drawLatticeBeam([72, SEAT_Y], [72, GROUND_Y], 10),
    drawSuspendedBlock(boomTip, 62),
    drawLatticeBeam([146, 106], boomTip, 5),
    drawOutline(buildRectangle(114, 106, 154, 116)),
    [122, 146].map(x => drawDot([x, 118], 4)),
  ];
}

export function drawCableCraneMethod() {
  const carriage = [104, 29];
  return [
    drawCableTowers(),
    drawLine([24, 16], carriage, [176, 16]),
    drawDot(carriage, 4),
    drawSuspendedBlock(carriage, 58),
    drawGirderBlock(30, 80),
    drawLatticeBeam([72, SEAT_Y], [72, GROUND_Y], 10),
  ];
}

export function drawCableSuspensionMethod() {
  const cable = buildCurve([24, 16], [CENTER_X, 92], [176, 16]);
  const hangers = [2, 4, 6].map(index =>
    drawThinLine(cable[index], [cable[index][0], GIRDER_TOP]),
  );
  return [
    drawCableTowers(),
    drawLine(...cable),
    drawBothSides([hangers, drawGirderBlock(30, 86)]),
  ];
}

export function drawErectionGirderMethod() {
  return [
    drawLatticeBeam([10, 34], [190, 34], 12),
    drawBothSides([
      drawHeavyLine([22, 40], [22, APPROACH_Y]),
      drawDot([60, 43], 3),
      drawThinLine([60, 43], [60, 62]),
    ]),
    drawGirderBlock(32, 168, 62),
    drawArrow([CENTER_X, 76], [CENTER_X, 94]),
  ];
}

export function drawLaunchingMethod() {
  const nose = [
    [104, GIRDER_TOP - 6],
    [158, 85],
    [158, SEAT_Y - 2],
    [104, SEAT_Y - 6],
  ];
  return [
    drawGirderBlock(6, 104, GIRDER_TOP - 6),
    drawThinOutline(nose),
    drawLattice(nose.slice(0, 2), [nose[3], nose[2]], 5),
    [31, 38].map(x => drawDot([x, SEAT_Y - 3], 3)),
    drawArrow([50, 58], [112, 58]),
  ];
}

export function drawTravelerCraneMethod() {
  const mastFoot = [78, 73];
  const mastTop = [72, 34];
  const boomTip = [122, 22];
  return [
    drawGirderBlock(30, 96),
    drawOutline(buildRectangle(52, 70, 88, 75)),
    [58, 82].map(x => drawDot([x, 77], 2.5)),
    drawLine([54, 70], mastTop, mastFoot),
    drawLatticeBeam(mastFoot, boomTip, 5),
    drawThinLine(mastTop, boomTip),
    drawSuspendedBlock(boomTip, 62),
  ];
}

/** Draws a span between two abutments, with the plant of one erection method. */
export function drawErection({drawMethod}) {
  const abutment = [
    [6, APPROACH_Y],
    [28, APPROACH_Y],
    [28, SEAT_Y],
    [42, SEAT_Y],
    [42, GROUND_Y],
    [6, GROUND_Y],
  ];
  return [
    drawBothSides(drawThinSection(abutment, 'concrete')),
    drawGround([6, GROUND_Y], [194, GROUND_Y]),
    drawMethod(),
    drawWidth(
      'L',
      buildRectangle(LEFT_SUPPORT_X, SEAT_Y, RIGHT_SUPPORT_X, GROUND_Y),
      GROUND_Y + 12,
    ),
  ];
}

export function drawConcreteGirderErection() {
  const girder = buildSymmetricShape(
    [
      [-19, 0],
      [-19, 5],
      [-5, 9],
      [-5, 26],
      [-9, 30],
      [-9, 36],
    ],
    0,
  );
  const positions = [
    [56, 66],
    [100, 66],
    [144, 42],
  ];
  const pierCap = buildSymmetricShape([
    [30, 108],
    [30, 118],
    [80, 128],
    [80, 140],
  ]);
  return [
    positions.map(position =>
      drawSection(translatePoints(girder, position), 'sand'),
    ),
    drawThinLine([128, 42], [144, 22], [160, 42]),
    drawLine([144, 22], [144, 8]),
    positions.map(([x]) => drawSolid(buildRectangle(x - 7, 103, x + 7, 108))),
    drawThinSection(pierCap, 'concrete'),
    drawWidth('B', positions.slice(0, 2), 52),
  ];
}
