import {AppError} from '@sokuten/core';
import helmet from 'helmet';

const SAFE_METHODS = ['GET', 'HEAD'];

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The album and the report form embed their styles and sketches.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Under the default, `no-referrer`, browsers send `Origin: null` with our own forms.
  referrerPolicy: {policy: 'same-origin'},
});

/** A page cannot forge either header. Browsers omit Sec-Fetch-Site over plain HTTP. */
function isSameOrigin(request) {
  const fetchSite = request.get('Sec-Fetch-Site');
  if (fetchSite) {
    return fetchSite === 'same-origin';
  }
  return request.get('Origin') === `${request.protocol}://${request.host}`;
}

/** Protects every form, sign-in included, against cross-site request forgery. */
export function rejectCrossOriginPosts(request, response, next) {
  if (!SAFE_METHODS.includes(request.method) && !isSameOrigin(request)) {
    throw new AppError(
      'originForbidden',
      'Neither Sec-Fetch-Site nor Origin names this server',
    );
  }
  next();
}
