import {networkInterfaces} from 'node:os';

import concurrently from 'concurrently';

import {readConfig} from '../../server/src/config.js';
import {LICENSES, LOGINS} from '../logins.js';
import {PRINT_SERVER_HOST, PRINT_SERVER_PORT} from '../printer/address.js';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from '../server/databases.js';
import {startSeededServer} from '../server/startSeededServer.js';

const METRO_PORT = process.env.METRO_PORT ?? 8081;
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8082;
const LABEL_WIDTH = 22;

function findNetworkAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  const externalInterface = interfaces.find(
    ({family, internal}) => family === 'IPv4' && !internal,
  );
  return externalInterface?.address ?? 'localhost';
}

function printRows(rows) {
  const lines = rows.map(
    ([label, text]) => `  ${label.padEnd(LABEL_WIDTH)}${text}`,
  );
  console.log(`${lines.join('\n')}\n`);
}

function printServerDetails(port) {
  printRows([
    ['Server', `http://localhost:${port}`],
    ['Office', `http://localhost:${port}/office`],
  ]);
  printRows([
    ...Object.values(LOGINS).map(({email, password, licenseKey}) => [
      email,
      `password ${password}, key ${licenseKey ?? 'none'}`,
    ]),
    [
      'License keys',
      Object.values(LICENSES)
        .map(({key}) => key)
        .join(', '),
    ],
  ]);
}

/** Resolves to the running server, or to null if PostgreSQL cannot be used. */
async function startServer(config) {
  try {
    await createDatabaseIfMissing(config.databaseUrl);
  } catch (error) {
    console.warn(
      `PostgreSQL cannot be used (${error.message || error.code}), so the app starts offline.\n` +
        'Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/sokuten_development npm run dev\n',
    );
    return null;
  }
  const server = await startSeededServer(config);
  printServerDetails(server.port);
  return server;
}

/** Resolves when the bundlers and the print server have exited. */
async function runAppProcesses(apiPort) {
  printRows([
    ['Browser preview', `http://localhost:${PREVIEW_PORT}`],
    ['With sample data', `http://localhost:${PREVIEW_PORT}/?sample&photos`],
    ['Preview’s printer', `http://${PRINT_SERVER_HOST}:${PRINT_SERVER_PORT}`],
    [
      'Phone',
      `http://${findNetworkAddress()}:${METRO_PORT} (enter it in the development build)`,
    ],
  ]);

  // Offline mode skips Expo's account and version lookups, which the app does not need.
  const env = {EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: apiPort};
  const {result} = concurrently([
    {
      name: 'preview',
      command: `npx expo start --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env,
    },
    {
      name: 'phone',
      command: `npm start -w mobile -- --port ${METRO_PORT}`,
      env,
    },
    {name: 'printer', command: 'node dev/printer/index.js'},
  ]);
  // concurrently has already printed each failed command's output.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

try {
  const config = readConfig({
    EXPORT_DIRECTORY: 'output/exports',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const server = await startServer(config);
  await runAppProcesses(server?.port ?? config.port);
  await server?.stop();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
