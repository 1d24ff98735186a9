import {
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  buildSweptFace,
  drawBothSides,
  drawDashedLine,
  drawDot,
  drawHeavyLine,
  drawHeight,
  drawLeader,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildISection,
  drawDeckGirders,
  drawPaintRoller,
} from '../../parts/index.js';

const CURB = buildRectangle(30, 86, 64, 104);

export function drawDeckSlab() {
  const girderAxes = [54, 140];
  const haunches = girderAxes.flatMap(x => [
    [x - 18, 84],
    [x - 11, 90],
    [x + 11, 90],
    [x + 18, 84],
  ]);
  const slab = [[168, 84], [168, 44], [26, 44], [26, 84], ...haunches];
  const upperBars = spreadPoints([34, 55], [160, 55], 8);
  const lowerBars = translatePoints(upperBars, [0, 17]);
  return [
    drawOutline(slab),
    [58, 69].map(y => drawThinLine([30, y], [164, y])),
    [...upperBars, ...lowerBars].map(bar => drawDot(bar, 2.5)),
    drawDeckGirders(girderAxes, {top: 90, height: 42}),
    drawLevelMark([97, 44]),
    drawWidth('w', slab, 28),
    drawHeight('t', slab.slice(0, 2), 178),
    drawWidth('a', lowerBars.slice(3, 5), 96),
    drawHeight('d', [slab[2], lowerBars[0]], 16),
    drawHeight('c', [slab[3], [34, 74.5]], 21, {side: 'below'}),
  ];
}

export function drawVehicleBarrier() {
  const post = [
    [38, 86],
    [40, 32],
    [50, 32],
    [54, 86],
  ];
  return [
    drawOutline(post),
    [38, 62].map(y =>
      drawSection(buildRectangle(53, y - 6, 63, y + 6), 'steel'),
    ),
  ];
}

export function drawHandrail() {
  const depth = [44, -18];
  const panel = buildSweptFace(
    [
      [45, 37],
      [45, 78],
    ],
    depth,
  );
  const [nearTop, nearBottom, farBottom, farTop] = panel;
  const topRail = buildCircle(nearTop, 5);
  const post = buildRectangle(42, 42, 48, 86);
  const curbTop = buildSweptFace(CURB.slice(0, 2), depth);
  const run = [
    maskMarks(drawThinOutline(curbTop), panel),
    drawRowLines(panel, 8),
    drawLine(nearTop, farTop, [89, 68]),
    drawLine(nearBottom, farBottom),
  ];
  return [maskMarks(run, topRail, post), [topRail, post].map(drawOutline)];
}

function drawCurbedDeck({heightSymbol, roadwaySymbol}) {
  return [
    drawThinSection(buildRectangle(30, 104, 186, 116), 'existing'),
    drawSection(CURB, 'concrete'),
    drawSection(buildRectangle(168, 86, 186, 104), 'concrete'),
    drawDeckGirders([84, 148], {top: 116, height: 26}),
    drawHeight(heightSymbol, CURB, 21),
    drawLength(roadwaySymbol, [64, 93], [168, 93], 0),
  ];
}

export function drawBridgeCurb() {
  return [
    drawCurbedDeck({heightSymbol: 'h', roadwaySymbol: 'w2'}),
    drawWidth('w1', CURB, 74),
  ];
}

export function drawBridgeRailing({drawRailing}) {
  const railingBounds = buildRectangle(40, 32, 50, 86);
  return [
    drawCurbedDeck({heightSymbol: 'h2', roadwaySymbol: 'w3'}),
    drawRailing(),
    drawWidth('w1', railingBounds, 22),
    drawWidth('w2', CURB, 125),
    drawHeight('h1', railingBounds, 21),
  ];
}

export function drawInspectionWalkway() {
  const floor = buildRectangle(84, 100, 146, 106);
  return [
    drawThinSection(buildRectangle(14, 12, 176, 24), 'concrete'),
    drawThinOutline(
      buildISection({center: [46, 80], width: 36, height: 112, thickness: 4}),
    ),
    drawLine([48, 108], [148, 108]),
    drawThinLine([48, 130], [120, 108]),
    drawSection(floor, 'mesh'),
    [84, 146].map(x => [
      drawLine([x, 100], [x, 50]),
      [50, 67, 84].map(y => drawDot([x, y], 3)),
    ]),
    drawLength('w', [84, 76], [146, 76], 0),
    drawHeight('h', buildRectangle(84, 50, 148, 100), 164),
  ];
}

export function drawFieldPainting() {
  const girder = buildISection({
    center: [76, 76],
    width: 56,
    height: 84,
    thickness: 6,
  });
  const coat = [
    [45, 34],
    [45, 43],
    [70, 43],
    [70, 109],
    [45, 109],
    [45, 121],
    [76, 121],
  ];
  return [
    drawThinSection(buildRectangle(14, 18, 176, 34), 'concrete'),
    drawThinSection(girder, 'steel'),
    drawBothSides(drawLine(...coat), 76),
    drawPaintRoller([89, 72]),
    [20, 168].map(x => drawDashedLine([x, 34], [x, 134])),
    drawHeavyLine([14, 134], [176, 134]),
    drawLeader('t', [70, 80], [50, 72]),
  ];
}

export function drawHandrailPanel() {
  const topRail = buildChamferedRectangle(12, 44, 188, 54, 3);
  const bottomRail = buildRectangle(30, 102, 170, 108);
  const post = buildRectangle(21, 54, 30, 120);
  return [
    [topRail, bottomRail].map(drawOutline),
    drawBothSides([drawOutline(post), drawHeavyLine([13, 121], [38, 121])]),
    spreadValues(40, 160, 13).map(x => drawThinLine([x, 54], [x, 102])),
    drawWidth('ℓ', topRail, 32),
  ];
}
