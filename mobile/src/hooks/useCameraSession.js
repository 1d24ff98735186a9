import {useEffect, useId, useRef, useState} from 'react';

import {captureImage} from '../store/photoDrafts/captureImage.js';
import {useCameraPermission} from './useCameraPermission.js';
import {useIsScreenActive} from './useIsScreenActive.js';
import {useServices} from './useServices.js';

/**
 * The state of one `<Viewfinder session>`. Keeps the screen awake while it is
 * active. `problem` is 'denied', 'failed' or null. Call `capture()`, which is
 * `captureImage`, only while `isReady`, and one at a time.
 */
export function useCameraSession() {
  const services = useServices();
  const {crashReporter, keepAwake} = services;
  const isPermissionGranted = useCameraPermission();
  const isScreenActive = useIsScreenActive();
  const keepAwakeTag = useId();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    keepAwake.activate(keepAwakeTag);
    return () => {
      keepAwake.deactivate(keepAwakeTag);
    };
  }, [isScreenActive, keepAwake, keepAwakeTag]);

  function reportFailure(error) {
    crashReporter.recordError(error);
    setFailure('failed');
  }

  return {
    isRunning: isPermissionGranted === true && isScreenActive && !failure,
    isReady,
    problem: isPermissionGranted === false ? 'denied' : failure,
    viewfinderRef,
    setIsReady,
    reportFailure,
    restart: () => setFailure(null),
    capture: () => captureImage(viewfinderRef.current, services),
  };
}
