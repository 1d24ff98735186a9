import {AppError, groupBy, indexById} from '../common/index.js';
import {normalizeLabel} from '../measurement/index.js';
import {LIMITS, listPhotos} from '../project/index.js';

function listAbsentRecords(localRecords, backupRecords) {
  const localIds = new Set(localRecords.map(record => record.id));
  return backupRecords.filter(record => !localIds.has(record.id));
}

function appendAbsentRecords(localRecords, backupRecords) {
  return [...localRecords, ...listAbsentRecords(localRecords, backupRecords)];
}

/**
 * Inserts each absent record after the record that precedes it in the backup.
 * Returns `localRecords` itself when none is absent.
 */
function insertAbsentRecords(localRecords, backupRecords) {
  if (localRecords.length === 0 && backupRecords.length > 0) {
    return backupRecords;
  }
  const leadingRecords = [];
  const groupsByLocalId = new Map(
    localRecords.map(record => [record.id, [record]]),
  );
  let group = leadingRecords;
  for (const record of backupRecords) {
    if (groupsByLocalId.has(record.id)) {
      group = groupsByLocalId.get(record.id);
    } else {
      group.push(record);
    }
  }
  const records = [leadingRecords, ...groupsByLocalId.values()].flat();
  if (records.length === localRecords.length) {
    return localRecords;
  }
  return records.map((record, sortOrder) => ({...record, sortOrder}));
}

/** A point that was deleted and created again has a new id, so the restored one becomes `No.3 (2)`. */
function deduplicateLabels(localPoints, backupPoints) {
  const localIds = new Set(localPoints.map(point => point.id));
  const usedLabels = new Set(
    localPoints.map(point => normalizeLabel(point.label)),
  );
  return backupPoints.map(point => {
    if (localIds.has(point.id)) {
      return point;
    }
    let {label} = point;
    for (let count = 2; usedLabels.has(normalizeLabel(label)); count += 1) {
      const suffix = ` (${count})`;
      label = point.label.slice(0, LIMITS.labelLength - suffix.length) + suffix;
    }
    usedLabels.add(normalizeLabel(label));
    return {...point, label};
  });
}

function mergeItemPoints(localItem, backupItem) {
  const points = insertAbsentRecords(
    localItem.points,
    deduplicateLabels(localItem.points, backupItem.points),
  );
  if (points !== localItem.points && localItem.unit !== backupItem.unit) {
    throw new AppError(
      'restoreUnitConflict',
      `Item ${localItem.id} has unit ${localItem.unit}, but ${backupItem.unit} in the backup`,
      {itemName: localItem.name},
    );
  }
  return points;
}

/** Ties are ordered by id, so that the result does not depend on the order of the parts. */
function sortByCaptureTime(photos) {
  return [...photos].sort(
    (left, right) =>
      Date.parse(left.takenAt) - Date.parse(right.takenAt) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** `backupItem.photos` must hold only the photos that the local project lacks. */
function mergeItem(localItem, backupItem) {
  if (!backupItem) {
    return localItem;
  }
  const points = mergeItemPoints(localItem, backupItem);
  if (points === localItem.points && backupItem.photos.length === 0) {
    return localItem;
  }
  const photos =
    localItem.photos.length === 0
      ? backupItem.photos
      : sortByCaptureTime([...localItem.photos, ...backupItem.photos]);
  return {...localItem, points, photos};
}

/** Deleting a point unlinks it from a photo of several points. Restoring it links them again. */
function relinkPhotos(item, backupPhotosById) {
  const photos = item.photos.map(photo => {
    const backupPointIds = backupPhotosById.get(photo.id)?.pointIds ?? [];
    const pointIds = [...new Set([...photo.pointIds, ...backupPointIds])];
    const isUnchanged = pointIds.length === photo.pointIds.length;
    return isUnchanged ? photo : {...photo, pointIds};
  });
  const hasChanged = photos.some(
    (photo, index) => photo !== item.photos[index],
  );
  return hasChanged ? {...item, photos} : item;
}

function mergeItems(local, backup, workTypes) {
  // A photo can move to another item, so it is looked up in the whole project.
  const localPhotosById = indexById(listPhotos(local));
  const backupPhotosById = indexById(listPhotos(backup));
  const backupItems = backup.items.map(item => ({
    ...item,
    photos: item.photos.filter(photo => !localPhotosById.has(photo.id)),
  }));
  const backupItemsById = indexById(backupItems);
  const localItems = local.items
    .map(item => mergeItem(item, backupItemsById.get(item.id)))
    .map(item => relinkPhotos(item, backupPhotosById));

  const localItemsById = indexById(local.items);
  const getWorkTypeId = item =>
    (localItemsById.get(item.id) ?? item).workTypeId;
  const localGroups = groupBy(localItems, getWorkTypeId);
  const backupGroups = groupBy(backupItems, getWorkTypeId);
  return workTypes.flatMap(({id}) =>
    insertAbsentRecords(localGroups.get(id) ?? [], backupGroups.get(id) ?? []),
  );
}

/**
 * Adds to `local` the records of `backup` that it lacks, by id, and overwrites no
 * value. Both are projectData of one project. Unchanged records keep their identity.
 */
export function mergeProjectData(local, backup) {
  const workTypes = insertAbsentRecords(local.workTypes, backup.workTypes);
  return {
    project: local.project,
    workTypes,
    items: mergeItems(local, backup, workTypes),
    sketches: appendAbsentRecords(local.sketches, backup.sketches),
    customBlackboards: appendAbsentRecords(
      local.customBlackboards,
      backup.customBlackboards,
    ),
  };
}
