import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, indexPhotosByPointId, sortBySortOrder} from '@sokuten/core';

const EMPTY_LIST = [];

/** Returns the same array for the same records, so that an edit leaves other groups' lists untouched. */
const internList = weakMapMemoize((...records) => records);
const sortGroup = weakMapMemoize(records =>
  internList(...sortBySortOrder(records)),
);
const flattenLists = weakMapMemoize((...lists) => lists.flat());

const selectWorkTypeGroups = createSelector(
  [state => state.workTypes],
  workTypes =>
    groupBy(Object.values(workTypes), workType => workType.projectId),
);

const selectItemGroups = createSelector([state => state.items], items =>
  groupBy(Object.values(items), item => item.workTypeId),
);

export const selectProject = (state, projectId) => state.projects[projectId];
export const selectWorkType = (state, workTypeId) =>
  state.workTypes[workTypeId];
export const selectItem = (state, itemId) => state.items[itemId];

/** The project's work types, in order. */
export function selectWorkTypes(state, projectId) {
  return sortGroup(selectWorkTypeGroups(state).get(projectId) ?? EMPTY_LIST);
}

/** The work type's items, in order. */
export function selectItems(state, workTypeId) {
  return sortGroup(selectItemGroups(state).get(workTypeId) ?? EMPTY_LIST);
}

/** The project as `[{workType, items}]`, in order. */
export const selectProjectSections = createSelector(
  [selectWorkTypes, selectItemGroups],
  (workTypes, itemGroups) =>
    workTypes.map(workType => ({
      workType,
      items: sortGroup(itemGroups.get(workType.id) ?? EMPTY_LIST),
    })),
);

/** All the project's items, by work type and then in order. */
export const selectProjectItems = createSelector(
  [selectProjectSections],
  sections => flattenLists(...sections.map(section => section.items)),
);

const indexPhotoLists = weakMapMemoize((...photoLists) =>
  indexPhotosByPointId(photoLists.map(photos => ({photos}))),
);

/** `indexPhotosByPointId` for one work type's items, recomputed only when a photo changes. */
export function getPhotosByPointId(items) {
  return indexPhotoLists(...items.map(item => item.photos));
}

export function selectPhotosByPointId(state, workTypeId) {
  return getPhotosByPointId(selectItems(state, workTypeId));
}

function pickRecords(table, ids) {
  return [...new Set(ids)].map(id => table[id]).filter(Boolean);
}

/** One project with its sketches and all custom blackboards, so that a backup also keeps the unused ones. */
export const selectProjectData = createSelector(
  [
    selectProject,
    selectWorkTypes,
    selectProjectItems,
    state => state.sketches,
    state => state.customBlackboards,
  ],
  (project, workTypes, items, sketches, customBlackboards) => ({
    project,
    workTypes,
    items,
    sketches: pickRecords(
      sketches,
      items.map(item => item.sketchId),
    ),
    customBlackboards: Object.values(customBlackboards),
  }),
);

/** The photos that deleting `pointIds` deletes: those that show no other point. */
export function selectPhotosDeletedWithPoints(state, workTypeId, pointIds) {
  const items = selectItems(state, workTypeId);
  const deletedIds = new Set(pointIds);
  const remainingIds = new Set(
    items
      .flatMap(item => item.points.map(point => point.id))
      .filter(id => !deletedIds.has(id)),
  );
  return items
    .flatMap(item => item.photos)
    .filter(
      photo =>
        photo.pointIds.some(id => deletedIds.has(id)) &&
        !photo.pointIds.some(id => remainingIds.has(id)),
    );
}

/** The photos that deleting the item deletes, its overview photos included. */
export function selectPhotosDeletedWithItem(state, itemId) {
  const item = selectItem(state, itemId);
  const pointIds = item.points.map(point => point.id);
  return [
    ...item.photos.filter(photo => photo.pointId === null),
    ...selectPhotosDeletedWithPoints(state, item.workTypeId, pointIds),
  ];
}
