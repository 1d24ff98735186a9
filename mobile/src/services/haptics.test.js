import {impactAsync} from 'expo-haptics';

import {createHaptics} from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockRejectedValue(new Error('No vibrator')),
}));

test.each([
  ['playKeyPress', 'light'],
  ['playShutter', 'heavy'],
])('%s asks for a %s impact', (methodName, expectedStyle) => {
  createHaptics()[methodName]();

  expect(impactAsync).toHaveBeenLastCalledWith(expectedStyle);
});
