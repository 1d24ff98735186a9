import {
  buildCircle,
  buildMember,
  buildRectangle,
  buildSymmetricShape,
  buildTrapezoid,
  drawAngle,
  drawCenterLine,
  drawDot,
  drawExtrusion,
  drawGround,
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
  drawWater,
  drawWidth,
  spreadValues,
  translatePoints,
} from '../../drawing/index.js';
import {
  drawBondedFace,
  drawExtrusionLength,
  drawGrabBucket,
  drawMillingDrum,
} from '../../parts/index.js';

export function drawSuctionGear() {
  const cutter = [122, 102];
  return [
    drawOutline(
      buildMember(
        [
          [82, 48],
          [116, 94],
        ],
        6,
      ),
    ),
    drawMillingDrum(cutter, 11),
    drawThinLine([70, 42], [104, 14], [110, 84]),
    drawHeavyLine([26, 14], [26, 96]),
  ];
}

export function drawGrabGear() {
  const boomTip = [118, 10];
  const hinge = [118, 84];
  return [
    drawHeavyLine([62, 36], boomTip),
    drawThinLine([44, 26], boomTip, hinge),
    drawGrabBucket(hinge),
  ];
}

export function drawDredging({drawGear}) {
  const hull = buildTrapezoid({
    centerX: 54,
    top: 42,
    bottom: 58,
    topWidth: 76,
    bottomWidth: 64,
  });
  const cut = buildSymmetricShape(
    [
      [54, 90],
      [72, 114],
    ],
    116,
  );
  return [
    drawOutline(hull),
    drawThinOutline(buildRectangle(36, 26, 62, 42)),
    drawGear(),
    drawThinLine([6, 52], [20, 52]),
    drawWater(89, 194, 52),
    drawGround([6, 90], ...cut, [194, 90]),
    drawLine(...cut),
    drawLevelMark([148, 114]),
    drawWidth('w', cut.slice(1, 3), 128),
  ];
}

export function drawRevetmentPartition() {
  const partition = [
    [44, 92],
    [124, 40],
    [152, 40],
    [152, 66],
    [132, 66],
    [68, 108],
    [68, 120],
    [44, 120],
  ];
  const depth = [-12, -9];
  const [toe, crest] = translatePoints(partition, depth);
  return [
    drawSection(partition, 'concrete'),
    drawExtrusion(partition, depth),
    drawBondedFace(toe, crest, [-36, -27], 6),
    drawGround([68, 108], [132, 66], [160, 66]),
    drawExtrusionLength('w', partition[2], depth, -10),
    drawHeight('h', partition.slice(2, 4), 170),
  ];
}

export function drawPileGroyne() {
  const pilePositions = spreadValues(56, 166, 6);
  const plan = buildRectangle(56, 28, 166, 50);
  return [
    drawGround([34, 18], [34, 68]),
    drawThinOutline(plan),
    pilePositions.map(x => [
      drawDot([x, 28], 3.5),
      drawDot([x, 50], 3.5),
      drawThinLine([x, 28], [x, 50]),
      drawHeavyLine([x, 80], [x, 134]),
    ]),
    drawLine([46, 86], [172, 86]),
    drawWater(38, 184, 96),
    drawGround([12, 78], [24, 78], [54, 116], [186, 120]),
    drawLevelMark([122, 78]),
    drawWidth('L', plan, 17),
    drawHeight('w', plan, 179),
    drawCenterLine([34, 50], plan[3]),
    drawAngle('θ', [34, 50], 11, 0, 90),
  ];
}

export function drawLeveeConduit() {
  const ducts = [90, 110].map(x => buildCircle([x, 86], 7));
  const levee = buildSymmetricShape([
    [22, 116],
    [62, 42],
  ]);
  return [
    drawGround([6, 116], ...levee, [194, 116]),
    drawWater(4, 40, 84),
    drawThinSection(buildRectangle(76, 73, 124, 99), 'sand', {holes: ducts}),
    ducts.map(drawOutline),
    drawLength('t', [110, 42], [110, 79], 0),
  ];
}
