import {clamp} from 'react-native-reanimated';

// A crop is its four edges, each a fraction of the rotated image's width or height.

export const FULL_CROP = {left: 0, top: 0, right: 1, bottom: 1};
export const QUARTER_TURN_DEGREES = 90;

const MIN_SIZE = 0.15;
const TRIM_STEP = 0.05;
const INWARD_SIGNS = {left: 1, top: 1, right: -1, bottom: -1};

function moveEdge(crop, edge, distance) {
  const rangesByEdge = {
    left: [0, crop.right - MIN_SIZE],
    top: [0, crop.bottom - MIN_SIZE],
    right: [crop.left + MIN_SIZE, 1],
    bottom: [crop.top + MIN_SIZE, 1],
  };
  const position = clamp(crop[edge] + distance, ...rangesByEdge[edge]);
  // Rounding can put a range's limit just outside the image.
  return {...crop, [edge]: clamp(position, 0, 1)};
}

export function trimEdge(crop, edge) {
  return moveEdge(crop, edge, INWARD_SIGNS[edge] * TRIM_STEP);
}

/** `corner` is the two edges that meet there, such as `['left', 'top']`. */
export function moveCorner(crop, [xEdge, yEdge], offset) {
  return moveEdge(moveEdge(crop, xEdge, offset.x), yEdge, offset.y);
}

export function moveCrop(crop, offset) {
  const x = clamp(offset.x, -crop.left, 1 - crop.right);
  const y = clamp(offset.y, -crop.top, 1 - crop.bottom);
  return {
    left: crop.left + x,
    top: crop.top + y,
    right: crop.right + x,
    bottom: crop.bottom + y,
  };
}

/** Returns the same part of the image after a clockwise quarter turn. */
export function rotateCrop({left, top, right, bottom}) {
  return {left: 1 - bottom, top: left, right: 1 - top, bottom: right};
}

export function convertToRectangle({left, top, right, bottom}) {
  return {x: left, y: top, width: right - left, height: bottom - top};
}
