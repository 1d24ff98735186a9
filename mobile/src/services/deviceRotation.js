import {Accelerometer} from 'expo-sensors';

// The rate of Android's OrientationEventListener.
const UPDATE_INTERVAL_MS = 200;
const QUARTER_TURN_RADIANS = Math.PI / 2;
const QUARTER_TURNS_PER_TURN = 4;

/**
 * Calls `onChange` with the counterclockwise quarter turns of an Android device.
 * expo-camera rotates a capture by this value but does not report it, so this
 * repeats its rule: the nearest quarter turn, and no update while the device is
 * nearly flat. Returns a function that unsubscribes.
 */
export function watchDeviceRotation(onChange) {
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({x, y, z}) => {
    const isFlat = 2 * Math.hypot(x, y) < Math.abs(z);
    if (!isFlat) {
      const quarterTurns = Math.round(Math.atan2(x, y) / QUARTER_TURN_RADIANS);
      onChange(
        (quarterTurns + QUARTER_TURNS_PER_TURN) % QUARTER_TURNS_PER_TURN,
      );
    }
  });
  return () => subscription.remove();
}
