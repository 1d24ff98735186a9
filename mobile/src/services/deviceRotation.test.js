import {Accelerometer} from 'expo-sensors';

import {watchDeviceRotation} from './deviceRotation.js';

const mockSubscription = {remove: jest.fn()};

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => mockSubscription),
  },
}));

function listRotations(reading) {
  const rotations = [];
  watchDeviceRotation(quarterTurns => rotations.push(quarterTurns));
  const [emitReading] = Accelerometer.addListener.mock.lastCall;
  emitReading(reading);
  return rotations;
}

test.each([
  [{x: 0.69, y: 0.72, z: 0}, 0],
  [{x: 0.72, y: 0.69, z: 0}, 1],
  [{x: -0.1, y: 0.99, z: 0}, 0],
])('rounds the reading %j to %i quarter turns', (reading, expected) => {
  expect(listRotations(reading)).toEqual([expected]);
});

test('reports nothing while the phone points at the ground', () => {
  expect(listRotations({x: 0.4, y: 0, z: 0.9})).toEqual([]);
});

test('stops the accelerometer when it unsubscribes', () => {
  const unsubscribe = watchDeviceRotation(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalled();
});
