import {getStringAsync} from 'expo-clipboard';

export function createClipboard() {
  return {
    /** Resolves to '' when the clipboard is empty or the user refuses the paste. */
    readText: () => getStringAsync(),
  };
}
