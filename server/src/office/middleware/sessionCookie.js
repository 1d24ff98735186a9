import {AppError} from '@sokuten/core';

import {findSessionUser} from '../../db/sessions.js';

const COOKIE_NAME = 'sokuten_session';

export function getCookieOptions(request) {
  return {
    path: '/office',
    httpOnly: true,
    sameSite: 'lax',
    secure: request.secure,
  };
}

/** The cookie has no expiry date, so closing the browser of a shared PC discards it. */
export function setSessionCookie(request, response, token) {
  response.cookie(COOKIE_NAME, token, getCookieOptions(request));
}

export function clearSessionCookie(request, response) {
  response.clearCookie(COOKIE_NAME, getCookieOptions(request));
}

/** Sets `request.user` and `request.sessionToken` if the cookie names a valid session. */
export function readSessionCookie({database}) {
  return async (request, response, next) => {
    const token = request.cookies[COOKIE_NAME];
    // cookie-parser turns a value that starts with `j:` into an object.
    if (typeof token === 'string') {
      request.user = await findSessionUser(database, token);
      request.sessionToken = token;
    }
    next();
  };
}

export function requireSignIn(request, response, next) {
  if (request.user) {
    next();
  } else if (request.method === 'GET') {
    const query = new URLSearchParams({returnTo: request.originalUrl});
    response.redirect(`/office/sign-in?${query}`);
  } else {
    throw new AppError(
      'sessionInvalid',
      'The session cookie is missing, revoked or expired',
    );
  }
}
