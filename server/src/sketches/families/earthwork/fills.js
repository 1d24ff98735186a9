import {
  buildRectangle,
  buildTrapezoid,
  drawDashedLine,
  drawDashedOutline,
  drawGround,
  drawHatch,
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
  getAngle,
  getPointAtY,
  getPolarPoint,
  interpolatePoint,
  translatePoints,
} from '../../drawing/index.js';
import {
  buildBlockRow,
  buildUSection,
  drawLiftJoints,
  drawRoller,
} from '../../parts/index.js';

const GROUND_Y = 108;

function drawFillDimensions(fill, {baseWidthY, topWidthY}) {
  const [topLeft, topRight, bottomRight] = fill;
  return [
    drawLevelMark(interpolatePoint(topLeft, topRight, 0.5)),
    drawWidth('w1', [topLeft, topRight], topWidthY),
    drawWidth('w2', fill, baseWidthY),
    drawLength('ℓ', topRight, bottomRight, 10),
  ];
}

export function drawEmbankment() {
  const fill = buildTrapezoid({
    top: 52,
    bottom: GROUND_Y,
    topWidth: 60,
    bottomWidth: 164,
  });
  return [
    drawSection(fill, 'soil'),
    drawGround([8, GROUND_Y], [192, GROUND_Y]),
    drawFillDimensions(fill, {topWidthY: 34, baseWidthY: 123}),
  ];
}

/** markedZone is the road 'body' or the 'subgrade' on top of it. */
export function drawRoadEmbankment({markedZone}) {
  const body = buildTrapezoid({
    top: 68,
    bottom: GROUND_Y,
    topWidth: 112,
    bottomWidth: 168,
  });
  const subgrade = buildTrapezoid({
    top: 44,
    bottom: 68,
    topWidth: 78,
    bottomWidth: 112,
  });
  const pavement = buildRectangle(68, 32, 132, 44);

  const zones =
    markedZone === 'body'
      ? [
          drawSection(body, 'soil'),
          drawLiftJoints(body, [81, 94]),
          drawDashedOutline(subgrade),
          drawFillDimensions(body, {topWidthY: 22, baseWidthY: 123}),
        ]
      : [
          drawThinSection(body, 'soil'),
          drawSection(subgrade, 'sand'),
          drawFillDimensions(subgrade, {topWidthY: 22, baseWidthY: 82}),
        ];
  return [
    zones,
    drawDashedOutline(pavement),
    drawGround([8, GROUND_Y], [192, GROUND_Y]),
  ];
}

/** Draws the trimmed cover of a fill slope beside a 'river' or below a 'road'. */
export function drawSlopeTrimming({setting}) {
  const shoulder = [66, 36];
  const toe = [160, 116];
  const cover = [shoulder, toe, [136, 116], [42, 36]];
  const surfacePoint = interpolatePoint(shoulder, toe, 0.35);
  const innerPoint = getPolarPoint(
    surfacePoint,
    15.5,
    getAngle(shoulder, toe) + 90,
  );
  const road = [
    drawThinSection(buildRectangle(6, 28, 44, 36), 'asphalt'),
    drawThinOutline(
      buildUSection({
        left: 164,
        top: 116,
        right: 186,
        bottom: 134,
        thickness: 4,
      }),
    ),
  ];
  return [
    drawSection(cover, 'sand'),
    drawHatch([[6, 36], cover[3], cover[2], [6, 116]], 'soil'),
    drawThinLine([6, 36], shoulder),
    drawGround([6, 116], [setting === 'river' ? 194 : 164, 116]),
    setting === 'river' ? drawWater(132, 194, 92) : road,
    drawLength('t', innerPoint, surfacePoint, 0, {side: 'end'}),
  ];
}

export function drawLeveeCrest() {
  const levee = buildTrapezoid({
    top: 62,
    bottom: 116,
    topWidth: 88,
    bottomWidth: 164,
  });
  const surfacing = buildRectangle(60, 49, 140, 62);
  return [
    drawThinSection(levee, 'soil'),
    drawSection(surfacing, 'gravel'),
    drawGround([6, 116], [192, 116]),
    drawWater(4, 39, 86),
    drawWidth('w', surfacing, 36),
    drawHeight('t', surfacing, 160),
  ];
}

