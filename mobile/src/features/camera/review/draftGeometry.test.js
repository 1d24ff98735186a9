import {BOARD_CORNERS, findNearestCorner} from '@sokuten/core';

import {getDraftGeometry, rotateDraft} from './draftGeometry.js';

const DRAFT = {
  resolutionId: 'cals-2',
  orientation: 'landscape',
  quarterTurns: 0,
  sourceSize: {widthPx: 4032, heightPx: 3024},
  board: {
    displayList: {width: 400, height: 300},
    minimumWidthPx: 320,
    placement: {x: 0.55, y: 0.05, width: 0.4, height: 0.4},
  },
};

test('rotating swaps the sides of the photo', () => {
  expect(getDraftGeometry(rotateDraft(DRAFT))).toMatchObject({
    widthPx: 1200,
    heightPx: 1600,
    quarterTurns: 1,
  });
});

test('rotating keeps the board in its corner', () => {
  const {placement} = rotateDraft(DRAFT).board;

  expect(findNearestCorner(placement)).toBe(BOARD_CORNERS.topRight);
});

test('the fourth rotation restores the scene', () => {
  const draft = {...DRAFT, orientation: 'portrait', quarterTurns: 3};

  expect(getDraftGeometry(rotateDraft(draft))).toEqual(getDraftGeometry(DRAFT));
});
