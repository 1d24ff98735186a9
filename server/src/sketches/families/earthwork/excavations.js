import {
  CENTER_X,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawCenterLine,
  drawDashedLine,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  mirrorPoints,
} from '../../drawing/index.js';
import {drawAdjacentGround, drawLiftJoints} from '../../parts/index.js';

export function drawRiverExcavation() {
  const channel = buildSymmetricShape([
    [24, 42],
    [70, 108],
  ]);
  return [
    drawGround([6, 42], ...channel, [194, 42]),
    drawLine(...channel),
    drawDashedLine(
      channel[0],
      ...buildCurve([62, 46], [92, 104], [122, 46]),
      channel[3],
    ),
    drawWater(70, 114, 58),
    drawLevelMark([CENTER_X, 108]),
    drawLength('ℓ', channel[2], channel[3], -14),
  ];
}

export function drawRoadExcavation() {
  const cut = [
    [22, 24],
    [68, 106],
    [138, 106],
    [172, 58],
  ];
  return [
    drawGround([6, 20], ...cut, [194, 62]),
    drawLine(...cut),
    drawDashedLine(...buildCurve(cut[0], [100, 30], cut[3])),
    drawCenterLine([103, 52], [103, 116]),
    drawLevelMark([120, 106]),
    drawLength('ℓ', cut[0], cut[1], -14),
    drawWidth('w', cut.slice(1, 3), 124),
  ];
}

export function drawOpenPit() {
  const pit = buildSymmetricShape(
    [
      [26, 42],
      [56, 108],
    ],
    92,
  );
  const footing = buildSymmetricShape(
    [
      [68, 108],
      [68, 94],
      [84, 94],
      [84, 54],
    ],
    92,
  );
  return [
    drawGround([6, 42], ...pit, [172, 42]),
    drawLine(...pit),
    drawDashedLine(...footing),
    drawLevelMark([123, 108]),
    drawWidth('w', pit.slice(1, 3), 124),
    drawHeight('h', pit, 180),
  ];
}

export function drawShoredPit() {
  const pit = buildRectangle(52, 28, 148, 108);
  return [
    drawBothSides([
      drawHeavyLine([50, 18], [50, 136]),
      [42, 68].map(y => drawSolid(buildRectangle(52, y - 5, 59, y + 5))),
    ]),
    [42, 68].map(y => drawThinOutline(buildRectangle(59, y - 3, 141, y + 3))),
    drawAdjacentGround(pit, 28, 34),
    drawGround(pit[3], pit[2]),
    drawLine(pit[3], pit[2]),
    drawLevelMark([CENTER_X, 108]),
    drawWidth('w', pit, 122),
    drawHeight('h', pit, 166),
  ];
}

export function drawStructureBackfill() {
  const structure = buildSymmetricShape(
    [
      [62, 116],
      [62, 100],
      [82, 100],
      [82, 28],
    ],
    92,
  );
  const backfill = [
    [20, 48],
    [82, 48],
    [82, 100],
    [62, 100],
    [62, 116],
    [46, 116],
  ];
  const lifts = drawLiftJoints(backfill, [65, 82]);
  return [
    drawThinSection(structure, 'concrete'),
    drawBothSides([drawSection(backfill, 'sand'), lifts], 92),
    drawGround([6, 48], [20, 48], [46, 116], [138, 116], [164, 48], [174, 48]),
    drawLevelMark([132, 48]),
    drawWidth('w', backfill, 34),
    drawHeight('h', mirrorPoints(backfill, 92), 181),
  ];
}
