import {once} from 'node:events';

import {readConfig} from './config.js';
import {createApp} from './createApp.js';
import {closeDependencies, openDependencies} from './dependencies.js';
import {startHttpServer, stopHttpServer} from './httpServer.js';

async function runServer(config) {
  const dependencies = await openDependencies(config);
  try {
    const server = await startHttpServer(createApp(dependencies), config);
    const stopSignals = [once(process, 'SIGTERM'), once(process, 'SIGINT')];
    dependencies.logger.info({port: server.address().port}, 'Listening');

    await Promise.race(stopSignals);
    dependencies.logger.info('Shutting down');
    await stopHttpServer(server);
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await runServer(readConfig(process.env));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
