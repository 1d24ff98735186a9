import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useTask} from '../../../hooks/useTask.js';
import {verifyPhotos} from '../../../store/photos/verifyPhotos.js';

/** Verifies `photo` on mount and on `checkPhoto`, which resolves to the result of `verifyPhotos`. */
export function useTamperCheck(photo) {
  const dispatch = useDispatch();
  const task = useTask({hasInlineError: true});
  const [checkedAt, setCheckedAt] = useState(null);

  function checkPhoto() {
    return task.run(async ({signal}) => {
      const [result] = await dispatch(verifyPhotos({photos: [photo], signal}));
      setCheckedAt(new Date());
      return result;
    });
  }

  const checkPhotoOnMount = useEffectEvent(checkPhoto);
  useEffect(() => {
    checkPhotoOnMount();
  }, []);

  return {
    checkedAt,
    isChecking: task.isRunning,
    hasFailed: task.error !== null,
    checkPhoto,
  };
}
