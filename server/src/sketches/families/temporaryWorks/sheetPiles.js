import {
  buildCircle,
  buildRectangle,
  buildWave,
  drawBothSides,
  drawCenterLine,
  drawDot,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadValues,
  translateMarks,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildISection,
  drawAdjacentGround,
  drawGroundAnchor,
} from '../../parts/index.js';

// A plan function draws a wall along y = 0, from x = 0 to PLAN_LENGTH.
const PLAN_LENGTH = 96;

function repeatAlongWall(marks, count) {
  return Array.from({length: count}, (_, index) =>
    translateMarks(marks, [(index * PLAN_LENGTH) / count, 0]),
  );
}

export function drawUPilePlan() {
  return repeatAlongWall(
    [
      drawLine([0, 0], [4, -13], [20, -13], [28, 13], [44, 13], [48, 0]),
      drawDot([24, 0], 2.8),
      drawDot([48, 0], 2.8),
    ],
    2,
  );
}

export function drawLightPilePlan() {
  return repeatAlongWall(
    drawLine([0, 3], [4, 3], [6, -3], [14, -3], [16, 3]),
    6,
  );
}

export function drawHatPilePlan() {
  return repeatAlongWall(
    [
      drawLine([0, 9], [8, 9], [15, -9], [33, -9], [40, 9], [48, 9]),
      drawDot([0, 9], 2.8),
      drawDot([48, 9], 2.8),
    ],
    2,
  );
}

export function drawConcretePilePlan() {
  const groove = [
    [0, -10],
    [0, -4],
    [5, 0],
    [0, 4],
    [0, 10],
  ];
  return repeatAlongWall(
    drawSection(
      [...groove, ...translatePoints(groove, [32, 0]).reverse()],
      'concrete',
    ),
    3,
  );
}

export function drawFlexiblePilePlan() {
  const steelHalf = [
    drawLine([0, 0], [4, 13], [22, 13], [26, 0], [34, 0]),
    drawHeavyLine([34, -8], [34, 8]),
  ];
  return [
    drawBothSides(steelHalf, PLAN_LENGTH / 2),
    drawHeavyLine(
      ...buildWave([34, 0], [62, 0], {amplitude: 8, waveCount: 2.5}),
    ),
  ];
}

export function drawSheetPile({drawPlan, material = 'steel'}) {
  const pile = buildRectangle(42, 22, 49, 134);
  const planOrigin = [82, 84];
  const designY = 58;
  return [
    drawSection(pile, material),
    drawGround([12, 66], [42, 66]),
    drawGround([49, 32], [80, 32]),
    drawLevelMark([45.5, 22]),
    drawHeight('L', buildRectangle(42, 66, 49, 134), 28),
    translateMarks(drawPlan(), planOrigin),
    drawCenterLine([78, designY], [184, designY]),
    drawHeight('ℓ', buildRectangle(82, designY, 180, planOrigin[1]), 190),
  ];
}

/** Draws a shoring wall from the excavation, below its plan. */
export function drawShoringWall({hasLagging}) {
  const [top, floorY, tip] = [52, 102, 138];
  const soldierPiles = [0, 48, 96].map(x => [
    drawOutline(buildRectangle(x - 5, top, x + 5, tip)),
    drawSolid(
      buildISection({center: [x, 22], width: 16, height: 20, thickness: 3}),
    ),
  ]);
  const lagging = [5, 53].map(x => [
    buildBlockRow([x, floorY], [x, top + 4], {thickness: 38, count: 6}).map(
      drawThinOutline,
    ),
    drawThinOutline(buildRectangle(x - 2, 23, x + 40, 28)),
  ]);
  const sheets = buildBlockRow([0, top], [PLAN_LENGTH, top], {
    thickness: tip - top,
    count: 4,
  });
  const wale = buildRectangle(-8, 66, PLAN_LENGTH + 8, 75);
  const sheetWall = [
    maskMarks(sheets.map(drawOutline), wale),
    drawThinSection(wale, 'steel'),
    translateMarks(drawUPilePlan(), [0, 22]),
  ];
  return [
    hasLagging ? [soldierPiles, lagging] : sheetWall,
    drawGround([-28, floorY], [PLAN_LENGTH + 30, floorY]),
    drawLevelMark([PLAN_LENGTH, top]),
    drawHeight(
      'L',
      buildRectangle(0, floorY, PLAN_LENGTH + 4, tip),
      PLAN_LENGTH + 20,
    ),
  ];
}

export function drawTieback() {
  const head = [52, 46];
  const tip = getPolarPoint(head, 136, 26);
  const anchorSeat = [
    [48, 34],
    [42, 34],
    [35, 50],
    [48, 54],
  ];
  return [
    drawSection(buildRectangle(48, 14, 54, 138), 'steel'),
    drawGround([54, 22], [180, 22]),
    drawGround([12, 108], [48, 108]),
    drawOutline(anchorSeat),
    drawGroundAnchor(head, tip),
    drawLength('ℓ', head, tip, 15),
    drawHeight('d', buildRectangle(44, 28, 48, 40), 24),
  ];
}

export function drawDiaphragmWall({isColumnType}) {
  const [left, right, top, bottom] = [40, 160, 64, 122];
  const columnPositions = spreadValues(left + 12, right - 12, 6);
  const columnPlan = columnPositions.map((x, index) => [
    drawOutline(buildCircle([x, 30], 12)),
    index % 2 === 0 &&
      drawSolid(
        buildISection({center: [x, 30], width: 9, height: 13, thickness: 2}),
      ),
  ]);
  const panelPlan = buildBlockRow([left, 20], [right, 20], {
    thickness: 20,
    count: 3,
  }).map(panel => drawSection(panel, 'concrete'));
  const elements = buildBlockRow([left, top], [right, top], {
    thickness: bottom - top,
    count: isColumnType ? 6 : 3,
  });
  return [
    isColumnType
      ? columnPlan
      : [
          panelPlan,
          drawThinSection(buildRectangle(85, top + 4, 115, bottom - 4), 'mesh'),
        ],
    elements.map(drawOutline),
    drawAdjacentGround(elements.flat(), top, 12),
    drawCenterLine([left - 8, 13], [right + 10, 13]),
    drawHeight('d', buildRectangle(left, 13, right, 30), right + 14),
    drawLevelMark([left + 30, top]),
    drawHeight('ℓ', elements.flat(), 22),
    drawWidth('L', elements.flat(), bottom + 9),
  ];
}
