import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, describe, test} from 'node:test';

import supertest from 'supertest';

import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {createRateLimiters, RATE_LIMITS} from '../accounts/rateLimiters.js';
import {createApp} from '../createApp.js';

const server = await startTestServer();
const {request, database} = server;

beforeEach(() => database.query('DELETE FROM rate_limits'));
after(() => server.stop());

function buildCredentials(changes) {
  const email = `${randomUUID()}@example.com`;
  return {email, password: 'correct horse', ...changes};
}

const registerUser = body => request.post('/auth/register').send(body);
const signInUser = ({email, password}) =>
  request.post('/auth/login').send({email, password});
const postWithToken = (path, token) =>
  request.post(path).auth(token, {type: 'bearer'});
const getPack = token =>
  request.get('/sketches/pack').auth(token, {type: 'bearer'});

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({length: requestCount}, sendRequest));
}

function countStatus(responses, status) {
  return responses.filter(response => response.status === status).length;
}

describe('registration', () => {
  test('creates one account from two simultaneous requests', async () => {
    const credentials = buildCredentials();

    const responses = await sendConcurrently(2, () =>
      registerUser(credentials),
    );

    assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
  });

  test('stores the password as a bcrypt hash', async () => {
    const {body} = await registerUser(buildCredentials());

    const {rows} = await database.query(
      'SELECT password_hash FROM users WHERE id = $1',
      [body.user.id],
    );
    assert.match(rows[0].password_hash, /^\$2b\$/);
  });

  test('stores the token as its SHA-256 hash', async () => {
    const {body} = await registerUser(buildCredentials());

    const {rowCount} = await database.query(
      'SELECT FROM sessions WHERE token_hash = sha256($1)',
      [Buffer.from(body.token)],
    );
    assert.equal(rowCount, 1);
  });

  test('limits the registrations from one address', async () => {
    const responses = await sendConcurrently(
      RATE_LIMITS.registrationsPerAddress + 1,
      () => registerUser(buildCredentials()),
    );

    assert.equal(countStatus(responses, 429), 1);
  });
});

describe('login', () => {
  const attemptLimit = RATE_LIMITS.wrongPasswordsPerEmailAndAddress;

  function exhaustAttempts(email) {
    return sendConcurrently(attemptLimit, () =>
      signInUser({email, password: 'wrong'}),
    );
  }

  test('answers alike for an unknown email and a wrong password', async () => {
    const {email} = await server.createAccount();

    const unknownEmail = await signInUser(buildCredentials()).expect(401);
    const wrongPassword = await signInUser({email, password: 'x'}).expect(401);

    assert.deepEqual(unknownEmail.body, wrongPassword.body);
  });

  test('refuses a password that matches only in its first 72 bytes', async () => {
    const credentials = buildCredentials({password: 'a'.repeat(72)});
    await registerUser(credentials).expect(201);

    const {body} = await signInUser({...credentials, password: 'a'.repeat(73)});

    assert.equal(body.error.code, 'passwordTooLong');
  });

  test('answers 429 with Retry-After after too many wrong passwords', async () => {
    const account = await server.createAccount();
    await exhaustAttempts(account.email);

    await signInUser(account).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('admits a colleague on the address of a limited account', async () => {
    await exhaustAttempts(buildCredentials().email);

    await signInUser(await server.createAccount()).expect(200);
  });

  test('does not count successful logins', async () => {
    const account = await server.createAccount();

    for (let index = 0; index <= attemptLimit; index += 1) {
      await signInUser(account).expect(200);
    }
  });

  test('limits the failures from one address across emails', async () => {
    const responses = await sendConcurrently(
      RATE_LIMITS.failedSignInsPerAddress + 1,
      () => signInUser(buildCredentials()),
    );

    assert.equal(countStatus(responses, 429), 1);
  });

  test('shares the limit with a second instance', async () => {
    const credentials = buildCredentials();
    const secondApp = createApp({
      ...server.dependencies,
      rateLimiters: createRateLimiters(database),
    });
    await exhaustAttempts(credentials.email);

    await supertest(secondApp)
      .post('/auth/login')
      .send(credentials)
      .expect(429);
  });

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const credentials = buildCredentials();
    await exhaustAttempts(credentials.email);

    await signInUser(credentials)
      .set('X-Forwarded-For', '192.0.2.1')
      .expect(429);
  });
});

describe('sessions', () => {
  test('refuses an expired token', async () => {
    const {token, user} = await server.createAccount();

    await database.query(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
      [user.id],
    );

    await getPack(token).expect(401);
  });

  test('keeps the session of a second phone after logout', async () => {
    const account = await server.createAccount();
    const {body: secondSession} = await signInUser(account);

    await postWithToken('/auth/logout', account.token).expect(204);

    await getPack(secondSession.token).expect(200);
  });

  test('ends every session when the account is deleted', async () => {
    const account = await server.createAccount();
    const {body: secondSession} = await signInUser(account);

    await postWithToken('/auth/delete', account.token)
      .send({password: account.password})
      .expect(204);

    await getPack(secondSession.token).expect(401);
  });
});
