import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import pg from 'pg';

import {runWithDatabase} from '../../server/src/db/database.js';

const DATABASE_NAME = 'sokuten_development';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL or, without it, the local PostgreSQL as the operating system's user. */
export function getDevelopmentDatabaseUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const url = new URL(`postgres://localhost/${DATABASE_NAME}`);
  url.username = userInfo().username;
  // Linux packages accept that user without a password only on the Unix socket.
  if (existsSync(LINUX_SOCKET_DIRECTORY)) {
    url.searchParams.set('host', LINUX_SOCKET_DIRECTORY);
  }
  return url.href;
}

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return pg.escapeIdentifier(name);
}

function runStatement(databaseUrl, statement) {
  return runWithDatabase(databaseUrl, database => database.query(statement));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)}`,
  );
}
