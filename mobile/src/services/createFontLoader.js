import {parseBlackboardFont} from '@sokuten/core';

/** Returns `{loadFont}`, which reads and parses the font once. After a failure, the next call tries again. */
export function createFontLoader(readFontBytes) {
  let fontPromise = null;

  function loadFont() {
    fontPromise ??= readFontBytes()
      .then(parseBlackboardFont)
      .catch(error => {
        fontPromise = null;
        throw error;
      });
    return fontPromise;
  }

  return {loadFont};
}
