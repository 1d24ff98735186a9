import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {
  createOfficeClient,
  extractText,
  sendProject,
} from '../../../test/helpers/office.js';
import {startTestServer} from '../../../test/helpers/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());

const signedOutOffice = createOfficeClient(server);

async function signIn(query = {}) {
  const {email, password} = await server.createAccount();
  return signedOutOffice
    .post('/sign-in')
    .query(query)
    .type('form')
    .send({email, password});
}

describe('signing in', () => {
  test('sets an HttpOnly, SameSite cookie', async () => {
    const {headers} = await signIn();

    assert.match(
      headers['set-cookie'][0],
      /^sokuten_session=[\w-]+; Path=\/office; HttpOnly; SameSite=Lax$/,
    );
  });

  test('returns to the office page that was asked for', async () => {
    const {headers} = await signIn({returnTo: '/office/license'});

    assert.equal(headers.location, '/office/license');
  });

  test('never redirects to another site', async () => {
    const {headers} = await signIn({returnTo: '//other.example/office/'});

    assert.equal(headers.location, '/office');
  });

  test('explains a wrong password', async () => {
    const {email} = await server.createAccount();

    const response = await signedOutOffice
      .post('/sign-in')
      .type('form')
      .send({email, password: 'wrong'});

    assert.match(response.text, /The email or the password is not right/);
  });
});

test('a clerk without a phone creates an account', async () => {
  const credentials = {email: 'new-clerk@example.com', password: 'long enough'};

  await signedOutOffice
    .post('/register')
    .type('form')
    .send(credentials)
    .expect('Location', '/office');
});

test('signing out revokes the session', async () => {
  const office = createOfficeClient(server, await server.createAccount());

  await office.post('/sign-out');

  await office.get('/').expect(302);
});

describe('every form refuses a post', () => {
  const HEADERS_BY_CASE = {
    'from another site': {'Sec-Fetch-Site': 'cross-site'},
    'from a sibling subdomain': {'Sec-Fetch-Site': 'same-site'},
    'with a foreign Origin': {Origin: 'https://other.example'},
    'that names no origin': {},
  };

  for (const [name, headers] of Object.entries(HEADERS_BY_CASE)) {
    test(name, async () => {
      const {sender, path} = await sendProject(server);

      for (const formPath of [
        '/sign-in',
        '/register',
        '/sign-out',
        '/license',
        '/import',
        `${path}/delete`,
      ]) {
        await server.request
          .post(`/office${formPath}`)
          .set({...headers, Cookie: `sokuten_session=${sender.token}`})
          .expect(403);
      }
    });
  }
});

describe('entering a license key', () => {
  test('shows what was sent under it', async () => {
    const {license, path} = await sendProject(server);
    const office = createOfficeClient(server, await server.createAccount());

    await office
      .post('/license')
      .type('form')
      .send({key: ` ${license.key.toLowerCase()} `});

    await office.get(path).expect(200);
  });

  test('keeps the working key when the new one is mistyped', async () => {
    const {office} = await sendProject(server);

    const response = await office
      .post('/license')
      .type('form')
      .send({key: 'MISTYPED'});

    assert.match(extractText(response), /Active.*This key is not valid/);
  });

  test('says that it has expired', async () => {
    const {key} = await server.createLicense({expiresAt: new Date(0)});
    const office = createOfficeClient(server, await server.createAccount());

    const response = await office.post('/license').type('form').send({key});

    assert.match(response.text, /This key has expired/);
  });
});

describe('the language', () => {
  test('follows the browser', async () => {
    const response = await signedOutOffice
      .get('/sign-in')
      .set('Accept-Language', 'ja-JP,en;q=0.8');

    assert.match(response.text, /<html lang="ja"/);
  });

  test('is remembered once chosen', async () => {
    const {headers} = await signedOutOffice.get('/sign-in?language=ja');

    const response = await signedOutOffice
      .get('/sign-in')
      .set('Cookie', headers['set-cookie']);

    assert.match(response.text, /<html lang="ja"/);
  });
});
