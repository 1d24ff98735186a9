import {after, describe, test} from 'node:test';

import {encodeUtf8} from '@sokuten/core';

import {
  assertPageText,
  sendEditedProject,
} from '../../../../test/helpers/office.js';
import {startTestServer} from '../../../../test/helpers/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());

describe('a photo', () => {
  test('shows its blackboard values, tamper state, location and time', async () => {
    const location = {
      latitude: 35.681236,
      longitude: 139.767129,
      locationAccuracy: 4.2,
      locationSource: 'gnss',
    };
    const {office, photoPath} = await sendEditedProject(server, ({photo}) =>
      Object.assign(photo, location),
    );

    await assertPageText(
      office,
      photoPath,
      /500 mm.*496 mm.*−4 mm.*Unaltered 35\.68124, 139\.76713 GPS ±4 m 8 Jan 2027, 08:30/,
    );
  });

  test('whose file was changed is flagged, although the phone reported it unaltered', async () => {
    const {office, path} = await sendEditedProject(
      server,
      ({photo, bytesByFileUri}) => {
        const bytes = bytesByFileUri.get(photo.fileUri);
        bytes[bytes.length - 10] ^= 1;
      },
    );

    await assertPageText(office, `${path}?filter=altered`, /No\.0 .* Altered/);
  });

  test('whose hash differs from the manifest is flagged', async () => {
    const {office, photoPath} = await sendEditedProject(server, ({photo}) => {
      photo.hash = 'f'.repeat(64);
    });

    await assertPageText(office, photoPath, /Altered after it was taken/);
  });

  test('whose file was missing on the phone says so', async () => {
    const {office, photoPath} = await sendEditedProject(
      server,
      ({photo, bytesByFileUri}) => bytesByFileUri.delete(photo.fileUri),
    );

    await assertPageText(office, photoPath, /The photo file is missing/);
  });

  test('whose file is no JPEG gets no thumbnail', async () => {
    const svgBytes = encodeUtf8(
      '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="6"/>',
    );
    const {office, photoPath} = await sendEditedProject(
      server,
      ({photo, bytesByFileUri}) => bytesByFileUri.set(photo.fileUri, svgBytes),
    );

    await office.get(`${photoPath}/thumbnail`).expect(422);
  });

  test('is marked when its value has changed since', async () => {
    const {office, photoPath} = await sendEditedProject(server, ({item}) => {
      item.points[0].actualValue = '497';
    });

    await assertPageText(office, photoPath, /Value changed since photo/);
  });
});
