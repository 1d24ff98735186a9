import fc from 'fast-check';

import {normalizeDeliveryText, truncateDeliveryText} from './deliveryText.js';
import {encodeShiftJis, isDeliveryCharacter} from './shiftJis.js';

describe('normalizeDeliveryText', () => {
  test.each([
    ['延長ℓ', '延長l'],
    ['12㎡', '12m2'],
    ['12m²', '12m2'],
    ['10²', '10^2'],
    ['№3', 'No.3'],
    ['№.3', 'No.3'],
    ['㈱測点建設', '(株)測点建設'],
    ['①工区', '(1)工区'],
    ['⑫', '(12)'],
    ['Ⅱ期', 'II期'],
    ['−4', '-4'],
    ['Ｎｏ３', 'No3'],
    ['ｶﾞｰﾄﾞﾚｰﾙ', 'ガードレール'],
    ['カ\u3099ス管', 'ガス管'],
    ['⌀300', 'φ300'],
    ['No.1~No.2', 'No.1～No.2'],
    ['立会\r\n監督員', '立会 監督員'],
    ['葛\u{e0100}飾', '葛飾'],
  ])('converts %j to %j', (input, expected) => {
    expect(normalizeDeliveryText(input)).toEqual({
      text: expected,
      unsupportedCharacters: [],
    });
  });

  test.each([
    '▽±φ×≦‰°',
    '〜～',
    '（左）　％℃…',
    '下層路盤工 No.3+10?',
    '\u212b',
  ])('keeps %j', text => {
    expect(normalizeDeliveryText(text)).toEqual({
      text,
      unsupportedCharacters: [],
    });
  });

  test('keeps each character without an equivalent and lists it once', () => {
    expect(normalizeDeliveryText('髙﨑・𠮷髙')).toEqual({
      text: '髙﨑・𠮷髙',
      unsupportedCharacters: ['髙', '﨑', '𠮷'],
    });
  });

  test('does not turn one and a half into eleven halves', () => {
    expect(normalizeDeliveryText('1½').unsupportedCharacters).toEqual(['½']);
  });

  test('returns only allowed characters and those that it lists', () => {
    const property = fc.property(fc.string({unit: 'grapheme'}), input => {
      const {text, unsupportedCharacters} = normalizeDeliveryText(input);
      return [...text].every(
        character =>
          isDeliveryCharacter(character) ||
          unsupportedCharacters.includes(character),
      );
    });

    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});

describe('isDeliveryCharacter', () => {
  test('allows the codes of JIS X 0201 and 0208 that the standard names', () => {
    const jisX0201Count = 95;
    const jisX0208Count = 6879;
    const fullWidthAlphanumericCount = 62;
    const characters = Array.from({length: 0x10000}, (_, codeUnit) =>
      String.fromCharCode(codeUnit),
    );

    const codes = characters
      .filter(isDeliveryCharacter)
      .map(character => encodeShiftJis(character).join());

    expect(new Set(codes).size).toBe(
      jisX0201Count + jisX0208Count - fullWidthAlphanumericCount,
    );
  });
});

describe('encodeShiftJis', () => {
  test('refuses a character instead of writing a question mark', () => {
    expect(() => encodeShiftJis('𠮷田')).toThrow('𠮷');
  });
});

describe('truncateDeliveryText', () => {
  test('ends at 127 full-width characters', () => {
    expect(truncateDeliveryText('工'.repeat(200))).toBe(`${'工'.repeat(126)}…`);
  });

  test('drops a value that would be cut short', () => {
    const prefix = '工'.repeat(125);

    expect(truncateDeliveryText(`${prefix}7012mm`)).toBe(`${prefix}…`);
  });
});
