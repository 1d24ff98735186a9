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
} from '../../parts/index.js';

function drawValley() {
  return drawBedrock(
    ...buildSymmetricShape([
      [12, 44],
      [20, 72],
      [58, 114],
    ]),
  );
}

export function drawClosedCheckDam({isSteel}) {
  const body = buildSymmetricShape([
    [82, 72],
    [72, 52],
    [13, 47],
    [20, 72],
    [58, 114],
  ]);
  const drainHoles = [
    [84, 90],
    [116, 90],
    [CENTER_X, 102],
  ].map(center => buildCircle(center, 3.5));
  const frame = [
    spreadValues(28, 172, 9).map(x => drawLine([x, 40], [x, 114])),
    [72, 93].map(y => drawLine([0, y], [FRAME_WIDTH, y])),
  ];
  return [
    isSteel
      ? [drawSection(body, 'gravel'), clipMarks(frame, body)]
      : drawSection(body, 'concrete', {holes: drainHoles}),
    drawValley(),
    drawLevelMark([CENTER_X, 72]),
    drawWidth('ℓ', [body[1], body.at(-2)], 42),
    drawWidth('L1', body, 22),
    drawWidth('L2', body.slice(4, 6), 128),
  ];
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
  return [
    legs.map(leg => drawHeavyLine(...leg)),
    drawRungs(...legs, 3),
    drawBothSides(drawLattice(...legs, 1), 80),
    drawSection(buildRectangle(50, 32, 110, 40), 'steel'),
    drawDashedOutline(
      buildMember(
        [
          [40, 25],
          [130, 25],
          [170, 118],
        ],
        12,
      ),
    ),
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
  return [
    drawThinSection(
      [
        [28, 22],
        [46, 22],
        [60, 118],
        [6, 118],
      ],
      'existing',
    ),
    drawThinSection(buildRectangle(124, 68, 135, 118), 'existing'),
    drawThinLine([60, 116], [124, 116]),
    [wall, section].map(part => drawSection(part, 'concrete')),
    drawLevelMark([88, 60]),
    drawWidth('L', wall.slice(0, 2), 36),
    drawWidth('w1', section.slice(0, 2), 50),
    drawWidth('w2', section, 117),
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
  return [
    drawThinSection(
      [
        [38, 16],
        [56, 16],
        [68, 112],
        [8, 112],
      ],
      'existing',
    ),
    drawThinLine([20, 10], ...buildCurve([56, 10], [84, 12], [90, 86])),
    drawThinOutline(buildRectangle(158, 77, 168, 88)),
  ];
}
