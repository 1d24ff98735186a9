import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {failInterruptedExports} from '../../store/exportJobs/exportThunks.js';

/** Marks the jobs that were running when the app last stopped as failed, once at launch. */
export function useInterruptedExports() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(failInterruptedExports());
  }, [dispatch]);
}
