import {
  CENTER_X,
  buildCircle,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawGround,
  drawHatch,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawOutline,
  drawSection,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  getPolarPoint,
  maskMarks,
  spreadValues,
} from '../../drawing/index.js';
import {drawBedding, drawRungs} from '../parts.js';

/** Draws a square concrete pit with a 'grating' or a solid 'lid'. */
export function drawPit({cover, fittings}) {
  const section = buildSymmetricShape([
    [56, 116],
    [56, 34],
    [70, 34],
    [70, 102],
  ]);
  const chamber = buildRectangle(70, 34, 130, 102);
  const lid = buildRectangle(70, 34, 130, 40);
  return [
    drawSection(section, 'concrete'),
    cover === 'grating'
      ? [
          drawThinOutline(lid),
          drawRungs([lid[0], lid[1]], [lid[3], lid[2]], 13),
        ]
      : drawThinSection(lid, 'steel'),
    fittings,
    drawBedding(section, {thickness: 7}),
    drawWidth('w1', chamber, 24),
    drawWidth('t1', buildRectangle(56, 34, 70, 102), 24),
    drawWidth('w2', section, 131),
    drawHeight('h1', buildRectangle(130, 34, 144, 102), 164),
    drawHeight('t2', buildRectangle(130, 102, 144, 116), 164),
    drawHeight('h2', section, 28),
  ];
}

export function drawCatchBasin() {
  const pipes = [
    buildRectangle(36, 50, 70, 66),
    buildRectangle(130, 68, 157, 86),
  ];
  return [
    maskMarks(
      drawPit({cover: 'grating', fittings: drawWater(70, 130, 84)}),
      ...pipes,
    ),
    pipes.map(drawThinOutline),
    drawLevelMark([82, 102]),
  ];
}

export function drawPerforatedPipe(center, radius) {
  const perforations = spreadValues(200, 340, 4).map(angle =>
    drawLine(
      getPolarPoint(center, radius - 3, angle),
      getPolarPoint(center, radius, angle),
    ),
  );
  return [
    drawOutline(buildCircle(center, radius)),
    drawThinOutline(buildCircle(center, radius - 3)),
    perforations,
  ];
}

export function drawSubdrain() {
  const trench = buildTrapezoid({
    top: 38,
    bottom: 116,
    topWidth: 92,
    bottomWidth: 56,
  });
  const pipeCenter = [CENTER_X, 94];
  return [
    drawOutline(trench),
    drawHatch(trench, 'crushedStone', {holes: [buildCircle(pipeCenter, 17)]}),
    drawPerforatedPipe(pipeCenter, 16),
    drawGround([24, 38], trench[0]),
    drawLevelMark([CENTER_X, 107]),
    drawWidth('w1', trench, 27),
    drawWidth('w2', trench.slice(2), 126),
    drawHeight('h', trench, 160),
  ];
}
