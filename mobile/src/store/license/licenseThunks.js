import {licenseKeySchema, parseInput} from '@sokuten/core';

import {selectUser} from '../account/accountSlice.js';
import {callWithSession} from '../account/callWithSession.js';
import {reportUnexpectedError} from '../reportUnexpectedError.js';
import {compareLicenseStatuses, selectLicense} from './licenseSelectors.js';
import {
  accountKeyEntered,
  clockObserved,
  keyRechecked,
  keysRemoved,
  phoneKeyEntered,
} from './licenseSlice.js';

/**
 * Validates `typedKey` and resolves to its status. An active key goes to the
 * signed-in account, or else to this phone. A refused key never replaces a better one.
 */
export function enterLicenseKey(typedKey) {
  return async (dispatch, getState, {api}) => {
    const {key} = parseInput(licenseKeySchema, {key: typedKey});
    const isSignedIn = selectUser(getState()) !== null;
    const validateKey = token => api.license.validate({key, token});
    const result = await (isSignedIn
      ? dispatch(callWithSession(validateKey))
      : validateKey());
    const license = {key, ...result};

    if (license.status !== 'active') {
      const currentStatus = selectLicense(getState()).status;
      if (compareLicenseStatuses(license.status, currentStatus) <= 0) {
        dispatch(phoneKeyEntered(license));
      }
    } else if (isSignedIn) {
      dispatch(accountKeyEntered(license));
    } else {
      // This also removes an account's key that an expired session left in force.
      dispatch(keysRemoved());
      dispatch(phoneKeyEntered(license));
    }
    return license.status;
  };
}

/** Updates the status of each stored key. Any failure leaves the last status in force. */
export function recheckLicense() {
  return async (dispatch, getState, {api, crashReporter}) => {
    dispatch(clockObserved());

    // An expired key can be renewed, but an invalid one never becomes valid.
    const {account, phone} = getState().license;
    const licenses = [account, phone].filter(
      license => license && license.status !== 'invalid',
    );
    try {
      for (const {key} of licenses) {
        // No token is sent, so that a recheck never links a key to an account.
        const result = await api.license.validate({key});
        dispatch(keyRechecked({key, ...result}));
      }
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
  };
}
