// APIs that work in Node and Chromium, so no test would reveal that Hermes lacks them.
const message = 'Hermes does not implement this API.';

module.exports = {
  globals: ['structuredClone', 'TextDecoder'].map(name => ({ name, message })),
  properties: [
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'AbortSignal', property: 'timeout', message },
    { object: 'AbortSignal', property: 'any', message },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
      property => ({ object: 'Intl', property, message }),
    ),
  ],
  syntax: [
    { selector: 'Property[key.name="signDisplay"]', message: 'Hermes ignores signDisplay on iOS.' },
  ],
};
