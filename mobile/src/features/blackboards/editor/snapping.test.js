import {createSnapAxes, snapToAxis} from './snapping.js';

const FRAME = {x: 8, y: 8, width: 384, height: 284};
const draggedElement = {key: 'dragged', x: 50, y: 8, width: 60, height: 30};
const otherElement = {key: 'other', x: 200, y: 100, width: 100, height: 30};
const axes = createSnapAxes(
  draggedElement,
  [draggedElement, otherElement],
  FRAME,
);

test.each([
  ['moves in whole units away from edges', 80.4, {start: 80, edge: null}],
  ['aligns the start with a near edge', 203, {start: 200, edge: 200}],
  ['aligns the end with a near edge', 238, {start: 240, edge: 300}],
  ['ignores the element’s own edges', 52, {start: 52, edge: null}],
  ['stops at the start of the frame', -500, {start: 8, edge: 8}],
  ['stops at the end of the frame', 500, {start: 332, edge: 392}],
])('%s', (_, requestedStart, expected) => {
  expect(snapToAxis(requestedStart, axes.x)).toEqual(expected);
});
