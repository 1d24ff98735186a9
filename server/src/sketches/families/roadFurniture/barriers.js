import {
  CENTER_X,
  buildCircle,
  buildMember,
  buildRectangle,
  drawArrow,
  drawBedrock,
  drawBothSides,
  drawDot,
  drawExtrusion,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLine,
  drawOutline,
  drawRowLines,
  drawRungs,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  interpolatePoint,
  maskMarks,
  offsetPolyline,
  spreadPoints,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildStone,
  buildUSection,
  drawAdjacentGround,
  drawExtrusionLength,
  drawPaintRoller,
} from '../../parts/index.js';

export function drawRockfallNet() {
  const net = [
    [70, 28],
    [176, 28],
    [140, 112],
    [34, 112],
  ];
  const boulders = [buildStone([88, 80], 13), buildStone([126, 56], 11, 3)];
  return [
    drawSection(net, 'stabilized'),
    boulders.map(drawOutline),
    spreadPoints(net[0], net[1], 4).map(([x, y]) => [
      drawLine([x, y], [x + 6, y - 13]),
      drawDot([x + 6, y - 13], 3),
    ]),
    drawBedrock([16, 116], [160, 116]),
    drawLength('w', net[3], net[0], 11),
    drawWidth('L', net.slice(2), 132),
  ];
}

export function drawRockfallFence() {
  const fence = buildRectangle(34, 40, 170, 96);
  return [
    drawHatch(fence, 'stabilized'),
    spreadValues(44, 90, 5).map(y => drawLine([34, y], [170, y])),
    spreadValues(34, 170, 4).map(x =>
      drawSolid(buildRectangle(x - 2.5, 40, x + 2.5, 112)),
    ),
    drawThinSection(buildRectangle(26, 96, 178, 126), 'concrete'),
    drawGround([18, 126], [186, 126]),
    drawWidth('L', fence, 26),
    drawHeight('h', fence, 18),
  ];
}

export function drawSnowFence() {
  const foundation = buildRectangle(84, 104, 142, 122);
  return [
    drawHeavyLine([96, 14], [96, 104]),
    drawLine([96, 44], [134, 104]),
    spreadValues(22, 76, 4).map(y =>
      drawOutline(
        buildMember(
          [
            [86, y - 7],
            [106, y + 7],
          ],
          3,
        ),
      ),
    ),
    [28, 48, 68].map(y => drawArrow([52, y], [78, y])),
    drawSection(foundation, 'concrete'),
    drawAdjacentGround(foundation, 104, 44),
    drawHeight('H', buildRectangle(94, 14, 96, 104), 42),
    drawWidth('w', foundation, 130),
    drawHeight('h', foundation, 154, {labelRatio: 0.65}),
  ];
}

export function drawAvalancheFence() {
  const foot = [72, 96];
  const tip = getPolarPoint(foot, 62, -122);
  const anchorHead = [150, 47];
  const anchorTip = getPolarPoint(anchorHead, 36, 58);
  return [
    drawGround([16, 131], [184, 26]),
    drawHeavyLine(foot, tip),
    spreadPoints(...offsetPolyline([foot, tip], 5), 6)
      .slice(1)
      .map(center => drawOutline(buildCircle(center, 3))),
    [0.15, 0.8].map(ratio =>
      drawThinLine(interpolatePoint(foot, tip, ratio), anchorHead),
    ),
    drawLine(interpolatePoint(foot, tip, 0.6), [46, 112]),
    drawHeavyLine(anchorHead, anchorTip),
    drawLength('h', foot, tip, 24),
    drawLength('ℓ', anchorHead, anchorTip, -12, {labelRatio: 0.7}),
  ];
}

export function drawNoiseBarrier() {
  const wall = buildRectangle(32, 34, 176, 108);
  const postPositions = spreadValues(32, 176, 4);
  return [
    drawSection(wall, 'clay'),
    drawRowLines(wall, 5),
    postPositions.map(x => drawHeavyLine([x, 31], [x, 108])),
    drawThinSection(buildRectangle(26, 108, 182, 120), 'concrete'),
    drawWidth(
      'a',
      buildRectangle(postPositions[1], 31, postPositions[2], 108),
      21,
    ),
    drawHeight('h', wall, 19),
    drawWidth('L', wall, 129),
  ];
}

export function drawNoiseBarrierFooting() {
  const footing = buildRectangle(44, 88, 88, 122);
  const depth = [78, -32];
  const panel = [
    [66, 88],
    [66, 40],
    [144, 8],
    [144, 56],
  ];
  return [
    drawSection(footing, 'concrete'),
    maskMarks(drawExtrusion(footing, depth), panel),
    drawRungs(panel.slice(0, 2), [panel[3], panel[2]], 5),
    drawRungs([panel[0], panel[3]], panel.slice(1, 3), 3),
    drawWidth('w', footing, 131),
    drawHeight('h', footing, 32),
    drawExtrusionLength('L', footing[2], depth),
  ];
}

export function drawConcretePainting() {
  const section = [
    [22, 44],
    [38, 44],
    [42, 100],
    [52, 116],
    [52, 128],
    [22, 128],
  ];
  const depth = [124, -24];
  const paintedArea = [
    [38, 44],
    [106, 31],
    [110, 87],
    [42, 100],
  ];
  return [
    drawSection(section, 'concrete'),
    drawExtrusion(section, depth),
    drawThinSection(paintedArea, 'asphalt'),
    drawPaintRoller([114, 56]),
  ];
}

export function drawCableConduit() {
  const pits = buildUSection({
    left: 14,
    top: 44,
    right: 42,
    bottom: 108,
    thickness: 5,
  });
  return [
    drawBothSides(drawThinOutline(pits)),
    drawThinSection(buildRectangle(10, 36, 190, 44), 'asphalt'),
    drawGround([42, 44], [158, 44]),
    [78, 90].map(y => drawOutline(buildRectangle(42, y, 158, y + 7))),
    drawLength('t', [CENTER_X, 36], [CENTER_X, 78], 0, {labelRatio: 0.62}),
    drawWidth('L', buildRectangle(42, 78, 158, 108), 120),
  ];
}
