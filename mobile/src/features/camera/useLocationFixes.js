import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {useIsScreenActive} from '../../hooks/useIsScreenActive.js';
import {useServices} from '../../hooks/useServices.js';
import {selectSettings} from '../../store/settings/settingsSlice.js';
import {createFixTracker, MAX_FIX_AGE_MS} from './createFixTracker.js';

/** Resolves to a function that stops watching, or to null when the system gives no location. */
async function startWatching(location, onFix) {
  try {
    return (await location.isServiceEnabled())
      ? await location.watchFixes(onFix)
      : null;
  } catch {
    // The user has withdrawn the permission since turning the switch on.
    return null;
  }
}

/**
 * Watches the location while the screen is active and the setting is on.
 * `status` is 'off', 'searching', 'unavailable' or 'fixed', and `accuracy` is
 * in whole metres or null.
 */
export function useLocationFixes() {
  const {location} = useServices();
  const isEnabled = useSelector(
    state => selectSettings(state).isLocationEnabled,
  );
  const isScreenActive = useIsScreenActive();
  const [tracker] = useState(createFixTracker);
  const [status, setStatus] = useState('searching');
  const [accuracy, setAccuracy] = useState(null);

  useEffect(() => {
    if (!isEnabled || !isScreenActive) {
      return undefined;
    }
    let isCurrent = true;
    let expiryTimer;

    function handleFix(fix) {
      tracker.addFix(fix);
      const remainingMs = fix.timestamp + MAX_FIX_AGE_MS - Date.now();
      if (isCurrent && remainingMs > 0) {
        setStatus('fixed');
        setAccuracy(fix.accuracy && Math.ceil(fix.accuracy));
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => setStatus('searching'), remainingMs);
      }
    }

    const watchPromise = startWatching(location, handleFix);
    watchPromise.then(stopWatching => {
      if (isCurrent && !stopWatching) {
        setStatus('unavailable');
      }
    });

    return () => {
      isCurrent = false;
      clearTimeout(expiryTimer);
      setStatus('searching');
      // A Save that waits for a fix must finish before the app is suspended.
      tracker.cancelSearch();
      watchPromise.then(stopWatching => stopWatching?.());
    };
  }, [isEnabled, isScreenActive, location, tracker]);

  const canGetFix = isEnabled && status !== 'unavailable';
  return {
    status: isEnabled ? status : 'off',
    accuracy,
    findFix: async shutterTime =>
      canGetFix ? tracker.findFix(shutterTime) : null,
    cancelSearch: tracker.cancelSearch,
  };
}
