import {AppError, LIMITS} from '@sokuten/core';

import {
  diffStoredValues,
  serializeItem,
  serializeRoot,
} from './storedValues.js';

function assertItemFits(item) {
  if (item.points.length > LIMITS.pointsPerItem) {
    throw new AppError(
      'pointLimitExceeded',
      `Item ${item.id} has ${item.points.length} points; the maximum is ${LIMITS.pointsPerItem}`,
      {name: item.name, limit: LIMITS.pointsPerItem},
    );
  }
  const {length} = serializeItem(item);
  if (length > LIMITS.storedValueLength) {
    throw new AppError(
      'itemTooLarge',
      `Item ${item.id} serializes to ${length} characters; the maximum is ${LIMITS.storedValueLength}`,
      {name: item.name},
    );
  }
}

function assertRootFits(state) {
  const {length} = serializeRoot(state);
  if (length > LIMITS.storedValueLength) {
    throw new AppError(
      'storeTooLarge',
      `The root value serializes to ${length} characters; the maximum is ${LIMITS.storedValueLength}`,
    );
  }
}

/** Makes `dispatch` throw, leaving the state unchanged, when the result could not be read back. */
export function withStorageLimits(reducer) {
  return (previousState, action) => {
    const state = reducer(previousState, action);
    if (previousState !== undefined && state !== previousState) {
      const {changedItems, isRootChanged} = diffStoredValues(
        previousState,
        state,
      );
      changedItems.forEach(assertItemFits);
      if (isRootChanged) {
        assertRootFits(state);
      }
    }
    return state;
  };
}
