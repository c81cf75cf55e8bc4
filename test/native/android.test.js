/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { LANGUAGES } from '../../src/domain/settings';
import { darkColors, lightColors } from '../../src/theme/colors';

const SOURCE_DIRECTORY = 'android/app/src/main';

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true });
const xmlFiles = sourceFiles.filter(file => file.endsWith('.xml'));
const resourceFiles = sourceFiles.filter(file => file.startsWith('res') && path.extname(file));
const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
});

function readSource(file) {
  return readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
}

function parseXml(file) {
  return parser.parse(readSource(file));
}

/** Returns the references, such as `@color/accent`, that `file` defines. */
function getDefinedResources(file) {
  const [directoryType] = path.basename(path.dirname(file)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(file).name}`];
  }
  return Object.entries(parseXml(file).resources).flatMap(([type, elements]) =>
    [elements].flat().map(({ name }) => `@${type}/${name}`),
  );
}

const { manifest } = parseXml('AndroidManifest.xml');

test.each(xmlFiles)('%s is well-formed', file => {
  expect(XMLValidator.validate(readSource(file))).toBe(true);
});

test('every referenced resource is defined', () => {
  // AppCompat supplies the resources named abc_*.
  const references = xmlFiles
    .map(readSource)
    .join('')
    .match(/@\w+\/(?!abc_)\w+/g);
  const definedResources = resourceFiles.flatMap(getDefinedResources);

  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

test.each([manifest.application.name, manifest.application.activity.name])(
  'the manifest class %s exists',
  className => {
    expect(existsSync(`${SOURCE_DIRECTORY}/java/app/gearcast/${className.slice(1)}.kt`)).toBe(true);
  },
);

test('the manifest requests only internet and location permissions', () => {
  const permissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(permissions.map(({ name }) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

test('cloud backup is disabled', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('the locale configuration lists every language', () => {
  const locales = parseXml('res/xml/locales_config.xml')['locale-config'].locale;

  expect(locales.map(({ name }) => name)).toEqual(LANGUAGES);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('the window background in %s equals the screen background', (directory, colors) => {
  expect(parseXml(`res/${directory}/colors.xml`).resources.color).toContainEqual({
    name: 'screen_background',
    '#text': colors.background,
  });
});
