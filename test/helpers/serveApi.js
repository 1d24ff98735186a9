import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {dropDatabase} from '../../dev/server/databases.js';
import {startSeededServer} from '../../dev/server/startSeededServer.js';
import {readConfig} from '../../server/src/config.js';
import {createTestDatabase} from './startTestServer.js';

/** Playwright global setup: starts the real server on a new database with the logins of `dev/logins.js`. */
export default async function serveApi() {
  const config = readConfig({
    DATABASE_URL: await createTestDatabase(),
    EXPORT_DIRECTORY: await mkdtemp(join(tmpdir(), 'sokuten-exports-')),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'warn',
  });
  const server = await startSeededServer(config);
  process.env.PREVIEW_API_URL = `http://${config.host}:${server.port}`;

  return async () => {
    await server.stop();
    await dropDatabase(config.databaseUrl);
    await rm(config.exportDirectory, {recursive: true});
  };
}
