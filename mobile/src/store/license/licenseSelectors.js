import {createSelector} from '@reduxjs/toolkit';

import {selectUser} from '../account/accountSlice.js';

const OFFLINE_GRACE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const STATUSES_BY_PRIORITY = [
  'active',
  'overdue',
  'expired',
  'invalid',
  'none',
];
const NO_LICENSE = {key: null, status: 'none'};

/** Negative when the status `left` is preferred to `right`. */
export function compareLicenseStatuses(left, right) {
  return (
    STATUSES_BY_PRIORITY.indexOf(left) - STATUSES_BY_PRIORITY.indexOf(right)
  );
}

function describeLicense(licenseState, owner) {
  const license = licenseState[owner];
  if (!license) {
    return NO_LICENSE;
  }
  const lockTime = Date.parse(license.checkedAt) + OFFLINE_GRACE_PERIOD_MS;
  const isOverdue =
    license.status === 'active' && licenseState.latestSeenTime > lockTime;
  return {
    ...license,
    owner,
    lockTime,
    status: isOverdue ? 'overdue' : license.status,
  };
}

/**
 * The license in force: the better of the account's and the phone's. `owner` is
 * 'account' or 'phone'. `status` is the server's, or 'overdue' for an active
 * key that has not been checked by `lockTime`.
 */
export const selectLicense = createSelector(
  [state => state.license],
  licenseState => {
    const account = describeLicense(licenseState, 'account');
    const phone = describeLicense(licenseState, 'phone');
    return compareLicenseStatuses(phone.status, account.status) < 0
      ? phone
      : account;
  },
);

export function selectIsLicenseActive(state) {
  return selectLicense(state).status === 'active';
}

/** True when the phone has an active key that the signed-in account lacks. */
export function selectCanLinkKey(state) {
  const {owner, status} = selectLicense(state);
  return selectUser(state) !== null && owner === 'phone' && status === 'active';
}
