import {
  buildArc,
  buildCircle,
  buildCurve,
  buildEllipse,
  buildRectangle,
  buildSweptFace,
  buildWave,
  drawArrow,
  drawBothSides,
  drawColumnLines,
  drawDashedLine,
  drawDot,
  drawExtrusion,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLine,
  drawOutline,
  drawRungs,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadPoints,
  spreadValues,
  translateMarks,
  translatePoints,
} from '../../drawing/index.js';
import {
  drawAdjacentGround,
  drawExtrusionLength,
  drawPipeSection,
} from '../../parts/index.js';

// Each post function returns its marks and the y of its measured height.
const GROUND_Y = 100;
const POST_X = 96;
const RUN_DEPTH = [70, -16];

function buildPost(top) {
  return buildRectangle(POST_X - 2.5, top, POST_X + 2.5, GROUND_Y + 18);
}

function drawPost(top) {
  return drawOutline(buildPost(top));
}

export function drawRoadSign() {
  const center = [POST_X, 24];
  return {
    marks: [
      drawPost(41),
      drawPipeSection(center, 17, 5),
      drawLine(getPolarPoint(center, 12, 225), getPolarPoint(center, 12, 45)),
    ],
    heightY: 41,
  };
}

export function drawBollard() {
  const body = [
    [POST_X - 8, GROUND_Y + 18],
    ...buildArc([POST_X, 32], 8, 180, 360),
    [POST_X + 8, GROUND_Y + 18],
  ];
  const reflectors = [38, 49].map(y =>
    drawSolid(buildRectangle(POST_X - 8, y, POST_X + 8, y + 5)),
  );
  return {
    marks: [
      drawOutline(body),
      reflectors,
      drawDashedLine(...buildCurve([POST_X + 8, 36], [134, 72], [160, 44])),
    ],
    heightY: 24,
  };
}

/** Draws two posts, with railMarks running from behind the near one to the far one. */
function drawBarrierRun(railMarks, top) {
  const farPost = [
    drawThinOutline(buildRectangle(POST_X - 2.5, top, POST_X + 2.5, GROUND_Y)),
    drawGround([POST_X - 14, GROUND_Y], [POST_X + 14, GROUND_Y]),
  ];
  return [
    drawPost(top),
    maskMarks(railMarks, buildPost(top)),
    translateMarks(farPost, RUN_DEPTH),
  ];
}

export function drawGuardrail() {
  const beam = buildWave([POST_X - 9, 22], [POST_X - 9, 58], {
    amplitude: 4.5,
    waveCount: 2.5,
  });
  const beamFace = buildSweptFace([beam[0], beam.at(-1)], RUN_DEPTH);
  const run = [
    drawColumnLines(beamFace, 6),
    drawThinLine(...translatePoints(beam, RUN_DEPTH)),
  ];
  return {
    marks: [drawBarrierRun(run, 24), drawHeavyLine(...beam)],
    heightY: 40,
  };
}

export function drawGuardCable() {
  const clamps = spreadPoints([POST_X - 6, 28], [POST_X - 6, 70], 4);
  const farClamps = translatePoints(clamps, RUN_DEPTH);
  const cables = clamps.map((clamp, index) =>
    drawThinLine(clamp, farClamps[index]),
  );
  return {
    marks: [
      drawBarrierRun(cables, 20),
      [...clamps, ...farClamps].map(clamp => drawDot(clamp, 3)),
    ],
    heightY: 28,
  };
}

export function drawGuardPipe() {
  const pipes = [28, 48, 68].map(y => buildCircle([POST_X - 8, y], 5));
  const run = pipes.map(pipe => drawExtrusion(pipe, RUN_DEPTH));
  return {
    marks: [drawBarrierRun(run, 20), pipes.map(drawOutline)],
    heightY: 28,
  };
}

export function drawChainLinkFence() {
  const panel = buildRectangle(POST_X - 46, 32, POST_X + 62, GROUND_Y - 5);
  const barbedWires = [14, 23].map(y => [
    drawThinLine([POST_X - 46, y], [POST_X + 62, y]),
    spreadValues(POST_X - 38, POST_X + 56, 7).map(x =>
      drawThinLine([x - 2, y - 2], [x + 2, y + 2]),
    ),
  ]);
  return {
    marks: [
      drawSection(panel, 'stabilized'),
      drawPost(32),
      drawHeavyLine([POST_X, 32], [POST_X + 8, 11]),
      barbedWires,
    ],
    heightY: 32,
  };
}

