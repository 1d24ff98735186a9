import {AppError} from '@sokuten/core';

const MEGABYTE = 1_000_000;
// Left free so that values and photos can still be saved afterwards.
const RESERVED_BYTE_COUNT = 20 * MEGABYTE;

export async function assertFreeSpace(fileSystem, byteCount) {
  const freeByteCount = await fileSystem.getFreeByteCount();
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - freeByteCount;
  if (missingByteCount > 0) {
    throw new AppError(
      'freeSpaceInsufficient',
      `Cannot write ${byteCount} bytes with ${freeByteCount} bytes free`,
      {missingMegabytes: Math.ceil(missingByteCount / MEGABYTE)},
    );
  }
}
