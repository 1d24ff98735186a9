import {formatLocalTimestamp} from '@sokuten/core';
import {useDispatch} from 'react-redux';

import {useBackButton} from '../../hooks/useBackButton.js';
import {useServices} from '../../hooks/useServices.js';
import {useTask} from '../../hooks/useTask.js';
import {storeDraft} from '../../store/photoDrafts/draftStorage.js';
import {useSelfTimer} from './useSelfTimer.js';

/** Turns a shutter press into a stored draft of what the screen shows at that moment, and opens its review. */
export function useShutter({
  blackboard,
  board,
  fixes,
  options,
  orientation,
  review,
  session,
  subject,
}) {
  const dispatch = useDispatch();
  const {crypto, haptics} = useServices();
  const captureTask = useTask();
  const {displayList, snapshot} = blackboard;
  const isBoardReady = options.isBoardHidden || displayList !== null;
  const isEnabled = session.isReady && isBoardReady && !review.isLoading;

  async function takePhoto() {
    haptics.playShutter();
    const shutterTime = Date.now();
    const fixPromise = fixes.findFix(shutterTime);
    const placement = board.livePlacement.get();
    const [{item}] = subject.entries;

    const {uri, sourceSize, quarterTurns} = await session.capture();
    const draft = {
      id: crypto.createUuid(),
      workTypeId: item.workTypeId,
      itemId: item.id,
      snapshot,
      board: options.isBoardHidden
        ? null
        : {displayList, placement, minimumWidthPx: blackboard.minimumWidthPx},
      resolutionId: options.resolutionId,
      orientation,
      quarterTurns,
      sourceSize,
      takenAt: formatLocalTimestamp(shutterTime),
      fix: null,
    };
    await dispatch(storeDraft(draft, uri));
    review.openDraft(draft, fixPromise);
  }

  const selfTimer = useSelfTimer({
    isEnabled,
    onElapsed: () => captureTask.run(takePhoto),
  });

  // Leaving would release the camera and lose the picture in progress.
  useBackButton(() => {}, captureTask.isRunning);

  function pressShutter() {
    if (selfTimer.remainingSeconds !== null) {
      selfTimer.stopCountdown();
    } else if (options.timerSeconds > 0) {
      selfTimer.startCountdown(options.timerSeconds);
    } else {
      captureTask.run(takePhoto);
    }
  }

  return {
    isEnabled,
    isCapturing: captureTask.isRunning,
    remainingSeconds: selfTimer.remainingSeconds,
    pressShutter,
    stopSelfTimer: selfTimer.stopCountdown,
  };
}
