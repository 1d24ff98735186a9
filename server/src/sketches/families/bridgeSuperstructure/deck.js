import {
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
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
  drawRungs,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildISection,
  drawDeckGirders,
  drawDotGrid,
  drawPaintRoller,
} from '../../parts/index.js';

const CURB = buildRectangle(30, 86, 64, 104);

export function drawDeckSlab() {
  const girderAxes = [44, 94, 144];
  const haunches = girderAxes.flatMap(x => [
    [x - 18, 72],
    [x - 11, 78],
    [x + 11, 78],
    [x + 18, 72],
  ]);
  const slab = [[174, 72], [174, 52], [14, 52], [14, 72], ...haunches];
  return [
    drawOutline(slab),
    [57, 67].map(y => drawThinLine([18, y], [170, y])),
    drawDotGrid(buildRectangle(22, 59, 166, 65), {
      columnCount: 13,
      rowCount: 2,
    }),
    drawDeckGirders(girderAxes, {top: 78, height: 42}),
    drawLevelMark([94, 52]),
    drawWidth('w', slab, 34),
    drawHeight('t', slab.slice(0, 2), 184),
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
  const top = [
    [45, 37],
    [89, 19],
  ];
  const bottom = translatePoints(top, [0, 43]);
  return [
    drawOutline(buildCircle(top[0], 5)),
    drawOutline(buildRectangle(42, 42, 48, 86)),
    [top, bottom].map(rail => drawLine(...rail)),
    drawRungs(top, bottom, 8),
  ];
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
