import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../test/builders';
import { createFakePhotoStore } from '../../test/fakes/createFakePhotoStore';
import { openTab, pressButton, renderApp } from '../../test/renderApp';

async function crashGearTab() {
  const photoStore = createFakePhotoStore({ 'jacket.jpg': 'AAAA' });
  jest.spyOn(photoStore, 'getPhotoUri').mockImplementation(() => {
    throw new Error('Render error');
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const gear = [buildGearItem({ photoFileName: 'jacket.jpg' })];
  const services = await renderApp({ storedData: { gear }, photoStore });
  await openTab('Gear');
  return services;
}

test('a render error shows the crash screen', async () => {
  await crashGearTab();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('a retry after a render error reopens the app with its data', async () => {
  const { photoStore } = await crashGearTab();
  photoStore.getPhotoUri.mockRestore();

  await pressButton('Try again');
  await openTab('Gear');

  expect(screen.getByText('Touring jacket')).toBeOnTheScreen();
});
