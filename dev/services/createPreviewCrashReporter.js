export function createPreviewCrashReporter() {
  return {
    recordError: error => console.info('Crash report:', error),
    setUserId() {},
  };
}
