import {
  buildArc,
  buildChamferedRectangle,
  buildMember,
  buildRectangle,
  buildTrapezoid,
  drawAngle,
  drawBedrock,
  drawCenterLine,
  drawDashedLine,
  drawDot,
  drawGrass,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLine,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getAngle,
  getBounds,
  getDistance,
  getPolarPoint,
  interpolatePoint,
  offsetPolyline,
  rotatePoints,
  scalePoints,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildStone,
  drawGroundAnchor,
  transformToSlope,
} from '../../parts/index.js';
import {
  FACE_HEIGHT,
  FACE_WIDTH,
  drawCoveredSlope,
  listFaceCells,
  projectFacePoints,
} from './vegetation.js';

function drawCastFrame() {
  return listFaceCells({columnCount: 3, rowCount: 3, inset: 4}).map(
    ({outline}) => drawSection(outline, 'gravel'),
  );
}

function drawSprayedFrame() {
  return listFaceCells({columnCount: 3, rowCount: 3, inset: 4}).map(
    ({outline}) => {
      const {left, top, right, bottom} = getBounds(outline);
      return drawSection(
        buildChamferedRectangle(left, top, right, bottom, 4),
        'mesh',
      );
    },
  );
}

export function drawPrecastFrame() {
  return listFaceCells({columnCount: 3, rowCount: 2}).map(
    ({outline, center}) => [
      drawLine(outline[0], outline[2]),
      drawLine(outline[1], outline[3]),
      drawSolid(scalePoints(outline, 0.2, center)),
    ],
  );
}

export function drawRopeNet() {
  const boulders = [buildStone([36, 28], 15), buildStone([76, 54], 17, 2)];
  const anchors = listFaceCells({columnCount: 3, rowCount: 2}).map(
    ({center}) => center,
  );
  return [
    boulders.map(boulder => drawThinSection(boulder, 'sand')),
    anchors.slice(0, 3).map(([x]) => drawLine([x, 0], [x, FACE_HEIGHT])),
    [20, 60].map(y => drawLine([0, y], [FACE_WIDTH, y])),
    anchors.map(anchor => drawDot(anchor, 3.5)),
  ];
}

export function drawGridSpacing() {
  return drawWidth(
    'a',
    projectFacePoints(spreadPoints([18, 0], [54, 0], 2)),
    -10,
  );
}

/** Draws a grid of beams with a detail of one beam in section. */
export function drawSlopeFrame({isSprayed}) {
  const beam = isSprayed
    ? [[138, 76], ...buildArc([148, 66], 9, 180, 360), [158, 76]]
    : buildRectangle(138, 57, 158, 76);
  const beamAxes = projectFacePoints(spreadPoints([36, 0], [72, 0], 2));
  return [
    drawCoveredSlope({drawCover: isSprayed ? drawSprayedFrame : drawCastFrame}),
    drawWidth('a', beamAxes, -10),
    drawSection(beam, 'concrete'),
    drawWidth('w', beam, 84),
    drawHeight('h', beam, 164),
  ];
}

/** Draws a sprayed layer in section, on rock unless isOnSoil. */
export function drawSprayedSlope({
  material,
  thickness,
  hasMesh,
  hasGrass,
  hasWeepHoles,
  isOnSoil,
}) {
  const toe = [44, 116];
  const crest = [132, 20];
  const length = getDistance(toe, crest);
  const layer = buildRectangle(0, 0, length, thickness);
  const drawSubstrate = isOnSoil ? drawGround : drawBedrock;
  const [innerToe, innerCrest] = offsetPolyline([toe, crest], thickness);
  const pins = spreadValues(16, length - 16, 4).map(x =>
    drawLine([x - 3, thickness / 2], [x, thickness / 2], [x, thickness + 15]),
  );
  const marks = [
    drawSection(layer, material),
    hasMesh && [
      drawDashedLine([0, thickness / 2], [length, thickness / 2]),
      pins,
    ],
    hasWeepHoles &&
      [26, 60].map(x =>
        drawThinOutline(
          buildMember(
            [
              [x, -4],
              [x + 22, thickness + 8],
            ],
            4,
          ),
        ),
      ),
  ];
  return [
    transformToSlope(marks, toe, crest),
    hasGrass && drawGrass([toe, crest]),
    drawSubstrate([16, innerToe[1]], innerToe, innerCrest, [
      184,
      innerCrest[1],
    ]),
    drawLength('ℓ', toe, crest, 16),
    drawLength('t', crest, innerCrest, 8),
  ];
}

function drawAnchorDimensions(head, tip, offset) {
  const [x, y] = head;
  const designHead = getPolarPoint(head, 12, getAngle(head, tip) - 90);
  return [
    drawLength('ℓ', head, tip, offset),
    drawCenterLine(head, [x + 66, y]),
    drawAngle('θ', head, 50, 0, getAngle(head, tip)),
    drawLength('d', head, designHead, 22),
  ];
}

export function drawSlopeAnchor() {
  const head = [62, 56];
  const tip = getPolarPoint(head, 124, 28);
  const plate = translatePoints(
    rotatePoints(
      buildTrapezoid({
        centerX: 0,
        top: -10,
        bottom: 0,
        topWidth: 20,
        bottomWidth: 44,
      }),
      -62,
    ),
    head,
  );
  return [
    drawGround([10, 124], [26, 124], [85, 12], [150, 12]),
    drawSection(plate, 'concrete'),
    drawGroundAnchor(head, tip),
    drawAnchorDimensions(head, tip, -17),
  ];
}

export function drawSoilNails() {
  const toe = [30, 122];
  const crest = [88, 12];
  const heads = [0.3, 0.6, 0.9].map(ratio =>
    interpolatePoint(toe, crest, ratio),
  );
  const tips = heads.map(head => getPolarPoint(head, 82, 28));
  return [
    drawGround([12, 122], toe, crest, [170, 12]),
    heads.map((head, index) => [
      drawLine(getPolarPoint(head, -6, 28), tips[index]),
      drawHeavyLine(getPolarPoint(head, 7, -70), getPolarPoint(head, 7, 126)),
    ]),
    drawLength('ℓ', heads[0], tips[0], -10),
    drawCenterLine(heads[2], getPolarPoint(heads[2], 76, 0)),
    drawAngle('θ', heads[2], 56, 0, 28),
    drawLength('d', heads[1], interpolatePoint(toe, crest, 0.7), 16),
  ];
}
