import { LANGUAGES } from '../domain/settings';

const FALLBACK_LANGUAGE = 'en';

function getLanguageCode(languageTag) {
  return languageTag.split('-')[0].toLowerCase();
}

/** Resolves the `language` setting, which may be `system`, to one of `LANGUAGES`. */
export function resolveLanguage(language, deviceLanguageTags) {
  if (language !== 'system') {
    return language;
  }
  const [supportedLanguage] = deviceLanguageTags.flatMap(tag =>
    LANGUAGES.filter(candidate => getLanguageCode(candidate) === getLanguageCode(tag)),
  );
  return supportedLanguage ?? FALLBACK_LANGUAGE;
}
