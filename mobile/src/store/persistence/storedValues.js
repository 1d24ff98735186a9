// The stored form of the state: one value per item, and a root value for the rest.

export const STORE_VERSION = 1;
export const PERSIST_KEY = 'sokuten';
export const ROOT_KEY = 'sokuten:root';
export const ITEM_KEY_PREFIX = 'sokuten:item:';
export const TRANSIENT_SLICE_NAMES = ['sketchPack', 'storageStatus'];

// The limit check and the write share one serialization of a changed item.
const jsonByItem = new WeakMap();

function listRootSliceNames(state) {
  return Object.keys(state).filter(
    name => name !== 'items' && !TRANSIENT_SLICE_NAMES.includes(name),
  );
}

export function serializeItem(item) {
  if (!jsonByItem.has(item)) {
    jsonByItem.set(item, JSON.stringify(item));
  }
  return jsonByItem.get(item);
}

export function serializeRoot(state) {
  const slices = Object.fromEntries(
    listRootSliceNames(state).map(name => [name, state[name]]),
  );
  return JSON.stringify({
    version: STORE_VERSION,
    itemIds: Object.keys(state.items),
    slices,
  });
}

/** Compares two states by reference and lists the stored values that differ. */
export function diffStoredValues(previousState, state) {
  const isSliceChanged = listRootSliceNames(state).some(
    name => state[name] !== previousState[name],
  );
  const previousItems = previousState.items;
  if (state.items === previousItems) {
    return {
      changedItems: [],
      removedItemIds: [],
      isRootChanged: isSliceChanged,
    };
  }

  const changedItems = Object.values(state.items).filter(
    item => item !== previousItems[item.id],
  );
  const removedItemIds = Object.keys(previousItems).filter(
    id => !state.items[id],
  );
  const hasAddedItem = changedItems.some(item => !previousItems[item.id]);
  return {
    changedItems,
    removedItemIds,
    isRootChanged: isSliceChanged || hasAddedItem || removedItemIds.length > 0,
  };
}
