import {
  CENTER_X,
  buildCurve,
  buildEllipse,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawBothSides,
  drawExtrusion,
  drawHeavyLine,
  drawHeight,
  drawLeader,
  drawLength,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawWidth,
  getAngle,
  getPolarPoint,
  interpolatePoint,
  maskMarks,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildFingerPlates,
  buildISection,
  drawDotGrid,
  drawExtrusionLength,
  drawLattice,
  drawPipeSection,
} from '../../parts/index.js';

export function drawCastBearing() {
  const upperShoe = buildSymmetricShape([
    [92, 34],
    [92, 44],
    [48, 44],
    [48, 58],
    [76, 58],
    [80, 70],
  ]);
  const lowerShoe = buildSymmetricShape([
    [74, 82],
    [68, 98],
    [36, 98],
    [36, 112],
    [88, 112],
    [88, 122],
  ]);
  const bearingPlate = [...buildCurve([78, 70], [CENTER_X, 94], [122, 70])];
  return [
    [upperShoe, lowerShoe].map(shoe => drawSection(shoe, 'binder')),
    drawSolid(bearingPlate),
    drawBothSides([
      drawSolid(buildRectangle(57, 44, 63, 58)),
      drawSolid(buildRectangle(45, 98, 53, 112)),
    ]),
    drawWidth('ℓ', upperShoe, 24),
    drawWidth('a', buildRectangle(49, 98, 151, 112), 131),
    drawHeight('H', buildRectangle(48, 44, 156, 112), 176),
  ];
}

export function drawRubberBearingUnit() {
  const pad = buildRectangle(30, 68, 122, 112);
  const depth = [50, -34];
  return [
    drawOutline(pad),
    drawExtrusion(pad, depth),
    [70, 110].map(y => drawHeavyLine([31, y], [121, y])),
    spreadValues(78, 102, 4).map(y => drawLine([36, y], [116, y])),
    drawOutline(buildEllipse([101, 51], 16, 7)),
    drawWidth('w', pad, 122),
    drawHeight('t', pad, 19),
    drawExtrusionLength('L', pad[2], depth),
  ];
}

export function drawCuttingEdge() {
  const rim = buildEllipse([92, 56], 72, 24);
  const frontRim = rim.filter(([, y]) => y >= 55.9);
  const frontEdge = translatePoints(frontRim, [0, 36]);
  const ribs = frontRim
    .filter((_, index) => index % 4 === 3)
    .map(([x, y]) => drawThinLine([x, y], [x, y + 36]));
  const edgeSection = [
    [20, 56],
    [32, 56],
    [22, 92],
    [20, 92],
  ];
  return [
    drawOutline(rim),
    drawThinOutline(buildEllipse([92, 56], 60, 17)),
    drawLine(...frontEdge),
    ribs,
    drawBothSides(drawSolid(edgeSection), 92),
    drawHeight('h', buildRectangle(20, 56, 164, 92), 176),
    drawLeader('L', [140, 38], [156, 22]),
  ];
}

export function drawSteelDamFrame() {
  const portal = buildMember(
    buildSymmetricShape([
      [48, 116],
      [80, 34],
    ]),
    8,
  );
  const bracing = [
    drawOutline(buildRectangle(64, 72, 136, 80)),
    drawLine([66, 80], [CENTER_X, 117], [134, 80]),
  ];
  const flanges = [
    drawBothSides(drawHeavyLine([64, 52], [80, 58])),
    [34, 76].map(y => drawHeavyLine([CENTER_X, y - 8], [CENTER_X, y + 8])),
  ];
  const basePlates = [48, CENTER_X, 152].map(x =>
    drawHeavyLine([x - 13, 119], [x + 13, 119]),
  );
  return [
    drawOutline(portal),
    maskMarks(bracing, portal),
    flanges,
    basePlates,
    drawWidth('w', buildRectangle(78, 30, 122, 34), 19),
    drawWidth('W', buildRectangle(48, 116, 152, 120), 130),
    drawHeight(
      'H',
      [
        [124, 30],
        [166, 120],
      ],
      178,
    ),
  ];
}

export function drawWalkwayUnit() {
  const floor = [
    [14, 104],
    [164, 104],
    [186, 84],
    [36, 84],
  ];
  const rails = [36, 52, 68].map(y => drawLine([36, y], [186, y]));
  return [
    drawSection(floor, 'stabilized'),
    drawOutline(buildRectangle(14, 104, 164, 111)),
    rails,
    spreadValues(36, 186, 4).map(x => drawLine([x, 36], [x, 84])),
    drawWidth('ℓ', buildRectangle(14, 104, 164, 111), 122),
  ];
}

