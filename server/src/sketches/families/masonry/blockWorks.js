import {
  buildBand,
  buildRectangle,
  buildSweptFace,
  clipMarks,
  drawBreakLine,
  drawColumnLines,
  drawExtrusion,
  drawGrass,
  drawGround,
  drawHatch,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getDistance,
  interpolatePoint,
  listSegments,
  scalePoints,
  spreadPoints,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawBedding,
  drawBondedFace,
  transformToSlope,
} from '../../parts/index.js';
import {drawWedgeBlocks} from './facings.js';

export function drawPlanterBlockWall() {
  const planters = spreadPoints([52, 104], [92, 32], 5).map(([x, y]) => [
    drawLine([x, y], [x + 3, y + 18], [x + 30, y + 18], [x + 30, y]),
    drawThinLine([x, y + 3], [x + 30, y + 3]),
    drawHatch(buildRectangle(x + 2, y + 4, x + 30, y + 18), 'sand'),
    drawGrass(
      [
        [x, y + 1],
        [x + 10, y + 1],
      ],
      9,
    ),
  ]);
  const backfill = [
    [82, 122],
    [100, 122],
    [150, 32],
    [132, 32],
  ];
  return [
    planters,
    drawThinSection(backfill, 'crushedStone'),
    drawThinSection(buildRectangle(48, 122, 88, 133), 'concrete'),
    drawGround([18, 122], [48, 122]),
    drawGround([150, 32], [180, 32]),
    drawLevelMark([138, 32]),
    drawLength('ℓ', [44, 122], [92, 32], 12),
    drawWidth('t1', buildRectangle(92, 32, 122, 50), 20),
    drawLength('t2', [107, 77], [120.8, 84.6], 0, {side: 'end'}),
  ];
}

export function drawLargeBlockWall() {
  const blockDepth = 46;
  const faceJoints = spreadPoints([62, 114], [92, 30], 4);
  const blocks = listSegments(faceJoints).map(face =>
    buildSweptFace(face, [blockDepth, 0]),
  );
  const cores = blocks.map(block =>
    scalePoints(block, 0.62, interpolatePoint(block[0], block[2], 0.5)),
  );
  const footing = buildRectangle(52, 114, 118, 125);
  return [
    blocks.map(drawOutline),
    cores.map(core => drawThinSection(core, 'concrete')),
    drawThinSection(footing, 'concrete'),
    drawGround([138, 30], [176, 30]),
    drawLevelMark([115, 30]),
    drawWidth('t', blocks.at(-1).slice(1, 3), 18),
    drawWidth('w', footing, 132),
    drawHeight('h', blocks.flat(), 38),
  ];
}

export function drawWallCoping() {
  const toe = [44, 128];
  const crest = [70, 64];
  const coping = [[78, 42], [142, 42], [142, 64], crest];
  const length = getDistance(toe, crest);
  const wall = [
    drawWedgeBlocks({length: length * 1.5, thickness: 22}),
    drawThinSection(buildRectangle(0, 22, length + 30, 52), 'crushedStone'),
  ];
  return [
    clipMarks(
      transformToSlope(wall, toe, crest),
      buildRectangle(0, 64, 200, 128),
    ),
    drawSection(coping, 'concrete'),
    drawBreakLine([36, 128], [110, 128]),
    drawGround([142, 42], [176, 42]),
    drawLevelMark([110, 42]),
    drawWidth('w', coping.slice(0, 2), 26),
    drawHeight('t', coping, 52),
  ];
}

export function drawEndWall() {
  const endWall = [
    [118, 36],
    [148, 36],
    [130, 120],
    [86, 120],
  ];
  const thickness = [-14, -4];
  const [crest, , , toe] = translatePoints(endWall, thickness);
  return [
    drawBondedFace(toe, crest, [-60, -16], 7),
    drawSection(endWall, 'concrete'),
    drawExtrusion(endWall, thickness),
    drawLevelMark([138, 36]),
    drawWidth('t', [crest, endWall[0]], 21),
    drawWidth('w', endWall.slice(2), 129),
    drawHeight('h', endWall, 164),
  ];
}

export function drawCrossBand() {
  const band = buildRectangle(82, 84, 110, 122);
  const depth = [30, -58];
  const facings = [
    {left: 14, width: 68},
    {left: 110, width: 51},
  ].map(({left, width}) => {
    const toe = [left, 84];
    const [crest] = translatePoints([toe], depth);
    const blocks = buildBlockRow(toe, [left + width, 84], {
      thickness: 10,
      count: 4,
    });
    return [
      drawBondedFace(toe, crest, [width, 0], 5),
      blocks.map(drawThinOutline),
    ];
  });
  return [
    facings,
    drawSection(band, 'concrete'),
    drawOutline(buildSweptFace(band.slice(0, 2), depth)),
    drawGround([14, 94], [82, 94]),
    drawLevelMark([126, 26]),
    drawWidth('w', band, 131),
    drawHeight('h', band, 124, {labelRatio: 0.65}),
  ];
}

/** Returns the blocks on a slope and those on its crest, which ends at x = right. */
function buildShoulderBlocks(right) {
  const [toe, shoulder, end, innerEnd, innerShoulder, innerToe] = buildBand(
    [
      [10, 92],
      [66, 46],
      [right, 46],
    ],
    14,
  );
  return {
    slope: [toe, shoulder, innerShoulder, innerToe],
    crest: [shoulder, end, innerEnd, innerShoulder],
    underside: [innerToe, innerShoulder, innerEnd],
  };
}

export function drawCrestBlocks() {
  const {slope, crest, underside} = buildShoulderBlocks(166);
  return [
    drawThinOutline(slope),
    drawColumnLines(slope, 5),
    drawSection(crest, 'concrete'),
    [91, 116, 141].map(x => drawLine([x, 46], [x, 60])),
    drawGround(...underside),
    drawGround([166, 46], [190, 46]),
    drawLevelMark([104, 46]),
    drawWidth('w', crest, 28),
  ];
}

export function drawCrestEdgeBeam() {
  const {slope, crest, underside} = buildShoulderBlocks(122);
  const beam = buildRectangle(122, 46, 152, 92);
  return [
    [slope, crest].map(blocks => [
      drawThinOutline(blocks),
      drawColumnLines(blocks, 4),
    ]),
    drawGround(...underside),
    drawSection(beam, 'concrete'),
    drawBedding(beam),
    drawGround([152, 46], [188, 46]),
    drawLevelMark([137, 46]),
    drawWidth('w', beam, 30),
    drawHeight('h', beam, 168),
  ];
}
