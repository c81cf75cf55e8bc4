import { screen } from '@testing-library/react-native';

import {
  buildBackupText,
  openBackupScreen,
  readStoredRiderData,
  restorePickedFile,
} from '../../test/backupScreenDriver';
import { buildChecklist, buildGearItem, buildRoute, buildSettings } from '../../test/builders';
import { createFakePhotoStore } from '../../test/fakes/createFakePhotoStore';
import { pressButton, relaunchApp } from '../../test/renderApp';

const oldData = {
  locations: buildRoute('Innsbruck'),
  gear: [buildGearItem({ name: 'Old jacket', photoFileName: 'old.jpg' })],
  checklist: buildChecklist('Earplugs'),
  settings: buildSettings(),
};

function buildTwoPhotoBackupText(secondBase64 = 'CCCC') {
  return buildBackupText({
    gear: [
      buildGearItem({ name: 'Jacket', photoFileName: 'jacket.jpg' }),
      buildGearItem({ name: 'Boots', photoFileName: 'boots.jpg' }),
    ],
    photos: [
      { fileName: 'jacket.jpg', base64: 'BBBB' },
      { fileName: 'boots.jpg', base64: secondBase64 },
    ],
  });
}

function openWithOldData(fileContent = buildTwoPhotoBackupText()) {
  return openBackupScreen({
    fileContent,
    storedData: oldData,
    photoStore: createFakePhotoStore({ 'old.jpg': 'AAAA' }),
  });
}

function expectUnchangedData({ photoStore, storage }) {
  expect(screen.getByRole('heading', { name: 'Nothing was changed' })).toBeOnTheScreen();
  expect(screen.getByTestId('gear-count')).toHaveTextContent('Gear1');
  expect(readStoredRiderData(storage)).toEqual(oldData);
  expect(photoStore.files).toEqual({ 'old.jpg': 'AAAA' });
}

test.each([
  ['an empty file', '', /is cut off or damaged/],
  ['a truncated file', buildBackupText().slice(0, 500), /is cut off or damaged/],
  ['a foreign file', '{"rides":[]}', /is not a Gearcast backup/],
  ['a newer version', buildBackupText({ version: 2 }), /from a newer version of Gearcast/],
  ['Latin-1 text', Buffer.from(buildBackupText(), 'latin1'), /another text encoding/],
  ['a missing section', buildBackupText({ gear: undefined }), /^A part of this backup is missing/],
  ['invalid gear', buildBackupText({ gear: [{}] }), /^A gear item in this backup/],
  [
    'an invalid checklist',
    buildBackupText({ checklist: [{}] }),
    /^A checklist item in this backup/,
  ],
  ['an invalid location', buildBackupText({ locations: [{}] }), /^A location in this backup/],
  ['an invalid setting', buildBackupText({ settings: { mode: 7 } }), /^A setting in this backup/],
])('the message for %s names the cause', async (_, fileContent, expectedMessage) => {
  const services = await openWithOldData(fileContent);

  await pressButton('Restore from a file');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expectUnchangedData(services);
});

test('a rejected file is closed', async () => {
  const { pickedFile } = await openWithOldData('{"rides":[]}');

  await pressButton('Restore from a file');

  expect(pickedFile.close).toHaveBeenCalledTimes(1);
});

test('a file over 150 MB is rejected before it is copied', async () => {
  const { fileTransfer } = await openWithOldData();
  fileTransfer.pickFile.mockResolvedValueOnce({ byteCount: 150_000_001 });

  await pressButton('Restore from a file');

  expect(screen.getByText(/^This file is larger than 150\sMB/)).toBeOnTheScreen();
  expect(fileTransfer.openFile).not.toHaveBeenCalled();
});

test('a file over 150 MB with no reported size is rejected before it is read', async () => {
  const { fileTransfer, pickedFile } = await openWithOldData();
  fileTransfer.pickFile.mockResolvedValueOnce({ byteCount: null });
  fileTransfer.openFile.mockResolvedValueOnce({ ...pickedFile, byteCount: 150_000_001 });

  await pressButton('Restore from a file');

  expect(screen.getByText(/^This file is larger than 150\sMB/)).toBeOnTheScreen();
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

test.each(['pickFile', 'openFile'])('a failure of %s changes nothing', async methodName => {
  const services = await openWithOldData();
  services.fileTransfer[methodName].mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Restore from a file');

  expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
  expectUnchangedData(services);
});

test('a read failure after the confirmation changes nothing', async () => {
  const services = await openWithOldData();
  await pressButton('Restore from a file');
  services.pickedFile.readBytes.mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Replace my data');

  expectUnchangedData(services);
});

test('a damaged second photo changes nothing', async () => {
  const services = await openWithOldData(buildTwoPhotoBackupText('not base64'));

  await restorePickedFile();

  expect(screen.getByText(/^A photo in this backup is damaged/)).toBeOnTheScreen();
  expectUnchangedData(services);
});

test('a failed write of the second photo changes nothing', async () => {
  const services = await openWithOldData();
  const { writePhoto } = services.photoStore;
  writePhoto
    .mockImplementationOnce(writePhoto.getMockImplementation())
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await restorePickedFile();

  expect(screen.getByText(/^The backup could not be copied to this phone/)).toBeOnTheScreen();
  expectUnchangedData(services);
});

test('a failed storage write changes nothing', async () => {
  const services = await openWithOldData();
  services.storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await restorePickedFile();

  expectUnchangedData(services);
});

test('a relaunch after an interrupted restore has the old data and only its photos', async () => {
  const { photoStore, storage } = await openWithOldData();
  storage.setMany.mockReturnValueOnce(new Promise(() => {}));
  await restorePickedFile();
  expect(Object.keys(photoStore.files)).toHaveLength(3);

  await relaunchApp({ photoStore, storage });

  expect(readStoredRiderData(storage)).toEqual(oldData);
  expect(photoStore.files).toEqual({ 'old.jpg': 'AAAA' });
});

test('a replaced photo that cannot be deleted does not fail the restore', async () => {
  const { photoStore } = await openWithOldData();
  photoStore.deletePhoto.mockRejectedValueOnce(new Error('EIO'));

  await restorePickedFile();

  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
});
