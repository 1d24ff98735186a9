import {
  CENTER_X,
  buildArc,
  buildBand,
  buildCircle,
  buildCurve,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  buildWave,
  drawArrow,
  drawBothSides,
  drawDot,
  drawGround,
  drawHeavyLine,
  drawLabel,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getAngle,
  getPolarPoint,
  interpolatePoint,
  maskMarks,
  offsetPolyline,
  spreadPoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildUSection,
  drawEccentricity,
  drawPipeSection,
} from '../../parts/index.js';

const SURFACE_Y = 22;

function drawRoadSurface(left, right) {
  return drawThinSection(
    buildRectangle(left, SURFACE_Y, right, SURFACE_Y + 7),
    'asphalt',
  );
}

function drawGradient(start, end) {
  const [labelStart, labelEnd] = offsetPolyline([start, end], -9);
  return [
    drawArrow(start, end),
    drawLabel('i', interpolatePoint(labelStart, labelEnd, 0.5)),
  ];
}

export function drawSewerRun({isConcrete}) {
  const axis = [
    [36, 78],
    [164, 90],
  ];
  const diameter = isConcrete ? 22 : 12;
  const jointPositions = spreadPoints(...axis, isConcrete ? 5 : 3).slice(1, -1);
  const sockets = jointPositions.map(joint =>
    buildMember(
      [joint, getPolarPoint(joint, isConcrete ? 7 : 14, getAngle(...axis))],
      diameter + 6,
    ),
  );
  const bed = buildBand(offsetPolyline(axis, diameter / 2), 10);
  return [
    drawRoadSurface(36, 164),
    drawBothSides([
      drawThinOutline(buildRectangle(12, SURFACE_Y, 36, 114)),
      drawHeavyLine([14, SURFACE_Y], [34, SURFACE_Y]),
    ]),
    maskMarks(
      [
        drawOutline(buildMember(axis, diameter)),
        drawThinSection(bed, isConcrete ? 'crushedStone' : 'sand', {
          angle: getAngle(...axis),
        }),
      ],
      ...sockets,
    ),
    isConcrete && drawThinOutline(buildMember(axis, diameter - 7)),
    sockets.map(drawOutline),
    drawGradient([76, 54], [124, 59]),
    drawThinLine([164, 97], [188, 97]),
    drawLevelMark([174, 97]),
    drawWidth('L', buildRectangle(24, SURFACE_Y, 176, 114), 124),
  ];
}

export function drawSewerLateral() {
  const mainCenter = [156, 104];
  const axis = [[44, 62], ...buildCurve([116, 69], [138, 71], [148, 88])];
  return [
    drawRoadSurface(44, 188),
    drawThinOutline(
      buildUSection({
        left: 14,
        top: SURFACE_Y,
        right: 44,
        bottom: 74,
        thickness: 4,
      }),
    ),
    drawOutline(buildMember(axis, 9)),
    drawHeavyLine(...buildArc(mainCenter, 20, 205, 285)),
    [18, 14].map(radius => drawThinOutline(buildCircle(mainCenter, radius))),
    drawGradient([66, 51], [112, 56]),
    drawLevelMark([29, 70]),
    drawWidth('L', [axis[0], mainCenter], 130),
  ];
}

export function drawPipeJacking() {
  const pipes = buildBlockRow([48, 80], [160, 80], {thickness: 24, count: 4});
  const machine = [
    [160, 79],
    [180, 79],
    [186, 92],
    [180, 105],
    [160, 105],
  ];
  return [
    drawGround([62, SURFACE_Y], [192, SURFACE_Y]),
    drawLine([12, 16], [12, 110], [62, 110], [62, 104]),
    drawLine([62, 16], [62, 80]),
    drawThinSection(buildRectangle(12, 70, 22, 110), 'concrete'),
    [86, 98].map(y => [
      drawSolid(buildRectangle(22, y - 3, 37, y + 3)),
      drawLine([37, y], [48, y]),
    ]),
    pipes.map(drawOutline),
    drawSection(machine, 'steel'),
    drawGradient([92, 64], [150, 66]),
    drawLevelMark([90, 104]),
    drawWidth('L', buildRectangle(62, 80, 160, 104), 122),
  ];
}

export function drawShieldLining() {
  const center = [54, 74];
  const segmentJoints = [30, 90, 150, 205, 258, 282, 335].map(angle =>
    drawLine(
      getPolarPoint(center, 35, angle),
      getPolarPoint(center, 45, angle),
    ),
  );
  const rings = buildBlockRow([110, 54], [166, 54], {thickness: 44, count: 4});
  return [
    drawPipeSection(center, 45, 10),
    segmentJoints,
    drawEccentricity(center, 42),
    drawLevelMark([54, 109]),
    rings.map((ring, index) => [
      drawOutline(ring),
      drawRowLines(ring, 3 + (index % 2)),
    ]),
    drawThinSection(buildRectangle(166, 51, 186, 101), 'existing'),
    drawLine(...buildWave([189, 51], [189, 101], {amplitude: 2, waveCount: 6})),
    drawGradient([116, 42], [160, 44]),
    drawWidth('L', rings.flat(), 112),
  ];
}

export function drawServicePipe() {
  const mainCenter = [36, 100];
  const meterBox = buildRectangle(138, SURFACE_Y, 182, 54);
  return [
    drawRoadSurface(12, 116),
    drawGround([116, SURFACE_Y], [138, SURFACE_Y]),
    [15, 11].map(radius => drawThinOutline(buildCircle(mainCenter, radius))),
    drawSolid(buildRectangle(30, 74, 42, 86)),
    drawHeavyLine([36, 77], [126, 77], [126, 42], [190, 42]),
    drawThinOutline(meterBox),
    drawDot([166, 42], 6.5),
    drawLine([148, 42], [148, 32], [144, 32], [152, 32]),
    drawLength('H', [84, SURFACE_Y], [84, 75], 0),
    drawWidth('L', [mainCenter, [166, 54]], 126),
  ];
}

export function drawUndercrossing() {
  const axis = buildSymmetricShape([
    [10, 54],
    [36, 54],
    [70, 102],
  ]);
  return [
    drawBothSides(drawRoadSurface(10, 72)),
    drawThinSection(
      buildUSection({
        left: 72,
        top: SURFACE_Y,
        right: 128,
        bottom: 64,
        thickness: 8,
      }),
      'concrete',
    ),
    drawWater(81, 119, 38),
    drawOutline(buildMember(axis, 10)),
    drawBothSides([
      drawHeavyLine([29, 47], [29, 61]),
      drawHeavyLine([77, 95], [77, 109]),
    ]),
    drawLength('H', [CENTER_X, 64], [CENTER_X, 97], 0),
    drawWidth('L', axis.slice(1, -1), 122),
  ];
}
