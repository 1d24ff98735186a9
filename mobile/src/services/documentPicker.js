import {getDocumentAsync} from 'expo-document-picker';

export function createDocumentPicker() {
  return {
    /** Resolves to `[{uri, name, size}]`, empty on cancel. Each file is a cached copy that the caller deletes. */
    async pickFiles({mimeTypes, allowsMultiple = false}) {
      const {assets} = await getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({uri, name, size}) => ({uri, name, size}));
    },
  };
}
