import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {mkdir, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {Readable} from 'node:stream';
import {after, beforeEach, test} from 'node:test';

import {startTestServer} from '../../../test/helpers/startTestServer.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  corruptStoredFile,
  editManifest,
  editZipFiles,
  ONE_PHOTO_PER_PART,
} from '../../../test/helpers/transferPackages.js';
import {deleteTransfer} from '../exports/deleteTransfer.js';
import {readPartEntry} from '../exports/exportFiles.js';
import {receivePackage} from '../exports/receivePackage.js';

const exportLimits = {uploadByteCount: 200_000, accountByteCount: 300_000};
const server = await startTestServer({exportLimits});
const {database, dependencies, exportDirectory} = server;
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
  await database.query('DELETE FROM users');
  await rm(exportDirectory, {recursive: true});
  await mkdir(exportDirectory);
  sender = await server.createAccount({license});
});
after(() => server.stop());

function uploadPart(bytes, {token} = sender) {
  return server.request
    .post('/exports')
    .auth(token, {type: 'bearer'})
    .type('application/zip')
    .send(Buffer.from(bytes));
}

async function listStoredPaths() {
  const entries = await readdir(exportDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

async function queryColumn(text) {
  const {rows} = await database.query({text, rowMode: 'array'});
  return rows.flat();
}

async function buildPaddedPackage(byteCount) {
  const [bytes] = await buildTransferParts(project);
  return editZipFiles(bytes, files => {
    files['padding.bin'] = randomBytes(byteCount);
  });
}

test('stores a package exactly as it was sent', async () => {
  await uploadPart(wholePackage).expect(201);

  const [path] = await listStoredPaths();
  assert.deepEqual(await readFile(path), Buffer.from(wholePackage));
});

test('records the license that a transfer was sent under', async () => {
  await uploadPart(wholePackage).expect(201);

  const licenseIds = await queryColumn('SELECT license_id FROM transfers');
  assert.deepEqual(licenseIds, [license.id]);
});

test('reads one stored photo through its indexed entry', async () => {
  await uploadPart(parts[0]).expect(201);
  const {rows} = await database.query(
    'SELECT part_id AS "partId", zip_entry AS "zipEntry" FROM transfer_photos',
  );

  const bytes = await readPartEntry(exportDirectory, {
    ...rows[0],
    senderId: sender.user.id,
  });

  assert.deepEqual(bytes, Buffer.from(firstPhotoBytes));
});

test('answers 401 without a session', async () => {
  await uploadPart(wholePackage, {token: 'unknown'}).expect(401);
});

test('answers 403 once the license has expired', async () => {
  const account = await server.createAccount({
    license: await server.createLicense({expiresAt: new Date(0)}),
  });

  await uploadPart(wholePackage, account).expect(403);
});

test('reports a transfer as pending until its last part arrives, in any order', async () => {
  const statuses = [];
  for (const part of [parts[2], parts[0], parts[1]]) {
    statuses.push((await uploadPart(part)).body.status);
  }

  assert.deepEqual(statuses, ['pending', 'pending', 'done']);
});

test('joins parts that arrive concurrently into one transfer', async () => {
  await Promise.all(parts.map(part => uploadPart(part).expect(201)));

  assert.equal((await queryColumn('SELECT id FROM transfers')).length, 1);
});

test('keeps one copy of a part that is sent again', async () => {
  await uploadPart(wholePackage).expect(201);
  await uploadPart(wholePackage).expect(201);

  assert.equal((await listStoredPaths()).length, 1);
});

test('replaces every earlier part with a later revision', async () => {
  await uploadPart(parts[1]).expect(201);
  const revisedPart = editManifest(parts[0], manifest => {
    manifest.revision = 'revision-2';
  });

  await uploadPart(revisedPart).expect(201);

  const numbers = await queryColumn('SELECT part_number FROM transfer_parts');
  assert.deepEqual(numbers, [1]);
});

test('answers 409 for a part of an earlier revision', async () => {
  await uploadPart(parts[1]).expect(201);
  const earlierPart = editManifest(parts[0], manifest => {
    manifest.revision = 'revision-0';
    manifest.createdAt = '2027-01-01T00:00:00+09:00';
  });

  await uploadPart(earlierPart).expect(409);
});

test("never replaces another sender's transfer that has the same id", async () => {
  await uploadPart(wholePackage).expect(201);

  await uploadPart(wholePackage, await server.createAccount({license}));

  assert.equal((await listStoredPaths()).length, 2);
});

test('flags an edited photo that the manifest calls ok', async () => {
  const editedPackage = editZipFiles(wholePackage, files => {
    const photoBytes = Object.values(files).at(-1);
    photoBytes[photoBytes.length - 10] ^= 1;
  });

  await uploadPart(editedPackage).expect(201);

  assert.deepEqual(
    await queryColumn(
      'SELECT tamper_state FROM transfer_photos ORDER BY photo_id',
    ),
    ['ok', 'ok', 'altered'],
  );
});

test('flags a photo whose hash differs from the manifest', async () => {
  const editedPart = editManifest(parts[0], manifest => {
    manifest.projectData.items[0].photos[0].hash = 'b'.repeat(64);
  });

  await uploadPart(editedPart).expect(201);

  const states = await queryColumn('SELECT tamper_state FROM transfer_photos');
  assert.deepEqual(states, ['altered']);
});

test("never uses an entry's name as a path", async () => {
  const bytes = editZipFiles(wholePackage, files => {
    files['../escaped.txt'] = new Uint8Array([1]);
  });

  await uploadPart(bytes).expect(201);

  const paths = await listStoredPaths();
  assert.match(
    paths.map(path => relative(exportDirectory, path)).join(),
    /^[\da-f-]{36}.[\da-f-]{36}\.zip$/,
  );
});

test('accepts a project name with a null character', async () => {
  const bytes = editManifest(wholePackage, manifest => {
    manifest.projectData.project.name = 'Road\u0000Repair';
  });

  await uploadPart(bytes).expect(201);
});

for (const [code, bytes] of [
  ['packageForeign', Buffer.from('not a zip')],
  ['packageDamaged', corruptStoredFile(wholePackage, firstPhotoBytes)],
  ['packageTooLarge', Buffer.alloc(exportLimits.uploadByteCount + 1)],
]) {
  test(`answers ${code} and keeps no file`, async () => {
    const {body} = await uploadPart(bytes);

    assert.equal(body.error.code, code);
    assert.deepEqual(await listStoredPaths(), []);
  });
}

test('answers 413 for an oversized upload without Content-Length', async () => {
  const response = await fetch(`${server.url}/exports`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${sender.token}`},
    body: Readable.from([Buffer.alloc(exportLimits.uploadByteCount * 10)]),
    duplex: 'half',
  });

  assert.equal(response.status, 413);
});

test("refuses a package that would exceed the account's total", async () => {
  await uploadPart(await buildPaddedPackage(160_000)).expect(201);

  const {body} = await uploadPart(await buildPaddedPackage(160_000));

  assert.equal(body.error.code, 'storageQuotaExceeded');
});

test("does not count a replaced part toward the account's total", async () => {
  const bytes = await buildPaddedPackage(160_000);

  await uploadPart(bytes).expect(201);

  await uploadPart(bytes).expect(201);
});

test('keeps no file of an interrupted upload', async () => {
  async function* generateChunks() {
    yield wholePackage.subarray(0, 100);
    throw new Error('aborted');
  }

  await assert.rejects(
    receivePackage(dependencies, {
      user: sender.user,
      stream: Readable.from(generateChunks()),
    }),
    {code: 'packageDamaged'},
  );
  assert.deepEqual(await listStoredPaths(), []);
});

test('deletes an upload that a crash left behind', async () => {
  const stalePath = join(exportDirectory, 'uploads', '1000-crashed');
  await mkdir(join(exportDirectory, 'uploads'));
  await writeFile(stalePath, 'PK');

  await uploadPart(wholePackage).expect(201);

  assert.ok(!(await listStoredPaths()).includes(stalePath));
});

test('deletes the files of a deleted transfer', async () => {
  const {body} = await uploadPart(wholePackage);

  await deleteTransfer(dependencies, {
    transferId: body.id,
    senderId: sender.user.id,
  });

  assert.deepEqual(await listStoredPaths(), []);
});

test('lets only the sender delete a transfer', async () => {
  const {body} = await uploadPart(wholePackage);
  const clerk = await server.createAccount({license});

  await deleteTransfer(dependencies, {
    transferId: body.id,
    senderId: clerk.user.id,
  });

  assert.deepEqual(await queryColumn('SELECT id FROM transfers'), [body.id]);
});

test('deletes the files of a deleted account', async () => {
  await uploadPart(wholePackage).expect(201);

  await server.request
    .post('/auth/delete')
    .auth(sender.token, {type: 'bearer'})
    .send({password: sender.password})
    .expect(204);

  assert.deepEqual(await listStoredPaths(), []);
});
