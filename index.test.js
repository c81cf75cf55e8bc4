import './test/native/mockNativeLibraries';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { buildGearItem } from './test/builders';
import { advanceTime, openTab } from './test/renderApp';

const componentProviders = {};

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    componentProviders[name] = getComponent;
  });
  require('./index');
});

/** Renders the component that MainActivity and SceneDelegate request. */
async function launchDeviceApp() {
  jest.useFakeTimers();
  const DeviceApp = componentProviders.Gearcast();
  render(<DeviceApp />);
  await advanceTime();
}

test('the entry point boots to the Ride tab', async () => {
  await launchDeviceApp();

  expect(screen.getByRole('tab', { name: 'Ride' })).toBeSelected();
});

test('the entry point loads the gear that is stored on the device', async () => {
  const gear = [buildGearItem({ name: 'Mesh jacket' })];
  await createAsyncStorage('gearcast').setItem('gear', JSON.stringify(gear));
  await launchDeviceApp();

  await openTab('Gear');

  expect(screen.getByText('Mesh jacket')).toBeOnTheScreen();
});
