import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';

import {LICENSES, LOGINS} from '../../dev/logins.js';
import {seedDatabase} from '../../dev/server/seedDatabase.js';
import {createApiClient} from '../../mobile/src/services/api/createApiClient.js';
import {createFakeApi} from '../fakes/createFakeApi.js';
import {createMemoryFileSystem} from '../fakes/createMemoryFileSystem.js';
import {startTestServer} from '../helpers/startTestServer.js';
import {
  buildPhotographedProject,
  buildTransferParts,
} from '../helpers/transferPackages.js';

// Each test runs against the fake and against the real client and server, so the two cannot drift.

const SESSION_ERROR = {status: 401, code: 'sessionInvalid'};

const fileSystem = createMemoryFileSystem();
const fakeApi = createFakeApi({fileSystem});
const server = await startTestServer({sketchPack: fakeApi.sketchPack});
await seedDatabase(server.dependencies);

after(() => server.stop());

async function uploadFile({url, uri, headers, signal}) {
  const body = await fileSystem.readBytes(uri);
  const response = await fetch(url, {method: 'POST', headers, body, signal});
  return {status: response.status, text: await response.text()};
}

function buildCredentials() {
  return {email: `${randomUUID()}@example.com`, password: 'correct horse'};
}

async function registerUser(api) {
  const credentials = buildCredentials();
  return {...credentials, ...(await api.auth.register(credentials))};
}

async function writePackage() {
  const [bytes] = await buildTransferParts(await buildPhotographedProject());
  const uri = fileSystem.getTemporaryUri(`${randomUUID()}.zip`);
  await fileSystem.writeFile(uri, bytes);
  return uri;
}

function defineAuthTests(api) {
  test('registers a user who has no license', async () => {
    const {email, user} = await registerUser(api);

    assert.deepEqual(
      [user.email, user.licenseKey, user.licenseStatus],
      [email, null, 'none'],
    );
  });

  test('refuses a registered email in another letter case', async () => {
    const credentials = {
      ...buildCredentials(),
      email: LOGINS.engineer.email.toUpperCase(),
    };

    await assert.rejects(api.auth.register(credentials), {
      status: 409,
      code: 'emailTaken',
    });
  });

  test('refuses a password over 72 bytes', async () => {
    const credentials = {...buildCredentials(), password: '測'.repeat(25)};

    await assert.rejects(api.auth.register(credentials), {
      code: 'passwordTooLong',
    });
  });

  test('signs in with a padded, upper-case email', async () => {
    const {email, password} = LOGINS.engineer;

    const {user} = await api.auth.login({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    assert.equal(user.email, email);
  });

  test('returns the account’s key on sign-in', async () => {
    const {user} = await api.auth.login(LOGINS.engineer);

    assert.deepEqual(
      [user.licenseKey, user.licenseStatus],
      ['TESTACTIVE', 'active'],
    );
  });

  test('refuses a wrong password', async () => {
    await assert.rejects(
      api.auth.login({...LOGINS.engineer, password: 'wrong'}),
      {
        status: 401,
        code: 'credentialsInvalid',
      },
    );
  });

  test('revokes the token on logout', async () => {
    const {token} = await api.auth.login(LOGINS.engineer);

    await api.auth.logout({token});

    await assert.rejects(api.sketches.downloadPack({token}), SESSION_ERROR);
  });

  test('deletes an account', async () => {
    const account = await registerUser(api);

    await api.auth.deleteAccount(account);

    await assert.rejects(api.auth.login(account), {code: 'credentialsInvalid'});
  });

  test('answers a deletion with a wrong password with 403, which does not sign out', async () => {
    const {token} = await api.auth.login(LOGINS.engineer);

    await assert.rejects(api.auth.deleteAccount({token, password: 'wrong'}), {
      status: 403,
      code: 'passwordIncorrect',
    });
  });
}

function defineLicenseTests(api) {
  const statusesByKey = {
    [LICENSES.active.key]: 'active',
    ' test active ': 'active',
    [LICENSES.expired.key]: 'expired',
    [LICENSES.revoked.key]: 'invalid',
    UNKNOWN: 'invalid',
  };
  for (const [key, expectedStatus] of Object.entries(statusesByKey)) {
    test(`validates "${key}" as ${expectedStatus} while signed out`, async () => {
      const {status} = await api.license.validate({key});

      assert.equal(status, expectedStatus);
    });
  }

  test('records an active key on the account whose token is sent', async () => {
    const account = await registerUser(api);

    await api.license.validate({
      key: LICENSES.active.key,
      token: account.token,
    });

    const {user} = await api.auth.login(account);
    assert.equal(user.licenseKey, 'TESTACTIVE');
  });

  test('keeps the account’s key when a new one is refused', async () => {
    const {token} = await api.auth.login(LOGINS.engineer);

    await api.license.validate({key: LICENSES.expired.key, token});

    const {user} = await api.auth.login(LOGINS.engineer);
    assert.equal(user.licenseKey, 'TESTACTIVE');
  });

  test('refuses an unknown token', async () => {
    await assert.rejects(
      api.license.validate({key: LICENSES.active.key, token: 'unknown'}),
      SESSION_ERROR,
    );
  });
}

function defineSketchTests(api) {
  test('downloads the pack', async () => {
    const {token} = await api.auth.login(LOGINS.unlicensed);

    const {pack} = await api.sketches.downloadPack({token});

    assert.deepEqual(pack, fakeApi.sketchPack);
  });

  test('reports progress up to the total', async context => {
    const {token} = await api.auth.login(LOGINS.unlicensed);
    const onProgress = context.mock.fn();

    await api.sketches.downloadPack({token, onProgress});

    const [progress] = onProgress.mock.calls.at(-1).arguments;
    assert.equal(progress.receivedByteCount, progress.totalByteCount);
  });

  test('resolves to null when the ETag is current', async () => {
    const {token} = await api.auth.login(LOGINS.unlicensed);
    const {etag} = await api.sketches.downloadPack({token});

    assert.equal(await api.sketches.downloadPack({token, etag}), null);
  });

  test('refuses a signed-out download', async () => {
    await assert.rejects(api.sketches.downloadPack({}), SESSION_ERROR);
  });
}

function defineExportTests(api) {
  test('accepts a package from a licensed account', async () => {
    const {token} = await api.auth.login(LOGINS.engineer);

    const {status} = await api.exports.upload({
      token,
      uri: await writePackage(),
    });

    assert.equal(status, 'done');
  });

  test('refuses a package from an account whose license expired', async () => {
    const {token} = await api.auth.login(LOGINS.expired);

    await assert.rejects(
      api.exports.upload({token, uri: await writePackage()}),
      {
        status: 403,
        code: 'licenseRequired',
      },
    );
  });

  test('refuses a signed-out upload', async () => {
    await assert.rejects(
      api.exports.upload({uri: await writePackage()}),
      SESSION_ERROR,
    );
  });
}

const apisByName = {
  'the fake': fakeApi,
  'the real client and server': createApiClient({
    baseUrl: server.url,
    fetch,
    uploadFile,
  }),
};

for (const [name, api] of Object.entries(apisByName)) {
  describe(`auth of ${name}`, () => defineAuthTests(api));
  describe(`license of ${name}`, () => defineLicenseTests(api));
  describe(`sketches of ${name}`, () => defineSketchTests(api));
  describe(`exports of ${name}`, () => defineExportTests(api));
}
