import {PACKAGE_LIMITS} from './packageLimits.js';

// Upper bound of an entry's two headers, each of which holds its name twice.
const ENTRY_OVERHEAD_BYTE_COUNT = 3_000;

/** Upper bound of the size of a zip that stores `files`, each with a `byteCount`. */
export function estimateZipByteCount(files) {
  return files.reduce(
    (sum, file) => sum + file.byteCount + ENTRY_OVERHEAD_BYTE_COUNT,
    0,
  );
}

/**
 * Splits `files`, each with a `byteCount`, into consecutive groups that each fit
 * in a zip of `maxByteCount`. Returns at least one group, which may be empty.
 */
export function splitIntoParts(files, maxByteCount) {
  const parts = [[]];
  let partByteCount = 0;
  for (const file of files) {
    const fileByteCount = estimateZipByteCount([file]);
    const fileCount = parts.at(-1).length;
    const isPartFull =
      fileCount >= PACKAGE_LIMITS.photosPerPart ||
      partByteCount + fileByteCount > maxByteCount;
    if (fileCount > 0 && isPartFull) {
      parts.push([]);
      partByteCount = 0;
    }
    parts.at(-1).push(file);
    partByteCount += fileByteCount;
  }
  return parts;
}
