import {
  buildArc,
  buildCircle,
  buildRectangle,
  buildWave,
  drawAngle,
  drawBedrock,
  drawBothSides,
  drawCenterLine,
  drawDashedOutline,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  flattenMarks,
  getPolarPoint,
  rotatePoints,
  spreadValues,
  translateMarks,
} from '../../drawing/index.js';
import {
  buildISection,
  drawAdjacentGround,
  drawBarRing,
  drawEccentricity,
} from '../../parts/index.js';

// Each pile type returns its elevation, its section around the origin and, where
// the diameter is measured, its radius.
const PILE_X = 62;
const PILE_TOP = 26;
const PILE_TIP = 122;
const GROUND_Y = 40;

function buildShaft(radius) {
  return buildRectangle(PILE_X - radius, PILE_TOP, PILE_X + radius, PILE_TIP);
}

export function drawConcretePile() {
  return {
    elevation: [
      drawOutline(buildShaft(11)),
      drawDashedOutline(buildShaft(5)),
      drawHeavyLine([PILE_X - 12, 78], [PILE_X + 12, 78]),
    ],
    section: drawSection(buildCircle([0, 0], 25), 'concrete', {
      holes: [buildCircle([0, 0], 13)],
    }),
  };
}

export function drawSteelPipePile() {
  const spiralWelds = spreadValues(PILE_TOP, PILE_TIP - 14, 6).map(y =>
    drawThinLine([PILE_X - 11, y + 14], [PILE_X + 11, y]),
  );
  return {
    elevation: [drawOutline(buildShaft(11)), spiralWelds],
    section: drawHeavyLine(...buildArc([0, 0], 24, 0, 360)),
  };
}

export function drawHPile() {
  return {
    elevation: [drawOutline(buildShaft(10)), drawThinOutline(buildShaft(6.5))],
    section: drawSolid(
      rotatePoints(
        buildISection({center: [0, 0], width: 42, height: 42, thickness: 4.5}),
        90,
      ),
    ),
  };
}

export function drawSoilCementPile() {
  return {
    elevation: [
      drawThinSection(buildShaft(18), 'sand'),
      drawOutline(
        buildRectangle(PILE_X - 9, PILE_TOP, PILE_X + 9, PILE_TIP - 8),
      ),
    ],
    section: [
      drawThinSection(buildCircle([0, 0], 26), 'sand'),
      drawHeavyLine(...buildArc([0, 0], 15, 0, 360)),
    ],
    radius: 26,
  };
}

export function drawBoredPile() {
  const cage = buildRectangle(
    PILE_X - 10,
    PILE_TOP + 5,
    PILE_X + 10,
    PILE_TIP - 5,
  );
  return {
    elevation: [
      drawOutline(buildShaft(16)),
      drawThinOutline(cage),
      drawRowLines(cage, 11),
    ],
    section: [
      drawOutline(buildCircle([0, 0], 26)),
      drawThinOutline(buildCircle([0, 0], 20)),
      drawBarRing([0, 0], 18, 12),
    ],
    radius: 26,
  };
}

export function drawHandDugPile() {
  const liner = drawLine(
    ...buildWave([PILE_X - 20, GROUND_Y], [PILE_X - 20, PILE_TIP], {
      amplitude: 1.6,
      waveCount: 11,
    }),
  );
  const flanges = spreadValues(22, 337, 8).map(angle =>
    drawLine(
      getPolarPoint([0, 0], 21, angle),
      getPolarPoint([0, 0], 26, angle),
    ),
  );
  return {
    elevation: [
      drawThinSection(buildShaft(18), 'concrete'),
      drawBothSides(liner, PILE_X),
    ],
    section: [drawSection(buildCircle([0, 0], 26), 'concrete'), flanges],
    radius: 26,
  };
}

/** Draws the angle θ between the vertical and the built axis, exaggerated. */
function drawInclination(head) {
  const [verticalAngle, axisAngle] = [-90, -66];
  return [
    drawCenterLine(head, getPolarPoint(head, 20, verticalAngle)),
    drawThinLine(head, getPolarPoint(head, 20, axisAngle)),
    drawAngle('θ', head, 18, verticalAngle, axisAngle),
  ];
}

export function drawPile({drawPileType}) {
  const {elevation, section, radius} = drawPileType();
  const planCenter = [146, 76];
  return [
    elevation,
    drawAdjacentGround(
      flattenMarks(elevation).flatMap(mark => mark.points),
      GROUND_Y,
      22,
    ),
    drawBedrock([PILE_X - 28, PILE_TIP], [PILE_X + 34, PILE_TIP]),
    translateMarks(section, planCenter),
    drawEccentricity(planCenter, 26),
    radius && drawWidth('D', buildCircle(planCenter, radius), 116),
    drawInclination([PILE_X, PILE_TOP]),
    drawLevelMark([PILE_X - 8, PILE_TOP]),
    drawHeight('L', buildRectangle(36, GROUND_Y, PILE_X, PILE_TIP), 22),
  ];
}