export function drawFingerJointUnit() {
  const plates = buildFingerPlates();
  const anchors = spreadValues(40, 112, 5).map(y => [
    drawLine([36, y], [20, y]),
    drawHeavyLine([20, y - 2], [20, y + 2]),
  ]);
  return [
    plates.map(drawOutline),
    drawBothSides([
      anchors,
      drawDotGrid(buildRectangle(52, 40, 52, 112), {
        columnCount: 1,
        rowCount: 5,
      }),
    ]),
    drawHeight('ℓ', plates.flat(), 190),
    drawWidth('w', plates.flat(), 19),
  ];
}

export function drawRestrainerUnit() {
  const bracket = [
    [18, 46],
    [52, 62],
    [58, 74],
    [52, 86],
    [18, 102],
  ];
  return [
    drawBothSides([
      drawOutline(bracket),
      drawHeavyLine([16, 38], [16, 110]),
      drawPipeSection([42, 74], 7, 4),
      drawSolid(buildRectangle(50, 69, 74, 79)),
    ]),
    drawSection(buildRectangle(74, 71, 126, 77), 'asphalt'),
    drawWidth('ℓ', buildRectangle(42, 74, 158, 82), 116),
  ];
}

export function drawRailingUnit() {
  const rails = [48, 76].map(y => buildRectangle(12, y, 188, y + 11));
  const posts = [38, 100, 162].map(x => [
    drawOutline(buildRectangle(x - 5, 44, x + 5, 112)),
    drawHeavyLine([x - 13, 113], [x + 13, 113]),
    drawDotGrid(buildRectangle(x, 53.5, x, 81.5), {
      columnCount: 1,
      rowCount: 2,
    }),
  ]);
  return [
    maskMarks(posts, ...rails),
    rails.map(drawOutline),
    drawWidth('ℓ', rails[0], 32),
  ];
}

export function drawAnchorFrameUnit() {
  const boltPositions = spreadValues(48, 144, 5);
  const beams = [56, 108].map(y => buildRectangle(34, y, 158, y + 11));
  const bracing = drawLattice(
    [
      [48, 67],
      [144, 67],
    ],
    [
      [48, 108],
      [144, 108],
    ],
    2,
  );
  return [
    beams.map(beam => drawSection(beam, 'binder')),
    boltPositions.map(x => [
      drawHeavyLine([x, 32], [x, 126]),
      [40, 120].map(y => drawSolid(buildRectangle(x - 5, y, x + 5, y + 4))),
    ]),
    bracing,
    drawWidth(
      'a',
      buildRectangle(boltPositions[0], 30, boltPositions[1], 126),
      21,
    ),
    drawHeight('h', buildRectangle(48, 31, 146, 127), 172),
  ];
}

export function drawSteelDrainPipe() {
  const axis = [
    [36, 44],
    [36, 64],
    [48, 76],
    [150, 88],
    [162, 100],
    [162, 128],
  ];
  const hopper = buildTrapezoid({
    centerX: 36,
    top: 22,
    bottom: 44,
    topWidth: 40,
    bottomWidth: 13,
  });
  const flangeCenters = [0.12, 0.88].map(ratio =>
    interpolatePoint(axis[2], axis[3], ratio),
  );
  const flangeAngle = getAngle(...flangeCenters) + 90;
  const flanges = flangeCenters.map(center =>
    drawHeavyLine(
      getPolarPoint(center, 11, flangeAngle),
      getPolarPoint(center, -11, flangeAngle),
    ),
  );
  return [
    drawOutline(buildMember(axis, 13)),
    drawOutline(hopper),
    flanges,
    drawLength('ℓ', ...flangeCenters, -24),
  ];
}

export function drawNoiseBarrierPost() {
  const axis = [[84, 130], ...buildCurve([84, 56], [84, 30], [112, 14])];
  const post = buildMember(axis, 13);
  return [
    drawOutline(post),
    drawThinOutline(buildMember(axis, 7)),
    drawHeavyLine([62, 132], [106, 132]),
    drawBothSides(drawThinLine([65, 131], [77, 110]), 84),
    drawSolid(
      buildISection({center: [140, 88], width: 30, height: 32, thickness: 4}),
    ),
    drawHeight('ℓ', post, 46),
  ];
}
