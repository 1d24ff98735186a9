import {
  buildRectangle,
  clipMarks,
  drawGround,
  drawThinLine,
  drawThinSection,
  getAngle,
  getBounds,
  getPolarPoint,
  rotateMarks,
  translateMarks,
} from '../drawing/index.js';

/** Draws a crushed stone bed that projects beyond the underside of structure. */
export function drawBedding(
  structure,
  {thickness = 8, overhang = 6, material = 'crushedStone'} = {},
) {
  const {bottom} = getBounds(structure);
  const {left, right} = getBounds(structure.filter(([, y]) => y === bottom));
  return drawThinSection(
    buildRectangle(
      left - overhang,
      bottom,
      right + overhang,
      bottom + thickness,
    ),
    material,
  );
}

/** Draws level ground at y on both sides of structure. */
export function drawAdjacentGround(structure, y, length = 26) {
  const {left, right} = getBounds(structure);
  return [
    drawGround([left - length, y], [left, y]),
    drawGround([right, y], [right + length, y]),
  ];
}

/** Returns an irregular stone. Each variant number gives another rotation. */
export function buildStone(center, radius, variant = 0) {
  const radiusRatios = [1, 0.86, 1.02, 0.9, 1, 0.82, 0.96];
  return radiusRatios.map((ratio, index) =>
    getPolarPoint(
      center,
      radius * ratio,
      variant * 77 + (360 * index) / radiusRatios.length,
    ),
  );
}

/** Moves marks from facing coordinates onto the slope from toe to crest. */
export function transformToSlope(marks, toe, crest) {
  return translateMarks(rotateMarks(marks, getAngle(toe, crest)), toe);
}

/** Draws a horizontal line across body at each y of levels. */
export function drawLiftJoints(body, levels) {
  const {left, right} = getBounds(body);
  return clipMarks(
    levels.map(y => drawThinLine([left, y], [right, y])),
    body,
  );
}
