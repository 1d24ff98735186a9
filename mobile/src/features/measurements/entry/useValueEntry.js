import {
  applyKey,
  createDraft,
  formatValue,
  getDraftValue,
  isOutlier,
} from '@sokuten/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {useAppStateChange} from '../../../hooks/useAppStateChange.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useOutlierConfirmation} from '../../../hooks/useOutlierConfirmation.js';
import {restorePointValues} from '../../../store/points/pointThunks.js';
import {pointValueEntered} from '../../../store/projects/itemsSlice.js';
import {selectItem} from '../../../store/projects/projectSelectors.js';
import {formatCellName, getRowTitle} from './cells.js';

/**
 * The keypad's selected cell and its draft. `mode` is 'sheet' or 'station'.
 *
 * Keys change only the draft. Wrap whatever leaves the cell in `commitAndRun`,
 * which questions an outlier first. Unmounting and going to the background
 * store the draft at once, so that nothing typed is lost.
 */
export function useValueEntry({mode, getInitialCell, offerUndo}) {
  const {t} = useTranslation('measurements');
  const dispatch = useDispatch();
  const {showError} = useErrorHandler();
  const confirmOutlier = useOutlierConfirmation();
  const [cell, setCell] = useState(getInitialCell);
  // Null until the first key, so that an untouched cell follows the store.
  const [edit, setEdit] = useState(null);

  const item = useSelector(state => selectItem(state, cell?.itemId));
  const point = item?.points.find(({id}) => id === cell.pointId);
  const draft = point && (edit?.draft ?? createDraft(point[cell.field]));
  const value = draft && getDraftValue(draft);
  const editedPoint = edit && point && {...point, [cell.field]: value};
  const hasChanged = editedPoint && value !== edit.initialPoint[cell.field];
  const hasOutlier = hasChanged && isOutlier(item, editedPoint);

  function pressKey(key) {
    setEdit(current => ({
      initialPoint: current?.initialPoint ?? point,
      draft: applyKey(current?.draft ?? draft, key),
    }));
  }

  /** Returns whether the store now holds the draft's value. */
  const storeDraft = useLatestCallback(() => {
    try {
      if (editedPoint && value !== point[cell.field]) {
        dispatch(pointValueEntered({...cell, value, mode}));
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  });

  function createRestoreAction() {
    const {itemId, field} = cell;
    return restorePointValues({
      itemId,
      field,
      previousPoints: [edit.initialPoint],
    });
  }

  function offerOverwriteUndo() {
    const {field} = cell;
    if (edit.initialPoint[field] === null) {
      return;
    }
    const description = t(
      value === null ? 'overwrite.cleared' : 'overwrite.changed',
      {
        cell: formatCellName(t, getRowTitle(mode, {item, point}), field),
        previousValue: formatValue(edit.initialPoint[field]),
        value: formatValue(value),
      },
    );
    offerUndo(description, createRestoreAction());
  }

  async function commitAndRun(onCommitted) {
    if (hasOutlier && !(await confirmOutlier(item, editedPoint, cell.field))) {
      setEdit({...edit, draft: createDraft(value)});
      return;
    }
    if (!storeDraft()) {
      return;
    }
    if (hasChanged) {
      offerOverwriteUndo();
    }
    setEdit(null);
    onCommitted();
  }

  // A swipe back cannot wait for an answer, so here the question follows the write.
  const commitOnUnmount = useLatestCallback(async () => {
    if (!storeDraft() || !hasChanged) {
      return;
    }
    const options = {cancelTitle: t('discard.confirm')};
    if (
      hasOutlier &&
      !(await confirmOutlier(item, editedPoint, cell.field, options))
    ) {
      dispatch(createRestoreAction());
    } else {
      offerOverwriteUndo();
    }
  });

  useAppStateChange(storeDraft);
  useEffect(() => commitOnUnmount, [commitOnUnmount]);

  /** A null `nextCell` hides the keypad. */
  function selectCell(nextCell, onSelected) {
    commitAndRun(() => {
      setCell(nextCell);
      onSelected?.();
    });
  }

  return {
    /** `{itemId, pointId, field, item, point, draft}`, or null while the keypad is hidden. */
    activeCell: point ? {...cell, item, point, draft} : null,
    mode,
    pressKey,
    commitAndRun,
    selectCell,
  };
}
