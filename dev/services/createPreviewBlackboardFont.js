import {NotoSansJP_700Bold} from '@expo-google-fonts/noto-sans-jp/700Bold';
import {Asset} from 'expo-asset';

import {createFontLoader} from '../../mobile/src/services/createFontLoader.js';

async function fetchFontBytes() {
  const response = await fetch(Asset.fromModule(NotoSansJP_700Bold).uri);
  return response.arrayBuffer();
}

export function createPreviewBlackboardFont() {
  return createFontLoader(fetchFontBytes);
}
