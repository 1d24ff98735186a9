import {
  buildCapsule,
  buildCurve,
  buildRectangle,
  drawBothSides,
  drawDashedLine,
  drawGround,
  drawHatch,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  maskMarks,
} from '../../drawing/index.js';
import {drawBedding} from '../../parts/index.js';

export function drawPumpStation() {
  const sump = [
    [40, 44],
    [150, 44],
    [150, 122],
    [24, 122],
    [24, 110],
    [138, 110],
    [138, 54],
    [50, 54],
    [50, 72],
    [40, 72],
  ];
  const pump = [
    [104, 102],
    [110, 92],
    [110, 26],
    [166, 26],
    [166, 37],
    [121, 37],
    [121, 92],
    [127, 102],
  ];
  return [
    maskMarks(drawSection(sump, 'concrete'), pump),
    drawThinOutline(pump),
    drawSolid(buildRectangle(108, 12, 123, 26)),
    drawDashedLine([26, 110], [40, 56]),
    drawWater(24, 110, 80),
    drawLevelMark([86, 110]),
    drawWidth('L', sump, 131),
    drawHeight('h', sump, 166),
    drawHeight('t', sump.slice(3, 5), 14),
  ];
}

export function drawFuelTankVault() {
  const vault = buildRectangle(44, 34, 156, 118);
  const chamber = buildRectangle(54, 44, 146, 108);
  const tank = buildCapsule(62, 58, 138, 98);
  return [
    drawSection(vault, 'concrete', {holes: [chamber]}),
    drawHatch(chamber, 'sand', {holes: [tank]}),
    drawOutline(tank),
    drawWater(63, 137, 74),
    drawLine([112, 58], [112, 16], [120, 16], [120, 21]),
    drawLevelMark([76, 34]),
    drawWidth('w', vault, 128),
    drawHeight('h', vault, 30),
    drawHeight('t', buildRectangle(44, 34, 156, 44), 168),
  ];
}

export function drawSettlingBasinSlab() {
  const slab = buildRectangle(46, 96, 154, 112);
  const wall = [
    [30, 36],
    [40, 36],
    [46, 96],
    [46, 112],
    [26, 112],
    [26, 102],
    [30, 102],
  ];
  return [
    drawBothSides([
      drawThinSection(wall, 'existing'),
      drawGround([12, 36], wall[0]),
    ]),
    drawSection(slab, 'concrete'),
    drawBedding(slab, {overhang: 20}),
    drawWater(42, 158, 54),
    drawThinSection(buildCurve([88, 96], [122, 68], [154, 96]), 'sand'),
    drawLevelMark([68, 96]),
    drawWidth('w', slab, 129),
    drawHeight('t', slab, 186),
  ];
}
