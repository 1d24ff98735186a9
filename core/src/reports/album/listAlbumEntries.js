import {groupBy} from '../../common/index.js';
import {groupPhotosByItem} from '../../project/index.js';

/**
 * Lists one album per work type that has photos, as `[{workType, entries:
 * [{item, point, photo}]}]` in item and point order, without re-imported edited copies.
 */
export function listAlbumEntries({workTypes, items}) {
  const itemGroups = groupPhotosByItem({workTypes, items});
  return [...groupBy(itemGroups, group => group.workType)]
    .map(([workType, groups]) => ({
      workType,
      entries: groups
        .flatMap(({item, entries}) => entries.map(entry => ({item, ...entry})))
        .filter(({photo}) => !photo.originalPhotoId),
    }))
    .filter(album => album.entries.length > 0);
}
