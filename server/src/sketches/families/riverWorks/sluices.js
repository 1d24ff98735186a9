import {
  CENTER_X,
  buildChamferedRectangle,
  buildRectangle,
  buildSweptFace,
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
  maskMarks,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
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
    bottomWidth: 148,
  });
  const gateTower = [
    drawThinOutline(buildRectangle(8, 24, 30, 30)),
    drawThinLine([23, 30], [23, 78]),
    drawThinLine([14, 16], [14, 60]),
    drawLine([9, 16], [19, 16]),
    drawHeavyLine([14, 60], [14, 92]),
  ];
  const serviceBridge = drawThinLine([30, 26], levee[0]);
  return [
    drawThinLine(BARREL[0], levee[0], levee[1], BARREL[1]),
    drawHatch(levee, 'soil'),
    gateTower,
    serviceBridge,
    drawWater(-8, 15, 98),
    drawBarrel(),
    drawLevelMark([35, 108]),
    drawWidth('L', BARREL, 126),
  ];
}

export function drawSluiceBox() {
  const body = buildRectangle(60, 58, 140, 124);
  const opening = buildChamferedRectangle(71, 69, 129, 113, 5);
  const raisedGate = buildRectangle(70, 34, 130, 54);
  return [
    drawBothSides([
      drawThinOutline(buildRectangle(62, 24, 70, 58)),
      drawGround([18, 36], [62, 36]),
    ]),
    drawThinOutline(buildRectangle(54, 17, 146, 24)),
    drawRowLines(raisedGate, 4),
    drawThinLine([CENTER_X, 8], [CENTER_X, 34]),
    drawLine([91, 8], [109, 8]),
    drawSection(body, 'concrete', {holes: [opening]}),
    drawClearance(opening, {widthSymbol: 'w2'}),
    drawWidth('w1', body, 133),
    drawHeight('t', buildRectangle(60, 58, 140, 69), 152),
  ];
}

export function drawWingWall() {
  const wall = [
    [48, 32],
    [74, 32],
    [128, 84],
    [128, 106],
    [48, 106],
  ];
  const footing = buildRectangle(48, 106, 128, 117);
  const wallDepth = [11, -8];
  const footingDepth = [38, -28];
  const endFace = buildSweptFace(wall.slice(2, 4), wallDepth);
  return [
    drawThinSection(buildRectangle(10, 62, 48, 117), 'existing', {
      holes: [buildRectangle(17, 71, 41, 106)],
    }),
    [wall, footing].map(part => drawSection(part, 'concrete')),
    drawExtrusion(wall, wallDepth),
    maskMarks(
      drawExtrusion(footing, footingDepth),
      wall,
      endFace,
      translatePoints(wall, wallDepth),
    ),
    drawGround([8, 117], [128, 117]),
    drawLevelMark([74, 27]),
    drawWidth('L', footing, 131),
    drawHeight('h', [...wall, ...footing], 0),
    drawExtrusionLength('t', wall[0], wallDepth, 8),
    drawExtrusionLength('w', footing[2], footingDepth),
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
  const gateTower = buildSymmetricShape(
    [
      [10, 58],
      [10, 68],
      [16, 68],
      [16, 134],
    ],
    22,
  );
  return [
    drawThinOutline(gateTower),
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
    drawHeight('t', body.slice(5, 7), 159, {labelRatio: 0.25}),
  ];
}
