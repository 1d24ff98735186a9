import {indexById} from '@sokuten/core';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {showToast} from '../components/ToastHost.js';
import {restorePointValues} from '../store/points/pointThunks.js';
import {selectItem} from '../store/projects/projectSelectors.js';

/** The `previousPoints` that still hold `value`, so that Undo never overwrites a later entry. */
function selectRestorablePoints(state, {itemId, field, value, previousPoints}) {
  const pointsById = indexById(selectItem(state, itemId)?.points ?? []);
  return previousPoints.filter(({id}) => pointsById.get(id)?.[field] === value);
}

/**
 * Keeps the latest change of point values, as `{description, itemId, field, value, previousPoints}`.
 * `offerUndo(change)` shows it in a toast, and `createUndoMenuAction()` offers it after the toast has gone.
 */
export function useValueUndo() {
  const {t} = useTranslation();
  const store = useStore();
  // A ref, because a menu opens in the same event that commits the change.
  const lastChangeRef = useRef(null);

  function createUndoButton(change) {
    function undoChange() {
      const {itemId, field} = change;
      const previousPoints = selectRestorablePoints(store.getState(), change);
      lastChangeRef.current = null;
      store.dispatch(restorePointValues({itemId, field, previousPoints}));
    }

    return {title: t('undo'), onPress: undoChange};
  }

  function offerUndo(change) {
    lastChangeRef.current = change;
    showToast({title: change.description, action: createUndoButton(change)});
  }

  function createUndoMenuAction() {
    const change = lastChangeRef.current;
    if (
      !change ||
      selectRestorablePoints(store.getState(), change).length === 0
    ) {
      return null;
    }
    return {
      ...createUndoButton(change),
      icon: 'arrow-undo-outline',
      subtitle: change.description,
    };
  }

  return {offerUndo, createUndoMenuAction};
}
