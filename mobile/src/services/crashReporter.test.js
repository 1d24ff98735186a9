import Constants from 'expo-constants';

import {createCrashReporter} from './crashReporter.js';

const FIREBASE_PACKAGE = '@react-native-firebase/crashlytics';

jest.mock('expo-constants', () => ({expoConfig: {extra: {}}}));

beforeEach(() => jest.resetModules());

test('does not load Firebase in a build that has no Firebase project', () => {
  Constants.expoConfig.extra.hasFirebase = false;
  jest.doMock(FIREBASE_PACKAGE, () => {
    throw new Error('Native module NativeRNFBTurboApp not found.');
  });

  expect(() => createCrashReporter().recordError(new Error())).not.toThrow();
});

describe('with a Firebase project', () => {
  const crashlytics = {};
  const firebase = {
    getCrashlytics: () => crashlytics,
    recordError: jest.fn(),
    setUserId: jest.fn(),
  };

  beforeEach(() => {
    Constants.expoConfig.extra.hasFirebase = true;
    jest.doMock(FIREBASE_PACKAGE, () => firebase);
  });

  test.each([new Error('disk full'), 'disk full'])(
    'records %p as an Error',
    thrownValue => {
      createCrashReporter().recordError(thrownValue);

      expect(firebase.recordError).toHaveBeenLastCalledWith(
        crashlytics,
        new Error('disk full'),
      );
    },
  );

  test.each([
    ['user-1', 'user-1'],
    [null, ''],
  ])('sets the user id %p as %p', (userId, expectedId) => {
    createCrashReporter().setUserId(userId);

    expect(firebase.setUserId).toHaveBeenLastCalledWith(
      crashlytics,
      expectedId,
    );
  });
});
