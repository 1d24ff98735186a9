import {getOrientationAsync, Orientation} from 'expo-screen-orientation';

import {createOrientation} from './orientation.js';

jest.mock('expo-screen-orientation', () => ({
  Orientation: {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  },
  getOrientationAsync: jest.fn(),
}));

test.each([
  ['PORTRAIT_UP', 0],
  ['LANDSCAPE_RIGHT', 1],
  ['PORTRAIT_DOWN', 2],
  ['LANDSCAPE_LEFT', 3],
  ['UNKNOWN', null],
])('maps %s to %s quarter turns', async (name, expected) => {
  getOrientationAsync.mockResolvedValue(Orientation[name]);

  expect(await createOrientation().getScreenQuarterTurns()).toBe(expected);
});