export function drawPedestrianFence() {
  const [left, right] = [POST_X - 46, POST_X + 62];
  const rails = [30, 88].map(y => [
    [left, y],
    [right, y],
  ]);
  return {
    marks: [
      drawPost(24),
      rails.map(rail => drawHeavyLine(...rail)),
      drawRungs(...rails, 13),
    ],
    heightY: 30,
  };
}

export function drawFoundedPost({drawPostType}) {
  const {marks, heightY} = drawPostType();
  const foundation = buildRectangle(
    POST_X - 17,
    GROUND_Y,
    POST_X + 17,
    GROUND_Y + 26,
  );
  return [
    marks,
    drawSection(foundation, 'concrete'),
    drawAdjacentGround(foundation, GROUND_Y, 48),
    drawHeight('H', buildRectangle(POST_X - 12, heightY, POST_X, GROUND_Y), 38),
    drawWidth('w', foundation, GROUND_Y + 33),
    drawHeight('h', foundation, POST_X + 30, {labelRatio: 0.6}),
  ];
}

/** head is a round 'reflector' or a distance 'plate'. */
export function drawMarkerPost({head}) {
  const top = 14;
  const reflector = [
    drawOutline(buildCircle([POST_X, top + 15], 15)),
    drawThinSection(buildCircle([POST_X, top + 15], 10), 'stabilized'),
  ];
  const numerals = [
    drawLine([POST_X - 10, 21], [POST_X - 10, 37]),
    drawOutline(buildEllipse([POST_X + 6, 29], 5.5, 8)),
  ];
  const plate = [
    drawOutline(buildRectangle(POST_X - 24, top, POST_X + 24, top + 30)),
    numerals,
  ];
  return [
    head === 'reflector' ? reflector : plate,
    drawPost(top + 30),
    drawThinSection(buildRectangle(26, GROUND_Y, 76, GROUND_Y + 8), 'asphalt'),
    drawGround([76, GROUND_Y], [124, GROUND_Y], [164, GROUND_Y + 24]),
    drawHeight('h', buildRectangle(POST_X - 6, top, POST_X, GROUND_Y), 52),
  ];
}

export function drawOverheadSign() {
  const board = buildRectangle(40, 10, 116, 56);
  return [
    drawOutline(board),
    drawArrow([78, 50], [78, 17]),
    drawArrow([78, 37], [50, 37]),
    drawArrow([78, 37], [106, 37]),
    [22, 44].map(y => drawHeavyLine([116, y], [150, y])),
    drawOutline(buildRectangle(150, 12, 158, 120)),
    drawThinSection(buildRectangle(138, 120, 170, 140), 'concrete'),
    drawThinSection(buildRectangle(22, 120, 138, 128), 'asphalt'),
    drawLength('H', [64, 120], [64, 56], 0),
  ];
}

function drawAnchorBolts(top) {
  return drawBothSides(
    drawLine(
      [POST_X - 8, top - 4],
      [POST_X - 8, top + 26],
      [POST_X - 3, top + 26],
    ),
    POST_X,
  );
}

export function drawSignFoundation() {
  const block = buildRectangle(44, 62, 128, 120);
  const depth = [36, -24];
  const pole = buildRectangle(97, 10, 111, 50);
  const basePlate = [
    [80, 56],
    [112, 56],
    [128, 44],
    [96, 44],
  ];
  const bolts = [
    [89, 53],
    [119, 47],
  ];
  return [
    drawSection(block, 'concrete'),
    maskMarks([drawExtrusion(block, depth), drawOutline(basePlate)], pole),
    drawThinOutline(pole),
    bolts.map(bolt => drawDot(bolt, 1.6)),
    drawWidth('w1', block, 129),
    drawExtrusionLength('w2', block[2], depth),
    drawHeight('h', block, 32),
  ];
}

export function drawLightingFoundation() {
  const block = buildRectangle(POST_X - 18, 76, POST_X + 18, 124);
  const lamp = [52, 10];
  return [
    drawHeavyLine(
      [POST_X, 74],
      ...buildCurve([POST_X, 34], [POST_X, 10], [62, 9]),
    ),
    drawOutline(buildEllipse(lamp, 11, 4)),
    [60, 90, 120].map(angle =>
      drawThinLine(
        getPolarPoint(lamp, 9, angle),
        getPolarPoint(lamp, 20, angle),
      ),
    ),
    drawSection(block, 'concrete'),
    drawAnchorBolts(76),
    drawAdjacentGround(block, 78, 42),
    drawWidth('w', block, 132),
    drawHeight('h', block, POST_X + 32),
  ];
}
