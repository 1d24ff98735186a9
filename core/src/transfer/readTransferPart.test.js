import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {
  buildPhotographedProject,
  buildTransferParts,
  corruptStoredFile,
  createBytesReader,
  editManifest,
  editZipFiles,
} from '../../../test/helpers/transferPackages.js';
import {PACKAGE_LIMITS} from './packageLimits.js';
import {readTransferPart} from './readTransferPart.js';
import {readZipEntry} from './zip/readZipEntry.js';

const SEED = 20270108;
const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';
const DECLARED_SIZE_OFFSET = 24;
const PACKAGE_ERROR_CODES = [
  'packageDamaged',
  'packageForeign',
  'packageTooLarge',
  'packageVersionUnsupported',
];

let project;
let zipBytes;

beforeAll(async () => {
  project = await buildPhotographedProject();
  [zipBytes] = await buildTransferParts(project);
});

async function readWholePart(bytes) {
  const reader = createBytesReader(bytes);
  const {manifest, entriesByFileUri} = await readTransferPart(reader);
  const bytesByFileUri = new Map();
  for (const [fileUri, entry] of entriesByFileUri) {
    bytesByFileUri.set(fileUri, await readZipEntry(reader, entry));
  }
  return {projectData: manifest.projectData, bytesByFileUri};
}

function serializeProject({projectData, bytesByFileUri}) {
  const files = Buffer.concat([...bytesByFileUri.values()]).toString('base64');
  return JSON.stringify(projectData) + files;
}

/** Resolves to 'unchanged', 'changed', or the code or message of the error. */
async function getReadOutcome(bytes) {
  try {
    const content = serializeProject(await readWholePart(bytes));
    return content === serializeProject(project) ? 'unchanged' : 'changed';
  } catch (error) {
    return error.code ?? error.message;
  }
}

function setFirstEntrySize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  const headerOffset = buffer.indexOf(DIRECTORY_HEADER_SIGNATURE);
  buffer.writeUInt32LE(byteCount, headerOffset + DECLARED_SIZE_OFFSET);
  return new Uint8Array(buffer);
}

function listProperties(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.keys(value).flatMap(key => [
    {owner: value, key},
    ...listProperties(value[key]),
  ]);
}

test('reads back the project and the bytes of its photos', async () => {
  expect(await readWholePart(zipBytes)).toEqual(project);
});

test('reads a part that another program compressed again', async () => {
  const recompressedBytes = editZipFiles(zipBytes, () => {});

  expect(await readWholePart(recompressedBytes)).toEqual(project);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a file that is not a zip', strToU8('測点,幅\n'.repeat(20))],
  ['a zip without project.json', zipSync({'a.txt': strToU8('a')})],
  ["another program's project.json", zipSync({'project.json': strToU8('{}')})],
])('rejects %s as foreign', async (_, bytes) => {
  expect(await getReadOutcome(bytes)).toBe('packageForeign');
});

test('rejects a newer format version', async () => {
  const bytes = editManifest(zipBytes, manifest => {
    manifest.formatVersion = 2;
  });

  expect(await getReadOutcome(bytes)).toBe('packageVersionUnsupported');
});

test('rejects an incomplete download as damaged', async () => {
  expect(await getReadOutcome(zipBytes.slice(0, -100))).toBe('packageDamaged');
});

test('rejects a photo with a changed byte as damaged', async () => {
  const [photoBytes] = project.bytesByFileUri.values();

  const bytes = corruptStoredFile(zipBytes, photoBytes);

  expect(await getReadOutcome(bytes)).toBe('packageDamaged');
});

test('rejects a part from which a photo was removed', async () => {
  const bytes = editZipFiles(zipBytes, files => {
    delete files[Object.keys(files).at(-1)];
  });

  expect(await getReadOutcome(bytes)).toBe('packageDamaged');
});

test.each(['../../a.jpg', 'projects/another-project/a.jpg'])(
  'rejects the photo path %s',
  async fileUri => {
    const bytes = editManifest(zipBytes, manifest => {
      manifest.projectData.items[0].photos[0].fileUri = fileUri;
      manifest.files[0].fileUri = fileUri;
    });

    expect(await getReadOutcome(bytes)).toBe('packageDamaged');
  },
);

test.each([
  ['a value that is not a decimal', {actualValue: '1e3'}],
  ['an id that is an Object property', {id: '__proto__'}],
  ['a parent that does not exist', {itemId: 'another-item'}],
])('rejects a point with %s', async (_, fields) => {
  const bytes = editManifest(zipBytes, manifest => {
    Object.assign(manifest.projectData.items[0].points[0], fields);
  });

  expect(await getReadOutcome(bytes)).toBe('packageDamaged');
});

test('rejects an item whose differenceUnit does not suit its unit', async () => {
  const bytes = editManifest(zipBytes, manifest => {
    manifest.projectData.items[0].differenceUnit = 'deg';
  });

  expect(await getReadOutcome(bytes)).toBe('packageDamaged');
});

test('rejects more entries than the limit', async () => {
  const entries = Array.from(
    {length: PACKAGE_LIMITS.entryCount + 1},
    (_, index) => [`${index}.txt`, new Uint8Array()],
  );

  const bytes = zipSync(Object.fromEntries(entries), {level: 0});

  expect(await getReadOutcome(bytes)).toBe('packageTooLarge');
});

test.each(['entryByteCount', 'unpackedByteCount'])(
  'rejects a declared size over the limit %s',
  async limitName => {
    const bytes = setFirstEntrySize(zipBytes, PACKAGE_LIMITS[limitName] + 1);

    expect(await getReadOutcome(bytes)).toBe('packageTooLarge');
  },
);

test('rejects an entry that inflates past its declared size', async () => {
  const bytes = zipSync({'project.json': new Uint8Array(1_000_000)});

  const outcome = await getReadOutcome(setFirstEntrySize(bytes, 10));

  expect(outcome).toBe('packageDamaged');
});

test('reads a part with mutated bytes unchanged, or names the cause', async () => {
  const mutation = fc.record({
    offset: fc.nat(zipBytes.length - 1),
    value: fc.nat(255),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, {maxLength: 3}), async mutations => {
      const bytes = zipBytes.slice();
      mutations.forEach(({offset, value}) => bytes.set([value], offset));

      expect(['unchanged', ...PACKAGE_ERROR_CODES]).toContain(
        await getReadOutcome(bytes),
      );
    }),
    {seed: SEED, numRuns: 2000},
  );
});

test('names the cause for a part truncated at any length', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(zipBytes.length - 1), async length => {
      expect(PACKAGE_ERROR_CODES).toContain(
        await getReadOutcome(zipBytes.slice(0, length)),
      );
    }),
    {seed: SEED, numRuns: 200},
  );
});

test('accepts a manifest with any one value replaced, or names the cause', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.jsonValue(), async (index, value) => {
      const bytes = editManifest(zipBytes, manifest => {
        const properties = listProperties(manifest);
        const {owner, key} = properties[index % properties.length];
        owner[key] = value;
      });

      expect(['unchanged', 'changed', ...PACKAGE_ERROR_CODES]).toContain(
        await getReadOutcome(bytes),
      );
    }),
    {seed: SEED, numRuns: 200},
  );
});
