import {
  CENTER_X,
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  buildWave,
  closePolygon,
  drawBothSides,
  drawExtrusion,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawRowLines,
  drawRungs,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getBounds,
  maskMarks,
  mirrorPoints,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildPipeBell,
  drawClearance,
  drawDotGrid,
  drawExtrusionLength,
} from '../../parts/index.js';

// A barrel function draws a conduit in profile, between the ends of BARREL.
const BARREL = buildRectangle(18, 84, 182, 108);

export function drawCollaredBarrel() {
  const collars = [59, 100, 141].map(x =>
    buildRectangle(x - 6, 80, x + 6, 112),
  );
  return [
    maskMarks(drawOutline(BARREL), ...collars),
    collars.map(collar => drawSection(collar, 'concrete')),
  ];
}

export function drawPrestressedBarrel() {
  return [
    drawOutline(BARREL),
    drawThinOutline(buildRectangle(18, 77, 182, 115)),
    drawDotGrid(buildRectangle(22, 80.5, 178, 111.5), {
      columnCount: 24,
      rowCount: 2,
    }),
    drawLine([CENTER_X, 77], [CENTER_X, 115]),
  ];
}

export function drawCorrugatedBarrel() {
  const crown = buildWave(BARREL[0], BARREL[1], {
    amplitude: 2.2,
    waveCount: 16,
  });
  return [
    drawOutline([...crown, ...translatePoints(crown, [0, 24]).reverse()]),
    spreadValues(51.3, 174.3, 13).map(x => drawThinLine([x, 82], [x, 106])),
  ];
}

export function drawDuctileBarrel() {
  const bells = [62, 122].map(x => buildPipeBell([x, 96], 12));
  return [
    maskMarks(drawHeavyLine(...closePolygon(BARREL)), ...bells),
    bells.map(drawOutline),
  ];
}

export function drawSluicePipe({drawBarrel}) {
  const levee = buildTrapezoid({
    top: 26,
    bottom: 76,
    topWidth: 48,
    bottomWidth: 150,
  });
  return [
    drawThinLine(BARREL[0], levee[0], levee[1], BARREL[1]),
    drawHatch(levee, 'soil'),
    drawWater(4, 46, 54),
    drawBarrel(),
    drawLevelMark([35, 108]),
    drawWidth('L', BARREL, 126),
  ];
}

export function drawSluiceBox() {
  const body = buildRectangle(60, 46, 140, 112);
  const opening = buildChamferedRectangle(71, 57, 129, 101, 5);
  const cutoffWall = buildRectangle(38, 26, 162, 120);
  return [
    drawThinOutline(cutoffWall),
    buildBlockRow([38, 120], [162, 120], {thickness: 18, count: 10}).map(
      drawThinOutline,
    ),
    drawSection(body, 'concrete', {holes: [opening]}),
    drawClearance(opening, {widthSymbol: 'w2'}),
    drawWidth('w1', body, 17),
    drawHeight('t', buildRectangle(60, 46, 140, 57), 173),
  ];
}

export function drawWingWall() {
  const wall = [
    [58, 32],
    [88, 32],
    [150, 88],
    [150, 116],
    [58, 116],
  ];
  const depth = [13, -9];
  return [
    drawThinSection(buildRectangle(14, 60, 58, 116), 'existing', {
      holes: [buildRectangle(22, 69, 50, 107)],
    }),
    drawSection(wall, 'concrete'),
    drawExtrusion(wall, depth),
    drawGround([10, 116], [154, 116]),
    drawLevelMark([80, 27]),
    drawWidth('L', wall, 130),
    drawHeight('h', wall, 4),
    drawExtrusionLength('t', wall[3], depth, -11),
  ];
}

/** Draws a floodgate from the river, with measuredPart in bold. */
export function drawFloodgate({measuredPart}) {
  const parts = {
    slab: buildRectangle(52, 112, 148, 126),
    pier: buildRectangle(58, 70, 76, 112),
    column: buildRectangle(62, 38, 74, 70),
    platform: buildRectangle(52, 28, 148, 38),
    breastWall: buildRectangle(26, 78, 58, 112),
  };
  const structure = Object.entries(parts).map(([name, part]) => {
    const marks =
      name === measuredPart
        ? drawSection(part, 'binder')
        : drawThinOutline(part);
    return getBounds(part).right < CENTER_X ? drawBothSides(marks) : marks;
  });
  const gate = buildRectangle(76, 66, 124, 96);
  const measured = parts[measuredPart];
  const isSlab = getBounds(measured).right > CENTER_X;
  const widthY = {
    slab: 134,
    pier: 134,
    column: 19,
    platform: 12,
    breastWall: 66,
  }[measuredPart];
  const {top, right} = getBounds(mirrorPoints(measured));
  return [
    structure,
    drawRowLines(gate, 4),
    drawBothSides([
      drawThinLine([88, 38], [88, 66]),
      drawThinOutline(buildCircle([88, 23], 5)),
    ]),
    drawThinLine([right, top], [right + 20, top]),
    drawLevelMark([right + 15, top]),
    drawWidth('w', measured, widthY),
    drawHeight(isSlab ? 't' : 'h', measured, 17),
  ];
}

export function drawServiceBridgeAbutment() {
  const body = [
    [106, 72],
    [124, 72],
    [124, 50],
    [134, 50],
    [134, 100],
    [150, 100],
    [150, 112],
    [94, 112],
    [94, 100],
    [106, 100],
  ];
  const deck = buildRectangle(34, 58, 121, 69);
  const handrail = translatePoints(deck.slice(0, 2), [0, -14]);
  return [
    drawThinOutline(
      buildSymmetricShape(
        [
          [10, 58],
          [10, 68],
          [16, 68],
          [16, 134],
        ],
        22,
      ),
    ),
    drawThinOutline(deck),
    drawThinLine(...handrail),
    drawRungs(handrail, deck.slice(0, 2), 8),
    drawSection(body, 'concrete'),
    drawGround([28, 130], [106, 82]),
    drawGround([134, 50], [166, 50]),
    drawLevelMark([129, 50]),
    drawWidth('w1', body.slice(0, 4), 32),
    drawWidth('w2', body, 122),
    drawHeight('h', body, 180),
    drawHeight('t', body.slice(5, 7), 159),
  ];
}

export function drawNavigationLock() {
  const wall = buildRectangle(26, 40, 170, 52);
  const miterGates = [44, 160].map(x =>
    drawHeavyLine([x, 52], [x - 12, 77], [x, 102]),
  );
  const boat = [
    [62, 77],
    [76, 68],
    [108, 68],
    [108, 86],
    [76, 86],
  ];
  return [
    [wall, translatePoints(wall, [0, 62])].map(section =>
      drawSection(section, 'concrete'),
    ),
    miterGates,
    drawThinOutline(boat),
    drawThinOutline(buildRectangle(86, 72, 101, 82)),
    drawLength('w', [124, 52], [124, 102], 0),
    drawWidth('L', wall, 28),
    drawHeight('t', wall, 180),
  ];
}
