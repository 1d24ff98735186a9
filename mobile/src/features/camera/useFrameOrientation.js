import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {showToast} from '../../components/ToastHost.js';

const NAVIGATOR_ORIENTATIONS = {
  landscape: 'landscape',
  portrait: 'portrait_up',
};
const ROTATION_TIMEOUT_MS = 1500;

export const OPPOSITE_ORIENTATIONS = {
  landscape: 'portrait',
  portrait: 'landscape',
};

/** The frame follows the window. `toggleOrientation` rotates the window, also under the system's rotation lock. */
export function useFrameOrientation() {
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const {width, height} = useWindowDimensions();
  const [requestedOrientation, setRequestedOrientation] = useState(null);
  const orientation = width > height ? 'landscape' : 'portrait';

  useEffect(() => {
    navigation.setOptions({
      orientation: NAVIGATOR_ORIENTATIONS[requestedOrientation] ?? 'default',
    });
  }, [navigation, requestedOrientation]);

  // A tablet that shows apps side by side ignores the request.
  useEffect(() => {
    if (requestedOrientation === null || requestedOrientation === orientation) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setRequestedOrientation(null);
      showToast({title: t('orientation.refused')});
    }, ROTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [orientation, requestedOrientation, t]);

  return {
    orientation,
    toggleOrientation: () =>
      setRequestedOrientation(OPPOSITE_ORIENTATIONS[orientation]),
  };
}
