import {
  CENTER_X,
  getAngle,
  getPolarPoint,
  interpolatePoint,
  mirrorPoints,
  offsetPolyline,
  spreadValues,
  translatePoints,
} from './geometry.js';

const CURVE_POINT_COUNT = 17;
const POINTS_PER_WAVE = 8;

export function buildRectangle(left, top, right, bottom) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Returns [topLeft, topRight, bottomRight, bottomLeft], as buildRectangle does. */
export function buildTrapezoid({
  centerX = CENTER_X,
  top,
  bottom,
  topWidth,
  bottomWidth,
}) {
  return [
    [centerX - topWidth / 2, top],
    [centerX + topWidth / 2, top],
    [centerX + bottomWidth / 2, bottom],
    [centerX - bottomWidth / 2, bottom],
  ];
}

export function buildChamferedRectangle(left, top, right, bottom, chamfer) {
  return [
    [left + chamfer, top],
    [right - chamfer, top],
    [right, top + chamfer],
    [right, bottom - chamfer],
    [right - chamfer, bottom],
    [left + chamfer, bottom],
    [left, bottom - chamfer],
    [left, top + chamfer],
  ];
}

/** The upper half of a circle runs from startAngle 180 to endAngle 360. */
export function buildArc(center, radius, startAngle, endAngle) {
  // This density keeps each chord within 0.07 units of the true arc.
  const segmentsPerTurn = 8.5 * Math.sqrt(radius);
  const turnRatio = Math.abs(endAngle - startAngle) / 360;
  const segmentCount = 4 * Math.ceil((segmentsPerTurn * turnRatio) / 4);
  return spreadValues(startAngle, endAngle, segmentCount + 1).map(angle =>
    getPolarPoint(center, radius, angle),
  );
}

export function buildCircle(center, radius) {
  return buildArc(center, radius, 0, 360).slice(0, -1);
}

export function buildEllipse([centerX, centerY], radiusX, radiusY) {
  const radius = Math.max(radiusX, radiusY);
  return buildCircle([0, 0], radius).map(([x, y]) => [
    centerX + (x * radiusX) / radius,
    centerY + (y * radiusY) / radius,
  ]);
}

/** Returns a quadratic Bézier curve as a polyline. */
export function buildCurve(start, control, end) {
  return spreadValues(0, 1, CURVE_POINT_COUNT).map(ratio =>
    interpolatePoint(
      interpolatePoint(start, control, ratio),
      interpolatePoint(control, end, ratio),
      ratio,
    ),
  );
}

export function buildWave(start, end, {amplitude, waveCount}) {
  const normalAngle = getAngle(start, end) - 90;
  return spreadValues(0, 1, waveCount * POINTS_PER_WAVE + 1).map(ratio => {
    const displacement = amplitude * Math.sin(2 * Math.PI * waveCount * ratio);
    return getPolarPoint(
      interpolatePoint(start, end, ratio),
      displacement,
      normalAngle,
    );
  });
}

/** Appends the mirror image of halfPoints, in reverse order. */
export function buildSymmetricShape(halfPoints, axisX = CENTER_X) {
  return [...halfPoints, ...mirrorPoints(halfPoints, axisX).reverse()];
}

/** Returns the polygon between polyline and its offset by thickness. */
export function buildBand(polyline, thickness) {
  return [...polyline, ...offsetPolyline(polyline, thickness).reverse()];
}

/** Returns a polygon of the given width that is centred on the axis polyline. */
export function buildMember(axis, width) {
  return buildBand(offsetPolyline(axis, -width / 2), width);
}

/** Returns a horizontal rectangle with semicircular ends. */
export function buildCapsule(left, top, right, bottom) {
  const radius = (bottom - top) / 2;
  return [
    ...buildArc([left + radius, top + radius], radius, 90, 270),
    ...buildArc([right - radius, top + radius], radius, 270, 450),
  ];
}

/** Returns the parallelogram that edge sweeps along the vector depth. */
export function buildSweptFace(edge, depth) {
  return [...edge, ...translatePoints(edge, depth).reverse()];
}
