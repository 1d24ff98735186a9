import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import {drawWorkSite, encodeCanvas} from '../workSite/drawWorkSite.js';
import {preventBoardClicks} from './preventBoardClicks.js';

const SENSOR_SIDES_PX = [4032, 3024];
const LIVE_IMAGE_SIDES_PX = [1280, 960];
const ZOOM_RATIOS = [1, 2, 4];

const DEVICE_INFO = {
  make: 'Sokuten',
  model: 'Browser preview',
  software: 'Sokuten preview',
};

function drawFrame([longSidePx, shortSidePx], {isLandscape, zoomLevel}) {
  return drawWorkSite({
    widthPx: isLandscape ? longSidePx : shortSidePx,
    heightPx: isLandscape ? shortSidePx : longSidePx,
    zoomRatio: ZOOM_RATIOS[zoomLevel],
  });
}

/** Shows and captures a drawing. `?camera=denied` refuses permission, and `?camera=broken` fails to start. */
export function createPreviewCamera({fileSystem, parameters}) {
  const cameraState = parameters.get('camera');
  preventBoardClicks();

  function Viewfinder({ref, zoomLevel, onReady, onError}) {
    const {width, height} = useWindowDimensions();
    const isLandscape = width > height;
    const canvasRef = useRef(null);
    const reportStart = useEffectEvent(() =>
      cameraState === 'broken'
        ? onError(new Error('Camera is in use'))
        : onReady(),
    );

    useEffect(() => {
      const frame = drawFrame(LIVE_IMAGE_SIDES_PX, {isLandscape, zoomLevel});
      Object.assign(canvasRef.current, {
        width: frame.width,
        height: frame.height,
      });
      canvasRef.current.getContext('2d').drawImage(frame, 0, 0);
      reportStart();
    }, [isLandscape, zoomLevel]);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        const uri = fileSystem.getTemporaryUri(`${crypto.randomUUID()}.jpg`);
        const frame = drawFrame(SENSOR_SIDES_PX, {isLandscape, zoomLevel});
        await fileSystem.writeFile(uri, await encodeCanvas(frame));
        return {uri, deviceQuarterTurns: null};
      },
    }));

    return (
      <canvas
        ref={canvasRef}
        style={{position: 'absolute', width: '100%', height: '100%'}}
      />
    );
  }

  return {
    Viewfinder,
    deviceInfo: DEVICE_INFO,
    hasPermission: async () => cameraState !== 'denied',
    requestPermission: async () => cameraState !== 'denied',
  };
}
