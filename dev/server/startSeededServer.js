import cors from 'cors';
import express from 'express';

import {createApp} from '../../server/src/createApp.js';
import {migrateDatabase} from '../../server/src/db/migrations.js';
import {
  closeDependencies,
  openDependencies,
} from '../../server/src/dependencies.js';
import {startHttpServer, stopHttpServer} from '../../server/src/httpServer.js';
import {seedDatabase} from './seedDatabase.js';

// Only the browser preview needs CORS: a phone has no origin.
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['ETag', 'X-Uncompressed-Length'],
};

/** Migrates and seeds the database of `config`, and starts the real server on it. Resolves to `{port, stop}`. */
export async function startSeededServer(config) {
  await migrateDatabase(config.databaseUrl);
  const dependencies = await openDependencies(config);
  await seedDatabase(dependencies);

  const app = express().use(
    cors(PREVIEW_CORS_OPTIONS),
    createApp(dependencies),
  );
  const server = await startHttpServer(app, config);

  return {
    port: server.address().port,
    async stop() {
      await stopHttpServer(server);
      await closeDependencies(dependencies);
    },
  };
}
