import {
  buildMember,
  buildSymmetricShape,
  closePolygon,
  drawDot,
  drawLine,
  drawSection,
  drawThinLine,
  drawThinOutline,
  getBounds,
  getPolarPoint,
  interpolatePoint,
  listSegments,
  mirrorPoints,
  spreadPoints,
  spreadValues,
  translatePoints,
} from '../drawing/index.js';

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

/** Draws a plate girder in section at each x of axes, below a deck at y = top. */
export function drawDeckGirders(axes, {top, height}) {
  return axes.map(x =>
    drawThinOutline(
      buildISection({
        center: [x, top + height / 2],
        width: 20,
        height,
        thickness: 3,
      }),
    ),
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

/** Draws bolts, bars or strands end-on. The outer rows lie on the bounds of area. */
export function drawDotGrid(area, {columnCount, rowCount}) {
  const {left, top, right, bottom} = getBounds(area);
  return spreadValues(left, right, columnCount).map(x =>
    spreadValues(top, bottom, rowCount).map(y => drawDot([x, y], 1.6)),
  );
}

/** Draws count bars in section, on a circle around center. */
export function drawBarRing(center, radius, count) {
  return spreadValues(0, 360, count + 1)
    .slice(1)
    .map(angle => drawDot(getPolarPoint(center, radius, angle), 1.8));
}

/** Returns the positions of bars around polygon, with barsPerSide on each side. */
export function listPerimeterBars(polygon, barsPerSide) {
  return listSegments(closePolygon(polygon)).flatMap(side =>
    spreadPoints(...side, barsPerSide + 1).slice(1),
  );
}

/** Returns two interlocking finger plates in plan. */
export function buildFingerPlates() {
  const pitch = 32;
  const leftTeeth = [0, 1, 2].flatMap(index =>
    translatePoints(
      [
        [72, 30],
        [116, 33],
        [116, 39],
        [72, 42],
      ],
      [0, index * pitch],
    ),
  );
  const rightTeeth = translatePoints(mirrorPoints(leftTeeth), [0, pitch / 2]);
  return [
    [[36, 30], ...leftTeeth, [72, 122], [36, 122]],
    [[164, 30], [128, 30], ...rightTeeth, [164, 122]],
  ];
}

/** Draws a tendon with a grouted bond length, from head to tip. */
export function drawGroundAnchor(head, tip) {
  const bondStart = interpolatePoint(head, tip, 0.6);
  return [
    drawLine(interpolatePoint(head, tip, -0.12), tip),
    drawThinOutline(buildMember([head, bondStart], 6)),
    drawSection(buildMember([bondStart, tip], 13), 'sand'),
  ];
}
