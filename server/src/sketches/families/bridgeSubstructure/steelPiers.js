import {
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawBreakLine,
  drawDashedLine,
  drawExtrusion,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  getBounds,
  maskMarks,
  translateMarks,
} from '../../drawing/index.js';
import {drawBedding, drawDotGrid} from '../../parts/index.js';

function drawAnchorFrame(x) {
  return [
    drawDashedLine([x - 13, 70], [x - 13, 24], [x + 13, 24], [x + 13, 70]),
    [x - 17, x + 17].map(boltX => drawLine([boltX, 62], [boltX, 98])),
    [69, 95].map(y => drawHeavyLine([x - 21, y], [x + 21, y])),
  ];
}

export function drawSteelPierFooting({isPortal}) {
  const footings = isPortal
    ? [buildRectangle(26, 72, 92, 108), buildRectangle(122, 72, 188, 108)]
    : [buildRectangle(40, 72, 164, 108)];
  const marks = footings.map((footing, index) => {
    const {left, right} = getBounds(footing);
    return [
      drawSection(footing, 'concrete'),
      drawBedding(footing, {overhang: 3}),
      drawAnchorFrame((left + right) / 2),
      drawLevelMark([right - 6, 72]),
      drawWidth(isPortal ? `w${index + 1}` : 'w', footing, 125),
    ];
  });
  return [
    marks,
    drawHeight('h', footings[0], getBounds(footings[0]).left - 11),
  ];
}

export function drawSteelPierErection({isPortal}) {
  const teeHalf = [
    [-34, 0],
    [-34, 8],
    [-7, 15],
    [-7, 62],
  ];
  const portalHalf = [
    [-34, 0],
    [-34, 62],
    [-23, 62],
    [-23, 13],
  ];
  const frame = buildSymmetricShape(isPortal ? portalHalf : teeHalf, 0);
  const columnAxes = isPortal ? [-28.5, 28.5] : [0];
  const pier = [
    drawOutline(frame),
    drawExtrusion(frame, [7, -4]),
    columnAxes.map(x => [
      drawThinSection(buildRectangle(x - 13, 62, x + 13, 71), 'concrete'),
      drawDotGrid(buildRectangle(x - 2.2, 32, x + 2.2, 38), {
        columnCount: 2,
        rowCount: 2,
      }),
    ]),
  ];
  const nearPier = [48, 58];
  const farPier = [146, 26];
  return [
    [nearPier, farPier].map(position => translateMarks(pier, position)),
    drawLevelMark([26, 54]),
    drawLength('ℓ', nearPier, farPier, 20),
  ];
}

export function drawSteelPierMember() {
  const column = buildRectangle(78, 52, 116, 124);
  const beam = buildSymmetricShape(
    [
      [32, 26],
      [32, 40],
      [78, 52],
    ],
    97,
  );
  return [
    [column, beam].map(drawOutline),
    [78, 116].map(x => drawThinLine([x, 26], [x, 52])),
    [91, 103].map(x => drawDashedLine([x, 52], [x, 124])),
    drawThinOutline(buildRectangle(78, 74, 116, 88)),
    drawDotGrid(buildRectangle(84, 78, 110, 84), {columnCount: 5, rowCount: 2}),
    drawHeavyLine([64, 125], [130, 125]),
    drawBothSides(drawThinLine([66, 124], [78, 104]), 97),
    drawWidth('ℓ', beam, 17),
    drawHeight('H', [...beam, ...column], 174),
  ];
}

export function drawFieldSplice() {
  const splicePlate = buildRectangle(68, 58, 132, 106);
  const girderEnd = [
    drawThinLine([95, 44], [95, 120]),
    [44, 120].map(y => drawHeavyLine([16, y], [94, y])),
    drawBreakLine([16, 40], [16, 124]),
  ];
  return [
    maskMarks(drawBothSides(girderEnd), splicePlate),
    drawOutline(splicePlate),
    drawBothSides(
      drawDotGrid(buildRectangle(76, 66, 88, 98), {
        columnCount: 2,
        rowCount: 4,
      }),
    ),
    drawWidth('δ1', buildRectangle(95, 44, 105, 120), 32),
    drawWidth('δ2', buildRectangle(95, 44, 105, 120), 132),
  ];
}
