import {
  buildChamferedRectangle,
  buildCurve,
  buildEllipse,
  buildRectangle,
  drawDashedLine,
  drawDot,
  drawGrass,
  drawGround,
  drawHatch,
  drawHeavyLine,
  drawLength,
  drawLine,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  spreadValues,
  transformMarks,
} from '../../drawing/index.js';

// A cover is drawn on a flat face of FACE_WIDTH by FACE_HEIGHT units, which
// drawCoveredSlope shears into an oblique view of the slope.
export const FACE_WIDTH = 108;
export const FACE_HEIGHT = 80;
const FACE_SHEAR = 0.55;

export function projectFacePoints(points) {
  return points.map(([x, y]) => [x + (FACE_HEIGHT - y) * FACE_SHEAR, y]);
}

/** Returns {outline, center, row, column} for each cell of a grid on the face. */
export function listFaceCells({columnCount, rowCount, inset = 0}) {
  const width = FACE_WIDTH / columnCount;
  const height = FACE_HEIGHT / rowCount;
  return Array.from({length: columnCount * rowCount}, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const [left, top] = [column * width, row * height];
    return {
      outline: buildRectangle(
        left + inset,
        top + inset,
        left + width - inset,
        top + height - inset,
      ),
      center: [left + width / 2, top + height / 2],
      row,
      column,
    };
  });
}

function drawTuft([x, y]) {
  return drawGrass([
    [x - 5, y + 3],
    [x + 5, y + 3],
  ]);
}

export function drawSeedSpray() {
  const nozzle = [112, 52];
  return [
    drawHatch(buildRectangle(0, 0, FACE_WIDTH, FACE_HEIGHT), 'sand'),
    drawHeavyLine(nozzle, [130, 60]),
    drawLine(...buildCurve([130, 60], [146, 66], [148, 80])),
    [14, 30, 46].map(y => drawDashedLine(nozzle, [58, y])),
  ];
}

export function drawFullSod() {
  return listFaceCells({columnCount: 4, rowCount: 4}).map(
    ({outline, center}) => [drawThinOutline(outline), drawTuft(center)],
  );
}

export function drawCheckerSod() {
  return listFaceCells({columnCount: 5, rowCount: 4})
    .filter(({row, column}) => (row + column) % 2 === 0)
    .map(({outline, center}) => [
      drawSection(outline, 'sand'),
      drawTuft(center),
    ]);
}

export function drawStripSod() {
  return spreadValues(14, 68, 4).map(y => {
    const strip = buildRectangle(0, y, FACE_WIDTH, y + 5);
    return [drawThinSection(strip, 'asphalt'), drawGrass(strip.slice(0, 2), 9)];
  });
}

export function drawSeedStrips() {
  return spreadValues(16, 64, 4).map(y => [
    drawThinLine([0, y], [FACE_WIDTH, y]),
    spreadValues(8, FACE_WIDTH - 8, 10).map(x => drawDot([x, y], 1.7)),
  ]);
}

export function drawSeedSheets() {
  const rollY = 52;
  const sheets = [
    buildRectangle(0, 0, 36, FACE_HEIGHT),
    buildRectangle(36, 0, 72, FACE_HEIGHT),
    buildRectangle(72, 0, FACE_WIDTH, rollY),
  ];
  return [
    sheets.map(sheet => drawThinSection(sheet, 'clay')),
    drawOutline(
      buildChamferedRectangle(70, rollY, FACE_WIDTH + 2, rollY + 11, 3),
    ),
    [36, 72].map(x => [10, 40, 70].map(y => drawDot([x, y]))),
  ];
}

export function drawSeedMat() {
  const fertilizerBags = [14, 38, 62].map(y =>
    buildChamferedRectangle(4, y, FACE_WIDTH - 4, y + 7, 2.5),
  );
  return [
    drawHatch(buildRectangle(0, 0, FACE_WIDTH, FACE_HEIGHT), 'mesh', {
      holes: fertilizerBags,
    }),
    fertilizerBags.map(drawOutline),
  ];
}

export function drawPlantingHoles() {
  return listFaceCells({columnCount: 7, rowCount: 4})
    .filter(({row, column}) => (row + column) % 2 === 0)
    .map(({center: [x, y]}) => [
      drawOutline(buildEllipse([x, y + 3], 4.2, 3)),
      drawTuft([x, y - 3]),
    ]);
}

export function drawCoveredSlope({drawCover, drawDetails}) {
  const face = projectFacePoints(buildRectangle(0, 0, FACE_WIDTH, FACE_HEIGHT));
  const [crestLeft, crestRight, toeRight, toeLeft] = face;
  return [
    drawOutline(face),
    transformMarks(drawCover(), projectFacePoints),
    drawGround(crestRight, [crestRight[0] + 16, 0]),
    drawGround([-18, FACE_HEIGHT], toeRight),
    drawLength('ℓ', toeLeft, crestLeft, 11),
    drawWidth('L', [toeLeft, toeRight], FACE_HEIGHT + 15),
    drawDetails?.(),
  ];
}
