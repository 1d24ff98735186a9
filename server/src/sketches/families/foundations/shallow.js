import {
  buildBand,
  buildEllipse,
  buildRectangle,
  buildSymmetricShape,
  drawDashedLine,
  drawGround,
  drawHatch,
  drawHeight,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getBounds,
  offsetPolyline,
  scalePoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawBedding,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

// The left half of each structure that is built later, standing on y = 0.
const LATER_STRUCTURES = {
  ditch: [
    [56, 0],
    [56, -56],
    [68, -56],
    [72, -12],
  ],
  footing: [
    [44, 0],
    [44, -18],
    [82, -22],
    [82, -56],
  ],
  gravityWall: [
    [52, 0],
    [84, -60],
  ],
};

const BED = buildRectangle(32, 88, 160, 112);
const REVETMENT_FOOTING = [
  [50, 66],
  [72, 66],
  [98, 92],
  [98, 112],
  [50, 112],
];

function drawPitchedRubble(bed) {
  const {left, top, right, bottom} = getBounds(bed);
  const stones = spreadValues(left + 7, right - 7, 10).map(x =>
    buildEllipse([x, (top + bottom) / 2 + 2], 6, (bottom - top) / 2 - 3),
  );
  return [
    drawOutline(bed),
    stones.map(drawThinOutline),
    drawHatch(buildRectangle(left, top, right, top + 6), 'sand'),
  ];
}

/** Draws the excavation and, dashed, the structure that will stand on y = top. */
function drawBedSurroundings(structure, top) {
  const outline = buildSymmetricShape(LATER_STRUCTURES[structure], 96);
  return [
    drawDashedLine(...translatePoints(outline, [0, top])),
    drawGround([12, 62], [26, 112], [164, 112]),
    drawWidth('w', BED, 127),
  ];
}

/** structure is a key of LATER_STRUCTURES. */
export function drawFoundationBed({material, structure}) {
  return [
    material === 'pitchedRubble'
      ? drawPitchedRubble(BED)
      : drawSection(BED, material),
    drawBedSurroundings(structure, 88),
    drawHeight('t', BED, 172),
  ];
}

export function drawLevelingConcrete() {
  const concrete = buildRectangle(32, 74, 160, 88);
  return [
    drawThinSection(BED, 'crushedStone'),
    drawSection(concrete, 'concrete'),
    drawBedSurroundings('footing', 74),
    drawHeight('t1', concrete, 172),
    drawHeight('t2', BED, 172),
  ];
}

export function drawPrecastRevetmentFooting() {
  const depth = [66, -36];
  const core = scalePoints(REVETMENT_FOOTING, 0.55, [70, 94]);
  return [
    drawOutline(REVETMENT_FOOTING),
    drawThinSection(core, 'concrete'),
    drawJointedExtrusion(REVETMENT_FOOTING, depth, 3),
    drawBedding(REVETMENT_FOOTING),
    drawLevelMark([127, 30]),
    drawExtrusionLength('L', REVETMENT_FOOTING[3], depth, -14),
  ];
}

export function drawCastRevetmentFooting() {
  const face = [REVETMENT_FOOTING[1], [136, 10]];
  const blocks = buildBlockRow(...face, {thickness: 13, count: 4});
  const backfill = buildBand(offsetPolyline(face, 13), 16);
  return [
    drawSection(REVETMENT_FOOTING, 'concrete'),
    blocks.map(drawThinOutline),
    drawThinSection(backfill, 'crushedStone'),
    drawBedding(REVETMENT_FOOTING),
    drawGround([14, 66], REVETMENT_FOOTING[0]),
    drawWater(14, 98, 42),
    drawLevelMark([62, 66]),
    drawWidth('w', REVETMENT_FOOTING, 128),
    drawHeight('h', REVETMENT_FOOTING, 34),
  ];
}
