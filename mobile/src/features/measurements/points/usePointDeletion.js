import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {deletePoints} from '../../../store/projects/deletionThunks.js';

/** Returns a function that asks `title` and `message`, and then deletes `pointIds` with their photos. */
export function usePointDeletion() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const {showError} = useErrorHandler();

  return async function confirmDeletion({title, message, itemId, pointIds}) {
    const isConfirmed = await confirm({
      title,
      message,
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deletePoints({itemId, pointIds})).catch(showError);
    }
  };
}
