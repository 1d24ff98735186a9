import {normalizeLicenseKey} from '@sokuten/core';
import dayjs from 'dayjs';

import {LICENSES, LOGINS} from '../../dev/logins.js';
import {signInUser} from '../../mobile/src/store/account/accountThunks.js';
import {
  clockObserved,
  phoneKeyEntered,
} from '../../mobile/src/store/license/licenseSlice.js';

const CHECKS_BY_STATUS = {
  active: {license: LICENSES.active, status: 'active', ageInDays: 0},
  overdue: {license: LICENSES.active, status: 'active', ageInDays: 31},
  expired: {license: LICENSES.expired, status: 'expired', ageInDays: 0},
  invalid: {license: LICENSES.revoked, status: 'invalid', ageInDays: 0},
};

/** A thunk that signs in through the API. `name` is a key of LOGINS. */
export function signInAs(name) {
  return signInUser(LOGINS[name]);
}

/** A thunk that gives the phone a key with `licenseStatus`, without calling the API. */
export function setLicenseStatus(licenseStatus) {
  return dispatch => {
    const {license, status, ageInDays} = CHECKS_BY_STATUS[licenseStatus];
    const checkedAt = dayjs().subtract(ageInDays, 'day').toISOString();
    const action = phoneKeyEntered({
      key: normalizeLicenseKey(license.key),
      status,
      checkedAt,
      expiresAt: license.expiresAt,
    });
    dispatch({...action, meta: {timestamp: checkedAt}});
    dispatch(clockObserved());
  };
}
