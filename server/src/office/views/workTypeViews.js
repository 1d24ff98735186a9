import {groupBy} from '@sokuten/core';

/** Lists the work types that have items. `photoCounts` is a result of `countPhotosByItem`. */
export function listWorkTypeViews(
  {workTypes, items},
  photoCounts,
  currentItem = null,
) {
  const itemsByWorkTypeId = groupBy(items, item => item.workTypeId);
  return workTypes
    .filter(workType => itemsByWorkTypeId.has(workType.id))
    .map(({id, name}) => {
      const itemViews = itemsByWorkTypeId.get(id).map(item => ({
        id: item.id,
        name: item.name,
        photoCount: photoCounts.get(item.id) ?? 0,
        isCurrent: item === currentItem,
      }));
      return {
        id,
        name,
        items: itemViews,
        itemNames: itemViews.map(item => item.name).join(' · '),
        hasPhotos: itemViews.some(item => item.photoCount > 0),
      };
    });
}
