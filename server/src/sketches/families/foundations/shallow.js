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

export function drawFoundationBed({material, hasLevelingConcrete}) {
  const bed = buildRectangle(32, 88, 160, 112);
  const concrete = buildRectangle(32, 74, 160, 88);
  const footingBottom = hasLevelingConcrete ? 74 : 88;
  const footing = translatePoints(
    buildSymmetricShape(
      [
        [44, 0],
        [44, -18],
        [82, -22],
        [82, -52],
      ],
      96,
    ),
    [0, footingBottom],
  );
  const drawBed = hasLevelingConcrete ? drawThinSection : drawSection;
  return [
    drawDashedLine(...footing),
    material === 'pitchedRubble'
      ? drawPitchedRubble(bed)
      : drawBed(bed, material),
    hasLevelingConcrete && [
      drawSection(concrete, 'concrete'),
      drawHeight('t1', concrete, 172),
    ],
    drawGround([12, 62], [26, 112], [164, 112]),
    drawHeight(hasLevelingConcrete ? 't2' : 't', bed, 172),
    drawWidth('w', bed, 127),
  ];
}

export function drawRevetmentFooting({isPrecast}) {
  const footing = [
    [50, 66],
    [72, 66],
    [98, 92],
    [98, 112],
    [50, 112],
  ];
  const depth = [66, -36];
  if (isPrecast) {
    const core = scalePoints(footing, 0.55, [70, 94]);
    return [
      drawOutline(footing),
      drawThinSection(core, 'concrete'),
      drawJointedExtrusion(footing, depth, 3),
      drawBedding(footing),
      drawLevelMark([127, 30]),
      drawExtrusionLength('L', [98, 112], depth, -14),
    ];
  }
  return [
    drawSection(footing, 'concrete'),
    buildBlockRow([72, 66], [136, 10], {thickness: 13, count: 4}).map(
      drawThinOutline,
    ),
    drawThinSection(
      buildBand(
        [
          [81, 76],
          [145, 20],
        ],
        16,
      ),
      'crushedStone',
    ),
    drawBedding(footing),
    drawGround([14, 66], [50, 66]),
    drawWater(14, 98, 42),
    drawLevelMark([62, 66]),
    drawWidth('w', footing, 128),
    drawHeight('h', footing, 34),
  ];
}
