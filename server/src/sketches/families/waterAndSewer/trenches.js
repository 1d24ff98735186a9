import {
  CENTER_X,
  buildCircle,
  buildCurve,
  buildMember,
  buildRectangle,
  closePolygon,
  drawBothSides,
  drawDashedOutline,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  maskMarks,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildPipeBell,
  buildUSection,
  drawPipeSection,
} from '../../parts/index.js';

const SURFACE_Y = 24;
const FLOOR_Y = 118;
const TRENCH = buildRectangle(62, SURFACE_Y, 138, FLOOR_Y);

function drawTrenchWalls() {
  return [
    drawBothSides(
      drawThinSection(
        buildRectangle(26, SURFACE_Y, 62, SURFACE_Y + 8),
        'asphalt',
      ),
    ),
    drawGround([62, SURFACE_Y + 8], TRENCH[3], TRENCH[2], [138, SURFACE_Y + 8]),
  ];
}

export function drawTrenchExcavation({isShored}) {
  const struts = [46, 86].map(y => [
    drawLine([68, y], [132, y]),
    drawSolid(buildRectangle(88, y - 3, 112, y + 3)),
  ]);
  const panels = drawBothSides(
    buildBlockRow([62, FLOOR_Y], [62, 12], {thickness: 6, count: 3}).map(
      panel => drawSection(panel, 'steel'),
    ),
  );
  return [
    drawTrenchWalls(),
    drawLine(TRENCH[0], TRENCH[3], TRENCH[2], TRENCH[1]),
    isShored
      ? [panels, struts]
      : drawDashedOutline(buildCircle([CENTER_X, 90], 17)),
    drawLevelMark([80, FLOOR_Y]),
    drawWidth('w', TRENCH, FLOOR_Y + 12),
    drawHeight('h', TRENCH, 182),
  ];
}

export function drawTrenchBackfill() {
  const backfill = buildRectangle(62, 40, 138, 88);
  const pipeCenter = [CENTER_X, 103];
  return [
    drawTrenchWalls(),
    drawSection(backfill, 'soil'),
    drawRowLines(backfill, 4),
    drawHatch(buildRectangle(62, 88, 138, FLOOR_Y), 'sand', {
      holes: [buildCircle(pipeCenter, 12)],
    }),
    drawThinOutline(buildCircle(pipeCenter, 11)),
    drawLevelMark([CENTER_X, 40]),
    drawWidth('w', TRENCH, FLOOR_Y + 12),
    drawHeight('h', backfill, 158),
  ];
}

/** top is the level up to which material surrounds the pipe. */
export function drawPipeBedding({material, top}) {
  const bedding = buildRectangle(62, top, 138, FLOOR_Y);
  const pipeCenter = [CENTER_X, 82];
  return [
    drawTrenchWalls(),
    maskMarks(drawSection(bedding, material), buildCircle(pipeCenter, 20)),
    drawPipeSection(pipeCenter, 20, 4),
    drawLevelMark([71, top]),
    drawWidth('w', bedding, FLOOR_Y + 12),
    drawHeight('h', bedding, 158),
  ];
}

export function drawTrenchReinstatement({isPermanent}) {
  const halfWidth = isPermanent ? 56 : 30;
  const patch = buildRectangle(
    CENTER_X - halfWidth,
    40,
    CENTER_X + halfWidth,
    isPermanent ? 60 : 50,
  );
  const backfill = buildRectangle(70, 78, 130, 132);
  const [[left], [right], [, patchBottom]] = patch;
  return [
    drawSection(buildRectangle(left, 40, right, 50), 'asphalt'),
    isPermanent && drawSection(buildRectangle(left, 50, right, 60), 'binder'),
    drawBothSides([
      drawThinSection(buildRectangle(22, 40, left, 60), 'existing'),
      drawGround([22, 60], [70, 60]),
    ]),
    drawThinSection(buildRectangle(70, patchBottom, 130, 78), 'crushedStone'),
    drawThinSection(backfill, 'sand', {
      holes: [buildCircle([CENTER_X, 112], 13)],
    }),
    drawWidth('w', patch, 27),
    drawHeight('t', patch, 186),
  ];
}

export function drawDuctileIronPipe(center) {
  const bell = buildPipeBell([136, 106], 8);
  return [
    drawPipeSection(center, 15, 4),
    maskMarks(drawThinOutline(buildRectangle(104, 98, 190, 114)), bell),
    drawOutline(bell),
  ];
}

export function drawPolyethylenePipe(center) {
  const axis = buildCurve([104, 112], [150, 116], [190, 90]);
  const coupler = buildMember(
    [
      [126, 112],
      [154, 107],
    ],
    20,
  );
  const fusionTerminals = [130, 146].map(x =>
    drawHeavyLine([x, 100], [x - 1, 93]),
  );
  return [
    drawHeavyLine(...closePolygon(buildCircle(center, 15))),
    maskMarks(drawThinOutline(buildMember(axis, 14)), coupler),
    drawOutline(coupler),
    fusionTerminals,
  ];
}

/** drawPipe draws the pipe in section around a centre, with a detail of its joint. */
export function drawWaterMain({drawPipe}) {
  const center = [66, 106];
  return [
    drawThinSection(buildRectangle(18, 42, 146, 50), 'asphalt'),
    drawGround([18, 50], [146, 50]),
    drawThinOutline(
      buildUSection({left: 146, top: 42, right: 176, bottom: 68, thickness: 5}),
    ),
    drawPipe(center),
    drawWidth('w', [center, [146, 42]], 29),
    drawHeight('H', buildRectangle(60, 42, 66, 91), 34),
  ];
}
