import {
  CENTER_X,
  FRAME_WIDTH,
  buildArc,
  buildChamferedRectangle,
  buildCircle,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawArrow,
  drawBothSides,
  drawExtrusion,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildISection,
  drawDotGrid,
  drawExtrusionLength,
  drawInnerSize,
  drawLattice,
} from '../../parts/index.js';

function buildTeeSection({bulbHalfWidth}) {
  const bulbX = 64 - bulbHalfWidth;
  return buildSymmetricShape(
    [
      [28, 52],
      [28, 61],
      [55, 68],
      [55, 98],
      [bulbX, 108],
      [bulbX, 122],
    ],
    64,
  );
}

function drawPretensionedGirder(section, voids = []) {
  const depth = [80, -36];
  return [
    drawSection(section, 'concrete', {holes: voids}),
    drawExtrusion(section, depth),
    drawWidth('w', section, 131),
    drawHeight('h', section, 19),
    drawExtrusionLength('L', section[0], depth, 8),
  ];
}

export function drawPretensionedTee() {
  return [
    drawPretensionedGirder(buildTeeSection({bulbHalfWidth: 9})),
    drawDotGrid(buildRectangle(61, 104, 67, 116), {
      columnCount: 2,
      rowCount: 3,
    }),
  ];
}

export function drawPretensionedSlab() {
  const section = buildSymmetricShape(
    [
      [34, 72],
      [34, 108],
      [28, 112],
      [28, 122],
    ],
    64,
  );
  return [
    drawPretensionedGirder(section, [
      buildChamferedRectangle(46, 82, 82, 106, 6),
    ]),
    drawDotGrid(buildRectangle(36, 116, 92, 116), {
      columnCount: 8,
      rowCount: 1,
    }),
  ];
}

export function drawPostTensionedGirder() {
  const section = buildSymmetricShape([
    [48, 28],
    [48, 38],
    [90, 48],
    [90, 90],
    [76, 102],
    [76, 122],
  ]);
  const ducts = [
    [100, 84],
    [100, 98],
    [87, 112],
    [100, 112],
    [113, 112],
  ].map(center => buildCircle(center, 3.5));
  return [
    drawSection(section, 'concrete', {holes: ducts}),
    drawWidth('w1', section, 18),
    drawWidth('w2', section.slice(5, 7), 131),
    drawHeight('h', section, 34),
  ];
}

export function drawGirderSegment() {
  const section = buildTeeSection({bulbHalfWidth: 20});
  const depth = [44, -26];
  const ducts = [53, 64, 75].map(x => buildCircle([x, 114], 3));
  const shearKeys = [70, 88].map(y =>
    drawSolid(buildRectangle(60, y, 68, y + 9)),
  );
  return [
    drawSection(section, 'concrete', {holes: ducts}),
    shearKeys,
    drawExtrusion(section, depth),
    drawLine(...buildArc([86, 40], 5, 180, 360)),
    drawWidth('w', section, 131),
    drawHeight('h', section, 18),
    drawExtrusionLength('ℓ', [84, 122], depth, -20),
  ];
}

export function drawSegmentAssembly() {
  const segments = buildBlockRow([24, 60], [176, 60], {
    thickness: 34,
    count: 3,
    gap: 3,
  });
  return [
    segments.map(drawOutline),
    [68, 80].map(y =>
      drawThinLine(...buildCurve([25, y], [CENTER_X, 100], [175, y])),
    ),
    drawBothSides([
      drawSolid(buildRectangle(18, 63, 25, 73)),
      drawArrow([18, 66], [5, 62]),
    ]),
    [36, 64, 86, 114, 136, 164].map(x =>
      drawThinOutline(buildRectangle(x - 4, 94, x + 4, 104)),
    ),
    drawGround([14, 104], [186, 104]),
    drawWidth('ℓ', segments.flat(), 44),
  ];
}

export function drawVoidedSlab() {
  const slab = buildSymmetricShape(
    [
      [12, 56],
      [12, 64],
      [36, 70],
      [40, 98],
    ],
    94,
  );
  const voids = spreadValues(56, 132, 4).map(x => buildCircle([x, 78], 10));
  return [
    drawSection(slab, 'concrete', {holes: voids}),
    drawLevelMark([94, 56]),
    drawWidth('w1', slab, 38),
    drawWidth('w2', slab.slice(3, 5), 110),
    drawHeight('t', slab, 185),
  ];
}

/** top is the y of the deck and soffitLeft the x of the bottom left corner. */
function drawBoxSection({top, soffitLeft}) {
  const box = buildSymmetricShape([
    [28, top],
    [28, top + 7],
    [56, top + 14],
    [soffitLeft, 112],
  ]);
  const cell = buildChamferedRectangle(
    soffitLeft + 8,
    top + 10,
    FRAME_WIDTH - soffitLeft - 8,
    103,
    5,
  );
  return [
    drawSection(box, 'concrete', {holes: [cell]}),
    drawWidth('w1', box, top - 12),
    drawWidth('w2', box.slice(3, 5), 126),
    drawHeight('h1', box, 19),
    drawInnerSize(cell, {widthSymbol: 'w3', heightSymbol: 'h2'}),
  ];
}

export function drawBoxGirder() {
  return [drawBoxSection({top: 38, soffitLeft: 56}), drawLevelMark([70, 38])];
}

/** Draws the section on sliding bearings, below an elevation with the launching nose. */
export function drawLaunchedBoxGirder() {
  const nose = [
    [112, 2],
    [156, 8],
    [156, 12],
    [112, 12],
  ];
  const elevation = [
    buildBlockRow([28, 2], [112, 2], {thickness: 10, count: 4}).map(
      drawOutline,
    ),
    drawThinOutline(nose),
    drawLattice(nose.slice(0, 2), [nose[3], nose[2]], 4),
    [56, 136].map(x => drawThinOutline(buildRectangle(x, 12, x + 8, 26))),
    drawArrow([162, 8], [184, 8]),
  ];
  const slidingBearing = [
    drawSolid(buildRectangle(66, 113, 84, 116)),
    drawThinSection(buildRectangle(68, 116, 82, 122), 'steel'),
  ];
  return [
    elevation,
    drawBoxSection({top: 50, soffitLeft: 62}),
    drawBothSides(slidingBearing),
  ];
}

export function drawPrebeamGirder() {
  const casing = buildChamferedRectangle(34, 100, 90, 122, 3);
  const steel = buildISection({
    center: [62, 83],
    width: 34,
    height: 62,
    thickness: 4,
  });
  const depth = [84, -36];
  const silhouette = buildSymmetricShape(
    [
      [45, 52],
      [45, 56],
      [60, 56],
      [60, 100],
      [34, 100],
      [34, 122],
    ],
    62,
  );
  return [
    drawSection(casing, 'concrete'),
    drawSolid(steel),
    drawExtrusion(silhouette, depth),
    drawWidth('w', casing, 131),
    drawHeight('h', silhouette, 22),
    drawExtrusionLength('ℓ', [90, 122], depth),
  ];
}
