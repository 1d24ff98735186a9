import {AppError} from '@sokuten/core';

import {ITEM_KEY_PREFIX, ROOT_KEY, STORE_VERSION} from './storedValues.js';

async function readJson(keyValueStorage, key) {
  const text = await keyValueStorage.getItem(key);
  if (text === null) {
    throw new Error(`Storage key ${key} has no value`);
  }
  return JSON.parse(text);
}

async function readRoot(keyValueStorage) {
  const root = await readJson(keyValueStorage, ROOT_KEY);
  if (root.version !== STORE_VERSION) {
    throw new AppError(
      'storeVersionUnsupported',
      `Store version is ${root.version}; expected ${STORE_VERSION}`,
    );
  }
  return root;
}

/**
 * Reads each stored value once. Resolves to `{state, error}`, where `state`
 * holds whatever was readable and `error` is the first failure, or null.
 */
export async function readStoredState(keyValueStorage) {
  const keys = await keyValueStorage.getAllKeys();
  const storedItemKeys = keys.filter(key => key.startsWith(ITEM_KEY_PREFIX));
  const state = {items: {}};
  const errors = [];
  if (!keys.includes(ROOT_KEY) && storedItemKeys.length === 0) {
    return {state, error: null};
  }

  let itemKeys = storedItemKeys;
  try {
    const root = await readRoot(keyValueStorage);
    Object.assign(state, root.slices);
    // An item that the root does not list belongs to an interrupted addition or deletion.
    itemKeys = root.itemIds.map(id => ITEM_KEY_PREFIX + id);
  } catch (error) {
    errors.push(error);
  }

  const results = await Promise.allSettled(
    itemKeys.map(key => readJson(keyValueStorage, key)),
  );
  for (const result of results) {
    if (result.status === 'fulfilled') {
      // Immer skips a frozen item; otherwise the first edit walks every point and photo.
      state.items[result.value.id] = Object.freeze(result.value);
    } else {
      errors.push(result.reason);
    }
  }
  return {state, error: errors[0] ?? null};
}
