import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/ToastHost.js';

/**
 * Keeps the latest undoable change. `offerUndo(description, action)` shows it in
 * a toast, and `undoMenuAction` keeps it available after the toast has gone.
 */
export function useUndo() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [undoMenuAction, setUndoMenuAction] = useState(null);

  function offerUndo(description, action) {
    function undoChange() {
      setUndoMenuAction(null);
      dispatch(action);
    }

    const button = {title: t('undo'), onPress: undoChange};
    setUndoMenuAction({
      ...button,
      icon: 'arrow-undo-outline',
      subtitle: description,
    });
    showToast({title: description, action: button});
  }

  return {offerUndo, undoMenuAction};
}
