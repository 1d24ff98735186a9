import {delMany, get, keys, set} from 'idb-keyval';

/** IndexedDB. `?storage=unreadable` fails `getAllKeys`, and `isFull` fails `setItem`. */
export function createPreviewKeyValueStorage({parameters}) {
  const storage = {
    isFull: false,
    getItem: async key => (await get(key)) ?? null,
    removeItems: removedKeys => delMany(removedKeys),

    async getAllKeys() {
      if (parameters.get('storage') === 'unreadable') {
        throw new Error(
          'Storage is unreadable because the URL has storage=unreadable',
        );
      }
      return keys();
    },

    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error(`Cannot write ${key} because isFull is true`);
      }
      await set(key, value);
    },
  };
  return storage;
}
