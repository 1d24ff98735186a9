// A region is an array of polygons under the even-odd rule: an outer boundary
// followed by its holes.
import {
  closePolygon,
  doBoundsOverlap,
  getBounds,
  getDistance,
  interpolatePoint,
  listSegments,
} from './geometry.js';

const MIN_SEGMENT_LENGTH = 0.05;

function listEdges(region) {
  return region.flatMap(polygon => listSegments(closePolygon(polygon)));
}

export function isInsideRegion(point, region) {
  return isEnclosedByEdges(point, listEdges(region));
}

function isEnclosedByEdges([x, y], edges) {
  const crossedEdges = edges.filter(([[startX, startY], [endX, endY]]) => {
    const spansY = y >= Math.min(startY, endY) && y < Math.max(startY, endY);
    return (
      spansY && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)
    );
  });
  return crossedEdges.length % 2 === 1;
}

function getCrossProduct([firstStart, firstEnd], [secondStart, secondEnd]) {
  return (
    (firstEnd[0] - firstStart[0]) * (secondEnd[1] - secondStart[1]) -
    (firstEnd[1] - firstStart[1]) * (secondEnd[0] - secondStart[0])
  );
}

/** Returns the ratio along segment at which edge crosses it, or null. */
function findCrossingRatio(segment, edge) {
  const denominator = getCrossProduct(segment, edge);
  const startOffset = [segment[0], edge[0]];
  const segmentRatio = getCrossProduct(startOffset, edge) / denominator;
  const edgeRatio = getCrossProduct(startOffset, segment) / denominator;
  const tolerance = 1e-9;
  const isOnEdge = edgeRatio >= -tolerance && edgeRatio <= 1 + tolerance;
  return isOnEdge && segmentRatio > 0 && segmentRatio < 1 ? segmentRatio : null;
}

function splitSegment(segment, edges) {
  const crossings = edges
    .map(edge => findCrossingRatio(segment, edge))
    .filter(ratio => ratio !== null)
    .sort((first, second) => first - second)
    .map(ratio => interpolatePoint(...segment, ratio));
  return listSegments([segment[0], ...crossings, segment[1]]).filter(
    part => getDistance(...part) >= MIN_SEGMENT_LENGTH,
  );
}

/** Joins consecutive segments that share an end point into polylines. */
export function joinSegments(segments) {
  const polylines = [];
  for (const [start, end] of segments) {
    const current = polylines.at(-1);
    if (current && getDistance(current.at(-1), start) < MIN_SEGMENT_LENGTH) {
      current.push(end);
    } else {
      polylines.push([start, end]);
    }
  }
  return polylines;
}

/** Returns a function from a polyline to its parts inside region, or outside it. */
export function createClipper(region, {keepInside = true} = {}) {
  const edges = listEdges(region);
  const edgeBounds = edges.map(getBounds);
  const isKept = point => isEnclosedByEdges(point, edges) === keepInside;
  return polyline => {
    const bounds = getBounds(polyline);
    const nearbyEdges = edges.filter((_, index) =>
      doBoundsOverlap(bounds, edgeBounds[index]),
    );
    if (nearbyEdges.length === 0) {
      return isKept(polyline[0]) ? [polyline] : [];
    }
    const parts = listSegments(polyline).flatMap(segment =>
      splitSegment(segment, nearbyEdges),
    );
    return joinSegments(
      parts.filter(part => isKept(interpolatePoint(...part, 0.5))),
    );
  };
}

export function clipPolyline(polyline, region) {
  return createClipper(region)(polyline);
}
