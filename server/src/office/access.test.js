import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {after, describe, test} from 'node:test';

import {createOfficeClient, sendProject} from '../../../test/helpers/office.js';
import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {revokeLicense, updateLicenseExpiry} from '../db/licenses.js';

const server = await startTestServer();
after(() => server.stop());

function listReadPaths({path, projectData}) {
  const [{id: workTypeId}] = projectData.workTypes;
  const [{id: photoId}] = projectData.items[0].photos;
  return [
    path,
    `${path}?filter=altered`,
    `${path}/photos/${photoId}`,
    `${path}/photos/${photoId}/original`,
    `${path}/photos/${photoId}/thumbnail`,
    `${path}/photos/${photoId}/print`,
    `${path}/documents`,
    `${path}/albums/${workTypeId}`,
    `${path}/reports/${workTypeId}`,
    `${path}/csv`,
    `${path}/parts/1`,
  ];
}

async function assertEveryStatus(office, transfer, expectedStatus) {
  for (const path of listReadPaths(transfer)) {
    assert.equal((await office.get(path)).status, expectedStatus, path);
  }
}

async function createClerk(license) {
  return createOfficeClient(server, await server.createAccount({license}));
}

test('the sender reads every page and file', async () => {
  const transfer = await sendProject(server);

  await assertEveryStatus(transfer.office, transfer, 200);
});

test('an account with the same key reads every page and file', async () => {
  const transfer = await sendProject(server);

  await assertEveryStatus(await createClerk(transfer.license), transfer, 200);
});

test('a transfer stays readable after its key has expired', async () => {
  const transfer = await sendProject(server);

  await updateLicenseExpiry(server.database, transfer.license.key, new Date(0));

  await assertEveryStatus(await createClerk(transfer.license), transfer, 200);
});

const UNAUTHORIZED_VISITORS = [
  {
    name: 'an account with another key',
    createClient: async () => createClerk(await server.createLicense()),
    expectedStatus: 404,
  },
  {
    name: 'an account whose key is revoked',
    createClient: async ({license}) =>
      createClerk(await revokeLicense(server.database, license.key)),
    expectedStatus: 404,
  },
  {
    name: 'an account without a key',
    createClient: () => createClerk(),
    expectedStatus: 404,
  },
  {
    name: 'a signed-out visitor',
    createClient: () => createOfficeClient(server),
    expectedStatus: 302,
  },
];

for (const {name, createClient, expectedStatus} of UNAUTHORIZED_VISITORS) {
  describe(name, () => {
    test('gets nothing from any route', async () => {
      const transfer = await sendProject(server);

      await assertEveryStatus(
        await createClient(transfer),
        transfer,
        expectedStatus,
      );
    });

    test('does not see the transfer in the list', async () => {
      const office = await createClient(await sendProject(server));

      assert.doesNotMatch((await office.get('/')).text, /Road Repair/);
    });

    test('cannot delete the transfer', async () => {
      const transfer = await sendProject(server);
      const office = await createClient(transfer);

      await office.post(`${transfer.path}/delete`);

      await transfer.office.get(transfer.path).expect(200);
    });
  });
}

test('a photo cannot be reached through a transfer that does not hold it', async () => {
  const {office, path} = await sendProject(server);
  const {projectData} = await sendProject(server);
  const [foreignPhoto] = projectData.items[0].photos;

  await office.get(`${path}/photos/${foreignPhoto.id}/original`).expect(404);
});

test('a cached thumbnail is not revalidated after the key is revoked', async () => {
  const {license, path, projectData} = await sendProject(server);
  const thumbnailPath = `${path}/photos/${projectData.items[0].photos[0].id}/thumbnail`;
  const office = await createClerk(license);
  const {headers} = await office.get(thumbnailPath);

  await revokeLicense(server.database, license.key);

  await office
    .get(thumbnailPath)
    .set('If-None-Match', headers.etag)
    .expect(404);
});

describe('deleting a transfer', () => {
  test('asks first, and names what goes', async () => {
    const {office, path} = await sendProject(server);

    assert.match(
      (await office.get(`${path}/delete`)).text,
      /Delete “Road Repair” and its 3 photos\?/,
    );
  });

  test('removes its files', async () => {
    const {office, path, sender} = await sendProject(server);

    await office.post(`${path}/delete`).expect(303);

    assert.deepEqual(
      await readdir(join(server.exportDirectory, sender.user.id)),
      [],
    );
  });

  test('is refused for an account with the same key', async () => {
    const {license, path} = await sendProject(server);
    const office = await createClerk(license);

    await office.post(`${path}/delete`).expect(403);
  });
});

test("deleting the sender's account deletes its files", async () => {
  const {sender} = await sendProject(server);

  await server.request
    .post('/auth/delete')
    .auth(sender.token, {type: 'bearer'})
    .send({password: sender.password});

  assert.ok(!(await readdir(server.exportDirectory)).includes(sender.user.id));
});
