/** Keys and accounts of the development database and the fake API. They exist nowhere else. */
export const LICENSES = {
  active: {key: 'TEST-ACTIVE', expiresAt: '2099-03-31T14:59:59.000Z'},
  expired: {key: 'TEST-EXPIRED', expiresAt: '2020-03-31T14:59:59.000Z'},
  revoked: {
    key: 'TEST-REVOKED',
    expiresAt: '2099-03-31T14:59:59.000Z',
    isRevoked: true,
  },
  otherCompany: {key: 'TEST-OTHER', expiresAt: '2099-03-31T14:59:59.000Z'},
};

const password = 'sokuten-test';

export const LOGINS = {
  engineer: {
    email: 'engineer@example.com',
    password,
    licenseKey: LICENSES.active.key,
  },
  clerk: {
    email: 'clerk@example.com',
    password,
    licenseKey: LICENSES.active.key,
  },
  unlicensed: {email: 'free@example.com', password, licenseKey: null},
  expired: {
    email: 'expired@example.com',
    password,
    licenseKey: LICENSES.expired.key,
  },
};
