import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';

import {startHttpServer, stopHttpServer} from './httpServer.js';

const host = '127.0.0.1';
const ignoreRequest = () => {};

test('finishes a running request before it stops', async () => {
  const server = await startHttpServer(ignoreRequest, {port: 0, host});
  const pendingResponse = fetch(`http://${host}:${server.address().port}`);
  const [, serverResponse] = await once(server, 'request');

  const pendingStop = stopHttpServer(server);
  serverResponse.end('finished');
  await pendingStop;

  const response = await pendingResponse;
  assert.equal(await response.text(), 'finished');
});

test('names PORT when the port is in use', async context => {
  const server = await startHttpServer(ignoreRequest, {port: 0, host});
  context.after(() => stopHttpServer(server));
  const {port} = server.address();

  await assert.rejects(startHttpServer(ignoreRequest, {port, host}), /PORT/);
});
