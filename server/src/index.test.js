import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';

import {dropDatabase, replaceDatabaseName} from '../../dev/server/databases.js';
import {
  createTestDatabase,
  startTestServer,
} from '../../test/helpers/startTestServer.js';

const ENTRY_PATH = fileURLToPath(new URL('./index.js', import.meta.url));
const server = await startTestServer();

after(() => server.stop());

function buildEnvironment(variables) {
  return {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    EXPORT_DIRECTORY: server.exportDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...variables,
  };
}

async function assertStartFails(variables, expectedMessage) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: buildEnvironment(variables),
  });
  const [message] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  assert.equal(child.exitCode, 1);
  assert.match(message, expectedMessage);
}

test('exits with code 0 when npm start receives SIGTERM', async () => {
  const child = spawn('npm', ['start', '--silent'], {
    cwd: import.meta.dirname,
    env: buildEnvironment(),
  });
  const exit = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exit]);

  child.kill('SIGTERM');

  const [exitCode] = await exit;
  assert.equal(exitCode, 0);
});

test('names DATABASE_URL when the database does not exist', async () => {
  await assertStartFails(
    {DATABASE_URL: replaceDatabaseName(server.databaseUrl, 'sokuten_missing')},
    /^DATABASE_URL cannot be reached/,
  );
});

test('names the migrate command when migrations are pending', async context => {
  const databaseUrl = await createTestDatabase();
  context.after(() => dropDatabase(databaseUrl));

  await assertStartFails({DATABASE_URL: databaseUrl}, /npm run migrate/);
});

test('names EXPORT_DIRECTORY when it is a file', async () => {
  await assertStartFails(
    {EXPORT_DIRECTORY: ENTRY_PATH},
    /^EXPORT_DIRECTORY is not writable/,
  );
});
