// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { TRANSLATIONS } from './translations';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    // translations.test.js ensures that no language lacks a key.
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Text components do not parse HTML, so escaping would alter the rider's text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
