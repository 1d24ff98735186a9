import {negateDecimal, parseDecimal} from './decimals.js';

describe('parseDecimal', () => {
  test.each([
    ['496', '496'],
    [-0.5, '-0.5'],
    ['3.200', '3.200'],
    ['３．２００', '3.200'],
    ['\u3000 12.5 ', '12.5'],
    ['+12', '12'],
    ['−4', '-4'],
    ['－４', '-4'],
    ['ー4', '-4'],
    ['7,000', '7000'],
    ['1,234,567.8', '1234567.8'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['-0.0', '0.0'],
    ['1.2345', '1.2345'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({value});
  });

  test.each([
    [' ', 'decimalEmpty'],
    [null, 'decimalEmpty'],
    ['-', 'decimalNotANumber'],
    ['1.2.3', 'decimalNotANumber'],
    ['7000mm', 'decimalNotANumber'],
    ['3²', 'decimalNotANumber'],
    ['①', 'decimalNotANumber'],
    ['0x10', 'decimalNotANumber'],
    ['3,2', 'decimalComma'],
    ['0,500', 'decimalComma'],
    ['1.2E+03', 'decimalExponent'],
    ['1.23456', 'decimalTooManyDecimals'],
    ['12345678901234', 'decimalTooManyDigits'],
  ])('rejects %j with %s', (text, errorCode) => {
    expect(parseDecimal(text)).toEqual({errorCode});
  });
});

test.each([
  ['0.050', '-0.050'],
  ['-45', '45'],
  ['0', '0'],
])('negateDecimal turns %s into %s', (value, expected) => {
  expect(negateDecimal(value)).toBe(expected);
});
