import {
  CENTER_X,
  buildRectangle,
  buildTrapezoid,
  drawArrow,
  drawCenterLine,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawThinLine,
  drawThinOutline,
  drawWidth,
  getBounds,
  spreadValues,
  transformMarks,
} from '../../drawing/index.js';
import {drawRoller} from '../../parts/index.js';
import {drawCourse, stackCourses} from './courses.js';

const SUBGRADE_Y = 120;
const HALF_WIDTH = 76;
const COURSE_SETBACK = 3;
const CUTAWAY_X = 84;
const CUTAWAY_SETBACK = 6;
const CAMBER = 0.05;

function applyCamber(marks) {
  return transformMarks(marks, points =>
    points.map(([x, y]) => [x, y + Math.abs(x - CENTER_X) * CAMBER]),
  );
}

function drawSubgrade() {
  return drawGround(
    [18, SUBGRADE_Y],
    [CENTER_X, SUBGRADE_Y],
    [180, SUBGRADE_Y],
  );
}

export function drawSteelDeck() {
  const plateY = SUBGRADE_Y + 2;
  const ribs = spreadValues(44, 156, 4).map(centerX =>
    buildTrapezoid({
      centerX,
      top: plateY,
      bottom: plateY + 19,
      topWidth: 22,
      bottomWidth: 13,
    }),
  );
  return [
    drawHeavyLine([20, plateY], [CENTER_X, plateY], [179, plateY]),
    ribs.map(drawThinOutline),
  ];
}

/** Rain enters the surface and leaves sideways through an edge drain. */
export function drawEdgeDrainage(surfaceY) {
  const drainY = surfaceY + 7;
  return [
    drawRainfall(surfaceY),
    drawArrow([31, drainY], [19, drainY]),
    drawThinLine(
      [11, surfaceY],
      [11, surfaceY + 24],
      [21, surfaceY + 24],
      [21, surfaceY + 12],
    ),
  ];
}

function drawRainfall(surfaceY) {
  return [42, 54, 66].map(x =>
    drawArrow([x, surfaceY - 15], [x, surfaceY - 2]),
  );
}

/** Rain passes through every course into the subgrade. */
export function drawInfiltration(surfaceY) {
  return [drawRainfall(surfaceY), drawRainfall(SUBGRADE_Y + 23)];
}

export function drawSurfaceRoller(surfaceY) {
  return drawRoller([54, surfaceY]);
}

/**
 * Draws a road section. The left side shows every course, which identifies the
 * pavement. On the right side markedCourse is exposed and the only one hatched.
 */
export function drawCarriageway({
  courses,
  markedCourse,
  hasLevelMark,
  drawSupport = drawSubgrade,
  drawSurfaceFeature,
}) {
  const markedIndex = courses.indexOf(markedCourse);
  const layers = stackCourses(courses, SUBGRADE_Y).map((layer, index) => {
    const halfWidth = HALF_WIDTH - index * COURSE_SETBACK;
    const cutawayX = CUTAWAY_X - (index - markedIndex - 1) * CUTAWAY_SETBACK;
    return {
      ...layer,
      left: CENTER_X - halfWidth,
      right: index > markedIndex ? cutawayX : CENTER_X + halfWidth,
      textureRight: index < markedIndex ? CUTAWAY_X : undefined,
      isMarked: index === markedIndex,
    };
  });
  const section = applyCamber([
    layers.map(drawCourse),
    drawSupport(),
    drawSurfaceFeature?.(layers.at(-1).top),
  ]);
  const {left, top, right, bottom} = layers[markedIndex];
  const edgeDrop = (right - CENTER_X) * CAMBER;
  const edges = buildRectangle(left, top + edgeDrop, right, bottom + edgeDrop);
  const sectionTop = getBounds(section.flatMap(mark => mark.points)).top;
  return [
    section,
    drawCenterLine([CENTER_X, SUBGRADE_Y], [CENTER_X, SUBGRADE_Y + 13]),
    hasLevelMark && drawLevelMark([CENTER_X, top]),
    drawWidth('w', edges, sectionTop - 8),
    drawHeight('t', edges, CENTER_X + HALF_WIDTH + 9),
  ];
}
