import {reportUnexpectedError} from '../reportUnexpectedError.js';
import {signedIn, signedOut} from './accountSlice.js';
import {callWithSession} from './callWithSession.js';

function startSession(requestSession) {
  return async (dispatch, getState, {api, tokenStore}) => {
    const {token, user} = await requestSession(api.auth);
    await tokenStore.setToken(token);
    dispatch(signedIn(user));
  };
}

export function registerUser(credentials) {
  return startSession(auth => auth.register(credentials));
}

export function signInUser(credentials) {
  return startSession(auth => auth.login(credentials));
}

/** Works offline: it does not wait for the server, where an unrevoked session expires by itself. */
export function signOutUser() {
  return async (dispatch, getState, {api, crashReporter, tokenStore}) => {
    const token = await tokenStore.getToken();
    await tokenStore.deleteToken();
    dispatch(signedOut());
    api.auth
      .logout({token})
      .catch(error => reportUnexpectedError(crashReporter, error));
  };
}

export function deleteAccount(password) {
  return async (dispatch, getState, {api, tokenStore}) => {
    await dispatch(
      callWithSession(token => api.auth.deleteAccount({token, password})),
    );
    dispatch(signedOut());
    await tokenStore.deleteToken();
  };
}
