import { Platform } from 'react-native';
import Config from 'react-native-config';

import { createWeatherClient } from '../weatherClient';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { localeProvider } from './localeProvider';
import { MapPicker } from './MapPicker';
import { nativeAppearance } from './nativeAppearance';
import { createNetworkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { createPhotoStore } from './photoStore';
import { placeNamer } from './placeNamer';
import { positionProvider } from './positionProvider';
import { createStorage } from './storage';
import { systemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

export function createDeviceServices() {
  const mapsApiKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_API_KEY : Config.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    weatherClient: createWeatherClient(),
    storage: createStorage(),
    networkMonitor: createNetworkMonitor(),
    photoStore: createPhotoStore(),
    photoPicker,
    fileTransfer,
    positionProvider,
    placeNamer,
    localeProvider,
    haptics,
    systemSettings,
    nativeAppearance,
    // The Google Maps SDK crashes the app when a map mounts without an API key.
    MapPicker: mapsApiKey ? MapPicker : null,
    TimePicker,
  };
}
