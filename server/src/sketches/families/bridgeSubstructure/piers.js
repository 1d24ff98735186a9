import {
  CENTER_X,
  FRAME_WIDTH,
  buildCapsule,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  drawBothSides,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawSection,
  drawSolid,
  drawThinLine,
  drawThinSection,
  drawWidth,
  getBounds,
  maskMarks,
} from '../../drawing/index.js';

// A profile is the left half of a pier from its top down to the footing.
const PIER_TOP = 34;
const FOOTING_TOP = 106;
const BASE_Y = 121;

function drawPier(profile, {footingLeft = 50, openings = []} = {}) {
  const body = buildSymmetricShape([
    ...profile,
    [footingLeft, FOOTING_TOP],
    [footingLeft, BASE_Y],
  ]);
  const footing = buildRectangle(
    footingLeft,
    FOOTING_TOP,
    FRAME_WIDTH - footingLeft,
    BASE_Y,
  );
  const {left, right} = getBounds(body);
  const bearingX = profile[0][0] + 3;
  return [
    drawSection(body, 'concrete', {holes: openings}),
    drawBothSides(
      drawSolid(buildRectangle(bearingX, PIER_TOP - 5, bearingX + 8, PIER_TOP)),
    ),
    drawLevelMark([CENTER_X, PIER_TOP]),
    drawWidth('w1', [body[0], body.at(-1)], PIER_TOP - 14),
    drawWidth('w2', footing, BASE_Y + 9),
    drawHeight('h', body, left - 12),
    drawHeight('t', footing, right + 10),
  ];
}

export function drawHammerheadPier() {
  return drawPier(
    [
      [40, PIER_TOP],
      [40, 46],
      [84, 62],
      [84, FOOTING_TOP],
    ],
    {footingLeft: 58},
  );
}

export function drawGravityPier() {
  return drawPier(
    [
      [80, PIER_TOP],
      [58, FOOTING_TOP],
    ],
    {footingLeft: 58},
  );
}

export function drawSemiGravityPier() {
  const tensionBar = drawLine([90, 52], [82, 115], [54, 115]);
  return [
    drawPier(
      [
        [80, PIER_TOP],
        [80, 44],
        [85, 44],
        [77, FOOTING_TOP],
      ],
      {footingLeft: 46},
    ),
    drawBothSides(tensionBar),
  ];
}

export function drawFramePier() {
  const opening = buildSymmetricShape([
    [82, 52],
    [72, 62],
    [72, FOOTING_TOP],
  ]);
  return drawPier(
    [
      [38, PIER_TOP],
      [38, 46],
      [54, 54],
      [54, FOOTING_TOP],
    ],
    {footingLeft: 40, openings: [opening]},
  );
}

/** Shades the rounded sides of a shaft in elevation. */
function drawRoundedSides(shaft) {
  const {left, top, bottom} = getBounds(shaft);
  return drawBothSides(
    [3, 7, 13].map(inset =>
      drawThinLine([left + inset, top], [left + inset, bottom]),
    ),
  );
}

export function drawWallPier() {
  const shaft = buildRectangle(54, 46, 146, FOOTING_TOP);
  const revolvedSection = buildCapsule(54, 65, 146, 87);
  return [
    drawPier([[50, PIER_TOP], [50, 46], shaft[0], shaft[3]], {
      footingLeft: 40,
      openings: [shaft],
    }),
    maskMarks(drawRoundedSides(shaft), revolvedSection),
    drawThinSection(revolvedSection, 'concrete'),
  ];
}

export function drawRoundPier() {
  const shaft = buildRectangle(81, 50, 119, FOOTING_TOP);
  const revolvedSection = buildCircle([CENTER_X, 78], 19);
  return [
    drawPier([[56, PIER_TOP], [56, 43], shaft[0], shaft[3]], {
      footingLeft: 56,
      openings: [shaft],
    }),
    maskMarks(drawRoundedSides(shaft), revolvedSection),
    drawThinSection(revolvedSection, 'concrete'),
  ];
}
