import {useEffect, useEffectEvent} from 'react';

import {useServices} from './useServices.js';

/** Calls `onChange` with 'active', 'inactive' (iOS only) or 'background'. */
export function useAppStateChange(onChange) {
  const {device} = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () => device.watchAppState(appState => handleChange(appState)),
    [device],
  );
}
