import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import supertest from 'supertest';

import {startTestServer} from '../../test/helpers/startTestServer.js';
import {createApp} from './createApp.js';
import {runTransaction} from './db/database.js';

const server = await startTestServer();
const {request} = server;

after(() => server.stop());

const postLogin = body => request.post('/auth/login').type('json').send(body);

test('reports a reachable database as healthy', async () => {
  await request.get('/health').expect(200, {status: 'ok'});
});

test('stays healthy after a connection is lost during a transaction', async () => {
  await assert.rejects(
    runTransaction(server.database, client =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    ),
  );

  await request.get('/health').expect(200);
});

test('redirects the root path to the office', async () => {
  await request.get('/').expect('Location', '/office');
});

describe('error responses', () => {
  const cases = [
    ['an unknown route', () => request.get('/unknown'), 404, 'notFound'],
    ['no body', () => request.post('/auth/login'), 400, 'requestInvalid'],
    ['malformed JSON', () => postLogin('{"email'), 400, 'requestInvalid'],
    ['an array', () => postLogin([]), 400, 'requestInvalid'],
    ['a missing field', () => postLogin({}), 400, 'emailRequired'],
    [
      'a 1 MB body',
      () => postLogin({email: 'a'.repeat(1e6)}),
      413,
      'requestTooLarge',
    ],
  ];

  for (const [description, sendRequest, status, code] of cases) {
    test(`answers ${description} with ${status} ${code}`, async () => {
      const {body} = await sendRequest().expect(status);

      assert.deepEqual(Object.keys(body.error), ['code', 'message', 'details']);
      assert.equal(body.error.code, code);
    });
  }
});

describe('when the database fails', () => {
  const database = {query: () => Promise.reject(new Error('internal reason'))};
  const app = createApp({...server.dependencies, database});

  test('fails the health check', async () => {
    await supertest(app).get('/health').expect(503);
  });

  test('answers 500 without the internal reason', async () => {
    const {text} = await supertest(app)
      .post('/license/validate')
      .send({key: 'ABCD'})
      .expect(500);

    assert.doesNotMatch(text, /internal reason/);
  });
});

test('logs no password, token or key', async () => {
  const {key} = await server.createLicense();
  const {email, password, token} = await server.createAccount();

  await postLogin({email, password});
  await postLogin(`{"password": "${password}"`);
  await request
    .post(`/license/validate?key=${key}`)
    .auth(token, {type: 'bearer'})
    .send({key});

  const log = server.logLines.join('');
  assert.match(log, /license\/validate/);
  for (const secret of [password, token, key]) {
    assert.equal(log.includes(secret), false);
  }
});
