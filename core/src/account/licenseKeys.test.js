import {licenseKeySchema} from './licenseKeys.js';
import {parseInput} from './parseInput.js';

test.each([
  'AB23-7K2Q',
  'ab237k2q',
  ' ab23 7k2q\n',
  'ＡＢ２３－７Ｋ２Ｑ',
  'AB23ー7K2Q',
  'AB23–7K2Q',
])('reads the key %j as AB237K2Q', key => {
  expect(parseInput(licenseKeySchema, {key})).toEqual({key: 'AB237K2Q'});
});

test.each([
  ['licenseKeyRequired', ' - '],
  ['licenseKeyMalformed', 'あb23'],
  ['licenseKeyMalformed', 'A'.repeat(65)],
])('refuses a key with the code %s', (code, key) => {
  expect(() => parseInput(licenseKeySchema, {key})).toThrow(
    expect.objectContaining({code}),
  );
});
