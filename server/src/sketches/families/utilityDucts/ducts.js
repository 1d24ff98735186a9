import {
  CENTER_X,
  buildBand,
  buildChamferedRectangle,
  buildCircle,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawBreakLine,
  drawDashedOutline,
  drawExtrusion,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
  mirrorPoints,
  spreadPoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawBedding,
  drawCableRacks,
  drawClearance,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

const BODY = buildRectangle(40, 44, 160, 118);
const CELLS = [
  buildChamferedRectangle(50, 54, 108, 108, 5),
  buildChamferedRectangle(116, 54, 150, 108, 5),
];

function drawDuctContext() {
  return [
    drawThinSection(BODY, 'concrete', {holes: CELLS}),
    drawCableRacks(150, [70, 84, 98]),
    drawThinOutline(buildCircle([78, 92], 14)),
    drawBedding(BODY),
  ];
}

export function drawCastDuct() {
  return [
    drawSection(BODY, 'concrete', {holes: CELLS}),
    drawCableRacks(150, [70, 84, 98]),
    drawBedding(BODY),
    drawThinSection(buildRectangle(24, 18, 176, 25), 'asphalt'),
    drawClearance(CELLS[0]),
    drawHeight('t', buildRectangle(40, 44, 160, 54), 172),
  ];
}

export function drawPrecastDuct() {
  const body = buildRectangle(20, 54, 116, 124);
  const cells = [
    buildChamferedRectangle(28, 62, 64, 116, 4),
    buildChamferedRectangle(72, 62, 108, 116, 4),
  ];
  const depth = [56, -38];
  return [
    drawSection(body, 'concrete', {holes: cells}),
    drawJointedExtrusion(body, depth, 4),
    drawCableRacks(108, [78, 92, 106]),
    drawThinOutline(buildCircle([46, 88], 12)),
    drawLevelMark([46, 116]),
    drawExtrusionLength('L', body[2], depth),
  ];
}

export function drawCollarJoint() {
  const collar = buildRectangle(74, 32, 118, 120);
  const slabs = [46, 96].map(y =>
    drawThinSection(buildRectangle(24, y, 94, y + 10), 'concrete'),
  );
  const [upperCollar, lowerCollar] = [32, 106].map(y =>
    buildRectangle(74, y, 118, y + 14),
  );
  return [
    drawBothSides(
      [
        slabs,
        drawBreakLine([24, 42], [24, 110]),
        drawThinLine([94, 56], [94, 96]),
      ],
      96,
    ),
    [upperCollar, lowerCollar].map(section => drawSection(section, 'concrete')),
    drawDashedOutline(collar),
    [51, 101].map(y => drawHeavyLine([86, y], [106, y])),
    drawWidth('w', collar, 22),
    drawHeight('t', upperCollar, 132),
    drawHeight('L', collar, 180),
  ];
}

export function drawDuctMembrane() {
  return [
    drawDuctContext(),
    drawHeavyLine([36, 116], [36, 40], [108, 40]),
    drawHeavyLine([92, 35], [110, 35], [116, 40], [164, 40], [164, 116]),
    drawWidth('w', buildRectangle(36, 40, 164, 116), 24),
  ];
}

export function drawMembraneProtection() {
  const screed = buildRectangle(38, 27, 162, 41);
  return [
    drawDuctContext(),
    drawHeavyLine([39, 43], [161, 43]),
    drawSection(screed, 'sand'),
    drawHeight('t', screed, 174),
  ];
}

export function drawWaterproofingWall() {
  const wall = buildRectangle(24, 44, 37, 118);
  const blocks = buildBlockRow(wall[3], wall[0], {thickness: 13, count: 6});
  return [
    drawDuctContext(),
    drawBothSides([
      blocks.map(drawOutline),
      drawHeavyLine([39, 45], [39, 117]),
    ]),
    drawWidth('t', wall, 32),
    drawWidth('w', buildSymmetricShape(wall), 134),
    drawHeight('h', wall, 14),
  ];
}

export function drawDuctBank() {
  const centers = [86, 108].flatMap(y => spreadPoints([48, y], [92, y], 3));
  const ducts = centers.map(center => buildCircle(center, 8));
  const bank = buildRectangle(34, 73, 106, 121);
  const depth = [68, -26];
  return [
    buildBlockRow([14, 20], [186, 20], {thickness: 7, count: 11}).map(
      drawThinOutline,
    ),
    drawGround([14, 27], [186, 27]),
    drawThinSection(bank, 'sand', {holes: ducts}),
    ducts.map(drawOutline),
    drawExtrusion(bank, depth),
    drawHeight('t', buildRectangle(46, 20, 48, 78), 24),
    drawExtrusionLength('L', bank[2], depth),
  ];
}

export function drawAccessBox() {
  const body = buildBand(
    buildSymmetricShape([
      [82, 28],
      [82, 54],
      [48, 54],
      [48, 114],
    ]),
    9,
  );
  const ducts = [70, 86].map(y => buildRectangle(10, y, 48, y + 8));
  return [
    maskMarks(
      drawSection(body, 'concrete'),
      ...ducts,
      ...ducts.map(duct => mirrorPoints(duct)),
    ),
    drawBothSides([ducts.map(drawThinOutline), drawGround([10, 24], [73, 24])]),
    [74, 90].map(y =>
      drawThinLine(...buildCurve([48, y], [CENTER_X, y + 14], [152, y])),
    ),
    drawSolid(buildRectangle(74, 24, 126, 28)),
    drawBedding(buildRectangle(39, 114, 161, 123)),
    drawLevelMark([CENTER_X, 114]),
  ];
}
