import {randomUUID} from 'expo-crypto';
import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {copyAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';

// Android's picker would copy on the main thread, which freezes the app for as
// long as a cloud drive takes to download a backup.
const DOES_PICKER_COPY = Platform.OS !== 'android';

export function createDocumentPicker({fileSystem}) {
  async function copyToTemporaryFile(contentUri) {
    const uri = fileSystem.getTemporaryUri(`picked/${randomUUID()}`);
    new File(uri).create({intermediates: true});
    // `File.copy` writes an empty file when the document provider streams through a pipe.
    await copyAsync({from: contentUri, to: uri});
    return uri;
  }

  return {
    /** Resolves to `[{uri, name}]`, empty on cancel. Each file is a cached copy that the caller deletes. */
    async pickFiles({mimeTypes, allowsMultiple = false}) {
      const {assets} = await getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        copyToCacheDirectory: DOES_PICKER_COPY,
      });
      const files = [];
      for (const {uri, name} of assets ?? []) {
        const copyUri = DOES_PICKER_COPY ? uri : await copyToTemporaryFile(uri);
        files.push({uri: copyUri, name});
      }
      return files;
    },
  };
}
