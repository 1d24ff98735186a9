import {createAction} from '@reduxjs/toolkit';

import {prepareTimestampedAction} from '../timestampedActions.js';

/**
 * Stores each record of `{project, workTypes, items, sketches, customBlackboards}`.
 * Projects share the last two, so a stored one is kept: it may be the newer.
 */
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
