import Constants from 'expo-constants';

const DISABLED_REPORTER = {recordError() {}, setUserId() {}};

/** Crashlytics queues reports while offline. A build without a Firebase project reports nothing. */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasFirebase) {
    return DISABLED_REPORTER;
  }

  // Loading this package throws when its native module is not linked, so it cannot be a static import.
  const firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  return {
    recordError(error) {
      // Crashlytics discards a value that is not an Error.
      const report = error instanceof Error ? error : new Error(String(error));
      firebase.recordError(crashlytics, report);
    },

    setUserId(userId) {
      // Crashlytics takes only strings, and the empty one clears the id.
      firebase.setUserId(crashlytics, userId ?? '');
    },
  };
}
