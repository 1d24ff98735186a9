import {licenseKeySchema, parseInput} from '@sokuten/core';

import {findLicenseByKey, insertLicense} from '../db/licenses.js';
import {updateUserLicense} from '../db/users.js';
import {generateCode} from './randomCodes.js';

export function issueLicense(database, {holderName, expiresAt}) {
  return insertLicense(database, {key: generateCode(), holderName, expiresAt});
}

/**
 * Returns `{status, checkedAt, expiresAt}` for unvalidated `input` ({key}). An
 * active key is recorded on `user`, if given; a refused key changes nothing.
 */
export async function validateLicenseKey(
  {database, rateLimiters},
  input,
  clientAddress,
  user,
) {
  const {key} = parseInput(licenseKeySchema, input);
  await rateLimiters.unknownKeysPerAddress.assertAttemptAllowed(clientAddress);

  const license = await findLicenseByKey(database, key);
  if (!license) {
    // Known keys are not counted: many phones recheck from one carrier address.
    await rateLimiters.unknownKeysPerAddress.countAttempt(clientAddress);
  }

  const status = license?.status ?? 'invalid';
  if (user && status === 'active') {
    await updateUserLicense(database, user.id, license.id);
  }
  return {
    status,
    checkedAt: new Date(),
    expiresAt: status === 'invalid' ? null : license.expiresAt,
  };
}
