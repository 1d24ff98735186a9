import {sanitizeFileName} from './fileNames.js';

test.each([
  ['舗装工', '舗装工'],
  ['No.3 L/R', 'No.3 L_R'],
  ['髙橋,"①"工区', '髙橋,_①_工区'],
  ['Section A.', 'Section A'],
  ['..', '_'],
  ['CON', '_CON'],
])('converts %j to the file name %j', (text, expectedName) => {
  expect(sanitizeFileName(text)).toBe(expectedName);
});

test('truncates between characters, not inside a surrogate pair', () => {
  expect(sanitizeFileName('𠮷'.repeat(80))).toBe('𠮷'.repeat(50));
});
