// Fails when the output of `expo export --source-maps` holds a test login, a test key or a stand-in.
// Usage: node dev/scripts/checkPhoneBundles.js exportDirectory
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {LICENSES, LOGINS} from '../logins.js';

const FORBIDDEN_SOURCE_PATH = /^\/(dev|test|server)\//;
const FORBIDDEN_TEXTS = [
  ...Object.values(LOGINS).flatMap(({email, password}) => [email, password]),
  ...Object.values(LICENSES).map(license => license.key),
];

const [exportDirectory] = process.argv.slice(2);

function readExportedFile(relativePath) {
  return readFileSync(path.join(exportDirectory, relativePath), 'utf8');
}

const {fileMetadata} = JSON.parse(readExportedFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readExportedFile(bundlePath);
  const {sources} = JSON.parse(readExportedFile(`${bundlePath}.map`));

  assert.ok(
    sources.includes('/mobile/index.js'),
    `${bundlePath} lacks the phone's entry point`,
  );
  assert.deepEqual(
    sources.filter(source => FORBIDDEN_SOURCE_PATH.test(source)),
    [],
  );
  assert.deepEqual(
    FORBIDDEN_TEXTS.filter(text => bundle.includes(text)),
    [],
  );
  console.log(`The ${platform} bundle holds no test login, key or stand-in.`);
}
