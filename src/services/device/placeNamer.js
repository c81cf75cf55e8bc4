import { TurboModuleRegistry } from 'react-native';

const GEOCODER_TIMEOUT_MS = 5000;
const UNUSED_MAP_TAG = 0;
// In order of preference. `name` is usually a street address, but at sea it is the only field.
const NAME_FIELDS = [
  'locality',
  'subLocality',
  'subAdministrativeArea',
  'administrativeArea',
  'name',
];
const IOS_MISSING_FIELD = '(null)';

// react-native-maps exposes CLGeocoder and android.location.Geocoder only on a mounted map. Its
// native module needs neither a map nor an API key; test/native/linking.test.js checks its spec.
async function fetchAddress({ latitude, longitude }) {
  const mapsModule = TurboModuleRegistry.getEnforcing('RNMapsAirModule');
  return mapsModule.getAddressFromCoordinates(UNUSED_MAP_TAG, { latitude, longitude });
}

function selectPlaceName(address) {
  const candidates = NAME_FIELDS.map(field => address[field]);
  return candidates.find(name => name && name !== IOS_MISSING_FIELD) ?? null;
}

export const placeNamer = {
  /** Resolves to null if the geocoder fails, finds no name or exceeds the timeout. */
  getPlaceName(coordinate) {
    return new Promise(resolve => {
      const timeoutId = setTimeout(() => resolve(null), GEOCODER_TIMEOUT_MS);
      fetchAddress(coordinate)
        .then(address => resolve(selectPlaceName(address)))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timeoutId));
    });
  },
};
