import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** Both system pickers hand over only the chosen image, so no photo permission is requested or needed. */
export function createImagePicker() {
  return {
    /** Resolves to a cached copy as `{uri, mimeType}`, or to null on cancel. */
    async pickImage() {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        // These two options copy the file without decoding it, which matters at 48 MP.
        quality: 1,
        preferredAssetRepresentationMode:
          UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      if (result.canceled) {
        return null;
      }
      const [{uri, mimeType}] = result.assets;
      return {uri, mimeType};
    },
  };
}
