import {AppError} from '@sokuten/core';

import {findSessionUser} from '../db/sessions.js';

/** Sets `request.user` and `request.sessionToken` from the bearer token, or answers 401. */
export function requireSession({database}) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await findSessionUser(database, token));
    if (!user) {
      throw new AppError(
        'sessionInvalid',
        'The bearer token is missing, revoked or expired',
      );
    }
    request.user = user;
    request.sessionToken = token;
    next();
  };
}

/** Like `requireSession`, but passes a request that has no Authorization header. */
export function acceptOptionalSession(dependencies) {
  const authenticateRequest = requireSession(dependencies);
  return (request, response, next) =>
    request.get('Authorization')
      ? authenticateRequest(request, response, next)
      : next();
}

/** Answers 403 unless `request.user` holds an active license. */
export function requireActiveLicense(request, response, next) {
  const {licenseStatus} = request.user;
  if (licenseStatus !== 'active') {
    throw new AppError(
      'licenseRequired',
      `licenseStatus is ${licenseStatus}, expected active`,
      {licenseStatus},
    );
  }
  next();
}
