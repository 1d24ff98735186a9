import {
  getAngle,
  getBounds,
  getDistance,
  getPolarPoint,
  interpolatePoint,
  offsetPolyline,
} from './geometry.js';
import {getLabelSize} from './labelMetrics.js';
import {drawArrowhead} from './lines.js';
import {
  drawDot,
  drawLabel,
  drawTextureMask,
  drawThinLine,
  drawThinOutline,
} from './marks.js';
import {buildArc, buildMember} from './shapes.js';

const TICK_HALF_LENGTH = 2.5;
const MAX_ARROWHEAD_LENGTH = 6.5;
const EXTENSION_GAP = 2.5;
const LABEL_GAP = 4.3;
const TEXTURE_MASK_WIDTH = 8;
const LEVEL_MARK_SIZE = 9;
const COORDINATE_TOLERANCE = 0.01;
const SIDE_ANGLES = {right: 0, below: 90, left: 180, above: 270};

/** Draws text next to point, in the direction of angle. */
function drawAdjacentLabel(text, point, angle) {
  const {width, height} = getLabelSize(text);
  const [directionX, directionY] = getPolarPoint([0, 0], 1, angle);
  const halfExtent =
    (Math.abs(directionX) * width + Math.abs(directionY) * height) / 2;
  return drawLabel(text, getPolarPoint(point, LABEL_GAP + halfExtent, angle));
}

function drawExtensionLine(feature, end) {
  const isNeeded = getDistance(feature, end) > EXTENSION_GAP + TICK_HALF_LENGTH;
  return (
    isNeeded &&
    drawThinLine(
      getPolarPoint(feature, EXTENSION_GAP, getAngle(feature, end)),
      end,
    )
  );
}

function drawDimensionLine(features, ends) {
  const normalAngle = getAngle(...ends) + 90;
  return [
    drawThinLine(...ends),
    ends.map((end, index) => [
      drawThinLine(
        getPolarPoint(end, TICK_HALF_LENGTH, normalAngle),
        getPolarPoint(end, -TICK_HALF_LENGTH, normalAngle),
      ),
      drawExtensionLine(features[index], end),
    ]),
  ];
}

/** End ticks would merge with the outline, so an inner dimension has arrowheads. */
function drawInnerDimensionLine(start, end) {
  const headLength = Math.min(
    MAX_ARROWHEAD_LENGTH,
    getDistance(start, end) / 3,
  );
  return [
    drawThinLine(start, end),
    drawArrowhead(start, end, headLength),
    drawArrowhead(end, start, headLength),
    drawTextureMask(buildMember([start, end], TEXTURE_MASK_WIDTH)),
  ];
}

/** Returns the nearest of the points that share coordinate axisIndex with end. */
function findFeature(points, end, axisIndex) {
  return points
    .filter(
      point =>
        Math.abs(point[axisIndex] - end[axisIndex]) < COORDINATE_TOLERANCE,
    )
    .sort(
      (first, second) => getDistance(first, end) - getDistance(second, end),
    )[0];
}

/** Draws a dimension between ends, which differ in coordinate axisIndex. */
function drawAxisDimension(
  symbol,
  points,
  {ends, axisIndex, side, labelRatio},
) {
  const features = ends.map(end => findFeature(points, end, axisIndex));
  return [
    drawDimensionLine(features, ends),
    drawAdjacentLabel(
      symbol,
      interpolatePoint(...ends, labelRatio),
      SIDE_ANGLES[side],
    ),
  ];
}

/**
 * Dimensions the horizontal extent of points with a line at y. The symbol is
 * on the side away from points, unless side is 'above', 'below', 'left' or
 * 'right'. labelRatio moves it along the line.
 */
export function drawWidth(symbol, points, y, {side, labelRatio = 0.5} = {}) {
  const {left, right, bottom} = getBounds(points);
  return drawAxisDimension(symbol, points, {
    ends: [left, right].map(x => [x, y]),
    axisIndex: 0,
    side: side ?? (y > bottom ? 'below' : 'above'),
    labelRatio: {left: 0, right: 1}[side] ?? labelRatio,
  });
}

/** Dimensions the vertical extent of points with a line at x. See drawWidth. */
export function drawHeight(symbol, points, x, {side, labelRatio = 0.5} = {}) {
  const {left, top, bottom} = getBounds(points);
  return drawAxisDimension(symbol, points, {
    ends: [top, bottom].map(y => [x, y]),
    axisIndex: 1,
    side: side ?? (x < left ? 'left' : 'right'),
    labelRatio: {above: 0, below: 1}[side] ?? labelRatio,
  });
}

/**
 * Dimensions the distance from start to end with a parallel line. A positive
 * offset is above a left-to-right pair. side 'start' or 'end' puts the symbol
 * beyond that end, which suits the thickness of a layer.
 */
export function drawLength(
  symbol,
  start,
  end,
  offset,
  {side, labelRatio = 0.5} = {},
) {
  const ends = offsetPolyline([start, end], -offset);
  const normalTurn = offset < 0 ? 90 : -90;
  const labelTurn = {start: 180, end: 0}[side] ?? normalTurn;
  const ratio = {start: 0, end: 1}[side] ?? labelRatio;
  return [
    offset === 0
      ? drawInnerDimensionLine(start, end)
      : drawDimensionLine([start, end], ends),
    drawAdjacentLabel(
      symbol,
      interpolatePoint(...ends, ratio),
      getAngle(start, end) + labelTurn,
    ),
  ];
}

export function drawAngle(symbol, vertex, radius, startAngle, endAngle) {
  const middleAngle = (startAngle + endAngle) / 2;
  return [
    drawThinLine(...buildArc(vertex, radius, startAngle, endAngle)),
    drawAdjacentLabel(
      symbol,
      getPolarPoint(vertex, radius, middleAngle),
      middleAngle,
    ),
  ];
}

/** Labels a part that is too thin for a dimension line. */
export function drawLeader(symbol, target, end) {
  return [
    drawDot(target, 1.4),
    drawThinLine(target, end),
    drawAdjacentLabel(symbol, end, getAngle(target, end)),
  ];
}

/** Draws the ▽ of a measured elevation, with its tip on point. */
export function drawLevelMark(point) {
  const triangle = [
    point,
    getPolarPoint(point, LEVEL_MARK_SIZE, -120),
    getPolarPoint(point, LEVEL_MARK_SIZE, -60),
  ];
  return [drawThinOutline(triangle), drawTextureMask(triangle)];
}
