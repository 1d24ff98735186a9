import {preventAutoHideAsync} from 'expo-splash-screen';
import {BackHandler} from 'react-native';

import {createDevice} from './device.js';

jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn()}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'ja'}, {languageCode: 'en'}],
}));

test('holds the splash screen', () => {
  createDevice();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('returns the first language of the phone', () => {
  expect(createDevice().getLanguageCode()).toBe('ja');
});

test('keeps an intercepted back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  createDevice().interceptBackButton(() => {});
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
});
