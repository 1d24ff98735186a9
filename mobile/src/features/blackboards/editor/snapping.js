// An axis is `{min, max, length, edges}` in board units: the range of a dragged
// element's start, its length, and the edges that it can align with.

const SNAP_DISTANCE = 4;

function createAxis({element, otherElements, frame}, positionName, lengthName) {
  const length = element[lengthName];
  return {
    min: frame[positionName],
    max: frame[positionName] + frame[lengthName] - length,
    length,
    edges: [frame, ...otherElements].flatMap(box => [
      box[positionName],
      box[positionName] + box[lengthName],
    ]),
  };
}

/** Returns the axes `{x, y}` for dragging `element` among `elements` inside `frame`. */
export function createSnapAxes(element, elements, frame) {
  const otherElements = elements.filter(({key}) => key !== element.key);
  const boxes = {element, otherElements, frame};
  return {
    x: createAxis(boxes, 'x', 'width'),
    y: createAxis(boxes, 'y', 'height'),
  };
}

/**
 * Moves `requestedStart` into the axis's range and onto the nearest edge within
 * SNAP_DISTANCE. Returns `{start, edge}`, with a null `edge` when none is that near.
 */
export function snapToAxis(requestedStart, {min, max, length, edges}) {
  'worklet';
  const clampedStart = Math.max(min, Math.min(max, Math.round(requestedStart)));
  let result = {start: clampedStart, edge: null};
  let nearestDistance = SNAP_DISTANCE;
  for (const edge of edges) {
    for (const start of [edge, edge - length]) {
      const distance = Math.abs(start - clampedStart);
      if (distance <= nearestDistance && start >= min && start <= max) {
        nearestDistance = distance;
        result = {start, edge};
      }
    }
  }
  return result;
}
