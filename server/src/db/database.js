import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns a connection pool. The functions in this directory take it, or a transaction's client, as `database`. */
export function connectDatabase(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A connection lost during a transaction rejects its query, and also emits an
  // error event that would end the process without a listener.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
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
