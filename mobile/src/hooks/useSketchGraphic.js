import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {loadSketchGraphic} from '../store/sketches/loadSketchGraphic.js';
import {useServices} from './useServices.js';

/** The result of `loadSketchGraphic`: undefined while it loads, null without a readable sketch. */
export function useSketchGraphic(sketchId) {
  const {crashReporter, fileSystem} = useServices();
  const sketch = useSelector(state => state.sketches[sketchId]);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!sketch) {
      return undefined;
    }
    let isCurrent = true;
    loadSketchGraphic(fileSystem, sketch)
      .catch(error => {
        crashReporter.recordError(error);
        return null;
      })
      .then(graphic => isCurrent && setLoaded({sketchId: sketch.id, graphic}));
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, fileSystem, sketch]);

  if (!sketch) {
    return null;
  }
  return loaded?.sketchId === sketchId ? loaded.graphic : undefined;
}
