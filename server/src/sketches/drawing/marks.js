// A mark is {kind: 'stroke' | 'fill' | 'label' | 'mask', points, ...}. Every draw
// function returns a mark or a nested array of marks. Falsy entries are
// ignored, so an optional part is written `hasCover && drawCover()`.
import {createClipper} from './clipping.js';
import {
  closePolygon,
  mirrorPoints,
  rotatePoints,
  translatePoints,
} from './geometry.js';
import {buildCircle} from './shapes.js';

const STROKE_WIDTHS = {texture: 0.65, thin: 1, outline: 2.1, heavy: 3.2};

export function flattenMarks(marks) {
  return [marks].flat(Infinity).filter(Boolean);
}

export function drawLine(...points) {
  return {kind: 'stroke', points, strokeWidth: STROKE_WIDTHS.outline};
}

export function drawThinLine(...points) {
  return {kind: 'stroke', points, strokeWidth: STROKE_WIDTHS.thin};
}

/** Draws a steel plate, a bar or a membrane seen edge-on. */
export function drawHeavyLine(...points) {
  return {kind: 'stroke', points, strokeWidth: STROKE_WIDTHS.heavy};
}

/** Draws a hatch stroke, which composeDrawing erases around labels. */
export function drawTextureLine(...points) {
  return {
    kind: 'stroke',
    points,
    strokeWidth: STROKE_WIDTHS.texture,
    isTexture: true,
  };
}

/** Keeps hatching out of polygon. The mask itself is invisible. */
export function drawTextureMask(polygon) {
  return {kind: 'mask', points: polygon};
}

export function drawOutline(polygon) {
  return drawLine(...closePolygon(polygon));
}

export function drawThinOutline(polygon) {
  return drawThinLine(...closePolygon(polygon));
}

export function drawSolid(polygon) {
  return {kind: 'fill', points: polygon, strokeWidth: 0};
}

export function drawDot(center, radius = 2) {
  return drawSolid(buildCircle(center, radius));
}

/** Draws text centred on position. */
export function drawLabel(text, position) {
  return {kind: 'label', points: [position], text};
}

export function transformMarks(marks, transformPoints) {
  return flattenMarks(marks).map(mark => ({
    ...mark,
    points: transformPoints(mark.points),
  }));
}

export function translateMarks(marks, offset) {
  return transformMarks(marks, points => translatePoints(points, offset));
}

export function rotateMarks(marks, angle, pivot) {
  return transformMarks(marks, points => rotatePoints(points, angle, pivot));
}

/** Returns marks together with their mirror image. */
export function drawBothSides(marks, axisX) {
  return [marks, transformMarks(marks, points => mirrorPoints(points, axisX))];
}

function clipStrokes(marks, polygon, keepInside) {
  const clipPoints = createClipper([polygon], {keepInside});
  return flattenMarks(marks).flatMap(mark => {
    if (mark.kind !== 'stroke') {
      return [mark];
    }
    return clipPoints(mark.points).map(points => ({
      ...mark,
      points,
    }));
  });
}

/** Keeps the parts of strokes inside polygon. Fills and labels are unchanged. */
export function clipMarks(marks, polygon) {
  return clipStrokes(marks, polygon, true);
}

/** Removes the parts of strokes that any of polygons covers. */
export function maskMarks(marks, ...polygons) {
  return polygons.reduce(
    (visibleMarks, polygon) => clipStrokes(visibleMarks, polygon, false),
    flattenMarks(marks),
  );
}
