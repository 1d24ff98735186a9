import AsyncStorage from '@react-native-async-storage/async-storage';

// iOS keeps a value of up to 1,024 characters in its manifest, and deletes the
// value's file before it saves that manifest. Longer values are written atomically.
const MIN_VALUE_LENGTH = 1025;
const MANIFEST_MARKER_KEY = 'sokuten:manifestMarker';

/** Stores JSON texts. A value reads back with trailing spaces, which JSON ignores. */
export function createKeyValueStorage() {
  let hasWriteFailed = false;

  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: key => AsyncStorage.getItem(key),
    removeItems: keys => AsyncStorage.multiRemove(keys),

    async setItem(key, json) {
      try {
        await AsyncStorage.setItem(key, json.padEnd(MIN_VALUE_LENGTH));
        if (hasWriteFailed) {
          // After a failed manifest write, iOS saves the manifest again only for a short value.
          await AsyncStorage.setItem(MANIFEST_MARKER_KEY, '1');
          hasWriteFailed = false;
        }
      } catch (error) {
        hasWriteFailed = true;
        throw error;
      }
    },
  };
}
