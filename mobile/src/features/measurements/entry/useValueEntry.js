import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {useValueDraft} from '../../../hooks/useValueDraft.js';
import {useValueUndo} from '../../../hooks/useValueUndo.js';
import {selectItem} from '../../../store/projects/projectSelectors.js';

/**
 * The keypad's selected cell and its draft. `mode` is 'sheet' or 'station'.
 * Wrap whatever leaves the cell in `commitAndRun`. Unmounting also commits the draft.
 */
export function useValueEntry({mode, getInitialCell}) {
  const [cell, setCell] = useState(getInitialCell);
  const item = useSelector(state => selectItem(state, cell?.itemId));
  const point = item?.points.find(({id}) => id === cell.pointId);
  const {offerUndo, createUndoMenuAction} = useValueUndo();
  const {draft, draftPoint, pressKey, commitAndRun, commitImmediately} =
    useValueDraft({item, point, field: cell?.field, mode, offerUndo});

  const handleUnmount = useLatestCallback(commitImmediately);
  useEffect(() => handleUnmount, [handleUnmount]);

  /** A null `nextCell` hides the keypad. */
  function selectCell(nextCell, onSelected) {
    commitAndRun(() => {
      setCell(nextCell);
      onSelected?.();
    });
  }

  return {
    /** Null while the keypad is hidden. `draftPoint` is `point` with the draft's value. */
    activeCell: point ? {...cell, item, point, draft, draftPoint} : null,
    mode,
    pressKey,
    commitAndRun,
    selectCell,
    offerUndo,
    createUndoMenuAction,
  };
}
