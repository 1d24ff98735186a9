import {
  CENTER_X,
  buildChamferedRectangle,
  buildCircle,
  buildRectangle,
  drawBothSides,
  drawCenterLine,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawOutline,
  drawSection,
  drawThinLine,
  drawThinOutline,
  drawWater,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadValues,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  drawAdjacentGround,
  drawEccentricity,
  drawGrabBucket,
} from '../../parts/index.js';

export function drawCaisson({isPneumatic}) {
  const [top, tip] = [44, 122];
  const wall = [
    [54, top],
    [70, top],
    [70, 104],
    [57, tip],
    [54, tip],
  ];
  const body = buildRectangle(54, top, 146, tip);
  const workingChamber = [
    drawSection(buildRectangle(70, 90, 130, 104), 'concrete'),
    drawThinOutline(buildRectangle(95, 30, 105, 90)),
    drawOutline(buildChamferedRectangle(87, 8, 113, 30, 6)),
  ];

  const openDredging = [
    drawThinLine([CENTER_X, 16], [CENTER_X, 92]),
    drawGrabBucket([CENTER_X, 92]),
    drawWater(70, 100, 68),
    drawThinLine([100, 68], [130, 68]),
  ];
  return [
    drawBothSides(drawSection(wall, 'concrete')),
    isPneumatic ? workingChamber : openDredging,
    drawAdjacentGround(body, 58, 22),
    drawGround([57, tip], [143, tip]),
    drawLevelMark([138, top]),
    drawCenterLine([156, top], [156, tip]),
    drawWidth('d', buildRectangle(146, top, 156, tip), top - 10),
    drawWidth('t', wall, top - 10),
    drawWidth('w', body, 134),
    drawHeight('h', body, 24),
  ];
}

export function drawPipeSheetPileWell() {
  const planCenter = [144, 78];
  const pipeCenters = spreadValues(0, 330, 12).map(angle =>
    getPolarPoint(planCenter, 34, angle),
  );
  const pipes = pipeCenters.map(center => buildCircle(center, 6.5));
  const shafts = buildBlockRow([34, 28], [88, 28], {
    thickness: 98,
    count: 5,
    gap: 3,
  });
  return [
    shafts.map(drawOutline),
    drawAdjacentGround(shafts.flat(), 56, 13),
    pipes.map(drawOutline),
    maskMarks(drawOutline(pipeCenters), ...pipes),
    drawEccentricity(planCenter, 40),
    drawLevelMark([61, 28]),
    drawHeight('L', buildRectangle(34, 56, 88, 126), 18),
  ];
}
