import assert from 'node:assert/strict';
import {test} from 'node:test';

import {TEXTS} from './index.js';

function listKeyPaths(texts) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'object'
      ? listKeyPaths(value).map(path => `${key}.${path}`)
      : key,
  );
}

test('English and Japanese define the same texts', () => {
  assert.deepEqual(listKeyPaths(TEXTS.ja), listKeyPaths(TEXTS.en));
});
