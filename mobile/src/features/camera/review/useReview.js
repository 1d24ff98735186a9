import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/ToastHost.js';
import {useServices} from '../../../hooks/useServices.js';
import {useTask} from '../../../hooks/useTask.js';
import {
  compositeDraft,
  deleteDraft,
  findUnsavedDraft,
  saveDraft,
  storeDraftFields,
} from '../../../store/photoDrafts/photoDraftThunks.js';
import {rotateDraft} from './draftGeometry.js';
import {getSubjectName} from './getSubjectName.js';

/**
 * The draft between the shutter and Save. It is composited, and its location
 * found, while the user looks at it. A draft that an earlier process left
 * unsaved opens first, with `isRecovered` set.
 */
export function useReview({fixes, onFinish}) {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const {crashReporter, haptics} = useServices();
  const saveTask = useTask({hasInlineError: true});
  const [draft, setDraft] = useState(null);
  const [recoveredDraftId, setRecoveredDraftId] = useState(null);
  const [isRecovering, setIsRecovering] = useState(true);
  const [isLocating, setIsLocating] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  // The current draft and its promises, for callbacks that outlive a render.
  const workRef = useRef(null);

  function showDraft(work, nextDraft) {
    work.draft = nextDraft;
    setDraft(nextDraft);
  }

  function startCompositing(work) {
    // Save composites again after a failure, and reports it then.
    work.imagePromise = dispatch(compositeDraft(work.draft)).catch(() => null);
  }

  async function attachFix(work, fixPromise) {
    setIsLocating(true);
    const fix = await fixPromise;
    setIsLocating(false);
    if (fix && workRef.current === work) {
      showDraft(work, {...work.draft, fix});
      await dispatch(storeDraftFields(work.draft));
    }
  }

  function openDraft(newDraft, fixPromise = null) {
    const work = {};
    workRef.current = work;
    showDraft(work, newDraft);
    startCompositing(work);
    work.locationPromise = attachFix(work, fixPromise);
  }

  function closeDraft() {
    workRef.current = null;
    setDraft(null);
    saveTask.clearError();
  }

  const recoverDraft = useEffectEvent(unsavedDraft => {
    if (unsavedDraft) {
      setRecoveredDraftId(unsavedDraft.id);
      openDraft(unsavedDraft);
    }
  });

  useEffect(() => {
    dispatch(findUnsavedDraft())
      .then(unsavedDraft => recoverDraft(unsavedDraft))
      .catch(error => crashReporter.recordError(error))
      .finally(() => setIsRecovering(false));
  }, [crashReporter, dispatch]);

  function announceSaved(photo) {
    const isLocationMissing =
      fixes.status !== 'off' && photo.locationSource === 'none';
    haptics.playSuccess();
    showToast({
      tone: isLocationMissing ? 'warning' : 'success',
      title: t('review.saved', {
        subject: getSubjectName(photo.blackboardSnapshot),
      }),
      message: isLocationMissing ? t('review.savedWithoutLocation') : null,
    });
  }

  async function storeCurrentDraft() {
    const work = workRef.current;
    const image =
      (await work.imagePromise) ?? (await dispatch(compositeDraft(work.draft)));
    await work.locationPromise;
    const photo = await dispatch(saveDraft(work.draft, image));
    announceSaved(photo);
    return photo;
  }

  function saveAndFinish() {
    saveTask.run(async () => {
      const photo = await storeCurrentDraft();
      // The review stays on screen, and must stay busy, while the camera slides away.
      setIsFinished(true);
      onFinish(photo);
    });
  }

  function saveAndContinue() {
    saveTask.run(async () => {
      await storeCurrentDraft();
      closeDraft();
    });
  }

  function rotatePhoto() {
    const work = workRef.current;
    showDraft(work, rotateDraft(work.draft));
    startCompositing(work);
  }

  function discardPhoto() {
    fixes.cancelSearch();
    dispatch(deleteDraft(draft.id));
    closeDraft();
  }

  return {
    draft,
    isRecovering,
    isRecovered: draft?.id === recoveredDraftId,
    isLocating,
    isSaving: saveTask.isRunning || isFinished,
    errorText: saveTask.errorText,
    openDraft,
    saveAndFinish,
    saveAndContinue,
    rotatePhoto,
    discardPhoto,
  };
}
