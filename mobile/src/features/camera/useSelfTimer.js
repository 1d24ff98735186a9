import {useEffect, useEffectEvent, useState} from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down and calls `onElapsed`. `remainingSeconds` is null while idle. It stops when `isEnabled` turns false. */
export function useSelfTimer({isEnabled, onElapsed}) {
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  if (!isEnabled && remainingSeconds !== null) {
    setRemainingSeconds(null);
  }

  const handleTick = useEffectEvent(() => {
    if (remainingSeconds > 1) {
      setRemainingSeconds(remainingSeconds - 1);
    } else {
      setRemainingSeconds(null);
      onElapsed();
    }
  });

  useEffect(() => {
    if (remainingSeconds === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: setRemainingSeconds,
    stopCountdown: () => setRemainingSeconds(null),
  };
}
