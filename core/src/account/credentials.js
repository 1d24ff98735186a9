import {z} from 'zod';

import {encodeUtf8} from '../common/index.js';

const MINIMUM_PASSWORD_LENGTH = 8;
// bcrypt ignores every byte after the 72nd.
const MAXIMUM_PASSWORD_BYTE_COUNT = 72;
const MAXIMUM_EMAIL_LENGTH = 254;

// Each schema message is an error code, which the app translates and the server returns.
const email = z
  .string('emailRequired')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'emailRequired')
  .max(MAXIMUM_EMAIL_LENGTH, 'emailInvalid')
  .pipe(z.email('emailInvalid'));

const password = z
  .string('passwordRequired')
  .min(1, 'passwordRequired')
  .refine(
    text => encodeUtf8(text).length <= MAXIMUM_PASSWORD_BYTE_COUNT,
    'passwordTooLong',
  );

export const signInSchema = z.object({email, password}, 'requestInvalid');

export const registrationSchema = signInSchema.extend({
  password: password.min(MINIMUM_PASSWORD_LENGTH, 'passwordTooShort'),
});

export const passwordConfirmationSchema = signInSchema.pick({password: true});
