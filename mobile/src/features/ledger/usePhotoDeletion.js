import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../hooks/useDialogs.js';
import {useTask} from '../../hooks/useTask.js';
import {selectOrphanedPointCount} from '../../store/photos/ledgerSelectors.js';
import {deletePhotos} from '../../store/projects/deletionThunks.js';

export function usePhotoDeletion(projectId) {
  const {t} = useTranslation('ledger');
  const store = useStore();
  const {confirm} = useDialogs();
  const task = useTask();

  /** Asks with `title`, then calls the optional `onConfirm` and deletes `photos`. */
  async function confirmDeletion({photos, title, onConfirm}) {
    const pointCount = selectOrphanedPointCount(
      store.getState(),
      projectId,
      photos,
    );
    const isConfirmed = await confirm({
      title,
      message:
        pointCount > 0
          ? t('deletion.lastPhotoMessage', {count: pointCount})
          : t('deletion.message'),
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm?.();
      await task.run(({onProgress}) =>
        store.dispatch(deletePhotos(photos, onProgress)),
      );
    }
  }

  return {task, confirmDeletion};
}
