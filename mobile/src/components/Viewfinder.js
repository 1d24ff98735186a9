import {useEffect} from 'react';

import {useServices} from '../hooks/useServices.js';

function RunningViewfinder({session, flashMode = 'off', zoomLevel = 0}) {
  const {camera} = useServices();
  const {viewfinderRef, setIsReady, reportFailure} = session;

  useEffect(() => () => setIsReady(false), [setIsReady]);

  return (
    <camera.Viewfinder
      ref={viewfinderRef}
      flashMode={flashMode}
      zoomLevel={zoomLevel}
      onReady={() => setIsReady(true)}
      onError={reportFailure}
    />
  );
}

/** The live image of `session`, from `useCameraSession`. It fills its parent, and releases the camera unless the session runs. */
export function Viewfinder(props) {
  return props.session.isRunning && <RunningViewfinder {...props} />;
}
