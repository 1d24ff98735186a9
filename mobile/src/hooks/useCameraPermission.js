import {useEffect, useState} from 'react';

import {useAppStateChange} from './useAppStateChange.js';
import {useServices} from './useServices.js';

/** Asks once, and checks again when the user returns from the system's settings. Returns null until answered. */
export function useCameraPermission() {
  const {camera} = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  useAppStateChange(async appState => {
    if (appState === 'active' && isGranted === false) {
      setIsGranted(await camera.hasPermission());
    }
  });

  return isGranted;
}
