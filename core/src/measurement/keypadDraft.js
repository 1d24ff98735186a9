import {parseDecimal} from './decimals.js';

/**
 * Starts editing `value`, a decimal string or null. `text` is what the keypad
 * shows. `typedText` is what the next digit is appended to, so the first digit
 * replaces the stored value, while backspace and the sign key edit it.
 */
export function createDraft(value) {
  return {text: value ?? '', typedText: '', errorCode: null};
}

/** Returns the draft's decimal string, or null while it has no digit. */
export function getDraftValue(draft) {
  return parseDecimal(draft.text).value ?? null;
}

function toggleSign(text) {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

function appendDecimalPoint(text) {
  if (text.includes('.')) {
    return text;
  }
  return /\d/.test(text) ? `${text}.` : `${text}0.`;
}

function appendDigit(text, digit) {
  return `${text}${digit}`.replace(/^(-?)0(\d)/, '$1$2');
}

function createTypedDraft(text) {
  return {text, typedText: text, errorCode: null};
}

/**
 * Applies `key`: a digit, '.', 'sign' or 'backspace'. A digit that would make
 * the number invalid leaves the text unchanged and sets `errorCode`.
 */
export function applyKey(draft, key) {
  if (key === 'sign') {
    return {
      text: toggleSign(draft.text),
      typedText: toggleSign(draft.typedText),
      errorCode: null,
    };
  }
  if (key === 'backspace') {
    return createTypedDraft(draft.text.slice(0, -1));
  }
  if (key === '.') {
    return createTypedDraft(appendDecimalPoint(draft.typedText));
  }
  const text = appendDigit(draft.typedText, key);
  const {errorCode} = parseDecimal(text);
  return errorCode ? {...draft, errorCode} : createTypedDraft(text);
}
