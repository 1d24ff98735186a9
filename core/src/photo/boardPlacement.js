// A placement is `{x, y, width, height}` in fractions of the photo frame. The
// worklets run on the UI thread during a gesture, so each is defined above its callers.
import {getFrameSize, getResolution} from './resolutions.js';

const EDGE_MARGIN = 0.025;
const DEFAULT_WIDTHS = {landscape: 0.44, portrait: 0.62};
const MAX_DEFAULT_HEIGHT = 0.6;

/** Each corner as a position within a rectangle, in fractions of its size. */
export const BOARD_CORNERS = {
  topLeft: {x: 0, y: 0},
  topRight: {x: 1, y: 0},
  bottomLeft: {x: 0, y: 1},
  bottomRight: {x: 1, y: 1},
};

/**
 * Returns `{minWidth, maxWidth, heightPerWidth}` for a board that fits the
 * frame and is at least `minimumWidthPx` wide in the smallest recording size.
 */
export function getPlacementLimits({displayList, minimumWidthPx, orientation}) {
  const {widthPx, heightPx} = getFrameSize(
    getResolution('cals-1'),
    orientation,
  );
  const heightPerWidth =
    (displayList.height / displayList.width) * (widthPx / heightPx);
  const maxWidth = Math.min(1, 1 / heightPerWidth);
  const minWidth = Math.min(maxWidth, minimumWidthPx / widthPx);
  return {minWidth, maxWidth, heightPerWidth};
}

function clampNumber(value, min, max) {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Moves the board by `offset`, stopping at the frame's edges. */
export function movePlacement(placement, offset) {
  'worklet';
  const {width, height} = placement;
  return {
    x: clampNumber(placement.x + offset.x, 0, 1 - width),
    y: clampNumber(placement.y + offset.y, 0, 1 - height),
    width,
    height,
  };
}

/** Scales the board by `factor` about `anchor`, a position in fractions of the board. */
export function scalePlacement(placement, {factor, anchor}, limits) {
  'worklet';
  const width = clampNumber(
    placement.width * factor,
    limits.minWidth,
    limits.maxWidth,
  );
  const height = width * limits.heightPerWidth;
  return movePlacement(
    {x: placement.x, y: placement.y, width, height},
    {
      x: (placement.width - width) * anchor.x,
      y: (placement.height - height) * anchor.y,
    },
  );
}

/** Resizes the board as its `corner` is dragged by `offset`. The opposite corner stays fixed. */
export function dragPlacementCorner(placement, {corner, offset}, limits) {
  'worklet';
  const anchor = {x: 1 - corner.x, y: 1 - corner.y};
  const widthGrowth = ((corner.x - anchor.x) * offset.x) / placement.width;
  const heightGrowth = ((corner.y - anchor.y) * offset.y) / placement.height;
  const factor = 1 + (widthGrowth + heightGrowth) / 2;
  return scalePlacement(placement, {factor, anchor}, limits);
}

/** Returns the entry of BOARD_CORNERS for the quarter of the frame that holds the board's centre. */
export function findNearestCorner({x, y, width, height}) {
  return Object.values(BOARD_CORNERS).find(
    corner =>
      corner.x === Math.round(x + width / 2) &&
      corner.y === Math.round(y + height / 2),
  );
}

/**
 * Scales the board by `factor` and keeps its distance to the nearest corner of
 * the frame. A factor of 1 adapts a remembered placement to another board.
 */
export function resizePlacement(placement, factor, limits) {
  return scalePlacement(
    placement,
    {factor, anchor: findNearestCorner(placement)},
    limits,
  );
}

export function alignPlacement({width, height}, corner) {
  const topLeftPlacement = {x: EDGE_MARGIN, y: EDGE_MARGIN, width, height};
  return movePlacement(topLeftPlacement, {
    x: corner.x * (1 - width - 2 * EDGE_MARGIN),
    y: corner.y * (1 - height - 2 * EDGE_MARGIN),
  });
}

export function getDefaultPlacement(orientation, limits) {
  const {minWidth, heightPerWidth} = limits;
  const width = clampNumber(
    DEFAULT_WIDTHS[orientation],
    minWidth,
    MAX_DEFAULT_HEIGHT / heightPerWidth,
  );
  return alignPlacement(
    {width, height: width * heightPerWidth},
    BOARD_CORNERS.bottomLeft,
  );
}
