const STEP_COUNT = 12;
// Chromium treats a finger lifted in motion as a fling, and then ignores the next tap.
const HOLD_DURATION_MS = 120;

function interpolatePosition([start, end], fraction) {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

/**
 * Presses one finger per `[start, end]` of `fingerPaths`, each an `{x, y}` on the
 * page, and moves them together. Resolves to a function that lifts them.
 */
export async function moveFingers(page, fingerPaths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingerPaths.map((path, id) => ({
        id,
        ...interpolatePosition(path, step / STEP_COUNT),
      })),
    });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

/** A complete drag or pinch. Takes the arguments of `moveFingers`. */
export async function dragFingers(page, fingerPaths) {
  const liftFingers = await moveFingers(page, fingerPaths);
  await liftFingers();
}
