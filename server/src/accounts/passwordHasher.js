import {availableParallelism} from 'node:os';

import {Piscina} from 'piscina';

const DEFAULT_BCRYPT_COST = 11;
const IDLE_THREAD_TIMEOUT_MS = 60_000;

/** bcryptjs is pure JavaScript, so it runs on worker threads to keep the event loop free for other requests. */
export function createPasswordHasher({cost = DEFAULT_BCRYPT_COST} = {}) {
  const workerPool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  });

  return {
    hashPassword: password =>
      workerPool.run({password, cost}, {name: 'hashPassword'}),
    verifyPassword: (password, passwordHash) =>
      workerPool.run({password, passwordHash}, {name: 'verifyPassword'}),
    close: () => workerPool.destroy(),
  };
}
