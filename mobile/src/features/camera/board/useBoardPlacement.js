import {
  alignPlacement,
  BOARD_CORNERS,
  findNearestCorner,
  getDefaultPlacement,
  getPlacementLimits,
  resizePlacement,
} from '@sokuten/core';
import {useLayoutEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectSettings,
  settingsChanged,
} from '../../../store/settings/settingsSlice.js';
import {getNextValue} from '../getNextValue.js';

const SIZE_STEP_FACTOR = 1.15;
const {bottomLeft, bottomRight, topLeft, topRight} = BOARD_CORNERS;
const CORNER_CYCLE = [bottomLeft, bottomRight, topRight, topLeft];

/**
 * The board's placement, stored per orientation. `placement` changes when a
 * gesture ends, and the shared value `livePlacement` follows the fingers. Both
 * are null until `displayList` is loaded.
 */
export function useBoardPlacement({displayList, minimumWidthPx}, orientation) {
  const dispatch = useDispatch();
  const placements = useSelector(
    state => selectSettings(state).blackboardPlacements,
  );
  const storedPlacement = placements[orientation];

  const limits = useMemo(
    () =>
      displayList &&
      getPlacementLimits({displayList, minimumWidthPx, orientation}),
    [displayList, minimumWidthPx, orientation],
  );
  const placement = useMemo(() => {
    if (!limits) {
      return null;
    }
    return storedPlacement
      ? resizePlacement(storedPlacement, 1, limits)
      : getDefaultPlacement(orientation, limits);
  }, [limits, orientation, storedPlacement]);

  const livePlacement = useSharedValue(placement);
  useLayoutEffect(
    () => livePlacement.set(placement),
    [livePlacement, placement],
  );

  function storePlacement(nextPlacement) {
    dispatch(
      settingsChanged({
        blackboardPlacements: {...placements, [orientation]: nextPlacement},
      }),
    );
  }

  function moveToNextCorner() {
    const corner = getNextValue(CORNER_CYCLE, findNearestCorner(placement));
    storePlacement(alignPlacement(placement, corner));
  }

  return {
    limits,
    placement,
    livePlacement,
    storePlacement,
    moveToNextCorner,
    enlargeBoard: () =>
      storePlacement(resizePlacement(placement, SIZE_STEP_FACTOR, limits)),
    shrinkBoard: () =>
      storePlacement(resizePlacement(placement, 1 / SIZE_STEP_FACTOR, limits)),
  };
}
