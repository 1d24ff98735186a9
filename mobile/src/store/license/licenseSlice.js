import {createSlice} from '@reduxjs/toolkit';

import {signedIn, signedOut} from '../account/accountSlice.js';
import {withTimestamp} from '../timestampedActions.js';

// `phone` and `account` are each null or `{key, status, checkedAt, expiresAt}`.
// They are separate because signing out removes only the account's key.
const INITIAL_STATE = {
  phone: null,
  account: null,
  // In the server's time. Only the server moves it back, never the phone's clock.
  latestSeenTime: 0,
  clockOffsetMs: 0,
};

function synchronizeClock(state, serverTimestamp, phoneTimestamp) {
  state.latestSeenTime = Date.parse(serverTimestamp);
  state.clockOffsetMs = state.latestSeenTime - Date.parse(phoneTimestamp);
}

function setAccountLicense(state, license) {
  state.account = license;
  if (state.phone?.key === license.key || state.phone?.status === 'invalid') {
    state.phone = null;
  }
}

export const licenseSlice = createSlice({
  name: 'license',
  initialState: INITIAL_STATE,
  reducers: {
    phoneKeyEntered: withTimestamp((state, {payload: license, meta}) => {
      state.phone = license;
      synchronizeClock(state, license.checkedAt, meta.timestamp);
    }),

    accountKeyEntered: withTimestamp((state, {payload: license, meta}) => {
      setAccountLicense(state, license);
      synchronizeClock(state, license.checkedAt, meta.timestamp);
    }),

    keyRechecked: withTimestamp((state, {payload: license, meta}) => {
      // The key may have been replaced or removed during the request.
      for (const storedLicense of [state.phone, state.account]) {
        if (storedLicense?.key === license.key) {
          Object.assign(storedLicense, license);
        }
      }
      synchronizeClock(state, license.checkedAt, meta.timestamp);
    }),

    /** Payload: 'phone' or 'account'. */
    keyRemoved(state, {payload: owner}) {
      state[owner] = null;
    },

    clockObserved: withTimestamp((state, {meta}) => {
      if (state.phone || state.account) {
        const time = Date.parse(meta.timestamp) + state.clockOffsetMs;
        state.latestSeenTime = Math.max(state.latestSeenTime, time);
      }
    }),
  },

  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: user, meta}) => {
        state.account = null;
        if (user.licenseKey) {
          setAccountLicense(state, {
            key: user.licenseKey,
            status: user.licenseStatus,
            checkedAt: user.licenseCheckedAt,
            expiresAt: user.licenseExpiresAt,
          });
          synchronizeClock(state, user.licenseCheckedAt, meta.timestamp);
        }
      })
      .addCase(signedOut, state => {
        state.account = null;
      }),
});

export const {
  accountKeyEntered,
  clockObserved,
  keyRechecked,
  keyRemoved,
  phoneKeyEntered,
} = licenseSlice.actions;
