import { screen } from '@testing-library/react-native';

import {
  buildBackupText,
  openBackupScreen,
  readStoredRiderData,
  restorePickedFile,
} from '../../test/backupScreenDriver';
import {
  buildChecklist,
  buildGearItem,
  buildLocalInstant,
  buildRoute,
  buildSettings,
} from '../../test/builders';
import { createFakePhotoStore } from '../../test/fakes/createFakePhotoStore';
import backupV1 from '../../test/fixtures/backup-v1.json';
import { advanceTime, pressButton } from '../../test/renderApp';

const oldItem = buildGearItem({ name: 'Old jacket', photoFileName: 'old.jpg' });

/** The stored data with each photo's content in place of its file name. */
function readDataWithPhotos({ storage, photoStore }) {
  const riderData = readStoredRiderData(storage);
  const gear = riderData.gear.map(({ photoFileName, ...fields }) => ({
    ...fields,
    photo: photoStore.files[photoFileName],
  }));
  return { ...riderData, gear };
}

test.each([20, 200])('a backup of %i items restores identically on a new install', async count => {
  const gear = Array.from({ length: count }, (_, index) =>
    buildGearItem({ name: `Größe ${index} 🧥`, photoFileName: `item-${index}.jpg` }),
  );
  const photos = gear.map(item => [
    item.photoFileName,
    Buffer.alloc(60_000, item.name).toString('base64'),
  ]);
  const oldPhone = await openBackupScreen({
    storedData: {
      gear,
      checklist: buildChecklist('Tires', 'Chain'),
      locations: buildRoute('Innsbruck', 'Bolzano'),
      settings: buildSettings({ tempUnit: 'F', arrivalTime: buildLocalInstant('18:00') }),
    },
    photoStore: createFakePhotoStore(Object.fromEntries(photos)),
  });
  await pressButton('Create backup');
  screen.unmount();

  const newPhone = await openBackupScreen({ fileContent: oldPhone.fileTransfer.outgoingFile.text });
  await restorePickedFile();

  expect(readDataWithPhotos(newPhone)).toEqual(readDataWithPhotos(oldPhone));
  expect(Object.keys(newPhone.photoStore.files)).toHaveLength(count);
});

test('a version 1 backup restores, with generated photo file names', async () => {
  const { photoStore, storage } = await openBackupScreen();

  await restorePickedFile();

  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
  expect(photoStore.files).toEqual({ 'photo-1.jpg': '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==' });
  expect(readStoredRiderData(storage)).toMatchObject({
    locations: backupV1.locations,
    gear: [{ ...backupV1.gear[0], photoFileName: 'photo-1.jpg' }, backupV1.gear[1]],
    checklist: backupV1.checklist,
    settings: backupV1.settings,
  });
});

test('the restored data shows without a relaunch', async () => {
  await openBackupScreen();
  await restorePickedFile();

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Großglockner' })).toBeOnTheScreen();
});

test('a picked backup shows its date and its contents beside the current ones', async () => {
  await openBackupScreen({
    storedData: { gear: [oldItem] },
    fileContent: buildBackupText({ createdAt: buildLocalInstant('17:45', '2027-03-14') }),
  });

  await pressButton('Restore from a file');

  expect(screen.getByText(/^It was created on 14 Mar 2027 at 17:45\./)).toBeOnTheScreen();
  expect(screen.getByTestId('gear-count')).toHaveTextContent('Gear2Currently 1');
  expect(screen.getByTestId('checklist-count')).toHaveTextContent('Checklist3Currently 0');
});

test('declining the restore writes nothing', async () => {
  const { photoStore, storage } = await openBackupScreen();

  await pressButton('Restore from a file');
  await pressButton('Cancel');

  expect(storage.rawValues).toEqual({});
  expect(photoStore.files).toEqual({});
});

test('cancelling the document picker reports nothing', async () => {
  const { fileTransfer } = await openBackupScreen({ storedData: { gear: [oldItem] } });
  fileTransfer.pickFile.mockResolvedValueOnce(null);

  await pressButton('Restore from a file');

  expect(screen.getByRole('heading', { name: 'Everything in one file' })).toBeOnTheScreen();
});

test.each(['Replace my data', 'Cancel', 'Back'])(
  'pressing %s closes the picked file',
  async name => {
    const { pickedFile } = await openBackupScreen();
    await pressButton('Restore from a file');
    expect(pickedFile.close).not.toHaveBeenCalled();

    await pressButton(name);

    expect(pickedFile.close).toHaveBeenCalledTimes(1);
  },
);

test('leaving while a slow file opens closes it once it is open', async () => {
  const { fileTransfer, pickedFile } = await openBackupScreen();
  fileTransfer.openFile.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 5000, pickedFile)),
  );
  await pressButton('Restore from a file');

  await pressButton('Back');
  await advanceTime(5000);

  expect(pickedFile.close).toHaveBeenCalledTimes(1);
});

test('the screen cannot be left during a restore', async () => {
  const { photoStore } = await openBackupScreen();
  photoStore.writePhoto.mockReturnValueOnce(new Promise(() => {}));
  await restorePickedFile();

  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Restoring your backup' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a restore deletes the photos of the replaced gear', async () => {
  const { photoStore } = await openBackupScreen({
    storedData: { gear: [oldItem] },
    photoStore: createFakePhotoStore({ 'old.jpg': 'AAAA' }),
  });

  await restorePickedFile();

  expect(Object.keys(photoStore.files)).toEqual(['photo-1.jpg']);
});

test('a restore keeps quarantined text and the photos that it names', async () => {
  const { photoStore, storage } = await openBackupScreen({
    storedData: { gear: [oldItem, { photoFileName: 'old.jpg' }] },
    photoStore: createFakePhotoStore({ 'old.jpg': 'AAAA' }),
  });

  await restorePickedFile();

  expect(Object.keys(photoStore.files)).toEqual(['old.jpg', 'photo-1.jpg']);
  expect(storage.readStoredValue('quarantine')).toMatchObject([
    { key: 'gear', rawValue: '{"photoFileName":"old.jpg"}' },
  ]);
});
