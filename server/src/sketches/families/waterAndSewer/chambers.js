import {
  CENTER_X,
  buildBand,
  buildChamferedRectangle,
  buildCircle,
  buildCurve,
  buildMember,
  buildRectangle,
  buildTrapezoid,
  drawArrow,
  drawBothSides,
  drawDot,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
  spreadValues,
} from '../../drawing/index.js';
import {buildBlockRow, buildUSection, drawBedding} from '../../parts/index.js';

const SURFACE_Y = 18;
const FLOOR_Y = 116;

function drawChamberCover(left, right) {
  return [
    drawSolid(buildRectangle(left, SURFACE_Y, right, SURFACE_Y + 4)),
    drawGround([40, SURFACE_Y], [left, SURFACE_Y]),
    drawGround([right, SURFACE_Y], [160, SURFACE_Y]),
  ];
}

function drawChamberHeight() {
  return drawHeight(
    'h',
    buildRectangle(CENTER_X, SURFACE_Y, 140, FLOOR_Y),
    172,
  );
}

function drawStepIrons(x) {
  return spreadValues(40, 94, 5).map(y => drawLine([x, y], [x - 7, y]));
}

export function drawManhole({isPrecast}) {
  const wallThickness = isPrecast ? 7 : 13;
  const taper = isPrecast
    ? [
        [98, 32],
        [70, 58],
      ]
    : [
        [98, 50],
        [70, 50],
      ];
  const innerFace = [
    [98, 22],
    ...taper,
    [70, FLOOR_Y],
    [130, FLOOR_Y],
    [130, 22],
  ];
  const body = buildBand(innerFace, wallThickness);
  const ringJoints = [58, 78, 98].map(y =>
    drawBothSides(drawLine([63, y], [70, y])),
  );
  return [
    isPrecast ? [drawOutline(body), ringJoints] : drawSection(body, 'concrete'),
    drawBedding(buildRectangle(60, FLOOR_Y, 140, FLOOR_Y + wallThickness)),
    drawChamberCover(93, 135),
    drawStepIrons(130),
    drawThinOutline(buildCircle([CENTER_X, FLOOR_Y - 12], 12)),
    drawLevelMark([CENTER_X, FLOOR_Y]),
    drawLength('D', [70, 87], [130, 87], 0),
    drawChamberHeight(),
  ];
}

export function drawSmallManhole() {
  const riserSide = [
    [86, 28],
    ...buildCurve([86, 84], [86, 96], [72, 96]),
    [36, 96],
  ];
  return [
    drawBothSides([
      drawLine(...riserSide),
      drawThinSection(buildRectangle(68, 22, 82, 36), 'concrete'),
      drawHeavyLine([58, 94], [58, 118]),
    ]),
    drawLine([36, FLOOR_Y], [164, FLOOR_Y]),
    drawThinOutline(buildRectangle(83, 74, 117, 81)),
    drawBedding(buildRectangle(44, 96, 156, FLOOR_Y), {
      material: 'sand',
      thickness: 12,
    }),
    drawChamberCover(76, 124),
    drawLevelMark([CENTER_X, FLOOR_Y]),
    drawLength('D', [86, 60], [114, 60], 0),
    drawChamberHeight(),
  ];
}

export function drawDropPipe() {
  const shaft = buildUSection({
    left: 96,
    top: 22,
    right: 160,
    bottom: 126,
    thickness: 7,
  });
  const inlet = buildRectangle(28, 42, 104, 58);
  const dropPipe = buildMember(
    [
      [76, 58],
      [76, 104],
      [83, 111],
      [104, 111],
    ],
    14,
  );
  return [
    maskMarks(drawThinSection(shaft, 'concrete'), inlet, dropPipe),
    drawChamberCover(96, 160),
    drawThinOutline(inlet),
    drawOutline(dropPipe),
    drawArrow([38, 50], [64, 50]),
    drawArrow([76, 66], [76, 94]),
    drawLevelMark([116, 119]),
    drawWidth('D', buildRectangle(69, 58, 83, 104), 130),
    drawHeight('h', dropPipe, 50),
  ];
}

export function drawHouseInlet() {
  const body = [
    [84, 22],
    [84, 74],
    [40, 72],
  ];
  const invert = [
    [40, 84],
    [84, 86],
    ...buildCurve([84, 102], [84, FLOOR_Y], [100, FLOOR_Y]),
    [160, FLOOR_Y + 3],
  ];
  const house = [
    buildTrapezoid({
      centerX: 34,
      top: -14,
      bottom: -2,
      topWidth: 30,
      bottomWidth: 52,
    }),
    buildRectangle(14, -2, 54, SURFACE_Y),
    buildRectangle(20, 3, 31, 11),
    buildRectangle(39, 3, 47, SURFACE_Y),
  ];
  return [
    drawLine(...body),
    drawLine(...invert),
    drawLine([116, 22], [116, 102], [160, 104]),
    house.map(drawThinOutline),
    drawChamberCover(80, 120),
    drawArrow([48, 78], [74, 80]),
    drawLevelMark([102, FLOOR_Y]),
    drawLength('D', [84, 54], [116, 54], 0),
    drawChamberHeight(),
  ];
}

export function drawGateValve() {
  const bodyHalf = [
    [86, 95],
    [CENTER_X, 104],
    [86, 113],
  ];
  return [
    drawBothSides(drawSolid(bodyHalf)),
    drawOutline(
      buildTrapezoid({top: 78, bottom: 97, topWidth: 10, bottomWidth: 18}),
    ),
    drawLine([CENTER_X, 78], [CENTER_X, 64]),
    drawHeavyLine([90, 64], [110, 64]),
  ];
}

export function drawHydrant() {
  return [
    drawOutline(buildRectangle(94, 84, 106, 98)),
    drawHeavyLine([89, 85], [111, 85]),
    drawOutline([
      [86, 83],
      [86, 68],
      [102, 68],
      [102, 73],
      [108, 73],
      [108, 60],
      [118, 60],
      [118, 83],
    ]),
    drawHeavyLine([105, 59], [121, 59]),
    drawHeavyLine([93, 68], [93, 58]),
  ];
}

export function drawAirValve() {
  return [
    drawOutline(buildRectangle(96, 88, 104, 98)),
    drawOutline(buildChamferedRectangle(87, 64, 113, 88, 5)),
    drawDot([CENTER_X, 77], 6),
    drawBothSides(drawArrow([96, 62], [84, 52])),
  ];
}

export function drawValveChamber({drawValve}) {
  const rings = buildBlockRow([62, 94], [62, 22], {thickness: 8, count: 3});
  return [
    drawBothSides([
      rings.map(drawOutline),
      drawThinSection(buildRectangle(54, 110, 78, FLOOR_Y), 'sand'),
    ]),
    drawThinOutline(buildRectangle(34, 98, 164, 110)),
    drawGround([40, FLOOR_Y], [160, FLOOR_Y]),
    drawValve(),
    drawChamberCover(64, 136),
    drawLevelMark([CENTER_X, SURFACE_Y]),
    drawLength('D', [70, 44], [130, 44], 0),
    drawChamberHeight(),
  ];
}
