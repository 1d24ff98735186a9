import {groupBy} from '../../common/index.js';
import {getPointPhotoStatus, groupPhotosByItem} from '../../project/index.js';

/** Whether the entry's point has changed since its photo. An overview has no point. */
export function isEntryOutdated({point, photo}) {
  return point !== null && getPointPhotoStatus(point, [photo]) === 'outdated';
}

function isUsableAsRetake(entry) {
  const {isFileMissing, tamperState} = entry.photo;
  return !isFileMissing && tamperState !== 'altered' && !isEntryOutdated(entry);
}

function listItemEntries({item, entries}) {
  const originals = entries.filter(({photo}) => !photo.originalPhotoId);
  const retakenPoints = new Set(
    originals.filter(isUsableAsRetake).map(entry => entry.point),
  );
  const isSuperseded = entry =>
    retakenPoints.has(entry.point) && isEntryOutdated(entry);
  return originals
    .filter(entry => !isSuperseded(entry))
    .map(entry => ({item, ...entry}));
}

/**
 * Lists one album per work type that has photos, as `[{workType, entries:
 * [{item, point, photo}]}]` in item and point order. It omits re-imported edited
 * copies, and outdated photos that have been retaken.
 */
export function listAlbumEntries({workTypes, items}) {
  const itemGroups = groupPhotosByItem({workTypes, items});
  return [...groupBy(itemGroups, group => group.workType)]
    .map(([workType, groups]) => ({
      workType,
      entries: groups.flatMap(listItemEntries),
    }))
    .filter(album => album.entries.length > 0);
}
