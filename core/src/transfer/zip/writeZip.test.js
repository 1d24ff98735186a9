import {unzipSync} from 'fflate';
import JSZip from 'jszip';

import {writeZipBytes} from '../../../../test/helpers/transferPackages.js';
import {writeZip} from './writeZip.js';

const PHOTO_BYTE_COUNT = 700_000;
const discardingWriter = {writeBytes: async () => {}};

function buildEntries(count, readBytes = async () => new Uint8Array([1, 2])) {
  return Array.from({length: count}, (_, index) => ({
    name: `photos/${index}.jpg`,
    readBytes,
  }));
}

test.each([
  ['a stored entry', {}, 40_000],
  ['a compressed entry', {isCompressed: true}, 40_000],
  ['an empty entry', {}, 0],
])('writes %s that another zip library reads', async (_, fields, length) => {
  const bytes = Uint8Array.from({length}, (value, index) => index % 251);

  const zipBytes = await writeZipBytes([
    {name: '舗装工/幅.jpg', readBytes: async () => bytes, ...fields},
    ...buildEntries(1),
  ]);

  expect(unzipSync(zipBytes)['舗装工/幅.jpg']).toEqual(bytes);
});

test('stamps an entry with its local time, not with UTC', async () => {
  const [entry] = buildEntries(1);

  const zipBytes = await writeZipBytes([
    {...entry, modifiedAt: '2027-01-08T08:30:00+09:00'},
  ]);

  const {date} = (await JSZip.loadAsync(zipBytes)).file(entry.name);
  expect(date.toISOString()).toBe('2027-01-08T08:30:00.000Z');
});

test('holds one of 1,000 photos of 700 KB at a time', async () => {
  const photoBytes = new Uint8Array(PHOTO_BYTE_COUNT);
  let pendingCount = 0;
  let maxPendingCount = 0;
  const entries = buildEntries(1000, async () => {
    pendingCount += 1;
    maxPendingCount = Math.max(maxPendingCount, pendingCount);
    return photoBytes;
  });
  const writer = {
    async writeBytes(bytes) {
      pendingCount -= Math.floor(bytes.length / PHOTO_BYTE_COUNT);
    },
  };

  await writeZip({entries, writer});

  expect(maxPendingCount).toBe(1);
});

test('reports each entry once it is written', async () => {
  const entries = buildEntries(3);
  const onEntryWritten = jest.fn();

  await writeZip({entries, writer: discardingWriter, onEntryWritten});

  expect(onEntryWritten.mock.calls.flat()).toEqual(entries);
});

test('reads no further photo after Cancel', async () => {
  const controller = new AbortController();
  const readBytes = jest.fn(async () => new Uint8Array(PHOTO_BYTE_COUNT));

  const writing = writeZip({
    entries: buildEntries(1000, readBytes),
    writer: discardingWriter,
    onEntryWritten: () => controller.abort(),
    signal: controller.signal,
  });

  await expect(writing).rejects.toMatchObject({code: 'canceled'});
  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('rejects with the error of a failed write', async () => {
  const writer = {writeBytes: () => Promise.reject(new Error('ENOSPC'))};

  const writing = writeZip({entries: buildEntries(2), writer});

  await expect(writing).rejects.toThrow('ENOSPC');
});

test('rejects a duplicate name instead of dropping an entry', async () => {
  const entries = [...buildEntries(1), ...buildEntries(1)];

  const writing = writeZip({entries, writer: discardingWriter});

  await expect(writing).rejects.toThrow('duplicate');
});
