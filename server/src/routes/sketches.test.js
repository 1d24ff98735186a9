import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {startTestServer} from '../../../test/helpers/startTestServer.js';

const sketchPack = {version: 1, sketches: [{id: 'ditch', title: {ja: '側溝'}}]};
const server = await startTestServer({sketchPack});
const {token} = await server.createAccount();

after(() => server.stop());

const getPack = () =>
  server.request.get('/sketches/pack').auth(token, {type: 'bearer'});

test('serves the pack compressed', async () => {
  await getPack().expect('Content-Encoding', 'gzip').expect(200, sketchPack);
});

test('serves the pack uncompressed to a client without gzip', async () => {
  const {headers} = await getPack()
    .set('Accept-Encoding', 'identity')
    .expect(200, sketchPack);

  assert.equal(headers['content-encoding'], undefined);
});

test('answers 304 for the current ETag', async () => {
  const {headers} = await getPack();

  await getPack().set('If-None-Match', headers.etag).expect(304);
});

test('answers 304 although fetch adds Cache-Control: no-cache', async () => {
  const {headers} = await getPack();

  await getPack()
    .set({'If-None-Match': headers.etag, 'Cache-Control': 'no-cache'})
    .expect(304);
});

test('answers 401 without a token', async () => {
  await server.request.get('/sketches/pack').expect(401);
});
