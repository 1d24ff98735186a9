import {clipPolyline, joinSegments} from './clipping.js';
import {
  closePolygon,
  getAngle,
  getDistance,
  getTurnAngle,
  listSegments,
  spreadPoints,
  translatePoints,
  interpolatePoint,
} from './geometry.js';
import {drawThinLine} from './marks.js';

const MIN_CORNER_ANGLE = 28;

/** Returns the part of the receding edge from point that the solid leaves visible. */
function traceRecedingEdge(point, depth, region) {
  const [farPoint] = translatePoints([point], depth);
  const [hiddenPart] = clipPolyline([point, farPoint], region);
  return {end: hiddenPart?.[0] ?? farPoint, isComplete: !hiddenPart};
}

/** Returns the corners of polygon and the points where its silhouette turns. */
function listEdgeVertices(polygon, depth) {
  const depthAngle = getAngle([0, 0], depth);
  return polygon.filter((vertex, index) => {
    const incomingAngle = getAngle(polygon.at(index - 1), vertex);
    const outgoingAngle = getAngle(
      vertex,
      polygon[(index + 1) % polygon.length],
    );
    const isCorner =
      Math.abs(getTurnAngle(incomingAngle, outgoingAngle)) > MIN_CORNER_ANGLE;
    const incomingSide = Math.sign(getTurnAngle(depthAngle, incomingAngle));
    const outgoingSide = Math.sign(getTurnAngle(depthAngle, outgoingAngle));
    return isCorner || incomingSide !== outgoingSide;
  });
}

function listVisibleFarSegments(edge, depth, region) {
  const sampleCount = Math.ceil(getDistance(...edge)) + 1;
  const visibleSteps = listSegments(spreadPoints(...edge, sampleCount)).filter(
    step =>
      traceRecedingEdge(interpolatePoint(...step, 0.5), depth, region)
        .isComplete,
  );
  return joinSegments(visibleSteps).map(run =>
    translatePoints([run[0], run.at(-1)], depth),
  );
}

/**
 * Draws the visible edges behind a section that is extruded by the vector
 * depth. The oblique view lets a sketch show the length of a structure.
 */
export function drawExtrusion(polygon, depth, {holes = []} = {}) {
  const region = [polygon, ...holes];
  const recedingEdges = region
    .flatMap(ring => listEdgeVertices(ring, depth))
    .map(vertex => [vertex, traceRecedingEdge(vertex, depth, region).end])
    .filter(edge => getDistance(...edge) > 1);
  const farSegments = region
    .flatMap(ring => listSegments(closePolygon(ring)))
    .flatMap(edge => listVisibleFarSegments(edge, depth, region));
  return [...recedingEdges, ...joinSegments(farSegments)].map(polyline =>
    drawThinLine(...polyline),
  );
}
