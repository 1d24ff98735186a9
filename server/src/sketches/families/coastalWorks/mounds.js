import {
  CENTER_X,
  buildCurve,
  buildRectangle,
  buildTrapezoid,
  drawDashedOutline,
  drawGround,
  drawHatch,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  interpolatePoint,
  maskMarks,
  rotatePoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {buildBlockRow, drawStackedUnits} from '../../parts/index.js';

const SEABED_Y = 114;

function drawSea(waterY, ...obstacles) {
  return [
    maskMarks(
      [drawWater(6, 46, waterY), drawThinLine([46, waterY], [194, waterY])],
      ...obstacles,
    ),
    drawGround([6, SEABED_Y], [194, SEABED_Y]),
  ];
}

function drawMound(mound) {
  const [topLeft, topRight, bottomRight] = mound;
  return [
    drawSection(mound, 'stone'),
    drawLevelMark(interpolatePoint(topLeft, topRight, 0.5)),
    drawWidth('w', [topLeft, topRight], topLeft[1] - 14),
    drawLength('ℓ', topRight, bottomRight, 10),
  ];
}

export function drawFoundationMound() {
  const mound = buildTrapezoid({
    top: 86,
    bottom: SEABED_Y,
    topWidth: 100,
    bottomWidth: 164,
  });
  const caisson = buildRectangle(68, 20, 132, 86);
  return [drawSea(38, caisson), drawDashedOutline(caisson), drawMound(mound)];
}

export function drawRubbleJetty() {
  const mound = buildTrapezoid({
    top: 46,
    bottom: SEABED_Y,
    topWidth: 44,
    bottomWidth: 160,
  });
  const core = buildTrapezoid({
    top: 66,
    bottom: SEABED_Y,
    topWidth: 26,
    bottomWidth: 108,
  });
  return [
    drawSea(92, mound),
    maskMarks(drawMound(mound), core),
    drawThinSection(core, 'crushedStone'),
  ];
}

function drawProtectedWall() {
  const wall = buildRectangle(22, 24, 60, SEABED_Y);
  return [
    drawThinSection(wall, 'existing'),
    drawWater(60, 190, 38),
    drawGround([10, SEABED_Y], [190, SEABED_Y]),
  ];
}

export function drawToeMound() {
  const mound = [
    [60, 80],
    [122, 80],
    [168, SEABED_Y],
    [60, SEABED_Y],
  ];
  return [drawProtectedWall(), drawMound(mound)];
}

export function drawToeBlocks() {
  const blocks = buildBlockRow([60, 78], [150, 78], {
    thickness: 20,
    count: 3,
    gap: 3,
  });
  const mound = [
    [60, 98],
    [154, 98],
    [176, SEABED_Y],
    [60, SEABED_Y],
  ];
  return [
    drawProtectedWall(),
    blocks.map(block => drawSection(block, 'concrete')),
    drawThinSection(mound, 'stone'),
    drawLevelMark([105, 78]),
    drawWidth('w', blocks.flat(), 64),
    drawHeight('t', blocks.flat(), 172),
  ];
}

function buildTetrapod(center, angle) {
  const leg = [
    [-5.5, -3],
    [-3.5, -16],
    [3.5, -16],
  ];
  return translatePoints(
    [0, 120, 240].flatMap(legAngle => rotatePoints(leg, angle + legAngle)),
    center,
  );
}

export function drawDetachedBreakwaterMound() {
  const mound = buildTrapezoid({
    centerX: 70,
    top: 90,
    bottom: SEABED_Y,
    topWidth: 78,
    bottomWidth: 122,
  });
  const units = [46, 94].map(x => buildTetrapod([x, 79], 0));
  return [
    drawWater(6, 178, 48),
    drawGround(
      [6, SEABED_Y],
      ...buildCurve([140, SEABED_Y], [166, 108], [180, 40]),
      [194, 36],
    ),
    units.map(drawThinOutline),
    drawSection(mound, 'stone'),
    drawLevelMark([70, 90]),
    drawWidth('w', mound.slice(0, 2), 34),
    drawLength('ℓ', mound[1], mound[2], 10),
  ];
}

export function drawWaveDissipatingBlocks() {
  const rows = [2, 3, 4].map((count, rowIndex) => {
    const halfWidth = (count - 1) * 15;
    const y = 59 + rowIndex * 22;
    return spreadValues(96 - halfWidth, 96 + halfWidth, count).map(x =>
      buildTetrapod([x, y], 0),
    );
  });
  const units = rows.flat();
  return [
    drawStackedUnits(units.toReversed()),
    drawWater(6, 54, 78),
    drawGround([6, SEABED_Y], [176, SEABED_Y]),
    drawLevelMark([81, 43]),
    drawWidth('w1', rows[0].flat(), 26),
    drawWidth('w2', units.flat(), 128),
    drawHeight('t', units.flat(), 176),
  ];
}

export function drawBlockJetty() {
  const rows = [2, 3, 4].map((count, rowIndex) => {
    const y = 48 + rowIndex * 22;
    return buildBlockRow(
      [CENTER_X - count * 17, y],
      [CENTER_X + count * 17, y],
      {thickness: 22, count},
    );
  });
  const blocks = rows.flat();
  return [
    drawSea(78, ...blocks),
    blocks.map(block => drawSection(block, 'concrete')),
    drawLevelMark([84, 48]),
    drawWidth('w', rows[0].flat(), 32),
  ];
}

export function drawStoneCrib() {
  const crib = buildRectangle(56, 44, 144, SEABED_Y);
  const posts = [56, 96, 136].map(x => buildRectangle(x, 38, x + 8, SEABED_Y));
  const rails = [48, 74, 100].map(y => buildRectangle(50, y, 150, y + 7));
  return [
    drawWater(8, 56, 64),
    drawGround([8, SEABED_Y], [176, SEABED_Y]),
    maskMarks(
      [maskMarks(drawHatch(crib, 'stone'), ...rails), rails.map(drawOutline)],
      ...posts,
    ),
    posts.map(drawOutline),
    drawLevelMark([CENTER_X, 38]),
    drawWidth('t', crib, 128),
    drawHeight('h', posts[2], 166),
  ];
}

export function drawConcreteJetty() {
  const body = buildTrapezoid({
    top: 42,
    bottom: 100,
    topWidth: 52,
    bottomWidth: 80,
  });
  const mound = buildTrapezoid({
    top: 100,
    bottom: SEABED_Y,
    topWidth: 108,
    bottomWidth: 140,
  });
  return [
    drawSea(60, body),
    drawSection(body, 'concrete'),
    drawThinSection(mound, 'stone'),
    drawLevelMark([CENTER_X, 42]),
    drawWidth('w', body.slice(0, 2), 26),
    drawHeight('h', body, 168, {labelRatio: 0.62}),
  ];
}
