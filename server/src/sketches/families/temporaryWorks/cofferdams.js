import {
  CENTER_X,
  buildEllipse,
  buildRectangle,
  buildTrapezoid,
  drawBothSides,
  drawGround,
  drawHeavyLine,
  drawLength,
  drawLevelMark,
  drawLine,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getDistance,
  maskMarks,
  offsetPolyline,
  spreadPoints,
} from '../../drawing/index.js';
import {drawLinkedBlocks, transformToSlope} from '../../parts/index.js';

export function drawEarthCofferdam() {
  const fill = buildTrapezoid({
    centerX: 104,
    top: 52,
    bottom: 112,
    topWidth: 44,
    bottomWidth: 140,
  });
  const sandbags = spreadPoints([30, 106], [68, 58], 5).map(center =>
    buildEllipse(center, 10, 6),
  );
  return [
    maskMarks(drawSection(fill, 'soil'), ...sandbags),
    sandbags.map(drawThinOutline),
    drawWater(6, 48, 70),
    drawGround([6, 112], [192, 112]),
    drawLevelMark([104, 52]),
    drawWidth('w', fill.slice(0, 2), 36),
    drawLength('ℓ', fill[1], fill[2], 11),
  ];
}

export function drawDoubleWallCofferdam() {
  const fill = buildRectangle(66, 32, 134, 104);
  return [
    drawSection(fill, 'sand'),
    drawBothSides([
      drawHeavyLine([65, 22], [65, 138]),
      drawSolid(buildRectangle(57, 41, 64, 51)),
    ]),
    drawLine([54, 46], [146, 46]),
    drawWater(12, 64, 60),
    drawGround([12, 104], [188, 104]),
    drawLevelMark([CENTER_X, 32]),
  ];
}

export function drawFacedCofferdam() {
  const toe = [34, 112];
  const crest = [126, 44];
  const [faceToe, faceCrest] = offsetPolyline([toe, crest], -9);
  return [
    drawThinSection([toe, crest, [152, 44], [188, 112]], 'soil'),
    transformToSlope(
      drawLinkedBlocks({length: getDistance(toe, crest), thickness: 9}),
      faceToe,
      faceCrest,
    ),
    drawWater(4, 36, 98),
    drawGround([4, 112], [194, 112]),
    drawLength('ℓ', faceToe, faceCrest, 14),
  ];
}
