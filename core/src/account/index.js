export {
  passwordConfirmationSchema,
  registrationSchema,
  signInSchema,
} from './credentials.js';
export {licenseKeySchema, normalizeLicenseKey} from './licenseKeys.js';
export {parseInput} from './parseInput.js';
