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
  drawLength,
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

export function drawBoxGirder({isLaunched}) {
  const webX = isLaunched ? 66 : 56;
  const box = buildSymmetricShape([
    [28, 34],
    [28, 41],
    [56, 48],
    [webX, 108],
  ]);
  const cell = buildChamferedRectangle(
    webX + 10,
    46,
    FRAME_WIDTH - webX - 10,
    98,
    5,
  );
  const slidingBearings = drawBothSides([
    drawSolid(buildRectangle(68, 109, 84, 113)),
    drawThinSection(buildRectangle(70, 113, 82, 121), 'steel'),
  ]);
  const launchingNose = [
    [138, 34],
    [186, 8],
    [186, 16],
    [164, 34],
  ];
  return [
    drawSection(box, 'concrete', {holes: [cell]}),
    isLaunched
      ? [
          slidingBearings,
          drawOutline(launchingNose),
          drawLattice(
            launchingNose.slice(0, 2),
            [launchingNose[3], launchingNose[2]],
            3,
          ),
        ]
      : drawLevelMark([CENTER_X, 34]),
    drawWidth('w1', box, 20),
    drawWidth('w2', box.slice(3, 5), isLaunched ? 127 : 119),
    drawLength('w3', [webX + 10, 66], [FRAME_WIDTH - webX - 10, 66], 0, {
      labelRatio: 0.27,
    }),
    drawLength('h2', [102, 46], [102, 98], 0, {labelRatio: 0.66}),
    drawHeight('h1', box, 19),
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
