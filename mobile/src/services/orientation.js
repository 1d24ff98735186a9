import {getOrientationAsync, Orientation} from 'expo-screen-orientation';

const QUARTER_TURNS_BY_ORIENTATION = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 1,
  [Orientation.PORTRAIT_DOWN]: 2,
  [Orientation.LANDSCAPE_LEFT]: 3,
};

/** Only reads the orientation. The navigator's `orientation` option locks it, and overrides this library's lock. */
export function createOrientation() {
  return {
    /** Resolves to the counterclockwise device rotation from portrait that the screen is drawn for, or null. */
    async getScreenQuarterTurns() {
      return QUARTER_TURNS_BY_ORIENTATION[await getOrientationAsync()] ?? null;
    },
  };
}
