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
function traceRecedingEdge(point, depth, polygon) {
  const [farPoint] = translatePoints([point], depth);
  const [hiddenPart] = clipPolyline([point, farPoint], [polygon]);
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

function listVisibleFarSegments(edge, depth, polygon) {
  const sampleCount = Math.ceil(getDistance(...edge)) + 1;
  const visibleSteps = listSegments(spreadPoints(...edge, sampleCount)).filter(
    step =>
      traceRecedingEdge(interpolatePoint(...step, 0.5), depth, polygon)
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
export function drawExtrusion(polygon, depth) {
  const recedingEdges = listEdgeVertices(polygon, depth)
    .map(vertex => [vertex, traceRecedingEdge(vertex, depth, polygon).end])
    .filter(edge => getDistance(...edge) > 1);
  const farSegments = listSegments(closePolygon(polygon)).flatMap(edge =>
    listVisibleFarSegments(edge, depth, polygon),
  );
  return [...recedingEdges, ...joinSegments(farSegments)].map(polyline =>
    drawThinLine(...polyline),
  );
}
