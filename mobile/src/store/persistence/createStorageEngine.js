import {AppError} from '@sokuten/core';

import {orderItemWrites, removeDuplicatePhotos} from './movedPhotos.js';
import {readStoredState} from './readStoredState.js';
import {
  diffStoredValues,
  ITEM_KEY_PREFIX,
  ROOT_KEY,
  serializeItem,
  serializeRoot,
} from './storedValues.js';

/**
 * A redux-persist storage engine that writes only the changed values. The
 * default engine keeps everything in one value, which Android cannot read back
 * beyond about 2 MB.
 *
 * `onWriteSettled(error)` is called after each write, with null on success.
 */
export function createStorageEngine({keyValueStorage, onWriteSettled}) {
  let writtenState = {items: {}};
  let latestState = null;
  let writeQueue = Promise.resolve();

  /** The root lists the items, so it is written after additions and before removals. */
  async function writeChanges(state) {
    const {changedItems, removedItemIds, isRootChanged} = diffStoredValues(
      writtenState,
      state,
    );
    for (const item of orderItemWrites(changedItems, writtenState.items)) {
      await keyValueStorage.setItem(
        ITEM_KEY_PREFIX + item.id,
        serializeItem(item),
      );
    }
    if (isRootChanged) {
      await keyValueStorage.setItem(ROOT_KEY, serializeRoot(state));
    }
    if (removedItemIds.length > 0) {
      await keyValueStorage.removeItems(
        removedItemIds.map(id => ITEM_KEY_PREFIX + id),
      );
    }
    writtenState = state;
  }

  /** Resolves to the write's error, or null. */
  async function writeLatestState() {
    if (latestState === null || latestState === writtenState) {
      return null;
    }
    try {
      await writeChanges(latestState);
      onWriteSettled(null);
      return null;
    } catch (error) {
      onWriteSettled(error);
      return error;
    }
  }

  function enqueueWrite() {
    writeQueue = writeQueue.then(writeLatestState);
    return writeQueue;
  }

  return {
    async getItem() {
      const {state, error} = await readStoredState(keyValueStorage);
      writtenState = state;
      if (error) {
        throw error;
      }
      return {...state, items: removeDuplicatePhotos(state.items)};
    },

    setItem(key, state) {
      // redux-persist mutates `state` afterwards.
      latestState = {...state};
      return enqueueWrite();
    },

    /** Writes whatever is still unwritten, and rejects if that fails. */
    async flush() {
      const error = await enqueueWrite();
      if (error) {
        throw new AppError(
          'storageWriteFailed',
          `Storage write failed: ${error.message}`,
        );
      }
    },

    getWrittenState: () => writtenState,
  };
}
