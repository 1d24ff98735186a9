import {
  CENTER_X,
  buildArc,
  buildCircle,
  buildCurve,
  buildRectangle,
  buildSweptFace,
  buildSymmetricShape,
  drawBothSides,
  drawColumnLines,
  drawDashedLine,
  drawExtrusion,
  drawGrass,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getBounds,
  maskMarks,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildUSection,
  drawAdjacentGround,
  drawBedding,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

const DITCH_TOP = 44;
const INVERT_Y = 104;

export function drawUDitch() {
  const section = buildUSection({
    left: 58,
    top: 36,
    right: 142,
    bottom: 118,
    thickness: 12,
  });
  const channel = buildRectangle(70, 36, 130, 106);
  return [
    drawSection(section, 'concrete'),
    drawBedding(section),
    drawGround([24, 36], [58, 36]),
    drawLevelMark([CENTER_X, 106]),
    drawWidth('w', channel, 24),
    drawHeight('h', channel, 158),
  ];
}

/** Draws a ditch with a rebate for a 'concrete' lid or a bolted 'grating'. */
export function drawCoveredDitch({cover}) {
  const isGrating = cover === 'grating';
  const outerX = isGrating ? 50 : 58;
  const lowerWall = isGrating
    ? [[outerX, 118]]
    : [
        [65, 116],
        [65, 68],
        [outerX, 60],
      ];
  const section = buildSymmetricShape([
    ...lowerWall,
    [outerX, DITCH_TOP],
    [66, DITCH_TOP],
    [66, 56],
    [75, 56],
    [76, INVERT_Y - 6],
    [82, INVERT_Y],
  ]);
  const lid = buildRectangle(68, DITCH_TOP, 132, 54);
  const channel = buildRectangle(75, 56, 125, INVERT_Y);
  const grating = [
    drawOutline(lid),
    drawColumnLines(lid, 13),
    drawBothSides([
      drawHeavyLine([70, 54], [70, 70], [65, 70]),
      drawThinSection(buildRectangle(22, DITCH_TOP, outerX, 53), 'asphalt'),
    ]),
  ];
  return [
    drawSection(section, 'concrete'),
    isGrating
      ? grating
      : [drawSection(lid, 'concrete'), drawAdjacentGround(section, DITCH_TOP)],
    drawBedding(section),
    drawLevelMark([CENTER_X, INVERT_Y]),
    drawLength('w', [76, 80], [124, 80], 0),
    drawHeight('h', channel, 162),
  ];
}

export function drawLGutter() {
  const section = [
    [24, 58],
    [40, 58],
    [46, 90],
    [118, 82],
    [118, 106],
    [24, 106],
  ];
  const depth = [52, -36];
  return [
    drawSection(section, 'concrete'),
    drawJointedExtrusion(section, depth, 2),
    drawBedding(section),
    drawLevelMark([70, 87.3]),
    drawExtrusionLength('L', [118, 106], depth, -14),
  ];
}

export function drawVariableSlopeDitch() {
  const section = buildSymmetricShape(
    [
      [44, 52],
      [44, 126],
      [54, 126],
      [54, 70],
      [60, 64],
    ],
    74,
  );
  const depth = [56, -36];
  const opening = [
    [76, 43],
    [102, 43],
    [130, 25],
    [104, 25],
  ];
  return [
    drawSection(section, 'concrete'),
    drawExtrusion(buildRectangle(44, 52, 104, 126), depth),
    drawOutline(opening),
    drawThinSection(buildRectangle(54, 106, 94, 126), 'sand'),
    drawDashedLine([104, 106], [160, 58]),
    drawBedding(section),
    drawLevelMark([74, 106]),
    drawExtrusionLength('L', [104, 126], depth, -14),
  ];
}

export function drawCastChannel() {
  const section = buildSymmetricShape([
    [54, 118],
    [54, DITCH_TOP],
    [70, DITCH_TOP],
    [70, 102],
  ]);
  const channel = buildRectangle(70, DITCH_TOP, 130, 102);
  return [
    drawSection(section, 'concrete'),
    drawBedding(section),
    drawLevelMark([90, 102]),
    drawWidth('w', channel, 32),
    drawWidth('t1', buildRectangle(54, DITCH_TOP, 70, 102), 32),
    drawHeight('h1', section, 38),
    drawHeight('h2', buildRectangle(130, DITCH_TOP, 146, 102), 162),
    drawHeight('t2', buildRectangle(130, 102, 146, 118), 162),
  ];
}

export function drawSlotDrain() {
  const center = [CENTER_X, 84];
  const bore = buildArc(center, 25, 279, 621);
  const section = [
    [62, 38],
    [62, 120],
    [138, 120],
    [138, 38],
    [bore[0][0], 38],
    ...bore,
    [bore.at(-1)[0], 38],
  ];
  return [
    drawSection(section, 'concrete'),
    drawBothSides(drawThinSection(buildRectangle(28, 38, 62, 48), 'asphalt')),
    drawBedding(section),
    drawLevelMark([CENTER_X, 109]),
    drawLength('w', [75, 84], [125, 84], 0),
    drawHeight('h', buildCircle(center, 25), 154),
  ];
}

/** Draws a shallow lined ditch whose profile is a 'dish' or a 'vee'. */
export function drawOpenDitch({profile}) {
  const isDish = profile === 'dish';
  const [leftEdge, rightEdge] = [44, 156].map(x => [x, 56]);
  const surface = isDish
    ? buildCurve(leftEdge, [CENTER_X, 92], rightEdge)
    : [leftEdge, [94, 104], [106, 104], rightEdge];
  const underside = isDish
    ? [
        [32, 56],
        [32, 92],
      ]
    : [
        [30, 56],
        [30, 62],
        [88, 116],
      ];
  const section = [...surface, ...buildSymmetricShape(underside).reverse()];
  return [
    drawSection(section, 'concrete'),
    drawBedding(section),
    drawGround([8, 56], [31, 56]),
    drawLevelMark([CENTER_X, getBounds(surface).bottom]),
    drawWidth('w', surface, 40),
    drawHeight('h', surface, 181),
  ];
}

export function drawBermDitch() {
  const section = buildUSection({
    left: 68,
    top: 66,
    right: 116,
    bottom: 106,
    thickness: 7,
  });
  const channel = buildRectangle(75, 66, 109, 99);
  return [
    drawGround([10, 12], [54, 66]),
    drawGround([146, 66], [190, 122]),
    [buildRectangle(54, 66, 68, 73), buildRectangle(116, 66, 146, 73)].map(
      apron => drawThinSection(apron, 'sand'),
    ),
    drawSection(section, 'concrete'),
    drawBedding(section),
    drawLevelMark([92, 99]),
    drawWidth('w', channel, 52),
    drawHeight('h', channel, 128, {labelRatio: 0.65}),
  ];
}

export function drawSlopeChute() {
  const section = buildUSection({
    left: 38,
    top: 96,
    right: 88,
    bottom: 124,
    thickness: 7,
  });
  const depth = [60, -76];
  const channel = buildRectangle(45, 96, 81, 117);
  const [leftSlope, rightSlope] = [0, 88].map(x =>
    buildSweptFace(
      [
        [x, 96],
        [x + 38, 96],
      ],
      depth,
    ),
  );
  const buriedSide = buildRectangle(88, 96, 126, 126);
  return [
    drawSection(section, 'concrete'),
    maskMarks(drawJointedExtrusion(section, depth, 2), rightSlope, buriedSide),
    [leftSlope, rightSlope].map(slope => [
      drawThinOutline(slope),
      drawGround(...slope.slice(0, 2)),
    ]),
    drawGrass(translatePoints([rightSlope[0], rightSlope[3]], [19, 0]), 20),
    drawLevelMark([66, 117]),
    drawWidth('w', channel, 133),
    drawHeight('h', channel, 100, {labelRatio: 0.65}),
    drawExtrusionLength('L', section[1], depth, 8),
  ];
}
