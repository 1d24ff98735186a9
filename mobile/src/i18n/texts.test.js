import en from './en/index.js';
import ja from './ja/index.js';

const PLURAL_SUFFIX = /_(one|other)$/;

/** Lists the dotted path of each text. */
function listKeys(texts) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [key]
      : listKeys(value).map(childKey => `${key}.${childKey}`),
  );
}

// Hermes has no Intl.PluralRules, so i18next applies the English rule to Japanese and needs the bare key.
test('has each English text in Japanese, under its key without a plural suffix', () => {
  const expectedKeys = listKeys(en).map(key => key.replace(PLURAL_SUFFIX, ''));

  expect(new Set(listKeys(ja))).toEqual(new Set(expectedKeys));
});
