// The hash is the SHA-256 of the whole file with the 64 characters of its XMP
// hash field set to "0". `computeSha256(bytes)` resolves to lowercase hex.
import {encodeUtf8} from '../common/utf8.js';
import {readXmpIdentity} from './xmp.js';

const SHA256_HEX_LENGTH = 64;

export const BLANK_HASH = '0'.repeat(SHA256_HEX_LENGTH);

function findIdentity(bytes) {
  try {
    return readXmpIdentity(bytes);
  } catch (error) {
    if (error.code === 'invalidJpeg') {
      return null;
    }
    throw error;
  }
}

/** Hashes `bytes`, whose hash field holds BLANK_HASH, fills the field in place and resolves to the hash. */
export async function fillHashField(bytes, computeSha256) {
  const hash = await computeSha256(bytes);
  bytes.set(encodeUtf8(hash), readXmpIdentity(bytes).hashOffset);
  return hash;
}

/** Returns the `{id, hash}` that a file claims, or null for any file without them. */
export function readPhotoIdentity(bytes) {
  const identity = findIdentity(bytes);
  return identity && {id: identity.id, hash: identity.hash};
}

/** Checks a file alone. Resolves to 'ok', 'altered', or 'unknown' when it carries no hash. */
export async function verifyPhoto(bytes, computeSha256) {
  const identity = findIdentity(bytes);
  if (!identity) {
    return 'unknown';
  }
  const blankedBytes = new Uint8Array(bytes);
  blankedBytes.set(encodeUtf8(BLANK_HASH), identity.hashOffset);
  const actualHash = await computeSha256(blankedBytes);
  return actualHash === identity.hash ? 'ok' : 'altered';
}

/**
 * Checks a file against its record, which also catches a recomputed hash and
 * stripped metadata. Resolves to 'ok' or 'altered'.
 */
export async function verifyPhotoRecord(bytes, photo, computeSha256) {
  const identity = findIdentity(bytes);
  if (identity?.id !== photo.id || identity.hash !== photo.hash) {
    return 'altered';
  }
  return verifyPhoto(bytes, computeSha256);
}
