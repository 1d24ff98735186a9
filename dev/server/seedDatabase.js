import {normalizeLicenseKey} from '@sokuten/core';

import {
  findLicenseByKey,
  insertLicense,
  revokeLicense,
} from '../../server/src/db/licenses.js';
import {
  findCredentialsByEmail,
  insertUser,
  updateUserLicense,
} from '../../server/src/db/users.js';
import {LICENSES, LOGINS} from '../logins.js';

async function seedLicense(database, license) {
  const key = normalizeLicenseKey(license.key);
  if (await findLicenseByKey(database, key)) {
    return;
  }
  await insertLicense(database, {...license, key, holderName: 'Development'});
  if (license.isRevoked) {
    await revokeLicense(database, key);
  }
}

async function seedLogin({database, passwordHasher}, login) {
  if (await findCredentialsByEmail(database, login.email)) {
    return;
  }
  const passwordHash = await passwordHasher.hashPassword(login.password);
  const userId = await insertUser(database, {email: login.email, passwordHash});
  if (login.licenseKey) {
    const key = normalizeLicenseKey(login.licenseKey);
    const license = await findLicenseByKey(database, key);
    await updateUserLicense(database, userId, license.id);
  }
}

/** Adds the keys and accounts of `dev/logins.js` that the database lacks. */
export async function seedDatabase(dependencies) {
  for (const license of Object.values(LICENSES)) {
    await seedLicense(dependencies.database, license);
  }
  for (const login of Object.values(LOGINS)) {
    await seedLogin(dependencies, login);
  }
}
