import {loadBlackboardFont} from '../helpers/loadBlackboardFont.js';

export function createFakeBlackboardFont() {
  return {loadFont: async () => loadBlackboardFont()};
}
