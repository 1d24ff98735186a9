import {
  buildArc,
  buildCurve,
  buildRectangle,
  buildSweptFace,
  buildTrapezoid,
  drawArrow,
  drawExtrusion,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  maskMarks,
  scalePoints,
  spreadPoints,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildStone,
  drawBedding,
  drawExtrusionLength,
} from '../../parts/index.js';

const SEABED_Y = 112;

export function drawCastToe() {
  const toe = [
    [52, 68],
    [82, 68],
    [96, 84],
    [96, SEABED_Y],
    [52, SEABED_Y],
  ];
  const facing = buildSweptFace(toe.slice(1, 3), [76, -46]);
  const sheetPile = drawHeavyLine([66, 102], [66, 136]);
  return [
    drawSection(toe, 'concrete'),
    drawThinSection(facing, 'existing'),
    drawBedding(toe, {thickness: 10, material: 'stone'}),
    sheetPile,
    drawWater(14, 128, 40),
    drawLevelMark([66, 68]),
    drawWidth('w', toe, 143),
    drawHeight('h', toe, 36),
  ];
}

export function drawBlockToe() {
  const block = buildRectangle(56, 84, 124, SEABED_Y);
  const facing = [[104, 84], [172, 40], [180, 48], block[1]];
  const depth = [-28, -20];
  const liftingEye = drawLine(...buildArc([72, 76], 4, 180, 360));
  return [
    drawSection(block, 'concrete'),
    maskMarks(
      drawExtrusion(block, depth),
      buildSweptFace(facing.slice(0, 2), depth),
      facing,
    ),
    liftingEye,
    drawThinSection(facing, 'existing'),
    drawExtrusion(facing, depth),
    drawBedding(block, {thickness: 10, overhang: 0, material: 'stone'}),
    drawWater(14, 116, 38),
    drawLevelMark([50, 74]),
    drawWidth('w1', block, 130),
    drawHeight('t', block, 138),
    drawExtrusionLength('w2', block[3], depth, 9),
  ];
}

/** Every other block has a stud, which breaks the uprush of waves. */
export function drawStuddedBlocks({length, thickness}) {
  const blocks = buildBlockRow([0, 0], [length, 0], {thickness, count: 7});
  const studs = blocks
    .filter((_, index) => index % 2 === 1)
    .map(([[left], [right]]) =>
      buildTrapezoid({
        centerX: (left + right) / 2,
        top: -8,
        bottom: 0,
        topWidth: 8,
        bottomWidth: 13,
      }),
    );
  return [...blocks, ...studs].map(part => drawSection(part, 'concrete'));
}

export function drawConcreteCover({length, thickness}) {
  return drawSection(buildRectangle(0, 0, length, thickness), 'concrete');
}

function buildRecurvedWall() {
  return [
    [124, 36],
    [124, 116],
    ...buildCurve([54, 116], [122, 68], [80, 48]),
    [80, 36],
  ];
}

export function drawWaveReturnWall() {
  const wall = buildRecurvedWall();
  const wave = buildCurve([18, 112], [106, 76], [62, 58]);
  return [
    drawSection(wall, 'concrete'),
    drawThinLine(...wave),
    drawArrow(wave.at(-2), wave.at(-1)),
    drawThinSection(buildRectangle(124, 78, 160, 88), 'existing'),
    drawLevelMark([102, 36]),
    drawWidth('w1', [wall[0], wall.at(-1)], 21),
    drawWidth('w2', wall, 126),
    drawHeight('h1', wall, 168),
    drawHeight('h2', buildRectangle(80, 36, 124, 78), 136),
  ];
}

export function drawCrestCover() {
  const slab = buildRectangle(60, 66, 160, 80);
  const base = buildRectangle(60, 80, 160, 94);
  const parapet = translatePoints(
    scalePoints(buildRecurvedWall(), 0.72, [124, 116]),
    [-64, -22],
  );
  return [
    drawThinSection(parapet, 'existing'),
    drawSection(slab, 'concrete'),
    drawThinSection(base, 'crushedStone'),
    drawHatch(buildRectangle(30, 96, 166, 122), 'soil'),
    drawLevelMark([110, 66]),
    drawWidth('w', slab, 48),
    drawHeight('t1', slab, 171),
    drawHeight('t2', base, 171),
  ];
}

export function drawFilterMat() {
  const mat = [
    [16, 104],
    [132, 104],
    [178, 56],
    [62, 56],
  ];
  const stones = spreadPoints([48, 88], [76, 58], 3).flatMap(
    ([x, y], index) => [
      buildStone([x, y], 9, index),
      buildStone([x + 18, y], 9, index + 3),
    ],
  );
  return [
    drawWater(10, 190, 24),
    maskMarks(
      [drawSection(mat, 'stabilized'), drawLine([92, 104], [138, 56])],
      ...stones,
    ),
    stones.map(drawThinOutline),
    drawGround([8, 107], [134, 107]),
    drawWidth('w', mat.slice(0, 2), 122),
    drawLength('L', mat[1], mat[2], -11),
  ];
}
