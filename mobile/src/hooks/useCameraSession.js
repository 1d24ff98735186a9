import {useRef, useState} from 'react';

import {captureImage} from '../store/photoDrafts/captureImage.js';
import {useCameraPermission} from './useCameraPermission.js';
import {useIsScreenActive} from './useIsScreenActive.js';
import {useKeepAwake} from './useKeepAwake.js';
import {useServices} from './useServices.js';

/**
 * The state of one `<Viewfinder session>`. Keeps the screen awake while it is
 * active. `problem` is 'denied', 'failed' or null. Call `capture()`, which is
 * `captureImage`, only while `isReady`, and one at a time.
 */
export function useCameraSession() {
  const services = useServices();
  const isPermissionGranted = useCameraPermission();
  const isScreenActive = useIsScreenActive();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [failure, setFailure] = useState(null);
  // Releasing the camera during a capture would lose the picture.
  const isInUse = isScreenActive || isCapturing;

  useKeepAwake(isScreenActive);

  async function capture() {
    setIsCapturing(true);
    try {
      return await captureImage(viewfinderRef.current, services);
    } finally {
      setIsCapturing(false);
    }
  }

  function reportFailure(error) {
    services.crashReporter.recordError(error);
    setFailure('failed');
  }

  return {
    isRunning: isPermissionGranted === true && isInUse && !failure,
    isReady,
    problem: isPermissionGranted === false ? 'denied' : failure,
    viewfinderRef,
    setIsReady,
    reportFailure,
    restart: () => setFailure(null),
    capture,
  };
}
