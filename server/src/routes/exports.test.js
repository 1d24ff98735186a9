import assert from 'node:assert/strict';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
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
  editManifest,
  ONE_PHOTO_PER_PART,
} from '../../../test/helpers/transferPackages.js';
import {readPartEntry} from '../exports/exportFiles.js';

const server = await startTestServer();
const license = await server.createLicense();

const project = await buildPhotographedProject();
const [firstPhotoBytes] = project.bytesByFileUri.values();
const [wholePackage] = await buildTransferParts(project);
const parts = await buildTransferParts({
  ...project,
  maxPartByteCount: ONE_PHOTO_PER_PART,
});

let sender;

beforeEach(async () => {
  await deleteAllTransfers(server);
  sender = await server.createAccount({license});
});
after(() => server.stop());

test('stores a package exactly as it was sent', async () => {
  await uploadPart(server, sender, wholePackage).expect(201);

  const [path] = await listStoredPaths(server);
  assert.deepEqual(await readFile(path), Buffer.from(wholePackage));
});

test('records the license that a transfer was sent under', async () => {
  await uploadPart(server, sender, wholePackage).expect(201);

  const licenseIds = await queryColumn(
    server,
    'SELECT license_id FROM transfers',
  );
  assert.deepEqual(licenseIds, [license.id]);
});

test('reads one stored photo through its indexed entry', async () => {
  await uploadPart(server, sender, parts[0]).expect(201);
  const {rows} = await server.database.query(
    'SELECT part_id AS "partId", zip_entry AS "zipEntry" FROM transfer_photos',
  );

  const bytes = await readPartEntry(server.exportDirectory, {
    ...rows[0],
    senderId: sender.user.id,
  });

  assert.deepEqual(bytes, Buffer.from(firstPhotoBytes));
});

test('answers 401 without a session', async () => {
  await uploadPart(server, {token: 'unknown'}, wholePackage).expect(401);
});

test('answers 403 once the license has expired', async () => {
  const account = await server.createAccount({
    license: await server.createLicense({expiresAt: new Date(0)}),
  });

  await uploadPart(server, account, wholePackage).expect(403);
});

test('reports a transfer as pending until its last part arrives, in any order', async () => {
  const statuses = [];
  for (const part of [parts[2], parts[0], parts[1]]) {
    statuses.push((await uploadPart(server, sender, part)).body.status);
  }

  assert.deepEqual(statuses, ['pending', 'pending', 'done']);
});

test('joins parts that arrive concurrently into one transfer', async () => {
  await Promise.all(
    parts.map(part => uploadPart(server, sender, part).expect(201)),
  );

  assert.equal(
    (await queryColumn(server, 'SELECT id FROM transfers')).length,
    1,
  );
});

test('keeps one copy of a part that is sent again', async () => {
  await uploadPart(server, sender, wholePackage).expect(201);
  await uploadPart(server, sender, wholePackage).expect(201);

  assert.equal((await listStoredPaths(server)).length, 1);
});

test('answers 422 for a part that repeats the photo of another part', async () => {
  await uploadPart(server, sender, parts[0]).expect(201);
  const renumberedPart = editManifest(parts[0], manifest => {
    manifest.partNumber = 2;
  });

  await uploadPart(server, sender, renumberedPart).expect(422);
});

test('replaces every earlier part with a later revision', async () => {
  await uploadPart(server, sender, parts[1]).expect(201);
  const revisedPart = editManifest(parts[0], manifest => {
    manifest.revision = 'revision-2';
  });

  await uploadPart(server, sender, revisedPart).expect(201);

  const numbers = await queryColumn(
    server,
    'SELECT part_number FROM transfer_parts',
  );
  assert.deepEqual(numbers, [1]);
});

test('answers 409 for a part of an earlier revision', async () => {
  await uploadPart(server, sender, parts[1]).expect(201);
  const earlierPart = editManifest(parts[0], manifest => {
    manifest.revision = 'revision-0';
    manifest.createdAt = '2027-01-01T00:00:00+09:00';
  });

  await uploadPart(server, sender, earlierPart).expect(409);
});

test("never replaces another sender's transfer that has the same id", async () => {
  await uploadPart(server, sender, wholePackage).expect(201);
  const otherSender = await server.createAccount({license});

  await uploadPart(server, otherSender, wholePackage);

  assert.equal((await listStoredPaths(server)).length, 2);
});

test('deletes an upload that a crash left behind', async () => {
  const stalePath = join(server.exportDirectory, 'uploads', '1000-crashed');
  await mkdir(join(server.exportDirectory, 'uploads'));
  await writeFile(stalePath, 'PK');

  await uploadPart(server, sender, wholePackage).expect(201);

  assert.ok(!(await listStoredPaths(server)).includes(stalePath));
});
