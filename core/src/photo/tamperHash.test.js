import fc from 'fast-check';
import sharp from 'sharp';

import {
  buildJpeg,
  buildSavedPhoto,
  computeSha256,
} from '../../../test/helpers/buildSavedPhoto.js';
import {
  readPhotoIdentity,
  verifyPhoto,
  verifyPhotoRecord,
} from './tamperHash.js';

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 3000};

let photo;
let bytes;

beforeAll(async () => {
  ({photo, bytes} = await buildSavedPhoto({
    latitude: 35.68124,
    longitude: 139.76713,
    deliveryMeta: {middleClassification: '舗装工', smallClassification: null},
  }));
});

function replaceText(fileBytes, pattern, replacement) {
  const text = Buffer.from(fileBytes).toString('latin1');
  return Buffer.from(text.replace(pattern, replacement), 'latin1');
}

async function editAndRecomputeHash() {
  const editedBytes = replaceText(bytes, 'Road Repair', 'Road Paving');
  const blankedBytes = replaceText(editedBytes, photo.hash, '0'.repeat(64));
  return replaceText(
    editedBytes,
    photo.hash,
    await computeSha256(blankedBytes),
  );
}

test('the hash is the SHA-256 of the file with its hash field set to zeros', async () => {
  const blankedBytes = replaceText(bytes, photo.hash, '0'.repeat(64));

  expect(await computeSha256(blankedBytes)).toBe(photo.hash);
});

describe('verifyPhoto', () => {
  test('reports a saved photo as ok', async () => {
    expect(await verifyPhoto(bytes, computeSha256)).toBe('ok');
  });

  test('leaves its input unchanged', async () => {
    const buffer = Buffer.from(bytes);

    await verifyPhoto(buffer, computeSha256);

    expect(buffer.equals(bytes)).toBe(true);
  });

  test('never reports ok after any one byte changes', async () => {
    const offsets = fc.nat({max: bytes.length - 1});
    const masks = fc.integer({min: 1, max: 255});

    await fc.assert(
      fc.asyncProperty(offsets, masks, async (offset, mask) => {
        const changedBytes = bytes.slice();
        changedBytes[offset] ^= mask;
        return (await verifyPhoto(changedBytes, computeSha256)) !== 'ok';
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reports appended bytes as altered', async () => {
    const longerBytes = Uint8Array.of(...bytes, 0);

    expect(await verifyPhoto(longerBytes, computeSha256)).toBe('altered');
  });

  test('reports a photo edited by an image library as altered', async () => {
    const editedBytes = await sharp(bytes).flop().keepMetadata().toBuffer();

    expect(await verifyPhoto(editedBytes, computeSha256)).toBe('altered');
  });

  test.each([
    ["another app's JPEG", buildJpeg()],
    ['an empty file', new Uint8Array()],
    ['a text file', Buffer.from('No.1,500')],
  ])('reports %s as unknown', async (_, fileBytes) => {
    expect(await verifyPhoto(fileBytes, computeSha256)).toBe('unknown');
  });

  test('cannot detect a recomputed hash from the file alone', async () => {
    const forgedBytes = await editAndRecomputeHash();

    expect(await verifyPhoto(forgedBytes, computeSha256)).toBe('ok');
  });
});

describe('verifyPhotoRecord', () => {
  test("reports the record's own file as ok", async () => {
    expect(await verifyPhotoRecord(bytes, photo, computeSha256)).toBe('ok');
  });

  test.each([
    ['a recomputed hash', editAndRecomputeHash],
    ['stripped metadata', () => sharp(bytes).toBuffer()],
    ['another intact photo', async () => (await buildSavedPhoto()).bytes],
  ])('reports %s as altered', async (_, buildFile) => {
    const state = await verifyPhotoRecord(
      await buildFile(),
      photo,
      computeSha256,
    );

    expect(state).toBe('altered');
  });
});

describe('readPhotoIdentity', () => {
  test('reads the id and hash of a saved photo', () => {
    expect(readPhotoIdentity(bytes)).toEqual({id: photo.id, hash: photo.hash});
  });

  test('reads fields that an editor rewrote as attributes', async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:Description sokuten:PhotoId="${photo.id}" sokuten:Hash="${photo.hash}"/></x:xmpmeta>`;
    const editedBytes = await sharp(bytes).withXmp(xmp).toBuffer();

    expect(readPhotoIdentity(editedBytes).id).toBe(photo.id);
  });
});
