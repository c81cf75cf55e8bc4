import '../../../test/native/mockNativeLibraries';

import { Platform } from 'react-native';
import Config from 'react-native-config';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createDeviceServices } from './createDeviceServices';
import { MapPicker } from './MapPicker';

afterEach(() => jest.restoreAllMocks());

test('the device provides every service that the screen tests fake', () => {
  const expectedNames = Object.keys(createFakeServices()).sort();

  expect(Object.keys(createDeviceServices()).sort()).toEqual(expectedNames);
});

describe.each([
  ['android', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'],
  ['ios', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'],
])('on %s', (platform, keyName, otherKeyName) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test(`${keyName} enables the map`, () => {
    jest.replaceProperty(Config, keyName, 'maps-key');

    expect(createDeviceServices().MapPicker).toBe(MapPicker);
  });

  test(`MapPicker is null with only ${otherKeyName}`, () => {
    jest.replaceProperty(Config, otherKeyName, 'maps-key');

    expect(createDeviceServices().MapPicker).toBeNull();
  });
});
