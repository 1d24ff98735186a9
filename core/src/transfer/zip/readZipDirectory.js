// jszip reads only whole archives and fflate only front to back. Reading the central
// directory here gives access to any one entry. Offsets follow APPNOTE.TXT, section 4.3.
import {AppError, decodeUtf8} from '../../common/index.js';
import {PACKAGE_LIMITS} from '../packageLimits.js';
import {LOCAL_HEADER, readView} from './zipRecords.js';

const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  maxCommentLength: 0xffff,
};
const DIRECTORY_HEADER = {signature: 0x02014b50, length: 46};

async function startsWithLocalHeader(reader) {
  if (reader.size < LOCAL_HEADER.length) {
    return false;
  }
  const header = await readView(reader, 0, LOCAL_HEADER.length);
  return header.getUint32(0, true) === LOCAL_HEADER.signature;
}

async function readEndRecord(reader) {
  const tailLength = Math.min(
    reader.size,
    END_RECORD.length + END_RECORD.maxCommentLength,
  );
  const tail = await readView(reader, reader.size - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return {
        entryCount: tail.getUint16(offset + 10, true),
        directoryByteCount: tail.getUint32(offset + 12, true),
        directoryOffset: tail.getUint32(offset + 16, true),
      };
    }
  }
  if (await startsWithLocalHeader(reader)) {
    throw new AppError('packageDamaged', 'The zip has no end record');
  }
  throw new AppError('packageForeign', 'The file is not a zip');
}

function parseDirectoryHeader(directory, offset) {
  const nameOffset = offset + DIRECTORY_HEADER.length;
  if (
    nameOffset > directory.byteLength ||
    directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature
  ) {
    throw new AppError('packageDamaged', `No directory header at ${offset}`);
  }
  const nameLength = directory.getUint16(offset + 28, true);
  const extraFieldLength = directory.getUint16(offset + 30, true);
  const commentLength = directory.getUint16(offset + 32, true);
  const nextOffset = nameOffset + nameLength + extraFieldLength + commentLength;
  if (nextOffset > directory.byteLength) {
    throw new AppError('packageDamaged', `Truncated header at ${offset}`);
  }
  const nameBytes = new Uint8Array(
    directory.buffer,
    directory.byteOffset + nameOffset,
    nameLength,
  );
  const entry = {
    name: decodeUtf8(nameBytes),
    compressionMethod: directory.getUint16(offset + 10, true),
    crc32: directory.getInt32(offset + 16, true),
    compressedByteCount: directory.getUint32(offset + 20, true),
    byteCount: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  return {entry, nextOffset};
}

function assertWithinLimit(limitName, value) {
  const limit = PACKAGE_LIMITS[limitName];
  if (value > limit) {
    throw new AppError(
      'packageTooLarge',
      `${limitName} ${value} exceeds the limit of ${limit}`,
    );
  }
}

/**
 * Reads the central directory through `reader`, `{size, readBytes(offset, length)}`.
 * Resolves to a Map from name to entry. An entry is plain data for `readZipEntry`.
 */
export async function readZipDirectory(reader) {
  const {entryCount, directoryByteCount, directoryOffset} =
    await readEndRecord(reader);
  assertWithinLimit('entryCount', entryCount);
  const directory = await readView(reader, directoryOffset, directoryByteCount);

  const entriesByName = new Map();
  let unpackedByteCount = 0;
  let offset = 0;
  for (let index = 0; index < entryCount; index += 1) {
    const {entry, nextOffset} = parseDirectoryHeader(directory, offset);
    if (entriesByName.has(entry.name)) {
      throw new AppError('packageDamaged', `Duplicate entry "${entry.name}"`);
    }
    entriesByName.set(entry.name, entry);
    unpackedByteCount += Math.max(entry.byteCount, entry.compressedByteCount);
    offset = nextOffset;
  }
  assertWithinLimit('unpackedByteCount', unpackedByteCount);
  return entriesByName;
}
