import {useEffect, useEffectEvent, useImperativeHandle} from 'react';

import {buildJpeg, TEST_DEVICE} from '../helpers/buildSavedPhoto.js';

/**
 * Assign to its fields to change its behaviour. `viewfinderProps` holds the
 * props of the mounted viewfinder, or null while the camera is released.
 */
export function createFakeCamera({fileSystem}) {
  const camera = {
    isPermissionGranted: true,
    mountError: null,
    captureBytes: null,
    deviceQuarterTurns: null,
    captureCount: 0,
    viewfinderProps: null,

    Viewfinder,
    deviceInfo: TEST_DEVICE,
    hasPermission: async () => camera.isPermissionGranted,
    requestPermission: async () => camera.isPermissionGranted,

    async takePicture() {
      camera.captureCount += 1;
      const uri = fileSystem.getTemporaryUri(
        `capture-${camera.captureCount}.jpg`,
      );
      await fileSystem.writeFile(
        uri,
        camera.captureBytes ?? buildJpeg({widthPx: 48, heightPx: 64}),
      );
      return {uri, deviceQuarterTurns: camera.deviceQuarterTurns};
    },
  };

  function Viewfinder({ref, flashMode, zoomLevel, onReady, onError}) {
    const reportMount = useEffectEvent(() =>
      camera.mountError ? onError(camera.mountError) : onReady(),
    );
    useImperativeHandle(ref, () => ({takePicture: () => camera.takePicture()}));
    useEffect(() => {
      reportMount();
    }, []);
    useEffect(() => {
      camera.viewfinderProps = {flashMode, zoomLevel};
      return () => {
        camera.viewfinderProps = null;
      };
    }, [flashMode, zoomLevel]);
    return null;
  }

  return camera;
}
