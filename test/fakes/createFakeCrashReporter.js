export function createFakeCrashReporter() {
  const crashReporter = {
    errors: [],
    userId: null,
    recordError(error) {
      crashReporter.errors.push(error);
    },
    setUserId(userId) {
      crashReporter.userId = userId;
    },
  };
  return crashReporter;
}
