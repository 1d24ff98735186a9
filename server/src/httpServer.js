import {once} from 'node:events';
import {createServer} from 'node:http';

// Node's default of 5 minutes would abort a 500 MB upload over a mobile network.
const REQUEST_TIMEOUT_MS = 3 * 60 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Resolves to the listening server. Port 0 selects a free port. */
export async function startHttpServer(app, {port, host}) {
  const server = createServer({requestTimeout: REQUEST_TIMEOUT_MS}, app);
  server.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new Error(`PORT ${port} cannot be opened: ${error.message}`);
  }
  return server;
}

/** Refuses new connections and waits for running requests, for at most SHUTDOWN_TIMEOUT_MS. */
export async function stopHttpServer(server) {
  const shutdownTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}
