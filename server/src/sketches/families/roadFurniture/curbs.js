import {
  CENTER_X,
  buildArc,
  buildBand,
  buildChamferedRectangle,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawDashedLine,
  drawDot,
  drawExtrusion,
  drawGrass,
  drawGround,
  drawHeight,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawBedding,
  drawExtrusionLength,
  drawJointedExtrusion,
} from '../../parts/index.js';

function drawRoadEdge(left, right, y) {
  return [
    drawThinSection(buildRectangle(left, y, right, y + 9), 'asphalt'),
    drawThinSection(buildRectangle(left, y + 9, right, y + 23), 'gravel'),
  ];
}

function drawCurbRun(section, {material, unitCount}) {
  const depth = [88, -48];
  return [
    drawSection(section, material),
    drawJointedExtrusion(section, depth, unitCount),
    drawExtrusionLength('L', [80, 112], depth, -19),
  ];
}

export function drawConcreteCurb() {
  const section = [
    [44, 68],
    [68, 68],
    [74, 74],
    [80, 112],
    [44, 112],
  ];
  return [
    drawCurbRun(section, {material: 'concrete', unitCount: 4}),
    drawBedding(section),
  ];
}

export function drawAsphaltCurb() {
  const section = [
    [36, 112],
    ...buildCurve([44, 90], [58, 72], [72, 90]),
    [80, 112],
  ];
  return [
    drawCurbRun(section, {material: 'asphalt', unitCount: 1}),
    drawBedding(section, {overhang: 18, material: 'binder'}),
  ];
}

/** profile is 'raised' above the road, 'flush' with it or 'lowered' at a driveway. */
export function drawBoundaryBlock({profile}) {
  const roadY = 78;
  const bottom = roadY + 23;
  const block = {
    raised: [
      [88, 36],
      [118, 36],
      [118, bottom],
      [80, bottom],
      [80, roadY],
      [83, 42],
    ],
    flush: buildRectangle(80, roadY - 8, 118, bottom),
    lowered: [
      [80, roadY - 3],
      [118, roadY - 12],
      [118, bottom],
      [80, bottom],
    ],
  }[profile];
  const roadside = {
    raised: drawRoadEdge(118, 176, 36),
    flush: [
      drawGround([118, 70], [176, 70]),
      drawGrass([
        [122, 70],
        [176, 70],
      ]),
    ],
    lowered: [
      drawThinSection(
        buildBand(
          [
            [119, 66],
            [176, 54],
          ],
          9,
        ),
        'asphalt',
      ),
      drawDashedLine([80, 74], [83, 42], [88, 36], [118, 36], [118, 66]),
    ],
  }[profile];
  const base = buildRectangle(72, bottom, 126, bottom + 10);
  return [
    drawSection(block, 'concrete'),
    drawRoadEdge(36, 80, profile === 'flush' ? 70 : roadY),
    roadside,
    drawThinSection(base, 'sand'),
    drawBedding(base),
    drawWidth('w', block, 128),
    drawHeight('h', block, 26),
  ];
}

export function drawMedian() {
  const curb = [
    [56, 68],
    [68, 68],
    [68, 108],
    [52, 108],
    [52, 88],
  ];
  const shrub = [
    ...buildArc([88, 46], 10, 90, 270),
    ...buildArc([100, 36], 12, 180, 360),
    ...buildArc([112, 46], 10, 270, 450),
  ];
  return [
    drawBothSides([drawSection(curb, 'concrete'), drawRoadEdge(14, 52, 88)]),
    drawThinSection(buildRectangle(68, 72, 132, 108), 'soil'),
    drawThinOutline(shrub),
    drawLine([CENTER_X, 56], [CENTER_X, 72]),
    drawWidth('w', buildSymmetricShape(curb), 122),
    drawHeight('h', buildRectangle(56, 68, 68, 88), 36),
  ];
}

export function drawTactilePaving() {
  const tiles = buildBlockRow([30, 30], [158, 30], {thickness: 64, count: 2});
  const section = buildRectangle(30, 112, 158, 126);
  const studOffsets = spreadValues(8, 56, 5);
  const barPositions = spreadValues(39, 85, 4);
  return [
    tiles.map(drawOutline),
    barPositions.map(x =>
      drawThinOutline(buildChamferedRectangle(x - 3.5, 35, x + 3.5, 89, 2.5)),
    ),
    studOffsets.map(x => studOffsets.map(y => drawDot([94 + x, 30 + y], 3))),
    drawSection(section, 'concrete'),
    [...barPositions, ...studOffsets.map(x => 94 + x)].map(x =>
      drawSolid(buildRectangle(x - 3, 108, x + 3, 112)),
    ),
    drawWidth('L', tiles.flat(), 20),
    drawHeight('w', tiles.flat(), 169),
    drawHeight('t', section, 169),
  ];
}

export function drawRoadMarking() {
  const road = buildRectangle(14, 100, 140, 118);
  const depth = [48, -70];
  const marking = buildRectangle(44, 92, 68, 100);
  const stripe = [
    ...marking.slice(0, 2),
    ...translatePoints(marking.slice(0, 2), [42.5, -62]).reverse(),
  ];
  const laneDashes = buildBlockRow([112, 98], [158, 31], {
    thickness: 5,
    count: 3,
    gap: 10,
  });
  return [
    drawThinSection(road, 'asphalt'),
    drawExtrusion(road, depth),
    drawOutline(marking),
    drawSolid(stripe),
    laneDashes.map(drawSolid),
    drawWidth('w', marking, 128),
    drawHeight('t', marking, 82, {labelRatio: 0}),
  ];
}
