export const MAX_FIX_AGE_MS = 30_000;

const FIX_TIMEOUT_MS = 10_000;

/** Pairs shutter presses with location fixes. One search runs at a time. */
export function createFixTracker() {
  let latestFix = null;
  let search = null;

  function isRecentFix(fix, shutterTime) {
    return fix !== null && shutterTime - fix.timestamp <= MAX_FIX_AGE_MS;
  }

  function finishSearch(fix) {
    clearTimeout(search?.timer);
    search?.resolve(fix);
    search = null;
  }

  return {
    addFix(fix) {
      latestFix = fix;
      if (search && isRecentFix(fix, search.shutterTime)) {
        // Timers stop while the app is suspended, so the timeout may not have fired yet.
        const isLate = Date.now() - search.shutterTime > FIX_TIMEOUT_MS;
        finishSearch(isLate ? null : fix);
      }
    },

    /** Resolves to a fix at most 30 s old at `shutterTime`, or one that arrives within 10 s of it, or null. */
    findFix(shutterTime) {
      finishSearch(null);
      if (isRecentFix(latestFix, shutterTime)) {
        return Promise.resolve(latestFix);
      }
      return new Promise(resolve => {
        const timer = setTimeout(() => finishSearch(null), FIX_TIMEOUT_MS);
        search = {shutterTime, resolve, timer};
      });
    },

    cancelSearch: () => finishSearch(null),
  };
}
