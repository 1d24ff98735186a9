import {
  applyKey,
  createDraft,
  formatValue,
  getDraftValue,
  isOutlier,
} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {restorePointValues} from '../store/points/pointThunks.js';
import {pointValueEntered} from '../store/projects/itemsSlice.js';
import {useAppStateChange} from './useAppStateChange.js';
import {useErrorHandler} from './useErrorHandler.js';
import {useOutlierConfirmation} from './useOutlierConfirmation.js';

/**
 * The keypad's draft of the `field` of `point`. Without `point` there is no draft.
 * `mode` is 'sheet' or 'station', and `offerUndo` comes from `useValueUndo`.
 *
 * Keys change only the draft. Leaving the foreground stores it, because the
 * process may then be killed.
 */
export function useValueDraft({item, point, field, mode, offerUndo}) {
  const {t} = useTranslation('measurements');
  const dispatch = useDispatch();
  const {showError} = useErrorHandler();
  const {confirmKeep, confirmDiscard} = useOutlierConfirmation();
  // `{initialPoint, draft}` from the first key on. Until then the draft follows the store.
  const [edit, setEdit] = useState(null);

  const draft = point && (edit?.draft ?? createDraft(point[field]));
  const value = draft && getDraftValue(draft);
  const draftPoint = point && {...point, [field]: value};
  const isEditing = Boolean(point && edit);
  const hasChanged = isEditing && value !== edit.initialPoint[field];
  const hasOutlier = hasChanged && isOutlier(item, draftPoint);

  function pressKey(key) {
    setEdit(current => ({
      initialPoint: current?.initialPoint ?? point,
      draft: applyKey(current?.draft ?? draft, key),
    }));
  }

  /** Returns whether the store now holds the draft's value. */
  function storeValue() {
    try {
      if (isEditing && value !== point[field]) {
        const ids = {itemId: item.id, pointId: point.id};
        dispatch(pointValueEntered({...ids, field, value, mode}));
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function getChange() {
    return {itemId: item.id, field, value, previousPoints: [edit.initialPoint]};
  }

  function offerOverwriteUndo() {
    if (!hasChanged || edit.initialPoint[field] === null) {
      return;
    }
    const textKey = value === null ? 'overwrite.cleared' : 'overwrite.changed';
    const description = t(textKey, {
      row: mode === 'station' ? `${point.label} · ${item.name}` : point.label,
      column: t(`columns.${field}`),
      previousValue: formatValue(edit.initialPoint[field]),
      value: formatValue(value),
    });
    offerUndo({...getChange(), description});
  }

  /** Questions an outlier, stores the draft, and then calls `onCommitted`. */
  async function commitAndRun(onCommitted) {
    if (hasOutlier && !(await confirmKeep(item, draftPoint, field))) {
      setEdit({...edit, draft: createDraft(value)});
      return;
    }
    if (storeValue()) {
      offerOverwriteUndo();
      setEdit(null);
      onCommitted();
    }
  }

  /** Stores the draft before it questions an outlier, for a screen that is already closing. */
  async function commitImmediately() {
    if (!storeValue()) {
      return;
    }
    if (hasOutlier && (await confirmDiscard(item, draftPoint, field))) {
      dispatch(restorePointValues(getChange()));
    } else {
      offerOverwriteUndo();
    }
  }

  useAppStateChange(storeValue);

  return {draft, draftPoint, pressKey, commitAndRun, commitImmediately};
}
