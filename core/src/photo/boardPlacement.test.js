import fc from 'fast-check';

import {
  alignPlacement,
  BOARD_CORNERS,
  dragPlacementCorner,
  getDefaultPlacement,
  getPlacementLimits,
  movePlacement,
  resizePlacement,
  scalePlacement,
} from './boardPlacement.js';

const PLACEMENT = {x: 0.3, y: 0.3, width: 0.4, height: 0.4};
const CENTER = {x: 0.5, y: 0.5};
const ROUNDING_ERROR = 1e-9;

function buildLimits({height = 300, orientation = 'landscape'} = {}) {
  const displayList = {width: 400, height};
  return getPlacementLimits({displayList, minimumWidthPx: 320, orientation});
}

function expectPlacement(actual, expected) {
  for (const [key, value] of Object.entries(expected)) {
    expect(actual).toHaveProperty(key, expect.closeTo(value, 6));
  }
}

test('a move stops at the edges of the frame', () => {
  expectPlacement(movePlacement(PLACEMENT, {x: -5, y: 5}), {x: 0, y: 0.6});
});

test('scaling keeps the anchor fixed', () => {
  const placement = scalePlacement(
    PLACEMENT,
    {factor: 1.5, anchor: CENTER},
    buildLimits(),
  );

  expectPlacement(placement, {x: 0.2, y: 0.2, width: 0.6, height: 0.6});
});

test.each([
  ['landscape', 320 / 1280],
  ['portrait', 320 / 960],
])('a board in a %s frame stays legible at 1 MP', (orientation, width) => {
  const placement = resizePlacement(
    PLACEMENT,
    0.01,
    buildLimits({orientation}),
  );

  expectPlacement(placement, {width});
});

test('dragging a corner keeps the opposite corner fixed', () => {
  const drag = {corner: BOARD_CORNERS.topRight, offset: {x: 0.1, y: -0.1}};

  const placement = dragPlacementCorner(PLACEMENT, drag, buildLimits());

  expectPlacement(placement, {x: 0.3, y: 0.2, width: 0.5, height: 0.5});
});

test('a shorter board keeps the remembered distance to the bottom edge', () => {
  const remembered = {x: 0.1, y: 0.55, width: 0.4, height: 0.4};

  const placement = resizePlacement(remembered, 1, buildLimits({height: 150}));

  expectPlacement(placement, {x: 0.1, y: 0.75, width: 0.4, height: 0.2});
});

test('aligning to a corner leaves a margin', () => {
  expectPlacement(alignPlacement(PLACEMENT, BOARD_CORNERS.topRight), {
    x: 0.575,
    y: 0.025,
  });
});

test('a board of any shape stays inside the frame at any scale', () => {
  const cases = fc.record({
    height: fc.integer({min: 50, max: 2000}),
    orientation: fc.constantFrom('landscape', 'portrait'),
    factor: fc.double({min: 0, max: 20, noNaN: true}),
  });

  fc.assert(
    fc.property(cases, ({factor, ...board}) => {
      const limits = buildLimits(board);
      const initial = getDefaultPlacement(board.orientation, limits);
      const {x, y, width, height} = scalePlacement(
        initial,
        {factor, anchor: CENTER},
        limits,
      );
      return Math.min(x, y, 1 - x - width, 1 - y - height) > -ROUNDING_ERROR;
    }),
    {seed: 20270108},
  );
});
