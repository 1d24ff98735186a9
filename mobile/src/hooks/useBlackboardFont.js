import {useEffect, useState} from 'react';

import {useServices} from './useServices.js';

/** `font` is null while it loads and after a failure, which `reloadFont` retries. */
export function useBlackboardFont() {
  const {blackboardFont, crashReporter} = useServices();
  const [font, setFont] = useState(null);
  const [hasFontFailed, setHasFontFailed] = useState(false);

  useEffect(() => {
    if (hasFontFailed) {
      return;
    }
    blackboardFont.loadFont().then(setFont, error => {
      crashReporter.recordError(error);
      setHasFontFailed(true);
    });
  }, [blackboardFont, crashReporter, hasFontFailed]);

  return {font, hasFontFailed, reloadFont: () => setHasFontFailed(false)};
}
