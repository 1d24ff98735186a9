import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {flushStore} from '../../../store/persistence/flushStore.js';

/** Returns `openCamera(params)`. When the camera comes back with a photo, `onSaved` receives the route's params. */
export function usePointCamera(onSaved) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {params} = useRoute();
  const {reportError} = useErrorHandler();
  const handleSaved = useEffectEvent(() => onSaved(params));

  useEffect(() => {
    if (params.savedPhotoId) {
      handleSaved();
    }
  }, [params.savedPhotoId]);

  return async function openCamera(cameraParams) {
    // A phone short of memory may end the process as the camera starts. A failed write has its own banner.
    await dispatch(flushStore()).catch(reportError);
    navigation.navigate('Camera', cameraParams);
  };
}
