import { createWeatherClient } from '../src/services/weatherClient';
import { localeProvider, nativeAppearance, networkMonitor } from './standIns/browserEnvironment';
import { fileTransfer } from './standIns/fileTransfer';
import { placeNamer, positionProvider } from './standIns/geolocation';
import { MapPicker } from './standIns/MapPicker';
import { createPhotoStore, photoPicker } from './standIns/photos';
import { createStorage } from './standIns/storage';
import { TimePicker } from './standIns/TimePicker';

export async function createPreviewServices({ scenarioName, scenario, weather }) {
  const services = {
    weatherClient: createWeatherClient(
      weather === 'live' ? {} : { baseUrl: `/simulated/${weather}` },
    ),
    storage: await createStorage(scenarioName, scenario.createStoredData),
    photoStore: await createPhotoStore(scenarioName),
    photoPicker,
    fileTransfer,
    positionProvider,
    placeNamer,
    MapPicker,
    TimePicker,
    networkMonitor,
    localeProvider,
    nativeAppearance,
    haptics: { playTick() {} },
    systemSettings: { openAppSettings() {} },
  };
  return { ...services, ...scenario.overrideServices?.(services) };
}
