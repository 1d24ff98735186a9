import {
  CENTER_X,
  buildBand,
  buildRectangle,
  drawDashedLine,
  drawDot,
  drawHatch,
  drawHeavyLine,
  drawOutline,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  spreadValues,
} from '../../drawing/index.js';
import {buildBlockRow} from '../../parts/index.js';

// A course has a thickness and either hatch materials or a drawTexture function.
export const SUBBASE = {thickness: 21, materials: ['gravel']};
export const GRADED_BASE = {thickness: 16, materials: ['crushedStone']};
export const CEMENT_TREATED_BASE = {thickness: 16, materials: ['stabilized']};
export const ASPHALT_TREATED_BASE = {
  thickness: 15,
  materials: ['existing', 'sand'],
};
export const BINDER_COURSE = {thickness: 11, materials: ['binder']};
export const DENSE_SURFACE = {thickness: 11, materials: ['asphalt']};
export const POROUS_SURFACE = {thickness: 12, materials: ['porous']};
export const SAND_COURSE = {thickness: 9, materials: ['sand']};
export const GUSS_ASPHALT = {thickness: 12, materials: ['asphalt', 'binder']};
export const GROUTED_SURFACE = {thickness: 13, drawTexture: drawGroutedVoids};
export const COLOR_COAT = {thickness: 4, drawTexture: drawCoating};
export const PAVING_BLOCKS = {thickness: 11, drawTexture: drawPavingBlocks};
export const CONCRETE_SLAB = {thickness: 24, drawTexture: drawReinforcedSlab};
export const ROLLED_SLAB = {thickness: 20, materials: ['concrete']};

function drawGroutedVoids({left, top, right, bottom}) {
  const voidCount = Math.round((right - left) / 8);
  return spreadValues(left + 4, right - 8, voidCount).map(x => [
    drawDot([x, top + 4]),
    drawDot([x + 4, bottom - 4]),
  ]);
}

function drawCoating(bounds) {
  return drawSolid(buildCourseOutline(bounds));
}

function drawPavingBlocks({left, top, right, bottom}) {
  const count = Math.round((right - left) / 15);
  return buildBlockRow([left, top], [right, top], {
    thickness: bottom - top,
    count,
    gap: 2,
  }).map(drawThinOutline);
}

function drawReinforcedSlab({left, top, right, bottom}) {
  const jointX = (left + right) / 2;
  const dowelY = top + 14;
  const meshY = top + 6;
  return [
    drawHatch(buildRectangle(left, meshY + 2, right, bottom), 'concrete'),
    drawDashedLine([left + 3, meshY], [right - 3, meshY]),
    drawThinLine([jointX, top], [jointX, bottom]),
    drawHeavyLine([jointX - 12, dowelY], [jointX + 12, dowelY]),
  ];
}

/** The outline has a vertex on the centre line, where the camber peaks. */
function buildCourseOutline({left, top, right, bottom}) {
  const xValues =
    left < CENTER_X && right > CENTER_X
      ? [left, CENTER_X, right]
      : [left, right];
  return buildBand(
    xValues.map(x => [x, top]),
    bottom - top,
  );
}

/** Draws a course. Its material is hatched from the left edge to x = textureRight. */
export function drawCourse({course, isMarked, textureRight, ...bounds}) {
  const outline = buildCourseOutline(bounds);
  const textureBounds = {...bounds, right: textureRight ?? bounds.right};
  const textureOutline = buildCourseOutline(textureBounds);
  return [
    isMarked ? drawOutline(outline) : drawThinOutline(outline),
    course.materials?.map(material => drawHatch(textureOutline, material)),
    course.drawTexture?.(textureBounds),
  ];
}

/** Returns {course, top, bottom} for courses, which are listed from the bottom up. */
export function stackCourses(courses, baseY) {
  let top = baseY;
  return courses.map(course => {
    top -= course.thickness;
    return {course, top, bottom: top + course.thickness};
  });
}
