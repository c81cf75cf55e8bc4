import { View } from 'react-native';

import { createFakeFileTransfer } from './createFakeFileTransfer';
import { createFakePhotoStore } from './createFakePhotoStore';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWeatherClient } from './createFakeWeatherClient';

export function createFakeLocaleProvider(overrides) {
  return {
    getLocale: jest.fn(() => ({
      languageTags: ['en-GB'],
      formatLocale: 'en-GB',
      uses24HourClock: true,
      tempUnit: 'C',
      windUnit: 'kmh',
      ...overrides,
    })),
  };
}

export function createFakeNetworkMonitor({ isOnline = true } = {}) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    emitConnectivity: nextIsOnline => listeners.forEach(listener => listener(nextIsOnline)),
  };
}

/** Drive it with `fireEvent(screen.getByTestId('map-picker'), 'pick', coordinate)`. */
function FakeMapPicker(props) {
  return <View testID="map-picker" {...props} />;
}

/** Drive it with `fireEvent(screen.getByTestId('time-picker'), 'change', date)`. */
function FakeTimePicker(props) {
  return <View testID="time-picker" {...props} />;
}

export function createFakeServices(overrides) {
  return {
    weatherClient: createFakeWeatherClient(),
    storage: createFakeStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    localeProvider: createFakeLocaleProvider(),
    positionProvider: {
      getCurrentPosition: jest.fn(async () => ({ status: 'ok', latitude: 48.1, longitude: 11.6 })),
    },
    placeNamer: { getPlaceName: jest.fn(async () => 'Munich') },
    photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'ok', uri: 'file:///picked.jpg' })) },
    photoStore: createFakePhotoStore(),
    fileTransfer: createFakeFileTransfer(),
    haptics: { playTick: jest.fn() },
    systemSettings: { openAppSettings: jest.fn() },
    nativeAppearance: { setAppearance: jest.fn() },
    MapPicker: FakeMapPicker,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
