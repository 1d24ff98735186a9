import {encodeUtf8} from '@sokuten/core';

const ANDROID_CURSOR_WINDOW_BYTE_COUNT = 2_000_000;

/** Like Android's AsyncStorage, it writes a value of any size and cannot read one over 2 MB. */
export function createMemoryStorage(values = new Map()) {
  const storage = {
    values,
    isFull: false,

    getAllKeys: async () => [...values.keys()],

    async getItem(key) {
      const value = values.get(key) ?? null;
      if (
        value !== null &&
        encodeUtf8(value).length > ANDROID_CURSOR_WINDOW_BYTE_COUNT
      ) {
        throw new Error(`Row too big to fit into CursorWindow: ${key}`);
      }
      return value;
    },

    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error(`SQLITE_FULL: cannot write ${key}`);
      }
      values.set(key, value);
    },

    async removeItems(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
}
