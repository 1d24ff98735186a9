import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  evaluatePoint,
  groupPhotosByItem,
  indexById,
  isPhotoOutdated,
} from '@sokuten/core';

import {
  selectProjectItems,
  selectProjectSections,
} from '../projects/projectSelectors.js';

export const LEDGER_FILTERS = {
  all: () => true,
  failed: entry => entry.judgement === 'fail',
  attention: entry => entry.warning !== null,
};

/** The photo's most serious warning: 'fileMissing', 'altered', 'outdated' or null. */
function getWarning(photo, isOutdated) {
  if (photo.isFileMissing) {
    return 'fileMissing';
  }
  if (photo.tamperState === 'altered') {
    return 'altered';
  }
  return isOutdated ? 'outdated' : null;
}

/** The result shown is that of the photo's own board, in the row of `point`. */
function createEntry({item, point, photo}, pointsById) {
  const {rows} = photo.blackboardSnapshot;
  const row = rows.find(({pointId}) => pointId === point?.id) ?? rows[0];
  const {difference, judgement} = evaluatePoint(row, row);
  const isOutdated = isPhotoOutdated(photo, pointsById);
  const warning = getWarning(photo, isOutdated);
  return {item, point, photo, row, difference, judgement, isOutdated, warning};
}

// Cached per work type, so that a change to one photo regroups only its own.
const listWorkTypeGroups = weakMapMemoize((workType, items) => {
  const pointsById = indexById(items.flatMap(item => item.points));
  return groupPhotosByItem({workTypes: [workType], items}).map(
    ({item, entries}) => ({
      workType,
      item,
      entries: entries.map(({point, photo}) =>
        createEntry({item, point, photo}, pointsById),
      ),
    }),
  );
});

/** The project's photos as `[{workType, item, entries}]`, in ledger order. */
export const selectLedgerGroups = createSelector(
  [selectProjectSections],
  sections =>
    sections.flatMap(({workType, items}) =>
      listWorkTypeGroups(workType, items),
    ),
);

/** The first entry of each photo that `isIncluded`. A photo of several points has one entry per item. */
export function listDistinctEntries(groups, isIncluded = LEDGER_FILTERS.all) {
  const entriesByPhoto = new Map();
  for (const {entries} of groups) {
    for (const entry of entries) {
      if (isIncluded(entry) && !entriesByPhoto.has(entry.photo)) {
        entriesByPhoto.set(entry.photo, entry);
      }
    }
  }
  return [...entriesByPhoto.values()];
}

/** The number of photos under each of LEDGER_FILTERS. */
export const selectLedgerCounts = createSelector([selectLedgerGroups], groups =>
  Object.fromEntries(
    Object.entries(LEDGER_FILTERS).map(([filter, isIncluded]) => [
      filter,
      listDistinctEntries(groups, isIncluded).length,
    ]),
  ),
);

/** The number of points that have no photo left once `photos` are deleted. */
export function selectOrphanedPointCount(state, projectId, photos) {
  const deletedIds = new Set(photos.map(photo => photo.id));
  const collectPointIds = photoList =>
    new Set(
      photoList
        .filter(photo => !photo.originalPhotoId)
        .flatMap(photo => photo.pointIds),
    );
  const allPhotos = selectProjectItems(state, projectId).flatMap(
    item => item.photos,
  );
  const remainingPhotos = allPhotos.filter(({id}) => !deletedIds.has(id));
  return (
    collectPointIds(allPhotos).size - collectPointIds(remainingPhotos).size
  );
}
