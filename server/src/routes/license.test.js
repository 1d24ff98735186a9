import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {RATE_LIMITS} from '../accounts/rateLimiters.js';
import {revokeLicense} from '../db/licenses.js';

const server = await startTestServer();
const {request, database} = server;

beforeEach(() => database.query('DELETE FROM rate_limits'));
after(() => server.stop());

const validateKey = key => request.post('/license/validate').send({key});

test('knows no test key', async () => {
  const {body} = await validateKey('TEST-ACTIVE').expect(200);

  assert.equal(body.status, 'invalid');
});

test('issues a different key each time', async () => {
  const firstLicense = await server.createLicense();
  const secondLicense = await server.createLicense();

  assert.notEqual(firstLicense.key, secondLicense.key);
});

test('answers 429, even for a real key, after too many unknown keys', async () => {
  const {key} = await server.createLicense();

  for (let index = 0; index < RATE_LIMITS.unknownKeysPerAddress; index += 1) {
    await validateKey(`UNKNOWN${index}`).expect(200);
  }

  await validateKey(key).expect(429);
});

test('does not count rechecks of a revoked key', async () => {
  const {key} = await server.createLicense();
  await revokeLicense(database, key);

  for (let index = 0; index <= RATE_LIMITS.unknownKeysPerAddress; index += 1) {
    await validateKey(key).expect(200);
  }
});

test('refuses a licensed route once the key is revoked', async () => {
  const license = await server.createLicense();
  const {token} = await server.createAccount({license});
  await revokeLicense(database, license.key);

  const {body} = await request
    .post('/exports')
    .auth(token, {type: 'bearer'})
    .expect(403);

  assert.equal(body.error.code, 'licenseRequired');
});
