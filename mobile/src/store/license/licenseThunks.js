import {AppError, licenseKeySchema, parseInput} from '@sokuten/core';

import {selectUser} from '../account/accountSlice.js';
import {callWithSession} from '../account/callWithSession.js';
import {reportUnexpectedError} from '../reportUnexpectedError.js';
import {compareLicenseStatuses, selectLicense} from './licenseSelectors.js';
import {
  accountKeyEntered,
  clockObserved,
  keyRechecked,
  keyRemoved,
  phoneKeyEntered,
} from './licenseSlice.js';

const ERROR_CODES_BY_STATUS = {
  invalid: 'licenseKeyInvalid',
  expired: 'licenseKeyExpired',
};

/** A refused key sets the status, but never replaces a key whose status is as good or better. */
function recordRefusedKey(license) {
  return (dispatch, getState) => {
    dispatch(keyRechecked(license));
    const currentStatus = selectLicense(getState()).status;
    if (compareLicenseStatuses(license.status, currentStatus) < 0) {
      dispatch(phoneKeyEntered(license));
    }
  };
}

/** Stores an active `typedKey` on the signed-in account, or else on this phone. Rejects any other key. */
export function enterLicenseKey(typedKey) {
  return async (dispatch, getState, {api}) => {
    const {key} = parseInput(licenseKeySchema, {key: typedKey});
    const isSignedIn = selectUser(getState()) !== null;
    const validateKey = token => api.license.validate({key, token});
    const result = isSignedIn
      ? await dispatch(callWithSession(validateKey))
      : await validateKey();
    const license = {key, ...result};

    if (license.status !== 'active') {
      dispatch(recordRefusedKey(license));
      throw new AppError(
        ERROR_CODES_BY_STATUS[license.status],
        `The key's status is ${license.status}`,
      );
    }
    if (isSignedIn) {
      dispatch(accountKeyEntered(license));
    } else {
      // An expired session may have left the account's key in force.
      dispatch(keyRemoved('account'));
      dispatch(phoneKeyEntered(license));
    }
  };
}

/** Updates the stored `key` and resolves to its status. It sends no token, so it never links the key. */
export function recheckKey(key) {
  return async (dispatch, getState, {api}) => {
    const result = await api.license.validate({key});
    dispatch(keyRechecked({key, ...result}));
    return result.status;
  };
}

/** Rechecks each stored key in the background. Any failure leaves the last status in force. */
export function recheckLicense() {
  return async (dispatch, getState, {crashReporter}) => {
    dispatch(clockObserved());

    // An expired key can be renewed, but an invalid one never becomes valid.
    const {account, phone} = getState().license;
    const licenses = [account, phone].filter(
      license => license && license.status !== 'invalid',
    );
    try {
      for (const {key} of licenses) {
        await dispatch(recheckKey(key));
      }
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
  };
}
