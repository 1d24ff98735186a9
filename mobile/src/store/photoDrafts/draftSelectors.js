import {indexById} from '@sokuten/core';

import {selectItem, selectItems} from '../projects/projectSelectors.js';

/**
 * The `{itemId, pointId, pointIds}` that `draft` is saved under. Points deleted
 * since the shutter are omitted, and with none left the photo is an overview.
 * Returns null when the item is deleted too.
 */
export function selectDraftTarget(state, {workTypeId, itemId, snapshot}) {
  const pointsById = indexById(
    selectItems(state, workTypeId).flatMap(item => item.points),
  );
  const pointIds = snapshot.rows
    .map(row => row.pointId)
    .filter(pointId => pointsById.has(pointId));
  if (pointIds.length > 0) {
    const [pointId] = pointIds;
    return {itemId: pointsById.get(pointId).itemId, pointId, pointIds};
  }
  return selectItem(state, itemId) ? {itemId, pointId: null, pointIds} : null;
}

export function selectIsDraftSaved(state, draft) {
  return selectItems(state, draft.workTypeId).some(item =>
    item.photos.some(photo => photo.id === draft.id),
  );
}
