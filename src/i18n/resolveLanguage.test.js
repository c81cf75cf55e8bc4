import { resolveLanguage } from './resolveLanguage';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['nl-BE', 'fr-BE', 'en-GB'], 'fr'],
  [['nl-NL'], 'en'],
])('the system language for %j is %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

test('a chosen language overrides the device', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});
