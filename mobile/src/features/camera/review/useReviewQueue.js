import {useEffect, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';

import {useServices} from '../../../hooks/useServices.js';
import {selectDraftTarget} from '../../../store/photoDrafts/draftSelectors.js';
import {
  listUnsavedDrafts,
  storeDraftFix,
} from '../../../store/photoDrafts/draftStorage.js';
import {compositeDraft} from '../../../store/photoDrafts/photoDraftThunks.js';
import {rotateDraft} from './draftGeometry.js';

/** It is not composited until Save, because compositing may be what ended the last process. */
function createRecoveredEntry(draft) {
  return {
    draft,
    isRecovered: true,
    isLocating: false,
    imagePromise: Promise.resolve(null),
    fixPromise: Promise.resolve(draft.fix),
  };
}

/**
 * The drafts that await a decision, starting with those left unsaved earlier.
 * `entry` is the first, as `{draft, isRecovered, isLocating, imagePromise, fixPromise}`.
 * A new draft is composited, and its location found, while the user looks at it.
 */
export function useReviewQueue() {
  const dispatch = useDispatch();
  const store = useStore();
  const {crashReporter} = useServices();
  const [entries, setEntries] = useState([]);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    const canSave = draft =>
      selectDraftTarget(store.getState(), draft) !== null;
    dispatch(listUnsavedDrafts())
      .then(drafts =>
        setEntries(drafts.filter(canSave).map(createRecoveredEntry)),
      )
      .catch(error => crashReporter.recordError(error))
      .finally(() => setIsLoading(false));
  }, [crashReporter, dispatch, store]);

  function updateEntry(draftId, getChanges) {
    setEntries(currentEntries =>
      currentEntries.map(entry =>
        entry.draft.id === draftId ? {...entry, ...getChanges(entry)} : entry,
      ),
    );
  }

  /** Resolves to null after a failure. Save then composites again and reports the error. */
  function startCompositing(draft) {
    return dispatch(compositeDraft(draft)).catch(() => null);
  }

  async function attachFix(draftId, fixPromise) {
    const fix = await fixPromise;
    updateEntry(draftId, ({draft}) => ({
      draft: {...draft, fix},
      isLocating: false,
    }));
    if (fix) {
      await dispatch(storeDraftFix(draftId, fix));
    }
    return fix;
  }

  function addEntry(draft, fixPromise) {
    const entry = {
      draft,
      isRecovered: false,
      isLocating: true,
      imagePromise: startCompositing(draft),
      fixPromise: attachFix(draft.id, fixPromise),
    };
    setEntries(currentEntries => [...currentEntries, entry]);
  }

  function rotateEntry(draft) {
    const rotatedDraft = rotateDraft(draft);
    const imagePromise = startCompositing(rotatedDraft);
    updateEntry(draft.id, () => ({draft: rotatedDraft, imagePromise}));
  }

  function removeEntry(draftId) {
    setEntries(currentEntries =>
      currentEntries.filter(entry => entry.draft.id !== draftId),
    );
  }

  return {entry: entries[0], isLoading, addEntry, rotateEntry, removeEntry};
}
