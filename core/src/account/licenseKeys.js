import {z} from 'zod';

const MAXIMUM_KEY_LENGTH = 64;
// A Japanese keyboard types the hyphen key as U+30FC, the long-vowel mark.
const SEPARATORS = /[\s\u200b\u2010-\u2015\u2212\u30fc-]/g;

/** Returns the stored form of a typed key: half-width, upper case, no separators. */
export function normalizeLicenseKey(text) {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

export const licenseKeySchema = z.object(
  {
    key: z
      .string('licenseKeyRequired')
      .overwrite(normalizeLicenseKey)
      .min(1, 'licenseKeyRequired')
      .max(MAXIMUM_KEY_LENGTH, 'licenseKeyMalformed')
      .regex(/^[A-Z\d]+$/, 'licenseKeyMalformed'),
  },
  'requestInvalid',
);
