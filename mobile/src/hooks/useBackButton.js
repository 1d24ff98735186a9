import {useEffect, useEffectEvent} from 'react';

import {useServices} from './useServices.js';

/** Calls `onPress` in place of the default action of Android's back button. The latest subscriber wins. */
export function useBackButton(onPress, isEnabled = true) {
  const {device} = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isEnabled) {
      return device.interceptBackButton(() => handlePress());
    }
  }, [device, isEnabled]);
}
