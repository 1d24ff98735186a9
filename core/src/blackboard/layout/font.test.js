import {loadBlackboardFont} from '../../../../test/helpers/loadBlackboardFont.js';
import {findMissingGlyphs, normalizeBoardText} from './font.js';

const font = loadBlackboardFont();

test('draws the signs and name variants that sites use', () => {
  expect(findMissingGlyphs(font, '▽±−φ×≦≥‰°ℓ㎡m³①㈱髙﨑𠮷\n')).toEqual([]);
});

test('lists each missing character once', () => {
  expect(findMissingGlyphs(font, '⌀300 🚧 ⌀400')).toEqual(['⌀', '🚧']);
});

test.each([
  ['composes kana with a voicing mark', 'タ\u3099ム', 'ダム'],
  ['drops a variation selector', '葛\u{E0100}西', '葛西'],
  ['drops a zero-width space', 'No.\u200B3', 'No.3'],
  ['turns a tab into a space', 'No.3\tL', 'No.3 L'],
])('%s', (_, text, expectedText) => {
  expect(normalizeBoardText(text)).toBe(expectedText);
});
