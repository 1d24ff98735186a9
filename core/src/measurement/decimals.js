import Big from 'big.js';

export const MAX_DECIMAL_PLACES = 4;
const MAX_INTEGER_DIGITS = 13;

const FULL_WIDTH_ASCII = /[！-～]+/g;
const MINUS_LIKE_PREFIX = /^[−‐–ー]/;
const PLAIN_NUMBER = /^([+-]?)\s*(\d*)(?:\.(\d*))?$/;
const COMMA_GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const NUMBER_WITH_COMMA = /^[+-]?[\d.]*,[\d.,]*$/;
const NUMBER_WITH_EXPONENT = /^[+-]?[\d.,]+e[+-]?\d+$/i;

/** Converts full-width ASCII only: NFKC of the whole text would read `3²` as 32. */
export function convertToHalfWidth(text) {
  return text.replace(FULL_WIDTH_ASCII, match => match.normalize('NFKC'));
}

function getSyntaxErrorCode(text) {
  if (text === '') {
    return 'decimalEmpty';
  }
  if (NUMBER_WITH_EXPONENT.test(text)) {
    return 'decimalExponent';
  }
  return NUMBER_WITH_COMMA.test(text) ? 'decimalComma' : 'decimalNotANumber';
}

/**
 * Reads a typed or pasted number. Returns `{value}`, an ASCII decimal string
 * that keeps the typed trailing zeros, or `{errorCode}`.
 */
export function parseDecimal(text) {
  const normalizedText = convertToHalfWidth(String(text ?? ''))
    .trim()
    .replace(MINUS_LIKE_PREFIX, '-');
  const ungroupedText = COMMA_GROUPED_NUMBER.test(normalizedText)
    ? normalizedText.replaceAll(',', '')
    : normalizedText;
  const [, sign, integerDigits = '', fractionDigits = ''] =
    PLAIN_NUMBER.exec(ungroupedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return {errorCode: getSyntaxErrorCode(normalizedText)};
  }
  if (fractionDigits.length > MAX_DECIMAL_PLACES) {
    return {errorCode: 'decimalTooManyDecimals'};
  }
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  if (integerPart.length > MAX_INTEGER_DIGITS) {
    return {errorCode: 'decimalTooManyDigits'};
  }
  const magnitude = fractionDigits
    ? `${integerPart}.${fractionDigits}`
    : integerPart;
  return {value: sign === '-' ? negateDecimal(magnitude) : magnitude};
}

export function isZero(value) {
  return !/[1-9]/.test(value);
}

export function isNegative(value) {
  return value.startsWith('-') && !isZero(value);
}

/** Returns -1, 0 or 1. */
export function compareDecimals(left, right) {
  return new Big(left).cmp(right);
}

/** Ignores trailing zeros. Null equals only null. */
export function areDecimalsEqual(left, right) {
  if (left === right) {
    return true;
  }
  return left !== null && right !== null && compareDecimals(left, right) === 0;
}

/** Keeps trailing zeros and never returns a negative zero. */
export function negateDecimal(value) {
  if (value.startsWith('-')) {
    return value.slice(1);
  }
  return isZero(value) ? value : `-${value}`;
}

/** Rounds half away from zero to exactly `decimalPlaces`, without a negative zero. */
export function roundDecimal(value, decimalPlaces) {
  return new Big(value)
    .round(decimalPlaces, Big.roundHalfUp)
    .toFixed(decimalPlaces);
}
