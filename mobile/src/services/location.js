import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

// The highest accuracy uses satellites, and falls back to the network without them.
const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export function createLocation() {
  return {
    /** A permission for the approximate location counts as granted. */
    requestPermission: async () =>
      (await requestForegroundPermissionsAsync()).granted,
    isServiceEnabled: () => hasServicesEnabledAsync(),

    /**
     * Calls `onFix` with each `{latitude, longitude, accuracy, timestamp}`.
     * Resolves to a function that stops watching, and rejects without permission.
     */
    async watchFixes(onFix) {
      const subscription = await watchPositionAsync(
        WATCH_OPTIONS,
        ({coords, timestamp}) => {
          const {latitude, longitude, accuracy} = coords;
          // iOS marks invalid coordinates with a negative accuracy. Android reports an unknown accuracy as 0.
          const isInvalid = accuracy < 0;
          if (!isInvalid) {
            onFix({latitude, longitude, accuracy: accuracy || null, timestamp});
          }
        },
      );
      return () => subscription.remove();
    },
  };
}
