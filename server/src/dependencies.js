import {access, constants, mkdir} from 'node:fs/promises';

import {pino} from 'pino';

import {createPasswordHasher} from './accounts/passwordHasher.js';
import {createRateLimiters} from './accounts/rateLimiters.js';
import {connectDatabase, runWithDatabase} from './db/database.js';
import {listPendingMigrations} from './db/migrations.js';
import {buildSketchPack} from './sketches/buildSketchPack.js';

async function prepareExportDirectory(exportDirectory) {
  try {
    await mkdir(exportDirectory, {recursive: true});
    await access(exportDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`EXPORT_DIRECTORY is not writable: ${error.message}`);
  }
}

async function assertDatabaseReady(databaseUrl) {
  let pendingNames;
  try {
    pendingNames = await runWithDatabase(databaseUrl, listPendingMigrations);
  } catch (error) {
    throw new Error(
      `DATABASE_URL cannot be reached: ${error.message || error.code}`,
    );
  }
  if (pendingNames.length > 0) {
    throw new Error(
      `DATABASE_URL lacks the migrations ${pendingNames.join(', ')}. Run: npm run migrate -w server`,
    );
  }
}

/** Checks `config` against the file system and PostgreSQL, and returns what `createApp` takes. */
export async function openDependencies(config) {
  await prepareExportDirectory(config.exportDirectory);
  await assertDatabaseReady(config.databaseUrl);

  const logger = pino({level: config.logLevel});
  const database = connectDatabase(config.databaseUrl);
  // Without a listener, a PostgreSQL restart would end the process.
  database.on('error', error => {
    logger.warn({reason: error.message}, 'Idle database connection closed');
  });

  return {
    database,
    logger,
    passwordHasher: createPasswordHasher(),
    rateLimiters: createRateLimiters(database),
    sketchPack: buildSketchPack(),
    exportDirectory: config.exportDirectory,
    trustedProxyCount: config.trustedProxyCount,
  };
}

export async function closeDependencies({database, passwordHasher}) {
  await passwordHasher.close();
  await database.end();
}
