import {
  buildCircle,
  buildRectangle,
  drawBothSides,
  drawDashedLine,
  drawExtrusion,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLine,
  drawSection,
  drawThinSection,
  drawWidth,
  maskMarks,
} from '../../drawing/index.js';
import {
  drawBedding,
  drawDeckGirders,
  drawExtrusionLength,
  drawMillingDrum,
  drawPipeSection,
} from '../../parts/index.js';
import {
  BINDER_COURSE,
  DENSE_SURFACE,
  GRADED_BASE,
  SUBBASE,
  drawCourse,
  stackCourses,
} from './courses.js';

export function drawMilledSurface() {
  const cut = buildRectangle(42, 66, 150, 82);
  const [cutLeft, cutRight, floorRight, floorLeft] = cut;
  const pavement = [
    [16, 66],
    cutLeft,
    floorLeft,
    floorRight,
    cutRight,
    [170, 66],
    [170, 96],
    [16, 96],
  ];
  return [
    drawThinSection(pavement, 'binder'),
    drawLine(cutLeft, floorLeft, floorRight, cutRight),
    maskMarks(drawDashedLine(cutLeft, cutRight), buildCircle([122, 60], 21)),
    drawMillingDrum([122, 60], 21),
    drawBedding(pavement, {thickness: 20, overhang: 0, material: 'gravel'}),
    drawWidth('w', cut, 30),
    drawHeight('t', cut, 180),
  ];
}

export function drawReconstruction() {
  const layers = stackCourses(
    [SUBBASE, GRADED_BASE, BINDER_COURSE, DENSE_SURFACE],
    120,
  );
  const [left, right] = [44, 142];
  const surfaceY = layers.at(-1).top;
  const baseY = layers[1].top;
  return [
    layers.map(layer => drawCourse({...layer, left, right, isMarked: true})),
    drawBothSides(
      drawThinSection(buildRectangle(18, surfaceY, left, 120), 'existing'),
      (left + right) / 2,
    ),
    drawGround([14, 120], [170, 120]),
    drawWidth('w', buildRectangle(left, surfaceY, right, 120), surfaceY - 14),
    drawHeight('t1', buildRectangle(left, baseY, 168, 120), 177),
    drawHeight('t2', buildRectangle(left, surfaceY, 168, baseY), 177),
  ];
}

export function drawOverlay() {
  const overlay = buildRectangle(26, 72, 134, 84);
  const oldPavement = buildRectangle(26, 84, 134, 100);
  const depth = [48, -40];
  return [
    drawSection(overlay, 'asphalt'),
    drawExtrusion(overlay, depth),
    drawDashedLine([80, 72], [128, 32]),
    drawThinSection(oldPavement, 'existing'),
    drawBedding(oldPavement, {thickness: 14, overhang: 0, material: 'gravel'}),
    drawHeight('t', overlay, 17),
    drawWidth('w', oldPavement, 123),
    drawExtrusionLength('L', overlay[2], depth, -12),
  ];
}

export function drawDeckWaterproofing() {
  const deck = buildRectangle(10, 84, 190, 106);
  const lap = buildRectangle(78, 73, 118, 80);
  return [
    drawThinSection(deck, 'concrete'),
    drawDeckGirders([48, 152], {top: 106, height: 30}),
    drawHeavyLine([12, 80], [118, 80]),
    drawHeavyLine([78, 74], [120, 74], [128, 80], [170, 80]),
    drawPipeSection([170, 67], 13, 7),
    drawWidth('w', lap, 54),
  ];
}
