import {AppError} from '@sokuten/core';

import {selectUser, sessionExpired} from './accountSlice.js';

const UNAUTHORIZED_STATUS = 401;

/** Resolves to the result of `sendRequest(token)`. A 401 signs the user out, and is rethrown. */
export function callWithSession(sendRequest) {
  return async (dispatch, getState, {tokenStore}) => {
    const user = selectUser(getState());

    async function expireSession() {
      // A late reply must not end a session that started after the request.
      if (user && selectUser(getState()) === user) {
        dispatch(sessionExpired());
        await tokenStore.deleteToken();
      }
    }

    // A phone restored from a backup has the user but not the token.
    const token = user && (await tokenStore.getToken());
    if (!token) {
      await expireSession();
      throw new AppError('sessionInvalid', 'No session token is stored');
    }

    try {
      return await sendRequest(token);
    } catch (error) {
      if (error.status === UNAUTHORIZED_STATUS) {
        await expireSession();
      }
      throw error;
    }
  };
}
