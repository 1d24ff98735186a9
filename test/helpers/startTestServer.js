import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {pino} from 'pino';
import supertest from 'supertest';

import {LICENSES, LOGINS} from '../../dev/logins.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/databases.js';
import {issueLicense} from '../../server/src/accounts/licensing.js';
import {createPasswordHasher} from '../../server/src/accounts/passwordHasher.js';
import {createRateLimiters} from '../../server/src/accounts/rateLimiters.js';
import {createApp} from '../../server/src/createApp.js';
import {connectDatabase} from '../../server/src/db/database.js';
import {migrateDatabase} from '../../server/src/db/migrations.js';
import {createSession} from '../../server/src/db/sessions.js';
import {
  findUserById,
  insertUser,
  updateUserLicense,
} from '../../server/src/db/users.js';
import {closeDependencies} from '../../server/src/dependencies.js';
import {startHttpServer, stopHttpServer} from '../../server/src/httpServer.js';

const MINIMUM_BCRYPT_COST = 4;

/** Creates an empty database with a unique name and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `sokuten_test_${randomUUID()}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

async function createAccount({database, passwordHasher}, {license} = {}) {
  const email = `${randomUUID()}@example.com`;
  const {password} = LOGINS.engineer;
  const passwordHash = await passwordHasher.hashPassword(password);
  const userId = await insertUser(database, {email, passwordHash});
  await updateUserLicense(database, userId, license?.id);
  const token = await createSession(database, userId);
  return {email, password, token, user: await findUserById(database, userId)};
}

/**
 * Starts the real server on a free loopback port, with a database and an export
 * directory of its own. `overrides` replaces dependencies of `createApp`.
 */
export async function startTestServer(overrides = {}) {
  const databaseUrl = await createTestDatabase();
  await migrateDatabase(databaseUrl);

  const database = connectDatabase(databaseUrl);
  const exportDirectory = await mkdtemp(join(tmpdir(), 'sokuten-exports-'));
  const logLines = [];
  const dependencies = {
    database,
    logger: pino({}, {write: line => logLines.push(line)}),
    passwordHasher: createPasswordHasher({cost: MINIMUM_BCRYPT_COST}),
    rateLimiters: createRateLimiters(database),
    sketchPack: {version: 1, sketches: []},
    exportDirectory,
    trustedProxyCount: 0,
    ...overrides,
  };
  const httpServer = await startHttpServer(createApp(dependencies), {
    port: 0,
    host: '127.0.0.1',
  });
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url,
    databaseUrl,
    database,
    exportDirectory,
    dependencies,
    logLines,
    request: supertest(url),
    createAccount: options => createAccount(dependencies, options),
    createLicense: ({expiresAt = LICENSES.active.expiresAt} = {}) =>
      issueLicense(database, {holderName: 'Example Construction', expiresAt}),

    async stop() {
      await stopHttpServer(httpServer);
      await closeDependencies(dependencies);
      await dropDatabase(databaseUrl);
      await rm(exportDirectory, {recursive: true, force: true});
    },
  };
}
