import assert from 'node:assert/strict';
import {test} from 'node:test';

import {readConfig} from './config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/sokuten',
  EXPORT_DIRECTORY: '/var/lib/sokuten',
};

const INVALID_VALUES = [
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/sokuten'],
  ['EXPORT_DIRECTORY', undefined],
  ['EXPORT_DIRECTORY', ''],
  ['PORT', ''],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['LOG_LEVEL', 'verbose'],
];

test('trusts no proxy by default', () => {
  assert.equal(readConfig(VALID_ENVIRONMENT).trustedProxyCount, 0);
});

test('reads PORT as a number', () => {
  assert.equal(readConfig({...VALID_ENVIRONMENT, PORT: '8080'}).port, 8080);
});

for (const [name, value] of INVALID_VALUES) {
  test(`names ${name} when it is ${JSON.stringify(value)}`, () => {
    assert.throws(() => readConfig({...VALID_ENVIRONMENT, [name]: value}), {
      message: new RegExp(`^${name} must`),
    });
  });
}
