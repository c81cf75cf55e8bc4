import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

const POSITION_OPTIONS = {
  // Android uses GPS only at `high`, and a remote road may have no other source.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: POSITION_TIMEOUT_MS,
  maximumAge: MAX_POSITION_AGE_MS,
  // Continues with GPS alone if the rider declines Google's Location Accuracy dialog.
  forceRequestLocation: true,
};

/** Resolves to `granted`, `denied` or, on iOS, `restricted` or `disabled`. */
async function requestAuthorization() {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  // Choosing "Approximate" grants only the coarse permission, which is sufficient.
  return Object.values(results).includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

function readPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS);
  });
}

function getErrorStatus(error) {
  switch (error.code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'servicesOff';
    case PositionError.POSITION_UNAVAILABLE:
      // Android reports this code only when location is switched off; iOS for any failed fix.
      return Platform.OS === 'android' ? 'servicesOff' : 'unavailable';
    default:
      return 'unavailable';
  }
}

export const positionProvider = {
  /** Requests permission, then one position. A failure is a `status`, never a rejection. */
  async getCurrentPosition() {
    try {
      const authorization = await requestAuthorization();
      if (authorization !== 'granted') {
        return { status: authorization === 'disabled' ? 'servicesOff' : 'denied' };
      }
      const { coords } = await readPosition();
      return { status: 'ok', latitude: coords.latitude, longitude: coords.longitude };
    } catch (error) {
      return { status: getErrorStatus(error) };
    }
  },
};
