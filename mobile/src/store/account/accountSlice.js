import {createSlice} from '@reduxjs/toolkit';

import {withTimestamp} from '../timestampedActions.js';

// `expiredEmail` is the account whose session the server ended.
const SIGNED_OUT_STATE = {user: null, expiredEmail: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    /** Payload: the server's user. Its license fields go to the license slice. */
    signedIn: withTimestamp(
      (account, {payload: {id, email, registeredAt}}) => ({
        user: {id, email, registeredAt},
        expiredEmail: null,
      }),
    ),

    signedOut: () => SIGNED_OUT_STATE,

    sessionExpired: account => ({user: null, expiredEmail: account.user.email}),
  },
});

export const {sessionExpired, signedIn, signedOut} = accountSlice.actions;

export const selectUser = state => state.account.user;
export const selectExpiredEmail = state => state.account.expiredEmail;
