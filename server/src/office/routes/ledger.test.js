import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {
  assertPageText,
  extractText,
  sendEditedProject,
  sendProject,
} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';
import {buildPhotographedProject} from '../../../../test/helpers/transferPackages.js';

const WRONG_HASH = 'f'.repeat(64);

const server = await startTestServer();
after(() => server.stop());

describe('a project', () => {
  test('lists the photos of an item in point order with their results', async () => {
    const {office, path} = await sendProject(server);

    await assertPageText(
      office,
      path,
      /No\.0 Pass −4 mm.*No\.1 Pass \+6 mm.*No\.2 Fail −20 mm/,
    );
  });

  test('continues on a second page after 60 photos', async () => {
    const project = await buildPhotographedProject({
      items: [{points: Array(61).fill({})}],
    });
    const {office, path} = await sendProject(server, project);

    const response = await office.get(`${path}?page=2`);

    assert.deepEqual(extractText(response).match(/No\.\d+/g), ['No.60']);
  });

  test('without items says so', async () => {
    const {office, path} = await sendProject(
      server,
      await buildPhotographedProject({items: []}),
    );

    await assertPageText(office, path, /no measurement items/);
  });

  test('lists its altered photos in the order they were taken', async () => {
    const {office, path} = await sendEditedProject(server, ({item}) => {
      item.photos[0].takenAt = '2027-01-09T08:30:00+09:00';
      item.photos[0].hash = WRONG_HASH;
      item.photos[2].hash = WRONG_HASH;
    });

    const response = await office.get(`${path}?filter=altered`);

    assert.deepEqual(extractText(response).match(/No\.\d+/g), ['No.2', 'No.0']);
  });

  test('lists an altered photo whose board holds a null character', async () => {
    const {office, path} = await sendEditedProject(server, ({photo}) => {
      photo.hash = WRONG_HASH;
      photo.blackboardSnapshot.projectName = 'Road\u0000Repair';
    });

    await office.get(`${path}?filter=altered`).expect(200);
  });
});
