/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import plist from 'simple-plist';
import xcode from 'xcode';

import { version } from '../../app.json';
import { LANGUAGES } from '../../src/domain/settings';
import { darkColors, lightColors } from '../../src/theme/colors';

const APP_DIRECTORY = 'ios/Gearcast';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const project = xcode.project('ios/Gearcast.xcodeproj/project.pbxproj').parseSync();
const infoPlist = plist.readFileSync(`${APP_DIRECTORY}/Info.plist`);

function getProjectObjects(isa) {
  return Object.values(project.hash.project.objects[isa]).filter(object => object.isa === isa);
}

function getBuildPhaseFileNames(isa) {
  const [{ files }] = getProjectObjects(isa);
  return files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment);
}

function readAssetContents(assetName) {
  return JSON.parse(readFileSync(`${ASSET_DIRECTORY}/${assetName}/Contents.json`, 'utf8'));
}

test('every file that the project references exists', () => {
  const missingPaths = getProjectObjects('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree !== 'BUILT_PRODUCTS_DIR')
    .map(({ path }) => path.replaceAll('"', ''))
    // `pod install` creates the target support files.
    .filter(path => !path.startsWith('Target Support Files/') && !existsSync(`ios/${path}`));

  expect(missingPaths).toEqual([]);
});

test('the project compiles every Swift file', () => {
  const swiftFiles = readdirSync(APP_DIRECTORY).filter(file => file.endsWith('.swift'));

  expect(getBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(swiftFiles);
});

test('the project bundles the assets, the usage texts and the privacy manifest', () => {
  expect(getBuildPhaseFileNames('PBXResourcesBuildPhase').sort()).toEqual([
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]);
});

test.each(['Debug', 'Release'])('the %s version equals the one in app.json', configuration => {
  expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
});

test('Info.plist lists every language', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(LANGUAGES)('the project registers the %s usage texts', language => {
  const [{ children }] = getProjectObjects('PBXVariantGroup');

  expect(children.map(({ comment }) => comment)).toContain(language);
});

test.each(LANGUAGES)('every usage text is translated to %s', language => {
  const strings = readFileSync(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`, 'utf8');
  const translatedKeys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key);
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  expect(translatedKeys).toEqual(usageKeys);
});

test('the privacy manifest declares only location, unlinked and without tracking', () => {
  const privacyManifest = plist.readFileSync(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);

  expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject([
    {
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
    },
  ]);
});

test.each(['AppIcon.appiconset', `${infoPlist.UILaunchScreen.UIImageName}.imageset`])(
  '%s lists exactly the images that it contains',
  assetName => {
    const files = readdirSync(`${ASSET_DIRECTORY}/${assetName}`);
    const listedFiles = readAssetContents(assetName).images.map(({ filename }) => filename);

    expect(listedFiles).toEqual(files.filter(file => file.endsWith('.png')));
  },
);

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const png = readFileSync(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('the launch screen color equals the screen background in both themes', () => {
  const { colors } = readAssetContents(`${infoPlist.UILaunchScreen.UIColorName}.colorset`);
  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([lightColors.background, darkColors.background]);
});
