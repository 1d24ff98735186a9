import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clipPolyline} from './clipping.js';
import {composeDrawing} from './composeDrawing.js';
import {findDefects} from './findDefects.js';
import {
  buildRectangle,
  drawHatch,
  drawLabel,
  drawLine,
  drawOutline,
  drawSection,
  drawSolid,
  drawTextureLine,
  drawTextureMask,
} from './index.js';

const SQUARE = buildRectangle(0, 0, 40, 40);

function findMarkDefects(marks) {
  return findDefects({
    drawing: composeDrawing(marks),
    measuredItems: [{symbol: 'w'}, {symbol: 'h'}],
  });
}

test('clips a line to a region with a hole', () => {
  const hole = buildRectangle(10, 10, 30, 30);

  const parts = clipPolyline(
    [
      [-20, 20],
      [60, 20],
    ],
    [SQUARE, hole],
  );

  assert.deepEqual(
    parts.flat().map(([x]) => x),
    [0, 10, 30, 40],
  );
});

test('centres the marks in the frame', () => {
  const {paths} = composeDrawing(drawOutline(SQUARE));

  assert.equal(paths[0].d, 'M80 55L120 55L120 95L80 95Z');
});

test('merges marks of equal style into one path', () => {
  const {paths} = composeDrawing([
    drawOutline(SQUARE),
    drawLine([0, 0], [40, 40]),
  ]);

  assert.equal(paths.length, 1);
});

test('erases hatching around a label', () => {
  const marks = [drawSection(SQUARE, 'asphalt'), drawLabel('w', [20, 20])];

  assert.deepEqual(findMarkDefects(marks), []);
});

test('erases hatching inside a texture mask', () => {
  const {paths} = composeDrawing([
    drawTextureLine([-20, 20], [60, 20]),
    drawTextureMask(SQUARE),
  ]);

  assert.deepEqual(
    paths.map(path => path.d),
    ['M60 75L80 75M120 75L140 75'],
  );
});

test('rejects an unknown hatch material', () => {
  assert.throws(() => drawHatch(SQUARE, 'glass'), /material "glass"/);
});

for (const [name, marks, expectedDefect] of [
  [
    'a mark outside the frame',
    drawLine([0, 0], [210, 10]),
    'marks of 210 x 10 units exceed the frame',
  ],
  [
    'a label over a line',
    [drawOutline(SQUARE), drawLabel('w', [20, 0])],
    'label "w" overlaps a line',
  ],
  [
    'a label that nearly touches a line',
    [drawOutline(SQUARE), drawLabel('w', [20, -6.5])],
    'label "w" overlaps a line',
  ],
  [
    'a label inside a fill',
    [drawSolid(SQUARE), drawLabel('w', [20, 20])],
    'label "w" overlaps a line',
  ],
  [
    'a label over a label',
    [drawLabel('w', [0, 0]), drawLabel('h', [4, 4])],
    'label "w" overlaps label "h"',
  ],
  [
    'an unknown symbol',
    drawLabel('t', [0, 0]),
    'label "t" is not the symbol of a measured item',
  ],
]) {
  test(`reports ${name}`, () => {
    assert.deepEqual(findMarkDefects(marks), [expectedDefect]);
  });
}
