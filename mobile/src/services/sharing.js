import {shareAsync} from 'expo-sharing';

export function createSharing() {
  return {
    /** Resolves when the share sheet closes, whether or not the user sent the file. */
    shareFile: ({uri, mimeType}) => shareAsync(uri, {mimeType}),
  };
}
