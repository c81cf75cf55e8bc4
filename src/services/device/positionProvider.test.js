import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { positionProvider } from './positionProvider';

// Replaces the native binding and keeps the library's own error codes.
jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 48.1, longitude: 11.6, accuracy: 20 }, timestamp: 0 }),
  ),
  requestAuthorization: jest.fn(async () => 'granted'),
}));

const POSITION_RESULT = { status: 'ok', latitude: 48.1, longitude: 11.6 };

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) => onError({ code }));
}

function mockAndroidPermissions({ fine, coarse }) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('granted authorization gives the position', async () => {
    expect(await positionProvider.getCurrentPosition()).toEqual(POSITION_RESULT);
  });

  test('the request overrides the infinite default timeout and maximum age', async () => {
    await positionProvider.getCurrentPosition();

    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject({ timeout: 15_000, maximumAge: 60_000 });
  });

  test.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'servicesOff'],
  ])('authorization %s gives status %s', async (authorization, status) => {
    Geolocation.requestAuthorization.mockResolvedValueOnce(authorization);

    expect(await positionProvider.getCurrentPosition()).toEqual({ status });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
  ])('error code %d gives status %s', async (code, status) => {
    mockPositionError(code);

    expect(await positionProvider.getCurrentPosition()).toEqual({ status });
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('approximate permission alone gives the position', async () => {
    mockAndroidPermissions({ fine: 'denied', coarse: 'granted' });

    expect(await positionProvider.getCurrentPosition()).toEqual(POSITION_RESULT);
  });

  test.each(['denied', 'never_ask_again'])('result %s gives status denied', async result => {
    mockAndroidPermissions({ fine: result, coarse: result });

    expect(await positionProvider.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  test('a rejected permission request gives status unavailable', async () => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockRejectedValue(new Error('No activity'));

    expect(await positionProvider.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });

  test.each([
    [2, 'servicesOff'],
    [3, 'timeout'],
    [4, 'unavailable'],
    [5, 'servicesOff'],
    [-1, 'unavailable'],
  ])('error code %d gives status %s', async (code, status) => {
    mockAndroidPermissions({ fine: 'granted', coarse: 'granted' });
    mockPositionError(code);

    expect(await positionProvider.getCurrentPosition()).toEqual({ status });
  });
});
