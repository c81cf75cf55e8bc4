import { Linking } from 'react-native';

import { systemSettings } from './systemSettings';

test("openAppSettings opens the app's page in the system settings", () => {
  systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
