import {
  CENTER_X,
  buildArc,
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawGround,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawSection,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  maskMarks,
} from '../../drawing/index.js';
import {
  drawBedding,
  drawClearance,
  drawExtrusionLength,
  drawJointedExtrusion,
  drawPipeSection,
} from '../../parts/index.js';

export function drawBoxCulvert({cellCount}) {
  const wallThickness = cellCount === 1 ? 15 : 11;
  const cellWidth = cellCount === 1 ? 78 : 60;
  const pitch = cellWidth + wallThickness;
  const [top, bottom] = cellCount === 1 ? [26, 122] : [36, 116];
  const right = cellCount * pitch + wallThickness;
  const body = buildRectangle(0, top, right, bottom);
  const cells = Array.from({length: cellCount}, (_, index) =>
    buildChamferedRectangle(
      index * pitch + wallThickness,
      top + wallThickness,
      (index + 1) * pitch,
      bottom - wallThickness,
      7,
    ),
  );
  return [
    drawSection(body, 'concrete', {holes: cells}),
    drawBedding(body),
    drawClearance(cells[0]),
    drawHeight(
      't1',
      buildRectangle(0, top, right, top + wallThickness),
      right + 13,
    ),
    drawWidth('t2', buildRectangle(0, top, wallThickness, bottom), top - 9),
    drawWidth(
      't3',
      buildRectangle(pitch, top, pitch + wallThickness, bottom),
      top - 9,
    ),
    drawHeight(
      't4',
      buildRectangle(0, bottom - wallThickness, right, bottom),
      right + 13,
    ),
  ];
}

export function drawPrecastBox() {
  const body = buildRectangle(20, 50, 112, 128);
  const opening = buildChamferedRectangle(30, 60, 102, 118, 7);
  const depth = [58, -38];
  return [
    drawSection(body, 'concrete', {holes: [opening]}),
    drawJointedExtrusion(body, depth, 3),
    drawBedding(body),
    drawClearance(opening),
    drawExtrusionLength('L', body[2], depth, -14),
  ];
}

export function drawPrecastPipe() {
  const center = [62, 92];
  const barrel = buildCircle(center, 40);
  const depth = [76, -38];
  return [
    drawSection(barrel, 'concrete', {holes: [buildCircle(center, 32)]}),
    drawJointedExtrusion(barrel, depth, 3),
    drawLength('D', [30, 92], [94, 92], 0),
    drawLevelMark([62, 124]),
    drawExtrusionLength('L', getPolarPoint(center, 40, 63), depth),
  ];
}

export function drawPortalCulvert() {
  const frame = buildSymmetricShape([
    [44, 24],
    [44, 112],
    [58, 112],
    [58, 48],
    [68, 38],
  ]);
  const footing = buildRectangle(28, 112, 74, 126);
  return [
    drawSection(frame, 'concrete'),
    drawBothSides([
      drawSection(footing, 'concrete'),
      drawBedding(footing, {overhang: 4}),
    ]),
    drawGround([58, 102], [142, 102]),
    drawClearance(buildRectangle(58, 38, 142, 102)),
  ];
}

export function drawArchCulvert() {
  const center = [CENTER_X, 68];
  const body = [...buildArc(center, 54, 180, 360), [154, 126], [46, 126]];
  const opening = [...buildArc(center, 42, 180, 360), [142, 113], [58, 113]];
  return [
    drawSection(body, 'concrete', {holes: [opening]}),
    drawBedding(body),
    drawLength('w', [58, 70], [142, 70], 0, {labelRatio: 0.28}),
    drawLength('h', [CENTER_X, 26], [CENTER_X, 113], 0, {labelRatio: 0.72}),
    drawLevelMark([80, 113]),
  ];
}

/** supportAngle is the arc of the pipe that the foundation encloses. */
export function drawBeddedPipe({
  supportAngle,
  material = 'concrete',
  hasRoadAbove,
}) {
  const radius = 33;
  const center = [CENTER_X, 66];
  const isEncased = supportAngle === 360;
  const [, supportY] = getPolarPoint(center, radius, 90 - supportAngle / 2);
  const halfWidth = supportAngle < 180 ? 40 : 47;
  const foundation = buildRectangle(
    CENTER_X - halfWidth,
    isEncased ? 20 : supportY,
    CENTER_X + halfWidth,
    114,
  );
  return [
    maskMarks(drawSection(foundation, material), buildCircle(center, radius)),
    drawPipeSection(center, radius, 6),
    material === 'concrete' && drawBedding(foundation),
    hasRoadAbove && [
      drawThinSection(buildRectangle(30, 6, 170, 13), 'asphalt'),
      drawGround([30, 13], [170, 13]),
    ],
    drawLevelMark([CENTER_X, 93]),
    drawWidth('w', foundation, 130),
    drawHeight('h', foundation, CENTER_X + halfWidth + 15),
  ];
}
