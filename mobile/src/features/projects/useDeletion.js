import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useDialogs} from '../../hooks/useDialogs.js';
import {useTask} from '../../hooks/useTask.js';

/** `confirmDeletion` names what will be deleted, and on consent dispatches `createThunk(onProgress)`. */
export function useDeletion() {
  const {t} = useTranslation('projects');
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const task = useTask();

  async function confirmDeletion({
    name,
    photoCount,
    message,
    notice,
    createThunk,
  }) {
    const isConfirmed = await confirm({
      title:
        photoCount > 0
          ? t('deletion.titleWithPhotos', {name, count: photoCount})
          : t('deletion.title', {name}),
      message,
      notice,
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await task.run(({onProgress}) => dispatch(createThunk(onProgress)));
    }
  }

  return {confirmDeletion, isDeleting: task.isRunning, progress: task.progress};
}
