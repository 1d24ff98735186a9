import {createAction} from '@reduxjs/toolkit';

/** Adds the current time as `meta.timestamp`, which keeps reducers pure. */
export function prepareTimestampedAction(payload) {
  return {payload, meta: {timestamp: new Date().toISOString()}};
}

/** Declares a slice reducer whose action carries `meta.timestamp`. */
export function withTimestamp(reducer) {
  return {prepare: prepareTimestampedAction, reducer};
}

/** Adds or replaces each record of `{project, workTypes, items, sketches, customBlackboards}`. */
export const projectDataStored = createAction('projects/projectDataStored');

/** Payload: `{projectId, workTypeIds, itemIds}`. Dispatch it through `deleteProject`. */
export const projectDeleted = createAction('projects/projectDeleted');

/** Payload: `{workType, items}`. */
export const workTypeAdded = createAction(
  'workTypes/workTypeAdded',
  prepareTimestampedAction,
);

/** Payload: `{workType, itemIds}`. Dispatch it through `deleteWorkType`. */
export const workTypeDeleted = createAction(
  'workTypes/workTypeDeleted',
  prepareTimestampedAction,
);

/** Payload: `{projectId, item}`. Dispatch it through `deleteItem`. */
export const itemDeleted = createAction(
  'items/itemDeleted',
  prepareTimestampedAction,
);
