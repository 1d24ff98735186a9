import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';

import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {
  deleteAllTransfers,
  listStoredPaths,
  queryColumn,
  uploadPart,
} from '../../../test/helpers/storedTransfers.js';
import {
  buildPhotographedProject,
  buildTransferParts,
} from '../../../test/helpers/transferPackages.js';
import {deleteTransfer} from './deleteTransfer.js';

const server = await startTestServer();
const license = await server.createLicense();
const [wholePackage] = await buildTransferParts(
  await buildPhotographedProject(),
);

let sender;

beforeEach(async () => {
  await deleteAllTransfers(server);
  sender = await server.createAccount({license});
});
after(() => server.stop());

test('deletes the files of a deleted transfer', async () => {
  const {body} = await uploadPart(server, sender, wholePackage);

  await deleteTransfer(server.dependencies, {
    transferId: body.id,
    senderId: sender.user.id,
  });

  assert.deepEqual(await listStoredPaths(server), []);
});

test('lets only the sender delete a transfer', async () => {
  const {body} = await uploadPart(server, sender, wholePackage);
  const clerk = await server.createAccount({license});

  await deleteTransfer(server.dependencies, {
    transferId: body.id,
    senderId: clerk.user.id,
  });

  assert.deepEqual(await queryColumn(server, 'SELECT id FROM transfers'), [
    body.id,
  ]);
});

test('deletes the files of a deleted account', async () => {
  await uploadPart(server, sender, wholePackage).expect(201);

  await server.request
    .post('/auth/delete')
    .auth(sender.token, {type: 'bearer'})
    .send({password: sender.password})
    .expect(204);

  assert.deepEqual(await listStoredPaths(server), []);
});
