import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {showToast} from '../../components/ToastHost.js';
import {useIsScreenActive} from '../../hooks/useIsScreenActive.js';

const NAVIGATOR_ORIENTATIONS = {
  landscape: 'landscape',
  portrait: 'portrait_up',
};
const ROTATION_TIMEOUT_MS = 1500;

export const OPPOSITE_ORIENTATIONS = {
  landscape: 'portrait',
  portrait: 'landscape',
};

/**
 * The frame follows the window. `toggleOrientation` rotates the window, also under
 * the system's rotation lock. After landscape is chosen, later visits start in it.
 */
export function useFrameOrientation({
  isLandscapePreferred,
  setIsLandscapePreferred,
}) {
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const isScreenActive = useIsScreenActive();
  const {width, height} = useWindowDimensions();
  const [requestedOrientation, setRequestedOrientation] = useState(
    isLandscapePreferred ? 'landscape' : null,
  );
  const orientation = width > height ? 'landscape' : 'portrait';
  // While another screen covers the camera, the window has that screen's orientation.
  const isRotationPending =
    isScreenActive &&
    requestedOrientation !== null &&
    requestedOrientation !== orientation;

  function requestOrientation(nextOrientation) {
    setRequestedOrientation(nextOrientation);
    setIsLandscapePreferred(nextOrientation === 'landscape');
  }

  useEffect(() => {
    navigation.setOptions({
      orientation: NAVIGATOR_ORIENTATIONS[requestedOrientation] ?? 'default',
    });
  }, [navigation, requestedOrientation]);

  // A tablet that shows apps side by side ignores the request.
  const handleRotationTimeout = useEffectEvent(() => {
    requestOrientation(null);
    showToast({title: t('orientation.refused')});
  });

  useEffect(() => {
    if (!isRotationPending) {
      return undefined;
    }
    const timer = setTimeout(
      () => handleRotationTimeout(),
      ROTATION_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isRotationPending]);

  return {
    orientation,
    toggleOrientation: () =>
      requestOrientation(OPPOSITE_ORIENTATIONS[orientation]),
  };
}
