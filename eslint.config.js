const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const hermes = require('./lint/hermesRestrictions');
const imports = require('./lint/importRestrictions');

const TEST_FILES = ['**/*.test.js'];

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Use a color token from src/theme/colors.js.',
};

const untranslatedAttribute = {
  selector: 'JSXAttribute[name.name=/^(aria-label|label|message|placeholder|title)$/] > Literal',
  message: 'Use t() for text that a rider sees or hears.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  { ignores: ['**/build/', 'coverage/', 'ios/Pods/', 'vendor/'] },
  javascript.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...hermes.globals],
      'no-restricted-properties': ['error', ...hermes.properties],
      'no-restricted-syntax': ['error', colorLiteral, untranslatedAttribute, ...hermes.syntax],
      ...restrictImports(imports.largeEntryPoints, imports.tooling, imports.nativeLibraries),
    },
  },
  {
    files: ['src/theme/colors.js'],
    rules: { 'no-restricted-syntax': ['error', ...hermes.syntax] },
  },
  {
    files: ['src/services/device/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(imports.largeEntryPoints, imports.tooling),
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(imports.outsideDomain),
  },
  { files: [...TEST_FILES, 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...TEST_FILES, '**/*.mjs', '*.config.js', 'test/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['benchmark/**', 'dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
];
