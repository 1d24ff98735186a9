import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  evaluatePoint,
  getPointPhotoStatus,
  groupPhotosByItem,
  indexById,
  listOutdatedRows,
} from '@sokuten/core';

import {
  getPhotosByPointId,
  selectProjectItems,
  selectProjectSections,
} from '../projects/projectSelectors.js';

export const LEDGER_FILTERS = {
  all: () => true,
  failed: entry => entry.judgement === 'fail' && !entry.isSuperseded,
  attention: ({warning, needsRetake}) =>
    warning === 'outdated' ? needsRetake : warning !== null,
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

/**
 * The values are those of the photo's own board, in the row of `point`. They are
 * judged by the item's current standard, so that the ledger agrees with the sheet.
 * `needsRetake`: an outdated row's point has no current photo.
 * `isSuperseded`: this row is outdated, and its point has a current photo.
 */
function createEntry({item, point, photo}, pointsById, photosByPointId) {
  const {rows} = photo.blackboardSnapshot;
  const row = rows.find(({pointId}) => pointId === point?.id) ?? rows[0];
  const {difference, judgement} = evaluatePoint(
    item.unit === row.unit ? item : row,
    row,
  );
  const outdatedRows = listOutdatedRows(photo, pointsById);
  const isOutdated = outdatedRows.length > 0;
  const hasCurrentPhoto = ({pointId}) =>
    getPointPhotoStatus(
      pointsById.get(pointId),
      photosByPointId.get(pointId),
    ) === 'current';
  return {
    item,
    point,
    photo,
    row,
    difference,
    judgement,
    isOutdated,
    needsRetake: !outdatedRows.every(hasCurrentPhoto),
    isSuperseded: outdatedRows.includes(row) && hasCurrentPhoto(row),
    warning: getWarning(photo, isOutdated),
  };
}

/** The first entry of each photo that `isIncluded`. A photo of several points has one entry per item. */
export function listDistinctEntries(groups, isIncluded) {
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

/** Returns an object with `getValue(filter)` for each of LEDGER_FILTERS. */
function mapFilters(getValue) {
  return Object.fromEntries(
    Object.keys(LEDGER_FILTERS).map(filter => [filter, getValue(filter)]),
  );
}

// The ledger tab stays mounted while values are entered. Caching per work type
// keeps the cost of one change independent of the project's photo count.
const createSection = weakMapMemoize((workType, items) => {
  const pointsById = indexById(items.flatMap(item => item.points));
  const photosByPointId = getPhotosByPointId(items);
  const groups = groupPhotosByItem({workTypes: [workType], items}).map(
    ({item, entries}) => ({
      item,
      entries: entries.map(({point, photo}) =>
        createEntry({item, point, photo}, pointsById, photosByPointId),
      ),
    }),
  );
  const entriesByFilter = mapFilters(filter =>
    listDistinctEntries(groups, LEDGER_FILTERS[filter]),
  );
  return {workType, groups, entriesByFilter};
});

/** The project's photos as `[{workType, groups: [{item, entries}], entriesByFilter}]`, in ledger order. */
export const selectLedgerSections = createSelector(
  [selectProjectSections],
  sections =>
    sections.map(({workType, items}) => createSection(workType, items)),
);

/** One entry for each photo under `filter`, in ledger order. */
export const selectLedgerEntries = createSelector(
  [
    (state, projectId) => selectLedgerSections(state, projectId),
    (state, projectId, filter) => filter,
  ],
  (sections, filter) =>
    sections.flatMap(section => section.entriesByFilter[filter]),
);

/** The number of photos under each of LEDGER_FILTERS. */
export const selectLedgerCounts = createSelector(
  [selectLedgerSections],
  sections =>
    mapFilters(filter =>
      sections.reduce(
        (count, section) => count + section.entriesByFilter[filter].length,
        0,
      ),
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
