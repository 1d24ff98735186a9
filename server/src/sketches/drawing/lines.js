import {joinSegments} from './clipping.js';
import {
  closePolygon,
  getAngle,
  getDistance,
  getPolarPoint,
  interpolatePoint,
  listSegments,
  spreadPoints,
} from './geometry.js';
import {drawSolid, drawTextureLine, drawThinLine} from './marks.js';

const DASH_PATTERN = [4, 3];
const CENTER_LINE_PATTERN = [9, 2.5, 1.5, 2.5];
const GROUND_TICK_SPACING = 6.5;
const GROUND_TICK_LENGTH = 6;
const ROCK_TICK_SPACING = 11;
const ARROWHEAD_LENGTH = 6;

/** pattern alternates the lengths of dashes and gaps. */
function drawDashPattern(polyline, pattern) {
  const dashes = [];
  let patternIndex = 0;
  let remainingLength = pattern[0];
  for (const [start, end] of listSegments(polyline)) {
    const length = getDistance(start, end);
    let position = 0;
    while (position < length) {
      const nextPosition = Math.min(position + remainingLength, length);
      if (patternIndex % 2 === 0) {
        dashes.push([
          interpolatePoint(start, end, position / length),
          interpolatePoint(start, end, nextPosition / length),
        ]);
      }
      remainingLength -= nextPosition - position;
      if (nextPosition < length) {
        patternIndex = (patternIndex + 1) % pattern.length;
        remainingLength = pattern[patternIndex];
      }
      position = nextPosition;
    }
  }
  return joinSegments(dashes).map(dash => drawThinLine(...dash));
}

/** Draws a hidden edge, an original ground line or work that follows later. */
export function drawDashedLine(...points) {
  return drawDashPattern(points, DASH_PATTERN);
}

export function drawDashedOutline(polygon) {
  return drawDashedLine(...closePolygon(polygon));
}

export function drawCenterLine(...points) {
  return drawDashPattern(points, CENTER_LINE_PATTERN);
}

/** Returns {point, angle} at about every spacing units along polyline. */
function samplePolyline(polyline, spacing) {
  const samples = [];
  let position = spacing / 2;
  for (const [start, end] of listSegments(polyline)) {
    const length = getDistance(start, end);
    for (; position < length; position += spacing) {
      samples.push({
        point: interpolatePoint(start, end, position / length),
        angle: getAngle(start, end),
      });
    }
    position -= length;
  }
  return samples;
}

/** Draws a soil surface. With points from left to right the soil is below. */
export function drawGround(...points) {
  const ticks = samplePolyline(points, GROUND_TICK_SPACING).map(
    ({point, angle}) =>
      drawTextureLine(
        point,
        getPolarPoint(point, GROUND_TICK_LENGTH, angle + 125),
      ),
  );
  return [drawThinLine(...points), ticks];
}

/** Draws a rock surface. With points from left to right the rock is below. */
export function drawBedrock(...points) {
  const chevrons = samplePolyline(points, ROCK_TICK_SPACING).map(
    ({point, angle}) =>
      drawTextureLine(
        getPolarPoint(point, 4, angle + 145),
        getPolarPoint(point, 7, angle + 90),
        getPolarPoint(point, 4, angle + 35),
      ),
  );
  return [drawThinLine(...points), chevrons];
}

/** Draws a water surface. It has no triangle, which would read as a level mark. */
export function drawWater(left, right, y) {
  const centerX = (left + right) / 2;
  const ripples = [8, 5, 2].map((halfWidth, index) => {
    const rippleY = y + 3 * (index + 1);
    return drawThinLine(
      [centerX - halfWidth, rippleY],
      [centerX + halfWidth, rippleY],
    );
  });
  return [drawThinLine([left, y], [right, y]), ripples];
}

/** Draws upright tufts of grass along polyline. */
export function drawGrass(polyline, spacing = 10) {
  return samplePolyline(polyline, spacing).map(({point}) =>
    [-120, -90, -60].map(angle =>
      drawTextureLine(point, getPolarPoint(point, 5.5, angle)),
    ),
  );
}

export function drawArrowhead(tail, tip, length) {
  const angle = getAngle(tip, tail);
  return drawSolid([
    tip,
    getPolarPoint(tip, length, angle - 22),
    getPolarPoint(tip, length, angle + 22),
  ]);
}

export function drawArrow(tail, tip) {
  return [drawThinLine(tail, tip), drawArrowhead(tail, tip, ARROWHEAD_LENGTH)];
}

/** Draws the zigzag line at which a member continues outside the view. */
export function drawBreakLine(start, end) {
  const middle = interpolatePoint(start, end, 0.5);
  const angle = getAngle(start, end);
  const zigzag = [180, 250, 70, 0].map(turn =>
    getPolarPoint(middle, 3.5, angle + turn),
  );
  return drawThinLine(start, ...zigzag, end);
}

/** Draws count thin lines that connect two edges, including their ends. */
export function drawRungs(firstEdge, secondEdge, count) {
  const ends = spreadPoints(...secondEdge, count);
  return spreadPoints(...firstEdge, count).map((start, index) =>
    drawThinLine(start, ends[index]),
  );
}

/** Draws count thin lines across a quadrilateral, from its top edge to its bottom edge. */
export function drawRowLines(
  [topLeft, topRight, bottomRight, bottomLeft],
  count,
) {
  return drawRungs([topLeft, bottomLeft], [topRight, bottomRight], count);
}

/** Draws count thin lines across a quadrilateral, from its left edge to its right edge. */
export function drawColumnLines(
  [topLeft, topRight, bottomRight, bottomLeft],
  count,
) {
  return drawRungs([topLeft, topRight], [bottomLeft, bottomRight], count);
}
