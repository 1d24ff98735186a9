import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import {createKeepAwake} from './keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (methodName, libraryFunction) => {
  test('passes its tag on', async () => {
    await createKeepAwake()[methodName]('camera');

    expect(libraryFunction).toHaveBeenCalledWith('camera');
  });

  test('resolves without a current activity', async () => {
    libraryFunction.mockRejectedValueOnce(
      new Error('The current activity is no longer available'),
    );

    await expect(
      createKeepAwake()[methodName]('camera'),
    ).resolves.toBeUndefined();
  });
});
