import {Skia} from '@shopify/react-native-skia';
import {compositePhoto, renderDisplayList} from '@sokuten/core';
import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';

import {createPhotoCompositor} from './photoCompositor.js';

jest.mock('@shopify/react-native-skia', () => ({Skia: {}}));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => 'runtime'),
  runOnRuntimeAsync: jest.fn(async () => 'result'),
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['compositePhoto', compositePhoto],
  ['renderDisplayList', renderDisplayList],
])('%s', (methodName, worklet) => {
  test('runs with Skia on the background runtime', async () => {
    const result = await createPhotoCompositor()[methodName]('request');

    expect(runOnRuntimeAsync).toHaveBeenCalledWith(
      'runtime',
      worklet,
      Skia,
      'request',
    );
    expect(result).toBe('result');
  });

  test("is compiled to a worklet by the app's Babel preset", () => {
    expect(worklet).toHaveProperty('__workletHash');
  });
});

test('uses one runtime for all jobs', async () => {
  const compositor = createPhotoCompositor();

  await Promise.all([
    compositor.compositePhoto({}),
    compositor.renderDisplayList({}),
  ]);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
