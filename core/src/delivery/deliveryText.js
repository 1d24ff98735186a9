import {countShiftJisBytes, isDeliveryCharacter} from './shiftJis.js';

// 127 full-width characters; two half-width characters count as one.
const MAX_TEXT_BYTE_COUNT = 254;
const ELLIPSIS = '…';

// Conversions that Unicode normalization does not make. JIS X 0201 has a yen
// sign and an overline where ASCII has a backslash and a tilde.
const EQUIVALENTS = {
  '\u2212': '-', // Minus sign
  '\u2013': '-', // En dash
  '\u2014': '\u2015', // Em dash to horizontal bar
  '\u00c5': '\u212b', // NFC turns the angstrom sign into this letter
  '\\': '＼',
  '~': '～',
  '¥': '￥',
  '‾': '￣',
  '·': '・',
  '≤': '≦',
  '≥': '≧',
  '⌀': 'φ',
  '\u3099': '゛', // Voiced sound marks that combine with no kana
  '\u309a': '゜',
};

const HALF_WIDTH_KANA_RUN = /[\uff61-\uff9f]+/g;
const LINE_BREAK_OR_TAB_RUN = /[\t\r\n]+/g;
const ZERO_WIDTH_OR_VARIATION_SELECTOR =
  /[\u200b-\u200d\ufeff]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;
const CIRCLED_NUMBER = /[①-⑳㉑-㉟㊱-㊿]/g;
const NUMERO_SIGN = /№[.．]?/g;
// Without a caret, 10² would read as 102.
const EXPONENT_START = /(\d)([⁰¹²³⁴-⁹⁻])/g;
// A value is dropped whole: "7012mm" cut to "70" or "7012m" would be false.
const TRAILING_VALUE = /[-+\d.]+[a-z]{0,2}\d?$/;

/** Returns the allowed text that stands for `character`, or null without one. */
function convertCharacter(character) {
  if (character in EQUIVALENTS) {
    return EQUIVALENTS[character];
  }
  if (isDeliveryCharacter(character)) {
    return character;
  }
  const parts = Array.from(
    character.normalize('NFKC'),
    part => EQUIVALENTS[part] ?? part,
  );
  if (!parts.every(isDeliveryCharacter)) {
    return null;
  }
  return parts.join('');
}

/**
 * Converts `text` to the characters that electronic delivery allows. A character
 * without an equivalent stays in the text and is listed once in
 * `unsupportedCharacters`.
 */
export function normalizeDeliveryText(text) {
  const composedText = text
    .replace(ZERO_WIDTH_OR_VARIATION_SELECTOR, '')
    .replace(LINE_BREAK_OR_TAB_RUN, ' ')
    .replace(HALF_WIDTH_KANA_RUN, kana => kana.normalize('NFKC'))
    .replace(CIRCLED_NUMBER, '($&)')
    .replace(NUMERO_SIGN, 'No.')
    .replace(EXPONENT_START, '$1^$2')
    .normalize('NFC');

  const unsupportedCharacters = new Set();
  let convertedText = '';
  for (const character of composedText) {
    const equivalent = convertCharacter(character);
    if (equivalent === null) {
      unsupportedCharacters.add(character);
    }
    convertedText += equivalent ?? character;
  }
  return {
    text: convertedText,
    unsupportedCharacters: [...unsupportedCharacters],
  };
}

export function fitsDeliveryField(text) {
  return countShiftJisBytes(text) <= MAX_TEXT_BYTE_COUNT;
}

/** Shortens normalized `text` to the field length, ending it with an ellipsis. */
export function truncateDeliveryText(text) {
  let byteCount = countShiftJisBytes(ELLIPSIS);
  let truncatedText = '';
  for (const character of text) {
    byteCount += countShiftJisBytes(character);
    if (byteCount > MAX_TEXT_BYTE_COUNT) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText.replace(TRAILING_VALUE, '') + ELLIPSIS;
}
