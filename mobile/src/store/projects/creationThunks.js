import {
  createItem,
  createPoint,
  createProject,
  createWorkType,
} from '@sokuten/core';

import {itemAdded} from './itemsSlice.js';
import {workTypeAdded} from './projectActions.js';
import {selectItems, selectWorkTypes} from './projectSelectors.js';
import {projectAdded} from './projectsSlice.js';

function getNextSortOrder(sortedRecords) {
  return (sortedRecords.at(-1)?.sortOrder ?? -1) + 1;
}

/** `fields` may be a whole item. Its points are copied without actual values or photos. */
function buildNewItem(fields, crypto) {
  const id = crypto.createUuid();
  const points = (fields.points ?? []).map(({label, designValue, sortOrder}) =>
    createPoint({
      id: crypto.createUuid(),
      itemId: id,
      label,
      designValue,
      sortOrder,
    }),
  );
  return createItem({
    ...fields,
    id,
    points,
    photos: [],
    lastEntry: null,
    updatedAt: new Date().toISOString(),
  });
}

/** Returns the new project. */
export function addProject(fields) {
  return (dispatch, getState, {crypto}) => {
    const project = createProject({
      ...fields,
      id: crypto.createUuid(),
      createdAt: new Date().toISOString(),
    });
    dispatch(projectAdded(project));
    return project;
  };
}

/** Appends a work type to `fields.projectId`, with an item for each of `itemFields`. Returns `{workType, items}`. */
export function addWorkType(fields, itemFields) {
  return (dispatch, getState, {crypto}) => {
    const workType = createWorkType({
      ...fields,
      id: crypto.createUuid(),
      sortOrder: getNextSortOrder(
        selectWorkTypes(getState(), fields.projectId),
      ),
      stationItemIds: null,
    });
    const items = itemFields.map((item, sortOrder) =>
      buildNewItem({...item, workTypeId: workType.id, sortOrder}, crypto),
    );
    dispatch(workTypeAdded({workType, items}));
    return {workType, items};
  };
}

/** Appends an item to `fields.workTypeId`. */
export function addItem(fields) {
  return (dispatch, getState, {crypto}) => {
    const sortOrder = getNextSortOrder(
      selectItems(getState(), fields.workTypeId),
    );
    dispatch(itemAdded(buildNewItem({...fields, sortOrder}, crypto)));
  };
}
