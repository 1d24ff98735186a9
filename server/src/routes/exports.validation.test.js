import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {relative} from 'node:path';
import {Readable} from 'node:stream';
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
  corruptStoredFile,
  editManifest,
  editZipFiles,
} from '../../../test/helpers/transferPackages.js';
import {receivePackage} from '../exports/receivePackage.js';

const exportLimits = {uploadByteCount: 200_000, accountByteCount: 300_000};
const server = await startTestServer({exportLimits});
const license = await server.createLicense();

const project = await buildPhotographedProject();
const [firstPhotoBytes] = project.bytesByFileUri.values();
const [wholePackage] = await buildTransferParts(project);

let sender;

beforeEach(async () => {
  await deleteAllTransfers(server);
  sender = await server.createAccount({license});
});
after(() => server.stop());

async function buildPaddedPackage(byteCount) {
  const [bytes] = await buildTransferParts(project);
  return editZipFiles(bytes, files => {
    files['padding.bin'] = randomBytes(byteCount);
  });
}

test('flags an edited photo that the manifest calls ok', async () => {
  const editedPackage = editZipFiles(wholePackage, files => {
    const photoBytes = Object.values(files).at(-1);
    photoBytes[photoBytes.length - 10] ^= 1;
  });

  await uploadPart(server, sender, editedPackage).expect(201);

  assert.deepEqual(
    await queryColumn(
      server,
      'SELECT tamper_state FROM transfer_photos ORDER BY photo_id',
    ),
    ['ok', 'ok', 'altered'],
  );
});

test('flags a photo whose hash differs from the manifest', async () => {
  const editedPart = editManifest(wholePackage, manifest => {
    manifest.projectData.items[0].photos[0].hash = 'b'.repeat(64);
  });

  await uploadPart(server, sender, editedPart).expect(201);

  const states = await queryColumn(
    server,
    'SELECT tamper_state FROM transfer_photos ORDER BY photo_id',
  );
  assert.deepEqual(states, ['altered', 'ok', 'ok']);
});

test("never uses an entry's name as a path", async () => {
  const bytes = editZipFiles(wholePackage, files => {
    files['../escaped.txt'] = new Uint8Array([1]);
  });

  await uploadPart(server, sender, bytes).expect(201);

  const paths = await listStoredPaths(server);
  assert.match(
    paths.map(path => relative(server.exportDirectory, path)).join(),
    /^[\da-f-]{36}.[\da-f-]{36}\.zip$/,
  );
});

test('accepts a project name with a null character', async () => {
  const bytes = editManifest(wholePackage, manifest => {
    manifest.projectData.project.name = 'Road\u0000Repair';
  });

  await uploadPart(server, sender, bytes).expect(201);
});

for (const [code, bytes] of [
  ['packageForeign', Buffer.from('not a zip')],
  ['packageDamaged', corruptStoredFile(wholePackage, firstPhotoBytes)],
  ['packageTooLarge', Buffer.alloc(exportLimits.uploadByteCount + 1)],
]) {
  test(`answers ${code}`, async () => {
    const {body} = await uploadPart(server, sender, bytes);

    assert.equal(body.error.code, code);
  });

  test(`keeps no file after ${code}`, async () => {
    await uploadPart(server, sender, bytes);

    assert.deepEqual(await listStoredPaths(server), []);
  });
}

test('says that a multipart form is not accepted', async () => {
  await server.request
    .post('/exports')
    .auth(sender.token, {type: 'bearer'})
    .attach('file', Buffer.from(wholePackage), 'part.zip')
    .expect(400, /not a multipart form/);
});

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
  await uploadPart(server, sender, await buildPaddedPackage(160_000)).expect(
    201,
  );

  const {body} = await uploadPart(
    server,
    sender,
    await buildPaddedPackage(160_000),
  );

  assert.equal(body.error.code, 'storageQuotaExceeded');
});

test("does not count a replaced part toward the account's total", async () => {
  const bytes = await buildPaddedPackage(160_000);

  await uploadPart(server, sender, bytes).expect(201);

  await uploadPart(server, sender, bytes).expect(201);
});

test('keeps no file of an interrupted upload', async () => {
  async function* generateChunks() {
    yield wholePackage.subarray(0, 100);
    throw new Error('aborted');
  }

  await assert.rejects(
    receivePackage(server.dependencies, {
      user: sender.user,
      stream: Readable.from(generateChunks()),
    }),
    {code: 'packageDamaged'},
  );
  assert.deepEqual(await listStoredPaths(server), []);
});
