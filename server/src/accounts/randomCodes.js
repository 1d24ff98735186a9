import {randomInt} from 'node:crypto';

// Omits 0, 1, I, L, O and U, which are misread on paper.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;

/** Returns 16 characters with 78 random bits, for a license key or a new password. */
export function generateCode() {
  const characters = Array.from(
    {length: CODE_LENGTH},
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return characters.join('');
}

/** Splits `code` into hyphenated groups of four characters. */
export function formatCode(code) {
  return code.match(/.{1,4}/g).join('-');
}
