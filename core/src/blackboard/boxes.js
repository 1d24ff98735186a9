// A box is `{x, y, width, height}` in board units, with y pointing down.

/** The distance from the board's edge to its frame line. */
export const FRAME_MARGIN = 8;

export function insetBox({x, y, width, height}, horizontal, vertical) {
  return {
    x: x + horizontal,
    y: y + vertical,
    width: width - 2 * horizontal,
    height: height - 2 * vertical,
  };
}

/** Returns the area inside the frame line, which holds every element. */
export function getFrameBox({width, height}) {
  return insetBox({x: 0, y: 0, width, height}, FRAME_MARGIN, FRAME_MARGIN);
}

/** Returns `box` reduced and moved as little as needed to lie inside `bounds`. */
export function clampBox(box, bounds) {
  const width = Math.min(box.width, bounds.width);
  const height = Math.min(box.height, bounds.height);
  return {
    x: Math.max(bounds.x, Math.min(box.x, bounds.x + bounds.width - width)),
    y: Math.max(bounds.y, Math.min(box.y, bounds.y + bounds.height - height)),
    width,
    height,
  };
}

/** Returns the largest box with the aspect ratio of `size` that is centred in `bounds`. */
export function containBox(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return insetBox(
    bounds,
    (bounds.width - size.width * scale) / 2,
    (bounds.height - size.height * scale) / 2,
  );
}

export function areBoxesOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
