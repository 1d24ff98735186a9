import {
  CENTER_X,
  buildCircle,
  buildEllipse,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawBothSides,
  drawBreakLine,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
  rotatePoints,
  spreadPoints,
} from '../../drawing/index.js';
import {buildFingerPlates} from '../../parts/index.js';

export function drawExpansionJoint({isBuried}) {
  const deck = buildRectangle(16, 80, 92, 114);
  const surfaceY = 64;
  const jointTop = 57;
  const plug = buildRectangle(56, jointTop, 144, 80);
  const rubber = buildSymmetricShape([
    [95, 67],
    [92, jointTop],
    [56, jointTop],
    [56, 80],
    [82, 80],
    [85, 68],
    [89, 68],
    [93, 78],
  ]);
  const buriedJoint = [
    drawSection(plug, 'porous'),
    drawHeavyLine([76, 80], [124, 80]),
    drawOutline(buildCircle([CENTER_X, 92], 7)),
  ];
  const rubberJoint = [
    drawSection(rubber, 'steel'),
    drawBothSides(drawHeavyLine([68, 64], [68, 102], [60, 102])),
  ];
  return [
    drawBothSides([
      drawThinSection(deck, 'concrete'),
      drawThinSection(buildRectangle(16, surfaceY, 56, 80), 'asphalt'),
    ]),
    isBuried ? buriedJoint : [rubberJoint, drawLevelMark([124, jointTop])],
    drawHeight('h', buildRectangle(56, jointTop, 144, surfaceY), 162, {
      side: 'above',
    }),
  ];
}

export function drawFingerJoint() {
  return [
    buildFingerPlates().map(plate => drawSection(plate, 'existing')),
    drawWidth('W1', buildRectangle(116, 30, 128, 39), 20),
    drawHeight('W2', buildRectangle(100, 72, 116, 79), 172),
  ];
}

export function drawBearing({isRubber}) {
  const pad = buildRectangle(70, 60, 130, 94);
  const rubberBody = [drawOutline(pad), drawRowLines(pad, 7)];
  const pin = buildCircle([CENTER_X, 75], 8);
  const shoes = [
    buildTrapezoid({top: 60, bottom: 73, topWidth: 60, bottomWidth: 22}),
    buildTrapezoid({top: 77, bottom: 94, topWidth: 22, bottomWidth: 68}),
  ];
  const steelBody = [
    maskMarks(
      shoes.map(shoe => drawSection(shoe, 'steel')),
      pin,
    ),
    drawOutline(pin),
  ];
  return [
    drawThinLine([176, 16], [48, 16], [48, 55], [176, 55]),
    drawBreakLine([176, 12], [176, 59]),
    drawThinOutline(buildRectangle(98, 16, 102, 55)),
    [58, 96].map(y => drawHeavyLine([62, y], [138, y])),
    isRubber ? rubberBody : steelBody,
    drawBothSides(drawLine([66, 91], [66, 122])),
    drawThinSection(buildRectangle(24, 98, 176, 132), 'concrete'),
    drawThinLine([140, 94], [166, 94]),
    drawLevelMark([156, 94]),
    drawWidth('δ', buildRectangle(48, 55, 62, 58), 72),
  ];
}

export function drawRestrainer() {
  const abutment = [
    [14, 14],
    [36, 14],
    [36, 64],
    [84, 64],
    [84, 128],
    [14, 128],
  ];
  const chainLinks = spreadPoints([106, 88], [150, 62], 5).map(center =>
    rotatePoints(buildEllipse(center, 8, 3.5), -30, center),
  );
  const abutmentBracket = [
    [84, 76],
    [102, 84],
    [102, 98],
    [84, 110],
  ];
  const girderBracket = [
    [144, 52],
    [172, 52],
    [156, 64],
  ];
  return [
    drawThinSection(abutment, 'concrete'),
    drawThinLine([186, 18], [42, 18], [42, 52], [186, 52]),
    drawSolid(buildRectangle(54, 53, 72, 64)),
    drawOutline(abutmentBracket),
    drawOutline(girderBracket),
    chainLinks.map(drawThinOutline),
    [84, 102].map(y => [
      drawHeavyLine([48, y], [88, y]),
      drawThinOutline(buildRectangle(40, y - 3.5, 84, y + 3.5)),
    ]),
    drawWidth('L', buildRectangle(48, 84, 84, 102), 111),
    drawWidth('ℓ', buildRectangle(40, 84, 84, 106), 136),
  ];
}
