import {useEffect, useId} from 'react';

import {useServices} from './useServices.js';

/** Keeps the screen on while the calling component is mounted and `isActive`. */
export function useKeepAwake(isActive = true) {
  const {keepAwake} = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isActive, keepAwake, tag]);
}
