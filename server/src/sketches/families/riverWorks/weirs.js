import {
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawArrow,
  drawBothSides,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getBounds,
  scalePoints,
  translatePoints,
} from '../../drawing/index.js';
import {buildBlockRow, drawWallSection} from '../../parts/index.js';

const APRON = buildRectangle(68, 88, 168, 104);

function buildOgeeWeir() {
  return [
    [44, 116],
    ...buildCurve([44, 62], [62, 36], [88, 72]),
    ...buildCurve([92, 78], [110, 102], [140, 102]),
    [140, 116],
  ];
}

export function drawFixedWeir() {
  const weir = buildOgeeWeir();
  return [
    drawSection(weir, 'concrete'),
    drawWater(6, 44, 38),
    drawThinLine(
      ...buildCurve([44, 38], [76, 36], [96, 66]),
      ...buildCurve([98, 69], [114, 92], [156, 92]),
    ),
    drawGround([24, 116], [150, 116]),
    drawLevelMark([60, getBounds(weir).top]),
    drawWidth('w', weir, 129),
    drawHeight('h', weir, 16),
    drawHeight('t', weir.slice(-2), 160),
  ];
}

export function drawWeirToe() {
  return drawThinSection(
    translatePoints(scalePoints(buildOgeeWeir(), 0.62, [140, 116]), [-72, -12]),
    'existing',
  );
}

export function drawDropSill() {
  const sill = [
    [40, 54],
    [58, 54],
    [68, 112],
    [40, 112],
  ];
  return [
    drawThinSection(sill, 'existing'),
    drawGround([10, 54], [40, 54]),
    drawThinLine([10, 45], ...buildCurve([58, 45], [80, 46], [88, 86])),
  ];
}

/** Draws an apron below the structure that drawUpstream adds. */
export function drawApron({drawUpstream}) {
  return [
    drawUpstream(),
    drawSection(APRON, 'concrete'),
    drawGround(APRON[3], APRON[2]),
    drawWater(92, 168, 74),
    drawLevelMark([106, 88]),
    drawWidth('L', APRON, 120),
    drawHeight('t', APRON, 178),
  ];
}

/** Draws an apron that ends in a cutoff wall. See drawApron. */
export function drawApronWithCutoff({drawUpstream}) {
  const [topLeft, topRight, , bottomLeft] = APRON;
  const section = [
    topLeft,
    topRight,
    [168, 126],
    [154, 126],
    [148, 104],
    bottomLeft,
  ];
  return [
    drawUpstream(),
    drawSection(section, 'concrete'),
    drawGround(bottomLeft, [148, 104]),
    drawWater(92, 168, 74),
    drawLevelMark([106, 88]),
    drawWidth('L', section, 134),
    drawLength('t', [120, 88], [120, 104], 0, {side: 'end'}),
    drawHeight('h', section, 178),
  ];
}

export function drawMovableScourSluice() {
  const floor = [
    [26, 98],
    [104, 98],
    [126, 106],
    [166, 106],
    [166, 120],
    [26, 120],
  ];
  const sediment = [
    [26, 98],
    [26, 80],
    [46, 80],
    [80, 98],
  ];
  const pier = drawThinLine(
    [66, 98],
    [66, 50],
    [82, 50],
    [82, 14],
    [108, 14],
    [108, 50],
    [126, 70],
    [126, 106],
  );
  return [
    drawSection(floor, 'concrete'),
    pier,
    drawSection(buildRectangle(91, 44, 99, 80), 'steel'),
    drawThinLine([95, 14], [95, 44]),
    drawWater(20, 66, 58),
    drawThinSection(sediment, 'sand'),
    drawArrow([76, 88], [118, 92]),
    drawLevelMark([146, 106]),
    drawWidth('L', floor, 129),
    drawHeight('t', floor.slice(3, 5), 176),
    drawHeight('h', floor, 16),
  ];
}

export function drawFixedScourSluice() {
  const notch = buildRectangle(98, 62, 134, 100);
  const weir = [
    [24, 62],
    notch[0],
    notch[3],
    notch[2],
    notch[1],
    [160, 62],
    [160, 116],
    [24, 116],
  ];
  return [
    drawSection(weir, 'concrete'),
    buildBlockRow([98, 83], [98, 62], {thickness: 36, count: 3}).map(
      drawThinOutline,
    ),
    drawGround([10, 44], [24, 62], [24, 116], [164, 116]),
    drawLevelMark([116, 100]),
    drawWidth('w', notch, 48),
    drawWidth('L', weir, 130),
    drawHeight('h', notch, 172),
    drawHeight('t', buildRectangle(98, 100, 160, 116), 172),
  ];
}

/** Draws the sill from downstream, beside its section. */
export function drawGroundSill() {
  const axisX = 68;
  const sill = buildSymmetricShape(
    [
      [42, 82],
      [34, 60],
      [8, 60],
      [8, 88],
      [24, 88],
      [24, 112],
    ],
    axisX,
  );
  return [
    drawSection(sill, 'concrete'),
    drawWater(38, 98, 69),
    drawBothSides(drawGround([4, 50], [22, 50], [34, 60]), axisX),
    drawLevelMark([50, 82]),
    drawWidth('ℓ', [sill[1], sill.at(-2)], 44),
    drawWidth('L1', sill, 24),
    drawWidth('L2', sill.slice(5, 7), 124),
    drawWallSection(
      [
        [156, 82],
        [174, 82],
        [184, 112],
        [156, 112],
      ],
      'concrete',
    ),
  ];
}

export function drawChannelSideWalls() {
  const wall = [
    [30, 40],
    [44, 40],
    [66, 112],
    [38, 112],
  ];
  return [
    drawBothSides([
      drawSection(wall, 'concrete'),
      drawGround([8, 40], wall[0]),
    ]),
    drawThinSection(buildSymmetricShape([[62, 99], wall[2]]), 'existing'),
    drawWater(55, 145, 76),
    drawLevelMark([163, 40]),
    drawWidth('w1', wall.slice(0, 2), 28),
    drawWidth('w2', wall.slice(2), 122),
  ];
}

export function drawSluiceOutlet() {
  const slabs = [52, 88].map(y => buildRectangle(10, y, 68, y + 12));
  return [
    slabs.map(slab => drawThinSection(slab, 'existing')),
    drawGround([10, 26], [52, 52]),
    drawThinOutline(buildRectangle(56, 16, 68, 52)),
    drawThinOutline(buildRectangle(50, 10, 80, 16)),
    drawThinLine([72, 16], [72, 44]),
    drawHeavyLine([72, 44], [72, 72]),
  ];
}
