import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {listRecoverableProjects} from '../../../store/recovery/recoveryThunks.js';

/**
 * Returns the recovery files whose project is not in the store. Set `isPaused`
 * during a deletion, which removes the record before the recovery file.
 */
export function useRecoverableProjects({isPaused}) {
  const dispatch = useDispatch();
  const {reportError} = useErrorHandler();
  const projectCount = useSelector(state => Object.keys(state.projects).length);
  const [recoveryFiles, setRecoveryFiles] = useState([]);

  useEffect(() => {
    if (!isPaused) {
      dispatch(listRecoverableProjects()).then(setRecoveryFiles, reportError);
    }
  }, [dispatch, isPaused, projectCount, reportError]);

  return recoveryFiles;
}
