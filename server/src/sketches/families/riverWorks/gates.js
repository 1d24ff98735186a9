import {
  CENTER_X,
  buildRectangle,
  buildTrapezoid,
  drawBothSides,
  drawGround,
  drawHeavyLine,
  drawHeight,
  drawLength,
  drawLevelMark,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getBounds,
  mirrorPoints,
  translatePoints,
} from '../../drawing/index.js';
import {buildUSection} from '../../parts/index.js';

// A paired part is given by its left half. widthY is the y of its width dimension.
const FLOODGATE_PARTS = {
  slab: {outline: buildRectangle(52, 112, 148, 126), widthY: 137},
  pier: {outline: buildRectangle(58, 72, 76, 112), widthY: 137, isPaired: true},
  column: {outline: buildRectangle(60, 47, 74, 72), widthY: 28, isPaired: true},
  platform: {outline: buildRectangle(52, 37, 148, 47), widthY: 11},
  breastWall: {
    outline: buildRectangle(26, 80, 58, 112),
    widthY: 68,
    isPaired: true,
  },
};

/** Draws a floodgate from the river. measuredPart is a key of FLOODGATE_PARTS. */
export function drawFloodgate({measuredPart}) {
  const structure = Object.entries(FLOODGATE_PARTS).map(([name, part]) => {
    const marks =
      name === measuredPart
        ? drawSection(part.outline, 'concrete')
        : drawThinOutline(part.outline);
    return part.isPaired ? drawBothSides(marks) : marks;
  });
  const hoistHouse = [
    buildRectangle(84, 26, 116, 37),
    buildTrapezoid({top: 18, bottom: 26, topWidth: 20, bottomWidth: 42}),
  ];
  const {outline, widthY, isPaired} = FLOODGATE_PARTS[measuredPart];
  const {top, right} = getBounds(mirrorPoints(outline));
  return [
    structure,
    hoistHouse.map(drawThinOutline),
    drawThinSection(buildRectangle(76, 62, 124, 92), 'mesh'),
    drawBothSides([
      drawThinLine([88, 47], [88, 62]),
      drawGround([26, 112], [52, 112]),
    ]),
    drawWater(76, 124, 99),
    drawGround([52, 126], [148, 126]),
    drawThinLine([right, top], [right + 24, top]),
    drawLevelMark([right + 18, top]),
    drawWidth('w', outline, widthY),
    drawHeight(isPaired ? 'h' : 't', outline, 17),
  ];
}

/** Draws the lock chamber in plan, above its section. */
export function drawNavigationLock() {
  const wall = buildRectangle(22, 24, 178, 32);
  const miterGates = [40, 168].map(x =>
    drawHeavyLine([x, 32], [x - 9, 48], [x, 64]),
  );
  const boat = [
    [70, 48],
    [84, 40],
    [124, 40],
    [124, 56],
    [84, 56],
  ];
  const section = buildUSection({
    left: 56,
    top: 86,
    right: 144,
    bottom: 138,
    thickness: 11,
  });
  return [
    [wall, translatePoints(wall, [0, 40])].map(plan =>
      drawSection(plan, 'concrete'),
    ),
    miterGates,
    drawThinOutline(boat),
    drawThinOutline(buildRectangle(102, 44, 117, 52)),
    drawWidth('L', wall, 15),
    drawSection(section, 'concrete'),
    drawLevelMark([CENTER_X, 127]),
    drawLength('w', [68, 104], [132, 104], 0),
    drawHeight('h', section, 44),
    drawHeight('t', buildRectangle(56, 127, 144, 138), 156),
  ];
}
