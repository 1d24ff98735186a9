import {
  buildArc,
  buildBand,
  buildRectangle,
  buildWave,
  drawArrow,
  drawGrass,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLine,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawBedding,
  drawExtrusionLength,
  drawMillingDrum,
} from '../../parts/index.js';

export function drawMillAndOverlay() {
  const overlay = buildRectangle(48, 56, 150, 82);
  const milledFloor = buildWave([48, 82], [150, 82], {
    amplitude: 1.5,
    waveCount: 13,
  });
  const oldPavement = [
    [32, 66],
    [48, 66],
    ...milledFloor,
    [150, 66],
    [166, 66],
    [166, 98],
    [32, 98],
  ];
  return [
    drawThinSection(oldPavement, 'existing'),
    drawSection([overlay[1], overlay[0], ...milledFloor], 'asphalt'),
    drawBedding(oldPavement, {thickness: 20, overhang: 0, material: 'gravel'}),
    drawWidth('w', overlay, 42),
    drawHeight('t1', buildRectangle(32, 66, 48, 82), 23),
    drawHeight('t2', overlay, 175),
  ];
}

export function drawInPlaceRecycling() {
  const recycled = buildRectangle(24, 78, 108, 106);
  const rotorCenter = [126, 86];
  const depth = [30, -40];
  return [
    drawSection(recycled, 'stabilized'),
    drawThinLine(
      recycled[0],
      ...translatePoints(recycled.slice(0, 2), depth),
      recycled[1],
    ),
    drawMillingDrum(rotorCenter, 19),
    drawHeavyLine(...buildArc(rotorCenter, 24, 215, 335)),
    drawThinSection(buildRectangle(146, 78, 192, 88), 'asphalt'),
    drawThinSection(buildRectangle(146, 88, 192, 106), 'gravel'),
    drawGround([20, 106], [192, 106]),
    drawArrow([154, 62], [186, 62]),
    drawExtrusionLength('w', recycled[0], depth, 9),
    drawHeight('t', recycled, 15),
    drawWidth('L', recycled, 121),
  ];
}

export function drawPatching() {
  const road = buildRectangle(18, 26, 170, 90);
  const patch = buildRectangle(66, 38, 130, 70);
  const patchSection = buildRectangle(66, 108, 130, 120);
  return [
    drawThinLine(road[0], road[1]),
    drawThinLine(road[3], road[2]),
    buildBlockRow([18, 79], [170, 79], {thickness: 3, count: 4, gap: 16}).map(
      drawSolid,
    ),
    [patch, patchSection].map(area => drawSection(area, 'asphalt')),
    maskMarks(
      drawThinSection(buildRectangle(18, 108, 170, 130), 'existing'),
      patchSection,
    ),
    drawWidth('L', patch, 18),
    drawHeight('w', patch, 144),
    drawHeight('t', patchSection, 180),
  ];
}

export function drawWeedControlConcrete() {
  const slab = buildBand(
    [
      [62, 74],
      [112, 74],
      [156, 104],
    ],
    11,
  );
  return [
    drawThinSection(buildRectangle(10, 74, 62, 83), 'asphalt'),
    drawSection(slab, 'concrete'),
    drawThinOutline(buildRectangle(82, 26, 87, 110)),
    drawLine(
      ...buildWave([78, 25], [78, 45], {amplitude: 2.5, waveCount: 2.5}),
    ),
    drawGround([156, 104], [190, 127]),
    drawGrass([
      [158, 105],
      [190, 127],
    ]),
    drawGround([10, 85], [108, 85], [150, 113]),
    drawWidth('w', slab, 128),
    drawLength('t', [100, 74], [100, 85], 0, {side: 'start'}),
  ];
}
