import {groupBy} from '../common/index.js';

export function listPhotos({items}) {
  return items.flatMap(item => item.photos);
}

/** Returns `projectData` with all its values and exactly the photo records in `photos`. */
export function replacePhotos(projectData, photos) {
  const photosByItemId = groupBy(photos, photo => photo.itemId);
  const items = projectData.items.map(item => ({
    ...item,
    photos: photosByItemId.get(item.id) ?? [],
  }));
  return {...projectData, items};
}

/** Returns `projectData` with only the custom blackboards that its work types and items use. */
export function omitUnusedBlackboards(projectData) {
  const {workTypes, items, customBlackboards} = projectData;
  const usedIds = new Set(
    [...workTypes, ...items].map(owner => owner.blackboardTemplateId),
  );
  return {
    ...projectData,
    customBlackboards: customBlackboards.filter(({id}) => usedIds.has(id)),
  };
}
