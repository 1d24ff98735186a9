import {createInstance} from 'i18next';

import en from './en/index.js';
import ja from './ja/index.js';

/** The user's choice, or else Japanese on a Japanese phone and English on any other. */
export function resolveLanguage(chosenLanguage, deviceLanguageCode) {
  return chosenLanguage ?? (deviceLanguageCode === 'ja' ? 'ja' : 'en');
}

/** Each feature has a namespace. A key that it lacks is looked up in `common`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en, ja},
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native renders text as text.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
