import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getPointPhotoStatus, listStations} from '@sokuten/core';

import {judgePoint} from '../projects/progressSelectors.js';
import {
  getPhotosByPointId,
  selectItems,
  selectProjectSections,
} from '../projects/projectSelectors.js';

const TODO_PREDICATES = {
  unmeasured: ({point}) => point.actualValue === null,
  unphotographed: ({photoStatus}) => photoStatus === 'none',
  failed: ({item, point}) => judgePoint(item, point) === 'fail',
  outdated: ({photoStatus}) => photoStatus === 'outdated',
};

/** The work type's stations, as `listStations` returns them. */
export const selectStations = createSelector([selectItems], listStations);

const listTodoEntries = weakMapMemoize((item, photosByPointId, filter) =>
  item.points
    .map(point => ({
      item,
      point,
      photoStatus: getPointPhotoStatus(point, photosByPointId.get(point.id)),
    }))
    .filter(TODO_PREDICATES[filter]),
);

/** The project's points that match `filter`, as `[{workType, item, entries}]` without empty groups. */
export const selectTodoGroups = createSelector(
  [selectProjectSections, (state, projectId, filter) => filter],
  (sections, filter) =>
    sections
      .flatMap(({workType, items}) => {
        const photosByPointId = getPhotosByPointId(items);
        return items.map(item => ({
          workType,
          item,
          entries: listTodoEntries(item, photosByPointId, filter),
        }));
      })
      .filter(group => group.entries.length > 0),
);
