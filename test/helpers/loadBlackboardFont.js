import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

import {parseBlackboardFont} from '@sokuten/core';

const FONT_MODULE =
  '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf';

let font = null;

function readBlackboardFontBytes() {
  const {resolve} = createRequire(path.resolve('package.json'));
  return readFileSync(resolve(FONT_MODULE));
}

/** Returns the app's blackboard font in Node. It is parsed once per process. */
export function loadBlackboardFont() {
  font ??= parseBlackboardFont(readBlackboardFontBytes());
  return font;
}
