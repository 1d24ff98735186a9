import {
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawBothSides,
  drawCenterLine,
  drawDashedLine,
  drawExtrusion,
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
  translateMarks,
} from '../../drawing/index.js';
import {buildBlockRow, drawExtrusionLength} from '../../parts/index.js';

export function drawCaissonFabrication() {
  const body = buildSymmetricShape([
    [96, 34],
    [96, 106],
    [62, 106],
    [62, 34],
    [52, 34],
    [52, 98],
    [36, 104],
    [36, 118],
  ]);
  return [
    drawSection(body, 'concrete'),
    drawBothSides(drawThinSection(buildRectangle(62, 84, 96, 106), 'sand')),
    drawLevelMark([79, 84]),
    drawWidth('t1', body.slice(3, 5), 24),
    drawWidth('w', body, 128),
    drawHeight('h1', body, 26),
    drawHeight('h2', body.slice(8, 10), 173),
    drawLength('t2', [121, 106], [121, 118], 0, {side: 'start'}),
  ];
}

export function drawCellularBlock() {
  const face = buildRectangle(36, 62, 124, 120);
  const depth = [46, -36];
  const opening = [
    [54, 56],
    [121, 56],
    [152, 32],
    [85, 32],
  ];
  return [
    drawOutline(face),
    drawExtrusion(face, depth),
    drawOutline(opening),
    drawThinLine(opening[3], [85, 56]),
    [46, 114].map(x => drawDashedLine([x, 62], [x, 120])),
    drawWidth('t', [[74.5, 32], opening[3]], 18),
    drawWidth('w', face, 129),
    drawHeight('h', face, 24),
    drawExtrusionLength('L', face[2], depth),
  ];
}

/** Draws two placed units in plan. Each has cellCount by cellCount compartments. */
export function drawUnitPlacement({cellCount}) {
  const unitSize = 70;
  const wallThickness = cellCount === 1 ? 11 : 5;
  const pitch = (unitSize - wallThickness) / cellCount;
  const cellOffsets = Array.from(
    {length: cellCount},
    (_, index) => index * pitch,
  );
  const cells = cellOffsets.flatMap(x =>
    cellOffsets.map(y =>
      buildRectangle(
        x + wallThickness,
        y + wallThickness,
        x + pitch,
        y + pitch,
      ),
    ),
  );
  const unit = drawSection(buildRectangle(0, 0, unitSize, unitSize), 'binder', {
    holes: cells,
  });
  return [
    translateMarks(unit, [16, 40]),
    translateMarks(unit, [96, 52]),
    drawCenterLine([8, 40], [178, 40]),
    drawHeight('d', buildRectangle(96, 40, 166, 52), 178),
    drawWidth('a', buildRectangle(86, 52, 96, 110), 131),
  ];
}

export function drawJettyCap({isCellular}) {
  const cap = isCellular
    ? buildRectangle(58, 40, 142, 60)
    : [
        [58, 26],
        [78, 26],
        [84, 40],
        [142, 40],
        [142, 60],
        [58, 60],
      ];
  const stackedRings = [
    drawBothSides(
      buildBlockRow([58, 116], [58, 60], {thickness: 11, count: 3}).map(
        drawThinOutline,
      ),
    ),
    drawHatch(buildRectangle(69, 60, 131, 116), 'stone'),
  ];
  const caisson = [
    drawThinOutline(
      buildSymmetricShape([
        [58, 60],
        [58, 106],
        [48, 110],
        [48, 116],
      ]),
    ),
    [63, 89, 115].map(x =>
      drawThinSection(buildRectangle(x, 60, x + 22, 108), 'sand'),
    ),
  ];
  return [
    drawSection(cap, 'concrete'),
    isCellular ? stackedRings : caisson,
    drawThinSection(
      buildTrapezoid({top: 116, bottom: 130, topWidth: 120, bottomWidth: 156}),
      'crushedStone',
    ),
    drawBothSides(drawWater(14, 58, 74)),
    drawLevelMark([112, 40]),
    drawWidth('w', cap, 17),
    drawHeight('t', buildRectangle(58, 40, 142, 60), 156),
  ];
}
