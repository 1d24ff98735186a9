import {
  CENTER_X,
  buildCurve,
  buildRectangle,
  buildTrapezoid,
  drawBothSides,
  drawCenterLine,
  drawColumnLines,
  drawDashedLine,
  drawDot,
  drawExtrusion,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  listSegments,
  spreadPoints,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildISection,
  drawDotGrid,
  drawExtrusionLength,
} from '../../parts/index.js';

function drawPlateGirder(outline, stiffenerCount) {
  const [topLeft, topRight, bottomRight, bottomLeft] = outline;
  return [
    drawHeavyLine(topLeft, topRight),
    drawHeavyLine(bottomLeft, bottomRight),
    drawColumnLines(outline, stiffenerCount),
  ];
}

export function drawTrialAssembly() {
  const soffit = [
    [26, 90],
    [78, 78],
    [130, 78],
    [182, 90],
  ];
  const blocks = listSegments(soffit).map(edge => [
    ...translatePoints(edge, [0, -28]),
    ...edge.toReversed(),
  ]);
  return [
    blocks.map(block => drawPlateGirder(block, 4)),
    soffit.slice(1, 3).map(([x, y]) =>
      drawDotGrid(buildRectangle(x - 4, y - 21, x + 4, y - 6), {
        columnCount: 2,
        rowCount: 4,
      }),
    ),
    soffit.map(([x, y]) =>
      drawThinOutline(
        buildTrapezoid({
          centerX: x,
          top: y + 2,
          bottom: 114,
          topWidth: 5,
          bottomWidth: 14,
        }),
      ),
    ),
    drawGround([16, 114], [192, 114]),
    drawCenterLine([26, 92], [182, 92]),
    drawLength('δ', [104, 79], [104, 92], 0, {side: 'end'}),
    drawWidth('L', blocks.flat(), 34),
    drawHeight('h', [blocks[0][0], soffit[0]], 15),
  ];
}

export function drawGirderMember() {
  const girder = buildRectangle(74, 48, 190, 108);
  const section = buildISection({
    center: [42, 78],
    width: 32,
    height: 63,
    thickness: 3.5,
  });
  return [
    drawSolid(section),
    drawPlateGirder(girder, 5),
    drawBothSides(
      drawDotGrid(buildRectangle(80, 58, 87, 98), {
        columnCount: 2,
        rowCount: 6,
      }),
      132,
    ),
    drawWidth('w', section, 34),
    drawHeight('h', section, 17),
    drawWidth('ℓ', girder, 34),
  ];
}

export function drawPrebeamSteel() {
  const topFlange = buildCurve([20, 74], [CENTER_X, 38], [180, 74]);
  const bottomFlange = translatePoints(topFlange, [0, 24]);
  return [
    [topFlange, bottomFlange].map(flange => drawHeavyLine(...flange)),
    drawBothSides(drawThinLine(topFlange[0], bottomFlange[0])),
    topFlange.map(([x, y]) => [
      drawThinLine([x, y], [x, y - 7]),
      drawDot([x, y - 7], 1.5),
    ]),
    bottomFlange
      .filter((_, index) => index % 2 === 1)
      .map(([x, y]) => drawSolid(buildRectangle(x - 2, y, x + 2, y + 5))),
    drawCenterLine(bottomFlange[0], bottomFlange.at(-1)),
    drawLength('δ', [CENTER_X, 81], [CENTER_X, 98], 0, {side: 'end'}),
    drawWidth('ℓ', bottomFlange, 122),
    drawHeight('h', [topFlange[0], bottomFlange[0]], 9),
  ];
}

export function drawTemporaryBeam() {
  const section = buildISection({
    center: [46, 98],
    width: 48,
    height: 48,
    thickness: 5,
  });
  const depth = [110, -46];
  const boltHoles = [34, 58].flatMap(x =>
    spreadPoints([x + 13, 68.5], [x + 99, 32.5], 6),
  );
  return [
    drawSection(section, 'steel'),
    drawExtrusion(section, depth),
    boltHoles.map(hole => drawDot(hole, 1.5)),
    drawExtrusionLength('ℓ', [70, 122], depth),
  ];
}

export function drawShopPainting() {
  const plate = buildRectangle(24, 98, 176, 116);
  const coats = [164, 128, 92].map((right, index) =>
    buildRectangle(24, 91 - index * 7, right, 98 - index * 7),
  );
  const sprayGun = [
    [126, 44],
    [122, 22],
    [152, 18],
    [153, 26],
    [134, 30],
    [134, 43],
  ];
  return [
    drawThinSection(plate, 'steel'),
    coats.map(drawOutline),
    drawHatch(coats[1], 'sand'),
    drawOutline(sprayGun),
    [108, 130, 152].map(x => drawDashedLine([130, 46], [x, 80])),
    drawHeight('t', coats.flat(), 14),
  ];
}
