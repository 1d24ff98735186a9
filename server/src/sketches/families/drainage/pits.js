import {
  CENTER_X,
  buildChamferedRectangle,
  buildCircle,
  buildEllipse,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawBothSides,
  drawColumnLines,
  drawDot,
  drawGround,
  drawHeight,
  drawLevelMark,
  drawLine,
  drawSection,
  drawSolid,
  drawThinOutline,
  drawThinSection,
  drawWater,
  drawWidth,
  maskMarks,
} from '../../drawing/index.js';
import {
  drawBedding,
  drawCableRacks,
  drawFilterTrench,
} from '../../parts/index.js';

/** Draws a square concrete pit with a 'grating' or a solid 'lid'. */
function drawPit({cover, fittings}) {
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
      ? [drawThinOutline(lid), drawColumnLines(lid, 13)]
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

export function drawSubdrain() {
  const trench = buildTrapezoid({
    top: 38,
    bottom: 116,
    topWidth: 92,
    bottomWidth: 56,
  });

  return [
    drawFilterTrench(trench, {
      material: 'crushedStone',
      pipeCenter: [CENTER_X, 94],
      pipeRadius: 16,
    }),
    drawGround([24, 38], trench[0]),
    drawLevelMark([CENTER_X, 107]),
    drawWidth('w1', trench, 27),
    drawWidth('w2', trench.slice(2), 126),
    drawHeight('h', trench, 160),
  ];
}

export function drawFiberHandhole() {
  const spareCable = [14, 19].map(radius =>
    drawThinOutline(buildEllipse([CENTER_X, 68], radius + 4, radius)),
  );
  const spliceClosure = drawSolid(buildChamferedRectangle(86, 86, 114, 96, 3));
  return [
    drawPit({
      cover: 'lid',
      fittings: [spareCable, spliceClosure, drawLine([44, 91], [156, 91])],
    }),
    drawLevelMark([137, 34]),
  ];
}

export function drawCableHandhole() {
  const ductMouths = [84, 100, 116].map(x => [
    drawThinOutline(buildCircle([x, 74], 6)),
    drawDot([x, 76], 2.4),
  ]);
  return [
    drawPit({cover: 'lid', fittings: ductMouths}),
    drawLevelMark([137, 34]),
  ];
}

export function drawServiceHandhole() {
  return [
    drawPit({
      cover: 'lid',
      fittings: drawBothSides(drawCableRacks(130, [60, 74, 88])),
    }),
    drawLevelMark([CENTER_X, 102]),
  ];
}
