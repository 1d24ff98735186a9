import {applyKey, createDraft, getDraftValue} from './keypadDraft.js';

const KEYS_BY_SYMBOL = {'±': 'sign', '<': 'backspace'};

function typeKeys(storedValue, symbols) {
  return [...symbols].reduce(
    (draft, symbol) => applyKey(draft, KEYS_BY_SYMBOL[symbol] ?? symbol),
    createDraft(storedValue),
  );
}

test.each([
  [null, '496', '496'],
  [null, '±0.5', '-0.5'],
  [null, '45±', '-45'],
  [null, '.5', '0.5'],
  [null, '007', '7'],
  [null, '1..2.0', '1.20'],
  [null, '±', null],
  ['496', '480', '480'],
  ['496', '<8', '498'],
  ['496', '±', '-496'],
  ['496', '±0.5', '-0.5'],
  ['-5', '±0.5', '-0.5'],
  ['496', '<<<<', null],
])('on the stored value %s the keys %s give %s', (stored, keys, expected) => {
  expect(getDraftValue(typeKeys(stored, keys))).toBe(expected);
});

test.each(['±', '±0', '±0.', '±0.5'])('the keys %s raise no error', keys => {
  expect(typeKeys(null, keys).errorCode).toBeNull();
});

test('refuses a fifth decimal and keeps the text', () => {
  expect(typeKeys(null, '1.23456')).toMatchObject({
    text: '1.2345',
    errorCode: 'decimalTooManyDecimals',
  });
});

test('clears the error on the next accepted key', () => {
  expect(typeKeys(null, '1.23456<').errorCode).toBeNull();
});
