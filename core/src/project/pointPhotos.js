import {groupBy} from '../common/collections.js';
import {areDecimalsEqual} from '../measurement/index.js';

function isRowCurrent(row, point) {
  return (
    areDecimalsEqual(row.designValue, point.designValue) &&
    areDecimalsEqual(row.actualValue, point.actualValue)
  );
}

/**
 * Maps each point id to its photos. A photo of several points is stored in one
 * item only, so `items` must hold every item of the work type.
 */
export function indexPhotosByPointId(items) {
  const photosByPointId = new Map();
  for (const photo of items.flatMap(item => item.photos)) {
    for (const pointId of photo.pointIds) {
      const pointPhotos = photosByPointId.get(pointId) ?? [];
      pointPhotos.push(photo);
      photosByPointId.set(pointId, pointPhotos);
    }
  }
  return photosByPointId;
}

/**
 * Returns 'current' when one of `photos` shows the point's present values,
 * 'outdated' when all show earlier values, and 'none' without a photo.
 * A re-imported edited copy is not a photo of the point.
 */
export function getPointPhotoStatus(point, photos = []) {
  const originals = photos.filter(photo => !photo.originalPhotoId);
  if (originals.length === 0) {
    return 'none';
  }
  const hasCurrentPhoto = originals.some(photo =>
    photo.blackboardSnapshot.rows.some(
      row => row.pointId === point.id && isRowCurrent(row, point),
    ),
  );
  return hasCurrentPhoto ? 'current' : 'outdated';
}

/** Lists the rows of the photo's board whose values differ from their point in the Map `pointsById`. */
export function listOutdatedRows(photo, pointsById) {
  return photo.blackboardSnapshot.rows.filter(row => {
    const point = pointsById.get(row.pointId);
    return point !== undefined && !isRowCurrent(row, point);
  });
}

export function isPhotoOutdated(photo, pointsById) {
  return listOutdatedRows(photo, pointsById).length > 0;
}

/**
 * Lists the photos of sorted `workTypes` and `items` in ledger order, as
 * `[{workType, item, entries: [{photo, point}]}]`. Overview photos come first,
 * with `point` null. A photo of several points appears under each of its items.
 */
export function groupPhotosByItem({workTypes, items}) {
  const photosByPointId = indexPhotosByPointId(items);
  const itemsByWorkTypeId = groupBy(items, item => item.workTypeId);

  function listEntries(item) {
    const overviewEntries = item.photos
      .filter(photo => photo.pointId === null)
      .map(photo => ({photo, point: null}));
    const pointEntries = item.points.flatMap(point =>
      (photosByPointId.get(point.id) ?? []).map(photo => ({photo, point})),
    );
    return [...overviewEntries, ...pointEntries];
  }

  return workTypes
    .flatMap(workType =>
      (itemsByWorkTypeId.get(workType.id) ?? []).map(item => ({
        workType,
        item,
        entries: listEntries(item),
      })),
    )
    .filter(group => group.entries.length > 0);
}
