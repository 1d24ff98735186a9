import {
  buildArc,
  buildCircle,
  buildRectangle,
  buildSweptFace,
  buildSymmetricShape,
  closePolygon,
  drawBothSides,
  drawBreakLine,
  drawDashedLine,
  drawDot,
  drawExtrusion,
  drawHatch,
  drawHeavyLine,
  drawHeight,
  drawLeader,
  drawLength,
  drawLine,
  drawOutline,
  drawRowLines,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildISection,
  drawDeckGirders,
  drawExtrusionLength,
  listPerimeterBars,
} from '../../parts/index.js';

export function drawGirderStrengthening() {
  const section = buildISection({
    center: [84, 74],
    width: 64,
    height: 88,
    thickness: 5,
  });
  const angles = [
    drawHeavyLine([78, 88], [78, 109], [56, 109]),
    drawLine([64, 104], [64, 127]),
    drawHeavyLine([78, 42], [78, 72]),
  ];
  return [
    drawThinOutline(section),
    drawBothSides(angles, 84),
    drawSolid(buildRectangle(52, 119, 116, 123)),
    [50, 64, 96].map(y => drawLine([73, y], [95, y])),
    drawDashedLine([84, 30], [128, 39]),
    drawWidth('w', section, 19),
    drawHeight('h', section, 38),
    drawHeight('δ', buildRectangle(116, 30, 126, 39), 140),
  ];
}

export function drawSectionRepair() {
  const member = buildRectangle(22, 78, 132, 118);
  const depth = [48, -52];
  const repair = buildRectangle(42, 78, 90, 98);
  const repairDepth = [26, -28];
  const repairFace = buildSweptFace(repair.slice(0, 2), repairDepth);
  return [
    maskMarks(drawThinSection(member, 'concrete'), repair),
    drawExtrusion(member, depth),
    [repair, repairFace].map(area => drawSection(area, 'sand')),
    spreadValues(34, 122, 5).map(x => drawDot([x, 90], 3)),
    drawWidth('w', repair, 127),
    drawHeight('t', repair, 13),
    drawLength('L', repairFace[1], repairFace[2], -8, {labelRatio: 0.85}),
  ];
}

export function drawCrackFilling() {
  const groove = [[66, 68], ...buildArc([80, 82], 14, 180, 0), [94, 68]];
  const member = buildRectangle(26, 68, 134, 132);
  const depth = [42, -40];
  const seal = buildSweptFace([groove[0], groove.at(-1)], depth);
  return [
    maskMarks(drawThinSection(member, 'concrete'), groove),
    drawExtrusion(member, depth),
    drawSection(groove, 'steel'),
    drawOutline(seal),
    drawLine([80, 96], [76, 104], [84, 111], [78, 120], [82, 130]),
    drawWidth('w', seal.slice(2), 19),
    drawHeight('t', groove, 16),
    drawExtrusionLength('L', member[2], depth),
  ];
}

export function drawSurfaceCoating() {
  const member = buildRectangle(26, 94, 132, 122);
  const depth = [48, -50];
  const coats = [132, 106, 80].map((right, index) =>
    buildRectangle(26, 89 - index * 5, right, 94 - index * 5),
  );
  const profile = [
    coats[2][0],
    ...coats.toReversed().flatMap(coat => coat.slice(1, 3)),
    coats[0][3],
  ];
  return [
    drawThinSection(member, 'concrete'),
    coats.map(drawOutline),
    drawSolid(coats[2]),
    drawExtrusion(profile, depth),
    drawHeight('t', profile, 16),
    drawWidth('w', member, 130),
    drawExtrusionLength('L', member[1], depth),
  ];
}

