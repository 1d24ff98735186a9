export function createFakeHaptics() {
  return {
    playKeyPress() {},
    playShutter() {},
    playSuccess() {},
    playWarning() {},
  };
}
