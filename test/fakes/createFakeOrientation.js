export function createFakeOrientation() {
  const orientation = {
    screenQuarterTurns: 0,
    getScreenQuarterTurns: async () => orientation.screenQuarterTurns,
  };
  return orientation;
}
