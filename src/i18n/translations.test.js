import { LANGUAGES } from '../domain/settings';
import { createI18n } from './createI18n';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

/** Returns `[key, text]` for each string in `tree`, with dotted keys. */
function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(listEntries(TRANSLATIONS.en));

test.each([
  ['en', 0, 'gearList.itemCount_other'],
  ['fr', 0, 'gearList.itemCount_one'],
  ['ja', 1, 'gearList.itemCount_other'],
])('in %s a count of %s selects %s', (language, count, expectedKey) => {
  const result = createI18n(language).t('gearList.itemCount', { count, returnDetails: true });

  expect(result.exactUsedKey).toBe(expectedKey);
});

describe.each(LANGUAGES)('%s', language => {
  const texts = new Map(listEntries(TRANSLATIONS[language]));

  test('has the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
  });

  test('has the English placeholders in every text', () => {
    for (const [key, text] of texts) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));

      expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
    }
  });

  test('has no empty text', () => {
    expect([...texts.values()]).not.toContain('');
  });
});
