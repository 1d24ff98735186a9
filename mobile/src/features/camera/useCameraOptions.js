import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectSettings,
  settingsChanged,
} from '../../store/settings/settingsSlice.js';
import {getNextValue} from './getNextValue.js';

const FLASH_MODES = ['off', 'auto', 'on', 'torch'];
const TIMER_SECONDS = [0, 3, 10];
const ZOOM_LEVELS = [0, 1, 2];
const DEFAULT_OPTIONS = {
  flashMode: 'off',
  timerSeconds: 0,
  isBoardLocked: false,
  isBoardHidden: false,
  isLandscapePreferred: false,
};

/** Flash, timer, orientation and board options are persisted. Size and zoom start from their defaults on each visit. */
export function useCameraOptions() {
  const dispatch = useDispatch();
  const {cameraOptions, defaultResolutionId} = useSelector(selectSettings);
  const [resolutionId, setResolutionId] = useState(defaultResolutionId);
  const [zoomLevel, setZoomLevel] = useState(0);
  const options = {...DEFAULT_OPTIONS, ...cameraOptions};

  function changeOptions(changes) {
    dispatch(settingsChanged({cameraOptions: {...options, ...changes}}));
  }

  return {
    ...options,
    resolutionId,
    zoomLevel,
    setResolutionId,
    setIsLandscapePreferred: isLandscapePreferred =>
      changeOptions({isLandscapePreferred}),
    cycleZoom: () => setZoomLevel(getNextValue(ZOOM_LEVELS, zoomLevel)),
    cycleFlash: () =>
      changeOptions({flashMode: getNextValue(FLASH_MODES, options.flashMode)}),
    cycleTimer: () =>
      changeOptions({
        timerSeconds: getNextValue(TIMER_SECONDS, options.timerSeconds),
      }),
    toggleBoardLock: () =>
      changeOptions({isBoardLocked: !options.isBoardLocked}),
    toggleBoardVisibility: () =>
      changeOptions({isBoardHidden: !options.isBoardHidden}),
  };
}
