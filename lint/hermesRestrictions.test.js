/** @jest-environment node */
import { Linter } from 'eslint';

import hermes from './hermesRestrictions';

function lintCode(code) {
  return new Linter().verify(code, {
    rules: {
      'no-restricted-globals': ['error', ...hermes.globals],
      'no-restricted-properties': ['error', ...hermes.properties],
      'no-restricted-syntax': ['error', ...hermes.syntax],
    },
  });
}

test.each([
  'structuredClone(item);',
  'new TextDecoder();',
  'items.toSorted();',
  'Object.groupBy(items, getCategory);',
  'AbortSignal.timeout(1000);',
  "new Intl.ListFormat('en');",
  'Iterator.from(items);',
  'itemsById.values().map(getName);',
  'text.matchAll(pattern).toArray();',
  'numberFormat.formatToParts(1);',
  "new Intl.NumberFormat('en', { signDisplay: 'always' });",
  "new Intl.NumberFormat('en', { style: 'unit', unit: 'celsius' });",
  'StyleSheet.absoluteFillObject;',
])('ESLint rejects %s', code => {
  expect(lintCode(code)).toMatchObject([{ ruleId: expect.stringMatching(/^no-restricted-/) }]);
});

test.each([
  'Object.values(itemsById).map(getName);',
  '[...itemsById.values()].map(getName);',
  "new Intl.NumberFormat('en', { style: 'percent' });",
])('ESLint accepts %s', code => {
  expect(lintCode(code)).toEqual([]);
});
