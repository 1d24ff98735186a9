import {
  buildBand,
  buildSymmetricShape,
  drawExtrusion,
  drawOutline,
  drawRungs,
  drawThinLine,
  getAngle,
  getPolarPoint,
  interpolatePoint,
  listSegments,
  maskMarks,
  spreadPoints,
  translatePoints,
} from '../drawing/index.js';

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

/** Draws an extrusion with the joints between unitCount precast units. */
export function drawJointedExtrusion(section, depth, unitCount) {
  return spreadPoints([0, 0], depth, unitCount + 1)
    .slice(1)
    .map(unitDepth => drawExtrusion(section, unitDepth));
}

/** Returns a precast U-shaped section within the given bounds. */
export function buildUSection({left, top, right, bottom, thickness}) {
  const invertY = bottom - thickness;
  const innerX = left + thickness;
  const haunch = thickness * 0.8;
  return buildSymmetricShape(
    [
      [left, bottom],
      [left, top],
      [innerX, top],
      [innerX + haunch / 4, invertY - haunch],
      [innerX + haunch, invertY],
    ],
    (left + right) / 2,
  );
}

/** Draws running-bond joints on the face from toe to crest, extruded by depth. */
export function drawBondedFace(toe, crest, depth, courseCount) {
  const courseEdges = spreadPoints(toe, crest, courseCount + 1);
  const headJoints = listSegments(courseEdges).map((edge, index) => {
    const ratios =
      index % 2 === 0
        ? [0, 0.25, 0.5, 0.75, 1]
        : [0, 0.125, 0.375, 0.625, 0.875, 1];
    return ratios.map(ratio =>
      drawThinLine(
        ...translatePoints(edge, interpolatePoint([0, 0], depth, ratio)),
      ),
    );
  });
  return [
    drawRungs(
      [toe, crest],
      translatePoints([toe, crest], depth),
      courseCount + 1,
    ),
    headJoints,
  ];
}

/** Draws blocks on a wire, with their face on y = 0 from x = 0 to length. */
export function drawLinkedBlocks({length, thickness}) {
  const blocks = buildBlockRow([0, 0], [length, 0], {
    thickness,
    count: 7,
    gap: 6,
  });
  return [
    blocks.map(drawOutline),
    drawThinLine([0, thickness / 2], [length, thickness / 2]),
  ];
}

/** Draws units that touch or interlock. Each lies behind those before it. */
export function drawStackedUnits(outlines) {
  return outlines.map((outline, index) =>
    maskMarks(drawOutline(outline), ...outlines.slice(0, index)),
  );
}
