import {original} from '@reduxjs/toolkit';
import {groupBy} from '@sokuten/core';

/**
 * Removes the Set `deletedPointIds` from the photos of a work type, in the
 * Immer draft `items`. A photo moves to the item of its first remaining point,
 * and is dropped with its last point.
 */
export function detachPhotos(items, workTypeId, deletedPointIds) {
  const workTypeItems = Object.values(original(items)).filter(
    item => item.workTypeId === workTypeId,
  );
  const remainingPoints = workTypeItems
    .flatMap(item => item.points)
    .filter(point => !deletedPointIds.has(point.id));
  const itemIdsByPointId = new Map(
    remainingPoints.map(point => [point.id, point.itemId]),
  );
  const changedItemIds = new Set();
  const photos = [];

  for (const photo of workTypeItems.flatMap(item => item.photos)) {
    if (!photo.pointIds.some(id => deletedPointIds.has(id))) {
      photos.push(photo);
      continue;
    }
    changedItemIds.add(photo.itemId);
    const pointIds = photo.pointIds.filter(id => itemIdsByPointId.has(id));
    if (pointIds.length > 0) {
      const itemId = itemIdsByPointId.get(pointIds[0]);
      changedItemIds.add(itemId);
      photos.push({...photo, itemId, pointId: pointIds[0], pointIds});
    }
  }

  const photosByItemId = groupBy(photos, photo => photo.itemId);
  for (const itemId of changedItemIds) {
    items[itemId].photos = photosByItemId.get(itemId) ?? [];
  }
}
