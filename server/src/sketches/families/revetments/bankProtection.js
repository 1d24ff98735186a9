import {
  buildCapsule,
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  closePolygon,
  drawExtrusion,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinOutline,
  drawWater,
  drawWidth,
  getBounds,
  rotatePoints,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

export function drawGabionMattress({length, thickness}) {
  return buildBlockRow([0, 0], [length, 0], {thickness, count: 4}).map(cell =>
    drawSection(cell, 'porous'),
  );
}

export function drawCylinderGabion({length, thickness}) {
  const basket = buildCapsule(0, 0, length, thickness);
  return [
    drawSection(basket, 'stabilized'),
    [0.2, 0.8].map(ratio =>
      drawHeavyLine(
        [length * ratio + 3, -4],
        [length * ratio - 14, thickness + 14],
      ),
    ),
  ];
}

export function drawBedProtectionBlocks() {
  const crossBlock = [0, 90, 180, 270].flatMap(angle =>
    rotatePoints(
      [
        [-6, -16],
        [6, -16],
        [8, -8],
      ],
      angle,
    ),
  );
  const plan = [34, 68]
    .flatMap(y => spreadPoints([44, y], [146, y], 4))
    .map(center => translatePoints(crossBlock, center));
  const elevation = spreadValues(44, 146, 4).map(x =>
    buildChamferedRectangle(x - 16, 108, x + 16, 126, 4),
  );
  return [
    plan.map(drawOutline),
    elevation.map(block => drawSection(block, 'concrete')),
    drawGround([16, 126], [168, 126]),
    drawLevelMark([78, 108]),
    drawWidth('L', plan.flat(), 10),
    drawHeight('w', plan.flat(), 174),
    drawHeight('t', elevation.flat(), 174),
  ];
}

export function drawTimberMattress() {
  const crib = buildRectangle(30, 70, 170, 112);
  const logLevels = [70, 84, 98];
  return [
    drawWater(10, 190, 34),
    logLevels.map(y => [
      drawOutline(buildRectangle(24, y, 176, y + 5)),
      spreadValues(34, 166, 4).map(x =>
        drawOutline(buildCircle([x, y + 9.5], 4.5)),
      ),
      [40, 84, 128].map(x =>
        drawHatch(buildRectangle(x, y + 5, x + 32, y + 14), 'stone'),
      ),
    ]),
    drawGround([10, 112], [190, 112]),
    drawLevelMark([58, 70]),
    drawWidth('w', crib, 126),
  ];
}

export function drawToeRiprap() {
  const riprap = [
    [58, 74],
    [124, 74],
    [96, 114],
    [20, 114],
  ];
  return [
    drawSection(riprap, 'stone'),
    buildBlockRow([96, 114], [158, 26], {thickness: 10, count: 6}).map(
      drawThinOutline,
    ),
    drawGround([6, 114], [98, 114]),
    drawGround([160, 26], [192, 26]),
    drawWater(6, 50, 48),
    drawLevelMark([92, 74]),
    drawWidth('w', riprap.slice(0, 2), 58),
  ];
}

export function drawBankSteps() {
  const treads = [0, 1, 2, 3].flatMap(index => {
    const x = 30 + index * 24;
    const y = 108 - index * 17;
    return [
      [x, y],
      [x + 24, y],
    ];
  });
  const section = [[30, 125], ...treads, [126, 76], [56, 125]];
  const depth = [-30, -22];
  return [
    drawSection(section, 'concrete'),
    drawExtrusion(section, depth),
    drawGround([56, 125], [126, 76], [154, 76]),
    drawExtrusionLength('w', section[0], depth, 9),
    drawWidth('L', translatePoints(treads.slice(-2), depth), 24),
    drawHeight('h', treads.slice(-3), 140),
  ];
}

export function drawStackedGabions({hasRigidFrame}) {
  const setback = hasRigidFrame ? 10 : 22;
  const baskets = [0, 1, 2].map(index =>
    translatePoints(buildRectangle(50, 98, 110, 122), [
      index * setback,
      index * -24,
    ]),
  );
  const front = baskets.flatMap(basket => [basket[3], basket[0]]);
  const back = baskets.flatMap(basket => [basket[2], basket[1]]);
  const bracing = baskets.map(basket => [
    drawHeavyLine(...closePolygon(basket)),
    drawLine(basket[0], basket[2]),
  ]);
  const depth = [-36, -20];
  const {top, right} = getBounds(back);
  return [
    baskets.map(basket => drawSection(basket, 'stone')),
    hasRigidFrame && bracing,
    drawJointedExtrusion([...front, ...back.toReversed()], depth, 2),
    drawGround(front[0], [right + 20, 122]),
    drawGround([right, top], [right + 20, top]),
    drawHeight('h', back, right + 14),
    drawExtrusionLength('L', front[0], depth, 9),
  ];
}
