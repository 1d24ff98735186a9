import crc32 from 'crc-32';
import {Inflate} from 'fflate';

import {AppError} from '../../common/index.js';
import {PACKAGE_LIMITS} from '../packageLimits.js';
import {LOCAL_HEADER, readRange, readView} from './zipRecords.js';

const COMPRESSION_METHODS = {store: 0, deflate: 8};
// Deflate expands at most 1,032 times, which bounds the output of one step at 17 MB.
const INFLATE_CHUNK_LENGTH = 16_384;

function createDamageError(entry, cause) {
  return new AppError('packageDamaged', `Entry "${entry.name}": ${cause}`);
}

/** Inflates in steps, and stops as soon as the output exceeds the declared size. */
function inflateEntry(entry, compressedBytes) {
  const bytes = new Uint8Array(entry.byteCount);
  let inflatedByteCount = 0;
  const inflater = new Inflate(chunk => {
    bytes.set(chunk, inflatedByteCount);
    inflatedByteCount += chunk.length;
  });
  try {
    const {length} = compressedBytes;
    for (let start = 0; start < length; start += INFLATE_CHUNK_LENGTH) {
      const end = start + INFLATE_CHUNK_LENGTH;
      inflater.push(compressedBytes.subarray(start, end), end >= length);
    }
  } catch (error) {
    throw createDamageError(entry, error.message);
  }
  return bytes;
}

function decompressEntry(entry, compressedBytes) {
  switch (entry.compressionMethod) {
    case COMPRESSION_METHODS.store:
      return compressedBytes;
    case COMPRESSION_METHODS.deflate:
      return inflateEntry(entry, compressedBytes);
    default:
      throw createDamageError(
        entry,
        `unsupported compressionMethod ${entry.compressionMethod}`,
      );
  }
}

async function readDataOffset(reader, entry) {
  const {headerOffset} = entry;
  const header = await readView(reader, headerOffset, LOCAL_HEADER.length);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw createDamageError(entry, `no local header at ${headerOffset}`);
  }
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER.length + nameLength + extraFieldLength;
}

/** Resolves to the bytes of an `entry` from `readZipDirectory`, checked against its CRC-32. */
export async function readZipEntry(reader, entry) {
  if (entry.byteCount > PACKAGE_LIMITS.entryByteCount) {
    throw new AppError(
      'packageTooLarge',
      `Entry "${entry.name}" has ${entry.byteCount} bytes, over the limit of ${PACKAGE_LIMITS.entryByteCount}`,
    );
  }
  const dataOffset = await readDataOffset(reader, entry);
  const bytes = decompressEntry(
    entry,
    await readRange(reader, dataOffset, entry.compressedByteCount),
  );
  if (bytes.length !== entry.byteCount || crc32.buf(bytes) !== entry.crc32) {
    throw createDamageError(entry, 'size or CRC-32 mismatch');
  }
  return bytes;
}