export function drawCarbonFiberSheets() {
  const strips = buildBlockRow([48, 78], [152, 78], {
    thickness: 46,
    count: 4,
    gap: 10,
  });
  const crossStrips = [84, 108].map(y => buildRectangle(48, y, 152, y + 10));
  return [
    drawThinSection(buildRectangle(18, 14, 182, 34), 'concrete'),
    drawDeckGirders([34, 166], {top: 34, height: 30}),
    drawHeavyLine([48, 37], [152, 37]),
    drawLeader('t', [96, 38], [108, 52]),
    strips.map(strip => drawSection(strip, 'steel')),
    maskMarks(
      crossStrips.map(strip => drawSection(strip, 'asphalt')),
      ...strips,
    ),
    drawWidth('w', crossStrips.flat(), 132),
    drawHeight('L', strips.flat(), 166),
  ];
}

/** Draws the existing pier in elevation and plan, and dimensions its jacket. */
function drawJacketedPier({jacketElevation, jacketPlan, columnPlan}) {
  const pier = buildSymmetricShape(
    [
      [26, 12],
      [26, 24],
      [48, 34],
      [48, 120],
      [28, 120],
      [28, 134],
    ],
    60,
  );
  return [
    maskMarks(drawThinOutline(pier), jacketElevation),
    drawOutline(jacketElevation),
    drawThinSection(columnPlan, 'existing'),
    drawWidth('w', jacketPlan, 37),
    drawHeight('L', jacketElevation, 20),
  ];
}

export function drawConcreteJacket() {
  const jacketElevation = buildRectangle(39, 44, 81, 120);
  const jacketPlan = buildRectangle(111, 49, 173, 111);
  const columnPlan = buildRectangle(124, 62, 160, 98);
  const bars = listPerimeterBars(buildRectangle(117.5, 55.5, 166.5, 104.5), 4);
  return [
    drawJacketedPier({jacketElevation, jacketPlan, columnPlan}),
    drawHatch(jacketElevation, 'mesh'),
    drawOutline(jacketPlan),
    bars.map(bar => drawDot(bar, 1.8)),
    drawWidth('t', [columnPlan[2], jacketPlan[2]], 121),
  ];
}

export function drawSteelJacket() {
  const planCenter = [142, 80];
  const jacketElevation = buildRectangle(45, 44, 75, 120);
  const jacketPlan = buildCircle(planCenter, 30);
  const columnPlan = buildCircle(planCenter, 25);
  return [
    drawJacketedPier({jacketElevation, jacketPlan, columnPlan}),
    drawRowLines(jacketElevation, 4),
    drawDashedLine([60, 44], [60, 120]),
    drawHeavyLine(...closePolygon(jacketPlan)),
    drawLeader('t', getPolarPoint(planCenter, 30, 55), [172, 120]),
  ];
}

export function drawDeckThickening() {
  const addedLayer = buildRectangle(34, 54, 154, 68);
  const deck = buildSymmetricShape(
    [
      [34, 68],
      [34, 44],
      [20, 44],
      [20, 84],
    ],
    94,
  );
  return [
    drawThinSection(deck, 'existing'),
    drawSection(addedLayer, 'concrete'),
    drawDeckGirders([46, 94, 142], {top: 84, height: 40}),
    drawWidth('w', addedLayer, 30),
    drawHeight('t', addedLayer, 180),
  ];
}

export function drawSeatWidening() {
  const abutment = [
    [24, 14],
    [44, 14],
    [44, 66],
    [100, 66],
    [100, 136],
    [24, 136],
  ];
  const corbel = [
    [100, 66],
    [140, 66],
    [140, 94],
    [100, 112],
  ];
  return [
    drawThinSection(abutment, 'existing'),
    drawThinLine([178, 20], [50, 20], [50, 54], [178, 54]),
    drawBreakLine([178, 16], [178, 58]),
    drawSolid(buildRectangle(64, 55, 84, 66)),
    drawSection(corbel, 'concrete'),
    [76, 92].map(y => drawLine([72, y], [130, y], [130, y + 4])),
    drawWidth('w', corbel, 124),
    drawHeight('t', corbel, 156),
  ];
}
