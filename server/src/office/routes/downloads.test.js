import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {sendProject} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());

describe('downloads', () => {
  test('give the package exactly as it was sent', async () => {
    const {office, path, parts} = await sendProject(server);

    const {body} = await office.get(`${path}/parts/1`).responseType('blob');

    assert.ok(body.equals(parts[0]));
  });

  test('give a photo exactly as it was saved', async () => {
    const {office, photoPath, bytesByFileUri} = await sendProject(server);
    const [savedBytes] = bytesByFileUri.values();

    const {body} = await office.get(`${photoPath}/original`);

    assert.ok(body.equals(savedBytes));
  });

  test('give the CSV', async () => {
    const {office, path} = await sendProject(server);

    await office
      .get(`${path}/csv`)
      .expect(200, /No\.2,mm,-10,10,500,480,-20,fail/);
  });
});
