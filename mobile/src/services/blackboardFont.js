import {NotoSansJP_700Bold} from '@expo-google-fonts/noto-sans-jp/700Bold';
import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

import {createFontLoader} from './createFontLoader.js';

async function readFontBytes() {
  // In a release build this needs no network: it locates the file in the app's bundle.
  const {localUri} = await Asset.fromModule(NotoSansJP_700Bold).downloadAsync();
  return new File(localUri).bytes();
}

export function createBlackboardFont() {
  return createFontLoader(readFontBytes);
}
