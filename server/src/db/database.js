import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns a connection pool. The functions in this directory take it, or a transaction's client, as `database`. */
export function connectDatabase(databaseUrl) {
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
}

/** Runs `operation(database)` on a pool of its own and closes the pool afterwards. */
export async function runWithDatabase(databaseUrl, operation) {
  const database = connectDatabase(databaseUrl);
  try {
    return await operation(database);
  } finally {
    await database.end();
  }
}

/** Commits the queries of `operation(client)` together, or none of them if it throws. */
export async function runTransaction(database, operation) {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
