import {AppError} from '../../common/index.js';
import {PACKAGE_LIMITS} from '../packageLimits.js';

export const LOCAL_HEADER = {signature: 0x04034b50, length: 30};

/** Reads exactly `length` bytes. Both arguments come from the archive and are not trusted. */
export async function readRange(reader, offset, length) {
  const isInRange =
    offset + length <= reader.size && length <= PACKAGE_LIMITS.entryByteCount;
  const bytes = isInRange ? await reader.readBytes(offset, length) : null;
  if (bytes?.length !== length) {
    throw new AppError(
      'packageDamaged',
      `Cannot read ${length} bytes at offset ${offset} of ${reader.size}`,
    );
  }
  return bytes;
}

export async function readView(reader, offset, length) {
  const bytes = await readRange(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
