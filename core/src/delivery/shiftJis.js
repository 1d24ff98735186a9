import Encoding from 'encoding-japanese';

const MAX_SINGLE_BYTE_CODE = 0xff;
const BITS_PER_BYTE = 8;

// The Shift_JIS codes that the delivery standard allows. The encoder alone is
// no check: it also accepts the vendor extensions of CP932.
const ALLOWED_CODE_RANGES = [
  [0x20, 0x7e], // JIS X 0201 without katakana
  [0x8140, 0x81fc], // JIS X 0208 rows 1–2: symbols
  [0x829f, 0x84be], // Rows 4–8: kana, Greek, Cyrillic, box drawing
  [0x889f, 0xeaa4], // Rows 16–84: kanji
];

const codesByCharacter = new Map();

/** Returns the Shift_JIS code of one character, or null when it has none. */
function getShiftJisCode(character) {
  if (!codesByCharacter.has(character)) {
    const [firstByte = null, secondByte] = Encoding.convert(character, {
      from: 'UNICODE',
      to: 'SJIS',
      type: 'array',
      fallback: 'ignore',
    });
    const code =
      secondByte === undefined
        ? firstByte
        : (firstByte << BITS_PER_BYTE) | secondByte;
    codesByCharacter.set(character, code);
  }
  return codesByCharacter.get(character);
}

export function isDeliveryCharacter(character) {
  const code = getShiftJisCode(character);
  return ALLOWED_CODE_RANGES.some(
    ([firstCode, lastCode]) => code >= firstCode && code <= lastCode,
  );
}

/** A full-width character takes two bytes and a half-width one takes one. */
export function countShiftJisBytes(text) {
  let byteCount = 0;
  for (const character of text) {
    byteCount += getShiftJisCode(character) > MAX_SINGLE_BYTE_CODE ? 2 : 1;
  }
  return byteCount;
}

/** Throws on a character without a code, where a general encoder would write "?". */
export function encodeShiftJis(text) {
  const bytes = new Uint8Array(text.length * 2);
  let byteCount = 0;
  for (const character of text) {
    const code = getShiftJisCode(character);
    if (code === null) {
      throw new RangeError(`text holds "${character}", which Shift_JIS lacks`);
    }
    if (code > MAX_SINGLE_BYTE_CODE) {
      bytes[byteCount++] = code >> BITS_PER_BYTE;
    }
    bytes[byteCount++] = code & MAX_SINGLE_BYTE_CODE;
  }
  return bytes.slice(0, byteCount);
}
