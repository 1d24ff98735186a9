import {
  CENTER_X,
  buildCircle,
  buildCurve,
  buildMember,
  buildRectangle,
  buildTrapezoid,
  buildWave,
  drawAngle,
  drawArrow,
  drawBothSides,
  drawCenterLine,
  drawDashedLine,
  drawDot,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinSection,
  drawWater,
  drawWidth,
  getPolarPoint,
  interpolatePoint,
  maskMarks,
  spreadPoints,
} from '../../drawing/index.js';
import {
  buildISection,
  buildUSection,
  drawEccentricity,
  drawFilterTrench,
} from '../../parts/index.js';

function drawLandslide() {
  return [
    drawGround([14, 100], [62, 66], [132, 34], [186, 22]),
    drawDashedLine(...buildCurve([14, 100], [140, 112], [176, 24])),
  ];
}

export function drawHillsideDrain() {
  const channel = buildUSection({
    left: 66,
    top: 32,
    right: 134,
    bottom: 72,
    thickness: 8,
  });
  const trench = buildTrapezoid({
    top: 72,
    bottom: 120,
    topWidth: 68,
    bottomWidth: 44,
  });

  const waterway = buildRectangle(74, 32, 126, 64);
  return [
    drawSection(channel, 'concrete'),
    drawBothSides(drawGround([28, 20], [66, 32])),
    drawFilterTrench(trench, {
      material: 'gravel',
      pipeCenter: [CENTER_X, 104],
      pipeRadius: 11,
    }),
    drawLevelMark([CENTER_X, 64]),
    drawWidth('w1', waterway, 21),
    drawWidth('w2', trench.slice(2), 129),
    drawHeight('h1', waterway, 150, {labelRatio: 0.6}),
    drawHeight('h2', trench, 150),
    drawHeight('t', buildRectangle(66, 64, 134, 72), 52),
  ];
}

export function drawDrainageBoring() {
  const mouth = [38, 83];
  const tip = getPolarPoint(mouth, 146, -15);
  return [
    drawLandslide(),
    drawOutline(buildMember([mouth, tip], 6)),
    spreadPoints(interpolatePoint(mouth, tip, 0.45), tip, 9).map(hole =>
      drawDot(hole, 1.2),
    ),
    drawLength('d', mouth, getPolarPoint(mouth, 12, -105), 14),
    drawCenterLine(mouth, [186, 83]),
    drawAngle('θ', mouth, 127, -15, 0),
    drawLength('ℓ', mouth, tip, -42),
  ];
}

export function drawDrainageWell() {
  const shaft = buildRectangle(78, 36, 122, 124);
  const collar = buildRectangle(60, 36, 78, 50);
  const liner = drawLine(
    ...buildWave(shaft[0], shaft[3], {amplitude: 1.5, waveCount: 12}),
  );
  return [
    drawBothSides([liner, drawSection(collar, 'concrete')]),
    drawThinSection(buildRectangle(78, 124, 122, 132), 'concrete'),
    drawHeavyLine(shaft[0], shaft[1]),
    drawGround([140, 40], [184, 28]),
    [70, 86, 102].map(y => drawArrow([180, y - 14], [114, y])),
    drawWater(79, 121, 112),
    drawArrow([78, 116], [38, 122]),
    drawLevelMark([131, 36]),
    drawEccentricity([CENTER_X, 48], 13),
    drawWidth('w', collar, 25),
    drawHeight('t', collar, 50),
    drawHeight('L', shaft, 26),
  ];
}

export function drawCompositePile() {
  const pile = buildRectangle(84, 52, 98, 134);
  const planCenter = [158, 116];
  return [
    maskMarks(drawLandslide(), pile, buildRectangle(142, 68, 166, 96)),
    drawOutline(pile),
    drawHeavyLine([91, 54], [91, 132]),
    drawSection(buildCircle(planCenter, 18), 'sand'),
    drawSolid(
      buildISection({center: planCenter, width: 17, height: 21, thickness: 3}),
    ),
    drawEccentricity(planCenter, 18),
    drawArrow([146, 52], [112, 72]),
    drawLevelMark([89, 52]),
  ];
}
