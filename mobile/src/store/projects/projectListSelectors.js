import {createSelector} from '@reduxjs/toolkit';

import {selectProjectProgress} from './progressSelectors.js';
import {selectProjectItems} from './projectSelectors.js';

/** Returns the value with the latest `getTimestamp(value)`, or null without values. */
function findLatest(values, getTimestamp) {
  const getTime = value => Date.parse(getTimestamp(value));
  return values.reduce(
    (latest, value) => (getTime(value) > getTime(latest) ? value : latest),
    values[0] ?? null,
  );
}

/** All projects, the most recently changed first. Each call returns a new array. */
export function selectProjectsByUpdate(state) {
  const getTime = project =>
    Date.parse(selectProjectProgress(state, project.id).updatedAt);
  return Object.values(state.projects).sort(
    (left, right) => getTime(right) - getTime(left),
  );
}

/** The item that received the latest keypad entry, or null. */
export const selectLastEnteredItem = createSelector(
  [state => state.items],
  items =>
    findLatest(
      Object.values(items).filter(item => item.lastEntry),
      item => item.lastEntry.enteredAt,
    ),
);

/** The project's latest photo, or null. */
export const selectCoverPhoto = createSelector([selectProjectItems], items =>
  findLatest(
    items.flatMap(item => item.photos.slice(-1)),
    photo => photo.takenAt,
  ),
);
