import {
  alignPlacement,
  findNearestCorner,
  getDefaultPlacement,
  getFrameSize,
  getPlacementLimits,
  getResolution,
  planPhotoGeometry,
} from '@sokuten/core';

import {OPPOSITE_ORIENTATIONS} from '../useFrameOrientation.js';

/** The `planPhotoGeometry` result that the compositor will use for `draft`. */
export function getDraftGeometry({
  sourceSize,
  quarterTurns,
  resolutionId,
  orientation,
}) {
  const frameSize = getFrameSize(getResolution(resolutionId), orientation);
  return planPhotoGeometry({sourceSize, frameSize, quarterTurns});
}

function moveBoardToFrame(board, orientation) {
  const limits = getPlacementLimits({...board, orientation});
  const corner = findNearestCorner(board.placement);
  return {
    ...board,
    placement: alignPlacement(getDefaultPlacement(orientation, limits), corner),
  };
}

/** Turns the scene a quarter clockwise. The board stays upright, in the same corner. */
export function rotateDraft(draft) {
  const orientation = OPPOSITE_ORIENTATIONS[draft.orientation];
  return {
    ...draft,
    orientation,
    quarterTurns: getDraftGeometry(draft).quarterTurns + 1,
    board: draft.board && moveBoardToFrame(draft.board, orientation),
  };
}