export function drawReinforcedFill({drawReinforcement}) {
  const toe = [24, 124];
  const shoulder = [58, 34];
  const anchors = [48, 70, 92, 114].map(y => getPointAtY(toe, shoulder, y));
  const reinforcementLength = 96;
  const ends = translatePoints(anchors, [reinforcementLength, 0]);
  return [
    drawLine(toe, shoulder, [184, 34]),
    drawGround([8, 124], [184, 124]),
    drawHatch([shoulder, [184, 34], [184, 44], [56, 44]], 'soil'),
    anchors.map((anchor, index) => drawReinforcement(anchor, ends[index])),
    drawLevelMark([170, 34]),
    drawWidth('ℓ', [anchors[0], ends[0]], 22),
    drawHeight('t', ends.slice(1, 3), 166),
  ];
}

export function drawBenchCut() {
  const steps = [0, 1, 2, 3].flatMap(index => {
    const x = 34 + index * 36;
    const y = 126 - index * 24;
    return [
      [x, y],
      [x, y - 24],
    ];
  });
  return [
    drawGround([10, 126], ...steps, [188, 30]),
    drawLine(...steps),
    drawDashedLine([10, 126], [52, 30], [142, 30]),
    drawLevelMark([124, 54]),
    drawWidth('w', steps.slice(3, 5), 66, {labelRatio: 0.45}),
    drawHeight('h', steps.slice(4, 6), 130, {labelRatio: 0.7}),
  ];
}

export function drawBerm() {
  const profile = [
    [10, 20],
    [32, 20],
    [72, 70],
    [114, 70],
    [158, 124],
    [190, 124],
  ];
  return [
    drawGround(...profile),
    drawLine(...profile.slice(1, 5)),
    drawLevelMark([94, 70]),
    drawWidth('w', profile.slice(2, 4), 50),
    drawHeight('h', profile.slice(3, 5), 172),
  ];
}

export function drawCutAndFill() {
  const [roadLeft, balancePoint, roadRight] = [52, 100, 146].map(x => [x, 74]);
  const cutTop = [30, 30];
  const fillToe = [176, 122];
  return [
    drawGround([12, 19], cutTop, roadLeft, balancePoint, fillToe, [188, 129]),
    drawDashedLine(cutTop, balancePoint),
    drawLine(cutTop, roadLeft, balancePoint),
    drawSection([balancePoint, roadRight, fillToe], 'sand'),
    drawLevelMark([116, 74]),
    drawWidth('w', [roadLeft, roadRight], 34),
    drawHeight('h', [roadRight, fillToe], 184),
  ];
}

export function drawFillLifts() {
  const lifts = [0, 1, 2].map(index =>
    buildTrapezoid({
      top: 106 - index * 12,
      bottom: 118 - index * 12,
      topWidth: 156 - index * 16,
      bottomWidth: 172 - index * 16,
    }),
  );
  const looseLift = buildTrapezoid({
    top: 64,
    bottom: 82,
    topWidth: 100,
    bottomWidth: 124,
  });
  return [
    lifts.map(lift => drawThinSection(lift, 'soil')),
    drawSection(looseLift, 'sand'),
    drawRoller([82, 64]),
    drawGround([8, 118], [192, 118]),
    drawLevelMark([126, 64]),
    drawWidth('w', looseLift.slice(0, 2), 30),
    drawHeight('t', looseLift, 176),
  ];
}

export function drawWideningFill() {
  const steps = [
    [70, 50],
    [70, 66],
    [84, 66],
    [84, 82],
    [98, 82],
    [98, 98],
    [112, 98],
    [112, 114],
  ];
  const fill = [...steps, [168, 114], [120, 50]];
  return [
    drawThinSection([[6, 114], [36, 50], ...steps], 'existing'),
    drawSection(fill, 'sand'),
    drawGround([4, 114], [172, 114]),
    drawLevelMark([96, 50]),
    drawWidth('w', [fill[0], fill.at(-1)], 32),
    drawHeight('h', fill, 178),
  ];
}

export function drawLightweightFill() {
  const blocks = [4, 3, 2, 1].flatMap((count, rowIndex) => {
    const y = 48 + rowIndex * 19;
    return buildBlockRow([40, y], [56 + count * 26, y], {thickness: 19, count});
  });
  const slab = buildRectangle(36, 39, 164, 48);
  return [
    blocks.map(drawOutline),
    drawThinSection(slab, 'concrete'),
    drawHeavyLine([36, 48], [36, 134]),
    drawGround([14, 124], [84, 124], [188, 46]),
    drawLevelMark([132, 39]),
    drawWidth('w', blocks.flat(), 23),
    drawHeight('h', blocks.flat(), 23),
  ];
}
