import {
  buildChamferedRectangle,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawDashedLine,
  drawExtrusion,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWidth,
  interpolatePoint,
  mirrorPoints,
  spreadPoints,
  translatePoints,
} from '../../drawing/index.js';
import {drawExtrusionLength} from '../../parts/index.js';

// The bridge is on the left of each abutment and the approach fill on the right.
const PARAPET_TOP = 26;
const SEAT_Y = 50;
const FOOTING_TOP = 106;
const BASE_Y = 121;

/**
 * front and back are the x of the stem's faces at the seat and, for a battered
 * face, at the footing. openings are the cells or passages through the stem.
 */
function drawAbutment({front, back, toeX, heelX, openings = []}) {
  const parapetX = back.top - 10;
  const seat = spreadPoints([front.top, SEAT_Y], [parapetX, SEAT_Y], 2);
  const footing = buildRectangle(toeX, FOOTING_TOP, heelX, BASE_Y);
  const body = [
    ...seat,
    [parapetX, PARAPET_TOP],
    [back.top, PARAPET_TOP],
    [back.top, SEAT_Y],
    [back.bottom ?? back.top, FOOTING_TOP],
    ...footing.slice(1),
    footing[0],
    [front.bottom ?? front.top, FOOTING_TOP],
  ];
  return [
    drawSection(body, 'concrete', {holes: openings}),
    drawGround([back.top, PARAPET_TOP], [176, PARAPET_TOP]),
    drawDashedLine(
      [toeX, 28],
      [parapetX - 3, 28],
      [parapetX - 3, 44],
      [toeX, 44],
    ),
    drawSolid(buildRectangle(parapetX - 15, 45, parapetX - 6, SEAT_Y)),
    drawLevelMark([back.top - 3, PARAPET_TOP]),
    drawWidth('w1', seat, 17),
    drawWidth('w2', footing, BASE_Y + 9),
    drawHeight('h', body, toeX - 14),
    drawHeight('t', footing, heelX + 10),
  ];
}

export function drawInvertedTAbutment() {
  return drawAbutment({
    front: {top: 74},
    back: {top: 104},
    toeX: 46,
    heelX: 154,
  });
}

export function drawGravityAbutment() {
  return drawAbutment({
    front: {top: 68, bottom: 60},
    back: {top: 100, bottom: 144},
    toeX: 48,
    heelX: 144,
  });
}

export function drawBoxAbutment() {
  const cells = [68, 106].map(x => buildRectangle(x, 60, x + 30, FOOTING_TOP));
  return [
    drawAbutment({
      front: {top: 60},
      back: {top: 144},
      toeX: 46,
      heelX: 156,
      openings: cells,
    }),
    [68, 106].map(x =>
      drawThinSection(buildRectangle(x, 78, x + 30, FOOTING_TOP), 'sand'),
    ),
  ];
}

export function drawFrameAbutment() {
  const passage = buildChamferedRectangle(70, 62, 134, FOOTING_TOP, 6);
  const car = buildSymmetricShape(
    [
      [92, 78],
      [88, 87],
      [85, 88],
      [85, 97],
    ],
    102,
  );
  return [
    drawAbutment({
      front: {top: 58},
      back: {top: 146},
      toeX: 46,
      heelX: 156,
      openings: [passage],
    }),
    drawThinOutline(car),
    drawBothSides(drawSolid(buildRectangle(87, 97, 93, FOOTING_TOP - 1)), 102),
  ];
}

export function drawAbutmentBody() {
  const body = [
    [44, 74],
    [62, 74],
    [62, 52],
    [72, 52],
    [72, 108],
    [100, 108],
    [100, 122],
    [28, 122],
    [28, 108],
    [44, 108],
  ];
  const section = mirrorPoints(body, 68);
  const depth = [58, -30];
  const [seatFront, seatBack, parapetFront, parapetBack] = translatePoints(
    section,
    depth,
  );
  const bearingPad = [
    [78, 74],
    [87, 74],
    [94, 70],
    [85, 70],
  ];
  return [
    drawSection(section, 'concrete'),
    drawExtrusion(section, depth),
    [0.25, 0.7].map(ratio =>
      drawSolid(
        translatePoints(bearingPad, interpolatePoint([0, 0], depth, ratio)),
      ),
    ),
    drawLevelMark(interpolatePoint(parapetFront, parapetBack, 0.7)),
    drawHeight('h1', section, 26),
    drawHeight('h2', [parapetFront, seatFront], 160),
    drawWidth('w1', [seatFront, seatBack], 15, {side: 'right'}),
    drawWidth('w2', section, 130),
    drawExtrusionLength('ℓ1', section[3], depth, 8),
    drawExtrusionLength('ℓ2', section[7], depth),
  ];
}
