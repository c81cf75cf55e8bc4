import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../test/builders';
import { createFakePhotoStore } from '../../test/fakes/createFakePhotoStore';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { openTab, pressButton, relaunchApp, renderApp } from '../../test/renderApp';

function createServicesWithOrphan() {
  return {
    storage: createFakeStorage({ gear: [buildGearItem({ photoFileName: 'used.jpg' })] }),
    photoStore: createFakePhotoStore({ 'used.jpg': 'AAAA', 'orphan.jpg': 'BBBB' }),
  };
}

test('a launch deletes the photos that no item uses', async () => {
  const { photoStore } = await renderApp(createServicesWithOrphan());

  expect(photoStore.files).toEqual({ 'used.jpg': 'AAAA' });
});

test('an interruption between the photo copy and the save leaves the old photo', async () => {
  const { photoStore, storage } = await renderApp(createServicesWithOrphan());
  storage.setMany.mockReturnValueOnce(new Promise(() => {}));
  await openTab('Gear');
  await pressButton(/^Touring jacket/);
  await pressButton('Edit gear');
  await pressButton('Change photo');
  await pressButton('Choose from library');
  await pressButton('Save');
  expect(Object.keys(photoStore.files)).toEqual(['used.jpg', 'photo-1.jpg']);

  await relaunchApp({ photoStore, storage });

  expect(storage.readStoredValue('gear')).toMatchObject([{ photoFileName: 'used.jpg' }]);
  expect(photoStore.files).toEqual({ 'used.jpg': 'AAAA' });
});

test('no photo is deleted after a read failure', async () => {
  const services = createServicesWithOrphan();
  services.storage.getMany.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  const { photoStore } = await renderApp(services);

  expect(Object.keys(photoStore.files)).toEqual(['used.jpg', 'orphan.jpg']);
});

test.each([
  ['a newer format', { formatVersion: '2' }],
  ['corrupt gear', { gear: '[{"id":' }],
  [
    'an earlier quarantine entry',
    { quarantine: '[{"key":"gear","rawValue":"[{","isAcknowledged":true}]' },
  ],
])('no photo is deleted while storage has %s', async (_, rawValues) => {
  const services = createServicesWithOrphan();
  Object.assign(services.storage.rawValues, rawValues);

  const { photoStore } = await renderApp(services);

  expect(Object.keys(photoStore.files)).toEqual(['used.jpg', 'orphan.jpg']);
});

test('no screen can save a photo before the existing ones are listed', async () => {
  const services = createServicesWithOrphan();
  services.photoStore.listPhotos.mockReturnValueOnce(new Promise(() => {}));

  await renderApp(services);

  expect(screen.queryByRole('tab', { name: 'Gear' })).not.toBeOnTheScreen();
});

test.each(['listPhotos', 'deletePhoto'])('the app opens if %s fails', async methodName => {
  const services = createServicesWithOrphan();
  services.photoStore[methodName].mockRejectedValueOnce(new Error('EIO'));

  await renderApp(services);

  expect(screen.getByRole('tab', { name: 'Ride' })).toBeSelected();
});
