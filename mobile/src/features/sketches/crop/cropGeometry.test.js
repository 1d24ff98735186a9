import {FULL_CROP, moveCorner, moveCrop, rotateCrop} from './cropGeometry.js';

const TOP_LEFT_QUARTER = {left: 0, top: 0, right: 0.5, bottom: 0.5};

test('keeps a dragged corner inside the image', () => {
  expect(
    moveCorner(TOP_LEFT_QUARTER, ['right', 'bottom'], {x: 2, y: 2}),
  ).toEqual(FULL_CROP);
});

test('stops a dragged corner before the opposite one', () => {
  expect(
    moveCorner(FULL_CROP, ['right', 'bottom'], {x: -2, y: -2}),
  ).toMatchObject({right: 0.15, bottom: 0.15});
});

test('keeps the size of a crop that is moved against the edge', () => {
  expect(moveCrop(TOP_LEFT_QUARTER, {x: 2, y: -2})).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('turns the top left quarter into the top right one', () => {
  expect(rotateCrop(TOP_LEFT_QUARTER)).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});
