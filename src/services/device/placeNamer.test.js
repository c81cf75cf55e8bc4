import { NativeModules } from 'react-native';

import { placeNamer } from './placeNamer';

const COORDINATE = { latitude: 47.2692, longitude: 11.4041 };

const getAddressFromCoordinates = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  NativeModules.RNMapsAirModule = { getAddressFromCoordinates };
});

test('the geocoder receives only the latitude and longitude', async () => {
  getAddressFromCoordinates.mockResolvedValue({ locality: 'Innsbruck' });

  await placeNamer.getPlaceName({ ...COORDINATE, name: 'Home' });

  expect(getAddressFromCoordinates).toHaveBeenCalledWith(0, COORDINATE);
});

test('the town takes precedence over the street and the region', async () => {
  getAddressFromCoordinates.mockResolvedValue({
    name: 'Rennweg 1',
    locality: 'Innsbruck',
    administrativeArea: 'Tyrol',
  });

  expect(await placeNamer.getPlaceName(COORDINATE)).toBe('Innsbruck');
});

test.each([
  ['iOS', '(null)'],
  ['Android', null],
])('a field that %s reports as %s is skipped', async (_, locality) => {
  getAddressFromCoordinates.mockResolvedValue({ locality, administrativeArea: 'Tyrol' });

  expect(await placeNamer.getPlaceName(COORDINATE)).toBe('Tyrol');
});

test('an address without a name gives null', async () => {
  getAddressFromCoordinates.mockResolvedValue({ name: '(null)', locality: '(null)' });

  expect(await placeNamer.getPlaceName(COORDINATE)).toBeNull();
});

test('a geocoder error gives null', async () => {
  getAddressFromCoordinates.mockRejectedValue(new Error('Can not get address location'));

  expect(await placeNamer.getPlaceName(COORDINATE)).toBeNull();
});

test('no response within 5 seconds gives null', async () => {
  getAddressFromCoordinates.mockReturnValue(new Promise(() => {}));

  const placeName = placeNamer.getPlaceName(COORDINATE);
  jest.advanceTimersByTime(5000);

  expect(await placeName).toBeNull();
});
