import {
  CENTER_X,
  buildArc,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  buildWave,
  drawArrow,
  drawDashedLine,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  translateMarks,
} from '../../drawing/index.js';
import {drawExtrusionLength, drawJointedExtrusion} from '../../parts/index.js';
import {
  BINDER_COURSE,
  DENSE_SURFACE,
  GRADED_BASE,
  POROUS_SURFACE,
  SUBBASE,
  drawCourse,
  stackCourses,
} from './courses.js';

const SUBGRADE_Y = 104;
const PAVING_LEFT = 70;
const PAVING_RIGHT = 164;
const CUTAWAY_X = 104;

function drawAdjacentCarriageway(right, surfaceY) {
  const courses = [SUBBASE, GRADED_BASE, DENSE_SURFACE];
  const totalThickness = courses.reduce(
    (sum, course) => sum + course.thickness,
    0,
  );
  return stackCourses(courses, surfaceY + totalThickness).map(layer =>
    drawCourse({...layer, left: 8, right}),
  );
}

export function drawSidewalkContext(surfaceY) {
  const curb = [
    [58, surfaceY],
    [PAVING_LEFT, surfaceY],
    [PAVING_LEFT, 116],
    [54, 116],
    [54, surfaceY + 14],
  ];
  const pedestrian = [
    drawThinOutline(buildCircle([0, -29], 3.5)),
    drawThinLine([0, -25], [0, -12]),
    drawThinLine([-6, 0], [0, -12], [6, 0]),
    drawThinLine([-7, -14], [0, -23], [7, -15]),
  ];
  return [
    drawAdjacentCarriageway(54, surfaceY + 14),
    drawThinSection(curb, 'concrete'),
    translateMarks(pedestrian, [88, surfaceY]),
  ];
}

export function drawShoulderContext(surfaceY) {
  const postX = PAVING_RIGHT + 4;
  return [
    drawAdjacentCarriageway(PAVING_LEFT, surfaceY),
    drawSolid(buildRectangle(50, surfaceY - 3, 64, surfaceY)),
    drawThinOutline(
      buildRectangle(postX, surfaceY - 34, postX + 4, SUBGRADE_Y + 14),
    ),
    drawLine(
      ...buildWave([postX - 2, surfaceY - 35], [postX - 2, surfaceY - 21], {
        amplitude: 1.8,
        waveCount: 2,
      }),
    ),
    drawGround([postX + 4, SUBGRADE_Y + 4], [194, SUBGRADE_Y + 22]),
  ];
}

/** Draws the base and surface of paving beside a carriageway. */
export function drawRoadsidePaving({markedCourse, drawContext}) {
  const [base, surface] = stackCourses([SUBBASE, DENSE_SURFACE], SUBGRADE_Y);
  const isBaseMarked = markedCourse === SUBBASE;
  const {top, bottom} = isBaseMarked ? base : surface;
  const measured = buildRectangle(PAVING_LEFT, top, PAVING_RIGHT, bottom);
  return [
    drawContext(surface.top),
    drawCourse({
      ...base,
      left: PAVING_LEFT,
      right: PAVING_RIGHT,
      textureRight: isBaseMarked ? PAVING_RIGHT : CUTAWAY_X,
      isMarked: isBaseMarked,
    }),
    drawCourse({
      ...surface,
      left: PAVING_LEFT,
      right: isBaseMarked ? CUTAWAY_X : PAVING_RIGHT,
      isMarked: !isBaseMarked,
    }),
    drawGround([PAVING_LEFT, SUBGRADE_Y], [PAVING_RIGHT, SUBGRADE_Y]),
    isBaseMarked && drawLevelMark([130, top]),
    drawWidth('w', measured, SUBGRADE_Y + 26),
    drawHeight('t', measured, 181),
  ];
}

/** Draws the bell mouth of a side road in plan, above its section. */
export function drawJunctionPaving({markedCourse}) {
  const mainRoadEdgeY = 24;
  const apron = buildSymmetricShape([
    ...buildArc([34, mainRoadEdgeY + 30], 30, 270, 360),
    [64, 70],
  ]);
  const isBaseMarked = markedCourse === SUBBASE;
  const layers = stackCourses(
    isBaseMarked ? [SUBBASE] : [SUBBASE, DENSE_SURFACE],
    134,
  );
  const {top, bottom} = layers.at(-1);
  const measured = buildRectangle(64, top, 136, bottom);
  return [
    [2, mainRoadEdgeY].map(y => drawThinLine([14, y], [186, y])),
    drawDashedLine([14, 13], [186, 13]),
    drawSection(apron, isBaseMarked ? 'gravel' : 'existing'),
    layers.map(layer =>
      drawCourse({
        ...layer,
        left: 64,
        right: 136,
        isMarked: layer.course === markedCourse,
      }),
    ),
    drawGround([52, 134], [140, 134]),
    isBaseMarked && drawLevelMark([CENTER_X, top]),
    drawWidth('w', measured, 93),
    drawHeight('t', measured, 148),
  ];
}

export function drawShoulderDrain() {
  const layers = stackCourses([SUBBASE, BINDER_COURSE, POROUS_SURFACE], 118);
  const drain = buildRectangle(92, 74, 134, 122);
  const bore = buildCircle([113, 101], 13);
  const depth = [48, -40];
  return [
    layers.map(layer => drawCourse({...layer, left: 10, right: 92})),
    drawSection(drain, 'concrete', {holes: [bore]}),
    drawJointedExtrusion(drain, depth, 3),
    drawLine([92, 84], [103, 93]),
    drawThinLine([10, 74], [58, 34], [140, 34]),
    [0, 1].map(index =>
      drawArrow(
        [54 + index * 20, 63 - index * 17],
        [94 + index * 20, 63 - index * 17],
      ),
    ),
    drawLevelMark([113, 114]),
    drawExtrusionLength('L', drain[2], depth),
  ];
}
