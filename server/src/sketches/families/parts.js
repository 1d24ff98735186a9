import {
  buildBand,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  drawDot,
  drawExtrusion,
  drawGround,
  drawLength,
  drawOutline,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  getAngle,
  getBounds,
  getPolarPoint,
  interpolatePoint,
  listSegments,
  maskMarks,
  spreadPoints,
  spreadValues,
  translateMarks,
  translatePoints,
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

export function drawPipeSection(center, outerRadius, wallThickness) {
  return [outerRadius, outerRadius - wallThickness].map(radius =>
    drawOutline(buildCircle(center, radius)),
  );
}

/** Dimensions the receding edge of an extrusion that starts at corner. */
export function drawExtrusionLength(symbol, corner, depth, offset = -9) {
  const [farCorner] = translatePoints([corner], depth);
  return drawLength(symbol, corner, farCorner, offset);
}

/** Draws an extrusion with the joints between unitCount precast units. */
export function drawJointedExtrusion(section, depth, unitCount, options) {
  return spreadPoints([0, 0], depth, unitCount + 1)
    .slice(1)
    .map(unitDepth => drawExtrusion(section, unitDepth, options));
}

/** Divides the band from start to end into count blocks. */
export function buildBlockRow(start, end, {thickness, count, gap = 0}) {
  const angle = getAngle(start, end);
  return listSegments(spreadPoints(start, end, count + 1)).map(
    ([blockStart, blockEnd]) =>
      buildBand(
        [
          getPolarPoint(blockStart, gap / 2, angle),
          getPolarPoint(blockEnd, -gap / 2, angle),
        ],
        thickness,
      ),
  );
}

/** Draws count thin lines that connect two edges, including their ends. */
export function drawRungs(firstEdge, secondEdge, count) {
  const ends = spreadPoints(...secondEdge, count);
  return spreadPoints(...firstEdge, count).map((start, index) =>
    drawThinLine(start, ends[index]),
  );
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

/** Returns the section of an I-beam or H-pile whose web is vertical. */
export function buildISection({center: [x, y], width, height, thickness}) {
  const flangeX = x - width / 2;
  const webX = x - thickness / 2;
  const top = y - height / 2;
  const bottom = y + height / 2;
  return buildSymmetricShape(
    [
      [flangeX, top],
      [flangeX, top + thickness],
      [webX, top + thickness],
      [webX, bottom - thickness],
      [flangeX, bottom - thickness],
      [flangeX, bottom],
    ],
    x,
  );
}

/** Draws a compaction roller that stands on position. */
export function drawRoller(position) {
  const drums = [-11, 11].map(x => buildCircle([x, -6], 6));
  const body = [
    buildRectangle(-15, -16, 15, -8),
    buildRectangle(0, -25, 11, -16),
  ];
  return translateMarks(
    [
      drums.map(drawThinOutline),
      maskMarks(body.map(drawThinOutline), ...drums),
    ],
    position,
  );
}

/** Draws the diagonals of a Warren truss between two chords. */
export function drawLattice(firstChord, secondChord, panelCount) {
  const nodeCount = 2 * panelCount + 1;
  const chords = [firstChord, secondChord];
  return drawThinLine(
    ...spreadValues(0, 1, nodeCount).map((ratio, index) =>
      interpolatePoint(...chords[index % 2], ratio),
    ),
  );
}

/** Draws a grid of bolts whose outer rows lie on the bounds of area. */
export function drawBoltGroup(area, columnCount, rowCount) {
  const {left, top, right, bottom} = getBounds(area);
  return spreadValues(left, right, columnCount).map(x =>
    spreadValues(top, bottom, rowCount).map(y => drawDot([x, y], 1.6)),
  );
}
