import {
  licenseKeySchema,
  normalizeLicenseKey,
  parseInput,
  registrationSchema,
  signInSchema,
} from '@sokuten/core';

import {LICENSES, LOGINS} from '../../dev/logins.js';
import {ApiError} from '../../mobile/src/services/api/ApiError.js';

export function createApiError(status, code) {
  return new ApiError(status, {code, message: `The fake API answered ${code}`});
}

/** The accounts, sessions and licenses of the fake API, starting from `dev/logins.js`. */
export function createFakeAccounts() {
  const licensesByKey = new Map(
    Object.values(LICENSES).map(license => [
      normalizeLicenseKey(license.key),
      {...license},
    ]),
  );
  const accountsByEmail = new Map();
  const emailsByToken = new Map();
  let lastId = 0;

  function createId(prefix) {
    lastId += 1;
    return `${prefix}-${lastId}`;
  }

  function addAccount({email, password, licenseKey = null}) {
    accountsByEmail.set(email, {
      id: createId('user'),
      email,
      password,
      registeredAt: new Date().toISOString(),
      licenseKey: licenseKey && normalizeLicenseKey(licenseKey),
    });
  }

  function checkKey(key) {
    const license = licensesByKey.get(key);
    const checkedAt = new Date().toISOString();
    if (!license || license.isRevoked) {
      return {status: key ? 'invalid' : 'none', checkedAt, expiresAt: null};
    }
    const {expiresAt} = license;
    return {
      status: expiresAt > checkedAt ? 'active' : 'expired',
      checkedAt,
      expiresAt,
    };
  }

  function startSession(email) {
    const {id, registeredAt, licenseKey} = accountsByEmail.get(email);
    const {status, checkedAt, expiresAt} = checkKey(licenseKey);
    const token = createId('token');
    emailsByToken.set(token, email);
    const user = {
      id,
      email,
      registeredAt,
      licenseKey,
      licenseStatus: status,
      licenseCheckedAt: checkedAt,
      licenseExpiresAt: expiresAt,
    };
    return {token, user};
  }

  function requireSession(token) {
    const account = accountsByEmail.get(emailsByToken.get(token));
    if (!account) {
      throw createApiError(401, 'sessionInvalid');
    }
    return account;
  }

  Object.values(LOGINS).forEach(addAccount);

  return {
    requireSession,

    requireActiveLicense(token) {
      if (checkKey(requireSession(token).licenseKey).status !== 'active') {
        throw createApiError(403, 'licenseRequired');
      }
    },

    registerUser(input) {
      const credentials = parseInput(registrationSchema, input);
      if (accountsByEmail.has(credentials.email)) {
        throw createApiError(409, 'emailTaken');
      }
      addAccount(credentials);
      return startSession(credentials.email);
    },

    signInUser(input) {
      const {email, password} = parseInput(signInSchema, input);
      if (accountsByEmail.get(email)?.password !== password) {
        throw createApiError(401, 'credentialsInvalid');
      }
      return startSession(email);
    },

    signOutUser({token}) {
      requireSession(token);
      emailsByToken.delete(token);
    },

    deleteAccount({token, password}) {
      const account = requireSession(token);
      if (account.password !== password) {
        throw createApiError(403, 'passwordIncorrect');
      }
      accountsByEmail.delete(account.email);
    },

    validateKey({token, ...input}) {
      const account = token && requireSession(token);
      const {key} = parseInput(licenseKeySchema, input);
      const result = checkKey(key);
      if (account && result.status === 'active') {
        account.licenseKey = key;
      }
      return result;
    },

    updateLicense(key, changes) {
      Object.assign(licensesByKey.get(normalizeLicenseKey(key)), changes);
    },
  };
}
