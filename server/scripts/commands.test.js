import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

import {startTestServer} from '../../test/helpers/startTestServer.js';

const server = await startTestServer();
const {request} = server;

after(() => server.stop());

async function runScript(commandLine) {
  const [fileName, ...scriptArguments] = commandLine.split(' ');
  const scriptPath = fileURLToPath(new URL(fileName, import.meta.url));
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [scriptPath, ...scriptArguments],
    {env: {...process.env, DATABASE_URL: server.databaseUrl}},
  );
  return stdout.trim();
}

async function getKeyStatus(key) {
  const {body} = await request.post('/license/validate').send({key});
  return body.status;
}

test('migrates an up-to-date database without changes', async () => {
  assert.equal(await runScript('migrate.js'), 'The database is up to date');
});

test('issues a key that validates as active', async () => {
  const output = await runScript(
    'manageLicenses.js issue --holder 山田建設 --expires 2099-03-31',
  );

  const [key] = output.split('\t');
  assert.equal(await getKeyStatus(key), 'active');
});

test('refuses an expiry date that does not exist', async () => {
  await assert.rejects(
    runScript('manageLicenses.js issue --holder 山田建設 --expires 2099-02-30'),
    {code: 1, stderr: /--expires must be a date/},
  );
});

test('renews an expired key', async () => {
  const {key} = await server.createLicense({expiresAt: new Date(0)});

  await runScript(`manageLicenses.js renew --key ${key} --expires 2099-03-31`);

  assert.equal(await getKeyStatus(key), 'active');
});

test('revokes a key', async () => {
  const {key} = await server.createLicense();

  await runScript(`manageLicenses.js revoke --key ${key}`);

  assert.equal(await getKeyStatus(key), 'invalid');
});

test('refuses to revoke an unknown key', async () => {
  await assert.rejects(runScript('manageLicenses.js revoke --key UNKNOWN'), {
    code: 1,
    stderr: /--key matches no license/,
  });
});

test('resets a password to one that signs in', async () => {
  const {email} = await server.createAccount();

  const output = await runScript(`resetPassword.js --email ${email}`);

  const password = output.split(' ').at(-1);
  await request.post('/auth/login').send({email, password}).expect(200);
});

test('revokes the sessions of an account whose password is reset', async () => {
  const {email, token} = await server.createAccount();

  await runScript(`resetPassword.js --email ${email}`);

  await request.post('/auth/logout').auth(token, {type: 'bearer'}).expect(401);
});
