import {COLOR_TOKENS} from '@sokuten/core';

import {TEXTS} from '../texts/index.js';
import {getCookieOptions} from './sessionCookie.js';

const LANGUAGES = Object.keys(TEXTS);
const THEMES = Object.keys(COLOR_TOKENS);
const COOKIE_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns the one of `values` that the query or, failing that, an earlier query chose. */
function resolvePreference(request, response, name, values) {
  const cookieName = `sokuten_${name}`;
  const chosenValue = request.query[name];
  if (values.includes(chosenValue)) {
    response.cookie(cookieName, chosenValue, {
      ...getCookieOptions(request),
      maxAge: COOKIE_LIFETIME_MS,
    });
    return chosenValue;
  }
  return values.find(value => value === request.cookies[cookieName]);
}

/** Sets `request.language`, `request.texts` and `request.theme`. The language follows the browser until it is chosen. */
export function readPreferences(request, response, next) {
  const browserLanguage = request.acceptsLanguages(LANGUAGES) || 'en';
  request.language =
    resolvePreference(request, response, 'language', LANGUAGES) ??
    browserLanguage;
  request.texts = TEXTS[request.language];
  request.theme =
    resolvePreference(request, response, 'theme', THEMES) ?? 'navy';
  next();
}
