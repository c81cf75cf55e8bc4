// APIs that work in Node and Chromium, so no test would reveal that they fail on a phone.
const message = 'Hermes does not implement this API.';

const ITERATOR_METHODS = '/^(entries|keys|matchAll|values)$/';
const ITERATOR_HELPERS =
  '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

// Matches a helper that is chained on an iterator method. The Object methods return arrays.
const iteratorHelperSelector = [
  `MemberExpression[property.name=${ITERATOR_HELPERS}]`,
  `[object.callee.property.name=${ITERATOR_METHODS}]`,
  '[object.callee.object.name!="Object"]',
].join('');

module.exports = {
  globals: ['Iterator', 'structuredClone', 'TextDecoder'].map(name => ({ name, message })),
  properties: [
    { property: 'toSorted', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'AbortSignal', property: 'timeout', message },
    { object: 'AbortSignal', property: 'any', message },
    ...[
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Segmenter',
      'Locale',
    ].map(property => ({ object: 'Intl', property, message })),
    { property: 'formatToParts', message: 'Hermes aborts in NumberFormat.formatToParts on iOS.' },
    {
      object: 'StyleSheet',
      property: 'absoluteFillObject',
      message: 'Only react-native-web still has it. Use StyleSheet.absoluteFill.',
    },
  ],
  syntax: [
    {
      selector: iteratorHelperSelector,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
    { selector: 'Property[key.name="signDisplay"]', message: 'Hermes ignores signDisplay on iOS.' },
    {
      selector: 'Property[key.name="style"][value.value="unit"]',
      message: "With style: 'unit', Hermes converts the value on iOS. Add the unit with t().",
    },
  ],
};
