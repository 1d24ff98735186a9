import {render, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';

import './index.js';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {extra: {hasFirebase: false, developmentApiPort: 3000}},
}));
// jest-expo has no mock of Android's light sensor, which this package loads.
jest.mock('expo-sensors', () => ({Accelerometer: {}}));
jest.mock('@shopify/react-native-skia', () => ({Skia: {}}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

test("boots to the welcome screen on the phone's own services", async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByRole('button', {name: 'Skip'})).toBeVisible();
});
