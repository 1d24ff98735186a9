const MEGABYTE = 1_000_000;

/** Limits of one part. The writer stays within them, and every reader enforces them. */
export const PACKAGE_LIMITS = {
  partByteCount: 500 * MEGABYTE,
  unpackedByteCount: 600 * MEGABYTE,
  // An entry is read into memory whole.
  entryByteCount: 64 * MEGABYTE,
  entryCount: 10_000,
  photosPerPart: 2_000,
  partCount: 1_000,
};
