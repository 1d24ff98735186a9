import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {
  assertPageText,
  createOfficeClient,
  sendEditedProject,
  sendParts,
  sendProject,
} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';
import {
  buildPhotographedProject,
  buildTransferParts,
  ONE_PHOTO_PER_PART,
} from '../../../../test/helpers/transferPackages.js';

const server = await startTestServer();
after(() => server.stop());

describe('the list of projects', () => {
  test('is newest first', async () => {
    const {office, sender} = await sendProject(server);
    const project = await buildPhotographedProject({
      project: {name: 'East Bank'},
    });

    await sendParts(server, sender, await buildTransferParts(project));

    await assertPageText(office, '/', /East Bank.*Road Repair/);
  });

  test('shows the parts of a transfer as one row that names the missing part', async () => {
    const sender = await server.createAccount({
      license: await server.createLicense(),
    });
    const project = await buildPhotographedProject();
    const [firstPart, , thirdPart] = await buildTransferParts({
      ...project,
      maxPartByteCount: ONE_PHOTO_PER_PART,
    });

    await sendParts(server, sender, [thirdPart, firstPart]);

    const {text} = await createOfficeClient(server, sender).get('/');
    assert.deepEqual(text.match(/Road Repair|Part.* missing/g), [
      'Road Repair',
      'Part 2 of 3 missing',
    ]);
  });

  test('counts the photos whose files were missing on the phone', async () => {
    const {office} = await sendEditedProject(
      server,
      ({photo, bytesByFileUri}) => bytesByFileUri.delete(photo.fileUri),
    );

    await assertPageText(office, '/', /1 file missing/);
  });
});
