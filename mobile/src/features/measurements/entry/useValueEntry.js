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
 * store the draft unquestioned, so that nothing typed is lost.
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

  function pressKey(key) {
    setEdit(current => ({
      initialPoint: current?.initialPoint ?? point,
      draft: applyKey(current?.draft ?? draft, key),
    }));
  }

  /** Returns whether the store now holds the draft's value. */
  const storeDraft = useLatestCallback(() => {
    try {
      if (edit && point && value !== point[cell.field]) {
        dispatch(pointValueEntered({...cell, value, mode}));
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  });

  useAppStateChange(storeDraft);
  useEffect(() => storeDraft, [storeDraft]);

  function offerOverwriteUndo() {
    const {itemId, field} = cell;
    const description = t(
      value === null ? 'overwrite.cleared' : 'overwrite.changed',
      {
        cell: formatCellName(t, getRowTitle(mode, {item, point}), field),
        previousValue: formatValue(edit.initialPoint[field]),
        value: formatValue(value),
      },
    );
    offerUndo(
      description,
      restorePointValues({itemId, field, previousPoints: [edit.initialPoint]}),
    );
  }

  async function commitAndRun(onCommitted) {
    if (edit && value !== edit.initialPoint[cell.field]) {
      const editedPoint = {...point, [cell.field]: value};
      const isAccepted =
        !isOutlier(item, editedPoint) ||
        (await confirmOutlier(item, editedPoint, cell.field));
      if (!isAccepted) {
        setEdit({...edit, draft: createDraft(value)});
        return;
      }
      if (!storeDraft()) {
        return;
      }
      if (edit.initialPoint[cell.field] !== null) {
        offerOverwriteUndo();
      }
    }
    setEdit(null);
    onCommitted();
  }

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
