import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/ToastHost.js';
import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';
import {
  deleteDraft,
  storeDraftFields,
} from '../../../store/photoDrafts/draftStorage.js';
import {
  compositeDraft,
  saveDraft,
} from '../../../store/photoDrafts/photoDraftThunks.js';
import {getSubjectName} from './getSubjectName.js';
import {useReviewQueue} from './useReviewQueue.js';

/** The draft between the shutter and Save, and what the user can do with it. `draft` is null while the camera is live. */
export function useReview({fixes, onFinish}) {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const saveTask = useTask({hasInlineError: true});
  const queue = useReviewQueue();
  const [isFinished, setIsFinished] = useState(false);
  const {draft = null, isRecovered, isLocating} = queue.entry ?? {};

  function closeDraft() {
    fixes.cancelSearch();
    queue.removeEntry(draft.id);
    saveTask.clearError();
  }

  function showSavedToast(photo) {
    const isLocationMissing =
      fixes.status !== 'off' && photo.locationSource === 'none';
    haptics.playSuccess();
    showToast({
      tone: isLocationMissing ? 'warning' : 'success',
      title: t('review.saved', {subject: getSubjectName(draft.snapshot)}),
      message: isLocationMissing ? t('review.savedWithoutLocation') : null,
    });
  }

  async function savePhoto() {
    const {imagePromise, fixPromise} = queue.entry;
    const image =
      (await imagePromise) ?? (await dispatch(compositeDraft(draft)));
    const fix = await fixPromise;
    const photo = await dispatch(saveDraft({...draft, fix}, image));
    showSavedToast(photo);
    return photo;
  }

  function saveAndFinish() {
    saveTask.run(async () => {
      const photo = await savePhoto();
      // The review stays on screen, and must stay busy, during the closing transition.
      setIsFinished(true);
      onFinish(photo);
    });
  }

  function saveAndContinue() {
    saveTask.run(async () => {
      await savePhoto();
      closeDraft();
    });
  }

  /** Leaves the draft on disk, so that the user can free some space first. */
  function postponePhoto() {
    saveTask.run(async () => {
      await dispatch(storeDraftFields(draft));
      showToast({
        title: t('review.postponed.title'),
        message: t('review.postponed.message'),
      });
      closeDraft();
    });
  }

  function discardPhoto() {
    dispatch(deleteDraft(draft.id));
    closeDraft();
  }

  return {
    draft,
    isRecovered,
    isLocating,
    isLoading: queue.isLoading,
    isSaving: saveTask.isRunning || isFinished,
    errorText: saveTask.errorText,
    openDraft: queue.addEntry,
    rotatePhoto: () => queue.rotateEntry(draft),
    saveAndFinish,
    saveAndContinue,
    postponePhoto,
    discardPhoto,
  };
}
