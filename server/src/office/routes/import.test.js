import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';

import {
  assertPageText,
  createOfficeClient,
} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';
import {
  buildPhotographedProject,
  buildTransferParts,
} from '../../../../test/helpers/transferPackages.js';

const server = await startTestServer();
after(() => server.stop());

describe('importing a file', () => {
  async function importFile(bytes, licenseFields) {
    const account = await server.createAccount({
      license: await server.createLicense(licenseFields),
    });
    const office = createOfficeClient(server, account);
    const {body} = await office
      .post('/import')
      .accept('json')
      .type('application/zip')
      .send(Buffer.from(bytes));
    return {office, body};
  }

  test('adds its project to the list', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {office} = await importFile(part);

    await assertPageText(office, '/', /Road Repair.* 3 Complete/);
  });

  test('needs an active license', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {body} = await importFile(part, {expiresAt: new Date(0)});

    assert.equal(body.error.code, 'licenseRequired');
  });

  test('says that a truncated package is damaged', async () => {
    const [part] = await buildTransferParts(await buildPhotographedProject());

    const {body} = await importFile(part.subarray(0, -100));

    assert.match(body.error.message, /damaged or incomplete/);
  });
});
