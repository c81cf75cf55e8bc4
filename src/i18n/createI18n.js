// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import backup from './locales/en/backup.json';
import checklist from './locales/en/checklist.json';
import common from './locales/en/common.json';
import gear from './locales/en/gear.json';
import location from './locales/en/location.json';
import ride from './locales/en/ride.json';
import settings from './locales/en/settings.json';
import { FALLBACK_LANGUAGE } from './resolveLanguage';

const en = { ...common, ...ride, ...location, ...gear, ...checklist, ...settings, ...backup };

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    // Text components do not parse HTML, so escaping would alter the rider's text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
