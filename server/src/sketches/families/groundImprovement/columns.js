import {
  buildCircle,
  buildCurve,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawArrow,
  drawBedrock,
  drawBothSides,
  drawDashedOutline,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  listSegments,
  maskMarks,
  spreadValues,
} from '../../drawing/index.js';

// A column function receives the bounds of one improved column.
const GROUND_Y = 50;
const TIP_Y = 118;

function buildColumn({left, top, right, bottom}) {
  return buildRectangle(left, top, right, bottom);
}

export function drawSandDrain(bounds) {
  return drawSection(buildColumn(bounds), 'sand');
}

export function drawBoardDrain({left, top, right, bottom}) {
  const x = (left + right) / 2;
  const inflow = [top + 22, top + 44].map(y =>
    drawBothSides(drawArrow([x - 16, y], [left - 1, y]), x),
  );
  return [
    drawSolid(buildRectangle(left, top - 7, right, bottom)),
    drawLine([x - 7, bottom - 4], [x, bottom], [x + 7, bottom - 4]),
    inflow,
  ];
}

export function drawPackedDrain(bounds) {
  const {left, top, right} = bounds;
  const knot = [
    [left, top],
    [right - 3, top - 9],
    [left + 3, top - 9],
    [right, top],
  ];
  return [drawSection(buildColumn(bounds), 'mesh'), drawLine(...knot)];
}

export function drawCompactionPile({left, top, right, bottom}) {
  const side = listSegments(spreadValues(top, bottom, 6)).flatMap(
    ([upperY, lowerY]) =>
      buildCurve(
        [left + 4, upperY],
        [left - 4, (upperY + lowerY) / 2],
        [left + 4, lowerY],
      ),
  );
  return drawSection(buildSymmetricShape(side, (left + right) / 2), 'sand');
}

export function drawMixedColumn(bounds) {
  return drawSection(buildColumn(bounds), 'stabilized');
}

export function drawLimePile({left, top, right, bottom}) {
  const x = (left + right) / 2;
  const expansion = [top + 30, top + 52].map(y =>
    drawBothSides(drawArrow([left, y], [left - 10, y]), x),
  );
  return [
    drawThinSection(buildRectangle(left, top, right, top + 14), 'existing'),
    drawSection(buildRectangle(left, top + 14, right, bottom), 'crushedStone'),
    expansion,
  ];
}

function drawMixingShaft(x) {
  return [
    drawHeavyLine([x, 22], [x, 106]),
    [88, 100].map(y => drawLine([x - 11, y + 3], [x + 11, y - 3])),
  ];
}

export function drawPowderMixer(x) {
  const hopper = [
    [x + 16, 16],
    [x + 38, 16],
    [x + 38, 30],
    [x + 27, 42],
    [x + 16, 30],
  ];
  return [
    drawMixingShaft(x),
    drawHatch(buildCircle([x, 98], 21), 'sand'),
    drawThinSection(hopper, 'sand'),
    drawThinLine(...buildCurve(hopper[3], [x + 10, 52], [x, 26])),
  ];
}

export function drawJetMonitor(x) {
  const jets = [-6, 0, 6].map(spread =>
    drawArrow([x, 92], [x + 22, 92 + spread]),
  );
  return [
    drawHeavyLine([x, 22], [x, 96]),
    drawBothSides(jets, x),
    drawThinOutline(buildRectangle(x - 10, 38, x + 10, GROUND_Y)),
    drawMixedColumn({left: x - 15, top: 102, right: x + 15, bottom: TIP_Y}),
  ];
}

export function drawTwinAuger(x) {
  return [
    drawMixingShaft(x - 7),
    drawMixingShaft(x + 13),
    drawOutline(buildRectangle(x - 14, 14, x + 20, 28)),
    drawDashedOutline(buildRectangle(x - 20, GROUND_Y, x + 26, TIP_Y)),
  ];
}

/** Draws a row of columns. drawPlant, if given, replaces the last column. */
export function drawImprovedColumns({
  drawColumn,
  radius,
  drawPlant,
  hasSandMat,
  hasLevelMark,
  hasDiameter = true,
}) {
  const axes = [56, 100, 144];
  const columns = (drawPlant ? axes.slice(0, 2) : axes).map(x => ({
    left: x - radius,
    top: GROUND_Y,
    right: x + radius,
    bottom: TIP_Y,
  }));
  const outlines = columns.map(buildColumn);
  return [
    columns.map(drawColumn),
    drawPlant?.(axes[2]),
    maskMarks(drawGround([32, GROUND_Y], [180, GROUND_Y]), ...outlines),
    hasSandMat &&
      drawThinSection(
        buildTrapezoid({
          centerX: 104,
          top: 39,
          bottom: GROUND_Y,
          topWidth: 124,
          bottomWidth: 144,
        }),
        'sand',
      ),
    drawBedrock([84, TIP_Y], [180, TIP_Y]),
    hasLevelMark && drawLevelMark([axes[1] + 7, GROUND_Y]),
    drawWidth('w', buildRectangle(axes[0], GROUND_Y, axes[1], TIP_Y), 28),
    hasDiameter && drawWidth('D', outlines[0], TIP_Y + 9),
    drawHeight(hasLevelMark ? 'L' : 'h', outlines[0], 22),
  ];
}
