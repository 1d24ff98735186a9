import {registrationSchema, signInSchema} from './credentials.js';
import {parseInput} from './parseInput.js';

const VALID_INPUT = {email: 'sato@example.com', password: 'long enough'};

test.each([
  ' Sato@Example.com ',
  'ｓａｔｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u3000sato@example.com\n',
])('normalizes the email %j', email => {
  const credentials = parseInput(signInSchema, {...VALID_INPUT, email});

  expect(credentials.email).toBe('sato@example.com');
});

test('keeps the spaces and letter case of a password', () => {
  const input = {...VALID_INPUT, password: ' Long Enough '};

  expect(parseInput(registrationSchema, input).password).toBe(' Long Enough ');
});

test('accepts a password of exactly 72 bytes', () => {
  const input = {...VALID_INPUT, password: '測'.repeat(24)};

  expect(parseInput(registrationSchema, input)).toEqual(input);
});

test.each([
  ['emailRequired', {email: ' '}],
  ['emailRequired', {email: 7}],
  ['emailInvalid', {email: 'sato@example'}],
  ['emailInvalid', {email: `${'a'.repeat(250)}@example.com`}],
  ['passwordRequired', {password: ''}],
  ['passwordTooShort', {password: '1234567'}],
  ['passwordTooLong', {password: `${'測'.repeat(24)}a`}],
])('refuses a registration with the code %s', (code, changes) => {
  expect(() =>
    parseInput(registrationSchema, {...VALID_INPUT, ...changes}),
  ).toThrow(expect.objectContaining({code}));
});
