import { screen } from '@testing-library/react-native';

import { buildGearItem } from '../../../test/builders';
import { createFakePhotoStore } from '../../../test/fakes/createFakePhotoStore';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';

/** Opens the photo sheet of a valid new item. */
async function openPhotoSheet() {
  const services = await renderApp({ storedData: { gear: [] } });
  await openTab('Gear');
  await pressButton('Add gear');
  await pressControl('radio', 'Mesh');
  await pressButton('Add photo');
  return services;
}

async function openItemWithPhoto() {
  const services = await renderApp({
    storedData: { gear: [buildGearItem({ photoFileName: 'old.jpg' })] },
    photoStore: createFakePhotoStore({ 'old.jpg': 'b2xk' }),
  });
  await openTab('Gear');
  await pressButton('Touring jacket');
  await pressButton('Edit gear');
  return services;
}

async function changePhoto(actionLabel) {
  await pressButton('Change photo');
  await pressButton(actionLabel);
}

test('acceptance 9: deleting an item removes it from the list and deletes its photo', async () => {
  const { photoStore } = await openItemWithPhoto();

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(screen.getByText('No gear yet. Add your first item.')).toBeOnTheScreen();
  expect(photoStore.files).toEqual({});
});

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" previews a photo from the %s', async (actionLabel, source) => {
  const { photoPicker } = await openPhotoSheet();

  await pressButton(actionLabel);

  expect(photoPicker.pickPhoto).toHaveBeenCalledWith(source);
  expect(screen.getByTestId('picked-photo')).toHaveProp('source', { uri: 'file:///picked.jpg' });
});

test('after Save the list shows the app’s own copy of the photo', async () => {
  await openPhotoSheet();
  await pressButton('Take a photo');

  await pressButton('Save');

  expect(screen.getByTestId('gear-photo')).toHaveProp('source', {
    uri: 'file:///photos/photo-1.jpg',
  });
});

test('the sheet stays open, with its sources disabled, while the picker is open', async () => {
  const { photoPicker } = await openPhotoSheet();
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));

  await pressButton('Take a photo');

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
});

test('a denied camera offers the system settings', async () => {
  const { photoPicker, systemSettings } = await openPhotoSheet();
  photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['denied', /no access to the camera/],
  ['unavailable', /camera is not available/],
])('if the camera is %s, the item is saved without a photo', async (status, expectedMessage) => {
  const { photoPicker, storage } = await openPhotoSheet();
  photoPicker.pickPhoto.mockResolvedValue({ status });
  await pressButton('Take a photo');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ photoFileName: null }]);
});

test('a failed copy is shown, and a second Save stores everything that was typed', async () => {
  const { photoStore, storage } = await openPhotoSheet();
  await pressButton('Take a photo');
  await fillField('Notes', 'Size 52');
  photoStore.importPhoto.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Save');
  expect(screen.getByText(/photo could not be stored/)).toBeOnTheScreen();
  expect(storage.readStoredValue('gear')).toEqual([]);

  await pressButton('Save');
  expect(storage.readStoredValue('gear')).toMatchObject([
    { notes: 'Size 52', photoFileName: 'photo-1.jpg' },
  ]);
});

test('cancelling the picker keeps the current photo', async () => {
  const { photoPicker, photoStore, storage } = await openItemWithPhoto();
  photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

  await changePhoto('Take a photo');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ photoFileName: 'old.jpg' }]);
  expect(Object.keys(photoStore.files)).toEqual(['old.jpg']);
});

test('replacing a photo deletes the old file', async () => {
  const { photoStore } = await openItemWithPhoto();

  await changePhoto('Choose from library');
  await pressButton('Save');

  expect(Object.keys(photoStore.files)).toEqual(['photo-1.jpg']);
});

test('removing a photo deletes its file', async () => {
  const { photoStore, storage } = await openItemWithPhoto();

  await changePhoto('Remove photo');
  await pressButton('Save');

  expect(storage.readStoredValue('gear')).toMatchObject([{ photoFileName: null }]);
  expect(photoStore.files).toEqual({});
});

test.each(['Take a photo', 'Remove photo'])(
  'discarding "%s" changes no file',
  async actionLabel => {
    const { photoStore } = await openItemWithPhoto();
    await changePhoto(actionLabel);

    await pressButton('Back');
    await pressButton('Discard');

    expect(Object.keys(photoStore.files)).toEqual(['old.jpg']);
  },
);

test('the old file remains if the item could not be written', async () => {
  const { photoStore, storage } = await openItemWithPhoto();
  await changePhoto('Take a photo');
  storage.setMany.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save');

  expect(Object.keys(photoStore.files)).toEqual(['old.jpg', 'photo-1.jpg']);
});

test('an old file that cannot be deleted does not fail the save', async () => {
  const { photoStore } = await openItemWithPhoto();
  await changePhoto('Take a photo');
  photoStore.deletePhoto.mockRejectedValue(new Error('EACCES'));

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Touring jacket' })).toBeOnTheScreen();
});
