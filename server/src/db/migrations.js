import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';
import {fileURLToPath} from 'node:url';

import {runner} from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const UNDEFINED_TABLE_CODE = '42P01';

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}

async function listAppliedMigrations(database) {
  try {
    const {rows} = await database.query('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) {
      return [];
    }
    throw error;
  }
}

export async function listPendingMigrations(database) {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  return fileNames
    .map(fileName => parse(fileName).name)
    .filter(name => !appliedNames.includes(name));
}
