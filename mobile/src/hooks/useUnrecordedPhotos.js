import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';

import {listUnrecordedPhotoPaths} from '../store/recovery/recoveryThunks.js';
import {useErrorHandler} from './useErrorHandler.js';

/** Lists the project's photo files that have no record, each time the screen gains focus. `paths` is null until then. */
export function useUnrecordedPhotos(projectId) {
  const dispatch = useDispatch();
  const {reportError} = useErrorHandler();
  const [paths, setPaths] = useState(null);

  const reloadPaths = useCallback(() => {
    dispatch(listUnrecordedPhotoPaths(projectId)).then(setPaths, reportError);
  }, [dispatch, projectId, reportError]);
  useFocusEffect(reloadPaths);

  return {paths, reloadPaths};
}
