// A point is [x, y] with y growing downwards. Angles are in degrees, clockwise
// from the positive x axis. Polygons and polylines are arrays of points.

export const FRAME_WIDTH = 200;
export const FRAME_HEIGHT = 150;
export const CENTER_X = FRAME_WIDTH / 2;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistance([startX, startY], [endX, endY]) {
  return Math.hypot(endX - startX, endY - startY);
}

export function getAngle([startX, startY], [endX, endY]) {
  return Math.atan2(endY - startY, endX - startX) / RADIANS_PER_DEGREE;
}

export function getPolarPoint([x, y], distance, angle) {
  const radians = angle * RADIANS_PER_DEGREE;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

/** Returns start at ratio 0 and end at ratio 1. */
export function interpolatePoint([startX, startY], [endX, endY], ratio) {
  return [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio];
}

/** Returns the point with the given y on the line through start and end. */
export function getPointAtY(start, end, y) {
  return interpolatePoint(start, end, (y - start[1]) / (end[1] - start[1]));
}

export function getBounds(points) {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function doBoundsOverlap(first, second) {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

/** Returns count evenly spaced numbers that include first and last. */
export function spreadValues(first, last, count) {
  if (count === 1) {
    return [(first + last) / 2];
  }
  const step = (last - first) / (count - 1);
  return Array.from({length: count}, (_, index) => first + step * index);
}

/** Returns count evenly spaced points that include start and end. */
export function spreadPoints(start, end, count) {
  return spreadValues(0, 1, count).map(ratio =>
    interpolatePoint(start, end, ratio),
  );
}

export function listSegments(polyline) {
  return polyline.slice(1).map((end, index) => [polyline[index], end]);
}

export function closePolygon(polygon) {
  return [...polygon, polygon[0]];
}

export function translatePoints(points, [deltaX, deltaY]) {
  return points.map(([x, y]) => [x + deltaX, y + deltaY]);
}

export function mirrorPoints(points, axisX = CENTER_X) {
  return points.map(([x, y]) => [2 * axisX - x, y]);
}

export function rotatePoints(points, angle, pivot = [0, 0]) {
  return points.map(point =>
    getPolarPoint(
      pivot,
      getDistance(pivot, point),
      getAngle(pivot, point) + angle,
    ),
  );
}

export function scalePoints(points, factor, origin = [0, 0]) {
  return points.map(point => interpolatePoint(origin, point, factor));
}

/**
 * Returns a parallel polyline with mitred corners. A positive distance is
 * below a polyline that runs from left to right.
 */
export function offsetPolyline(polyline, distance) {
  const angles = listSegments(polyline).map(segment => getAngle(...segment));
  return polyline.map((point, index) => {
    const incomingAngle = angles[index - 1] ?? angles[index];
    const outgoingAngle = angles[index] ?? incomingAngle;
    const halfTurn = getTurnAngle(incomingAngle, outgoingAngle) / 2;
    const mitreLength = distance / Math.cos(halfTurn * RADIANS_PER_DEGREE);
    return getPolarPoint(point, mitreLength, incomingAngle + halfTurn + 90);
  });
}

/** Returns the signed change of direction, from -180 to 180. */
export function getTurnAngle(incomingAngle, outgoingAngle) {
  return ((outgoingAngle - incomingAngle + 540) % 360) - 180;
}
