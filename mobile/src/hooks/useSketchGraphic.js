import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {loadSketchGraphic} from '../store/sketches/loadSketchGraphic.js';
import {useServices} from './useServices.js';

/** The result of `loadSketchGraphic`: undefined while it loads, null without a readable sketch. */
export function useSketchGraphic(sketchId) {
  const services = useServices();
  const sketch = useSelector(state => state.sketches[sketchId]);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!sketch) {
      return undefined;
    }
    let isCurrent = true;
    loadSketchGraphic(services, sketch).then(graphic => {
      if (isCurrent) {
        setLoaded({sketchId: sketch.id, graphic});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [services, sketch]);

  if (!sketch) {
    return null;
  }
  return loaded?.sketchId === sketchId ? loaded.graphic : undefined;
}
