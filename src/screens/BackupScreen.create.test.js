import { screen } from '@testing-library/react-native';

import { openBackupScreen } from '../../test/backupScreenDriver';
import { buildChecklist, buildGearItem, buildRoute, buildSettings, NOW } from '../../test/builders';
import { createFakePhotoStore } from '../../test/fakes/createFakePhotoStore';
import { pressButton, relaunchApp } from '../../test/renderApp';

const jacket = buildGearItem({ name: 'Jacket', photoFileName: 'jacket.jpg' });
const boots = buildGearItem({ name: 'Boots', photoFileName: 'boots.jpg' });

function openWithPhotos(storedData = { gear: [jacket, boots] }) {
  return openBackupScreen({
    storedData,
    photoStore: createFakePhotoStore({ 'jacket.jpg': 'AAAA', 'boots.jpg': 'BBBB' }),
  });
}

test('a fresh install has nothing to back up', async () => {
  await openBackupScreen();

  expect(screen.getByRole('heading', { name: 'Nothing to back up yet' })).toBeOnTheScreen();
});

test('the screen counts what a backup will hold', async () => {
  await openWithPhotos({
    gear: [jacket, buildGearItem()],
    checklist: buildChecklist('Tires', 'Chain', 'Lights', 'Fuel'),
    locations: buildRoute('Innsbruck', 'Brenner', 'Bolzano'),
  });

  expect(screen.getByTestId('gear-count')).toHaveTextContent('Gear2');
  expect(screen.getByTestId('photos-count')).toHaveTextContent('Photos1');
  expect(screen.getByTestId('checklist-count')).toHaveTextContent('Checklist4');
  expect(screen.getByTestId('locations-count')).toHaveTextContent('Locations3');
});

test('the backup is one versioned JSON file with the data and photos', async () => {
  const storedData = {
    gear: [jacket],
    checklist: buildChecklist('Tires'),
    locations: buildRoute('Innsbruck'),
    settings: buildSettings({ mode: 'highway' }),
  };
  const photoStore = createFakePhotoStore({ 'jacket.jpg': 'AAAA' });
  const { fileTransfer } = await openBackupScreen({ now: NOW, storedData, photoStore });

  await pressButton('Create backup');

  expect(JSON.parse(fileTransfer.outgoingFile.text)).toEqual({
    format: 'gearcast-backup',
    version: 1,
    createdAt: '2027-05-01T06:00:00.000Z',
    ...storedData,
    quarantine: [],
    photos: [{ fileName: 'jacket.jpg', base64: 'AAAA' }],
  });
});

test('a shared backup is confirmed with its file name', async () => {
  await openWithPhotos();

  await pressButton('Create backup');

  expect(screen.getByRole('heading', { name: 'Backup created' })).toBeOnTheScreen();
  expect(screen.getByText(/gearcast-2027-05-01\.json/)).toBeOnTheScreen();
});

test('progress advances with each photo', async () => {
  const { photoStore } = await openWithPhotos();
  photoStore.readPhoto.mockResolvedValueOnce('AAAA').mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Create backup');

  expect(
    screen.getByRole('progressbar', { name: 'Creating your backup' }),
  ).toHaveAccessibilityValue({ now: 50 });
});

test.each([
  ['missing', async () => null],
  ['unreadable', () => Promise.reject(new Error('EIO'))],
])('a photo file that is %s is left out and reported', async (_, readPhoto) => {
  const { fileTransfer, photoStore } = await openWithPhotos();
  photoStore.readPhoto.mockImplementationOnce(readPhoto);

  await pressButton('Create backup');

  expect(JSON.parse(fileTransfer.outgoingFile.text).photos).toEqual([
    { fileName: 'boots.jpg', base64: 'BBBB' },
  ]);
  expect(screen.getByText(/^1 photo could not be read/)).toBeOnTheScreen();
});

test('the backup includes quarantined text and the photos that it names', async () => {
  const { fileTransfer } = await openWithPhotos({ gear: [{ photoFileName: 'boots.jpg' }] });

  await pressButton('Create backup');

  expect(screen.getByText('Some data was set aside')).toBeOnTheScreen();
  expect(JSON.parse(fileTransfer.outgoingFile.text)).toMatchObject({
    quarantine: [{ key: 'gear', rawValue: '{"photoFileName":"boots.jpg"}' }],
    photos: [{ fileName: 'boots.jpg', base64: 'BBBB' }],
  });
});

test('cancelling the share sheet deletes the file and reports nothing', async () => {
  const { fileTransfer } = await openWithPhotos();
  fileTransfer.openShareSheet.mockResolvedValueOnce(false);

  await pressButton('Create backup');

  expect(screen.getByRole('heading', { name: 'Everything in one file' })).toBeOnTheScreen();
  expect(fileTransfer.outgoingFile).toBeNull();
});

test.each(['appendText', 'openShareSheet'])(
  'a failure of %s deletes the file and is reported',
  async methodName => {
    const { fileTransfer } = await openWithPhotos();
    fileTransfer[methodName].mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Create backup');

    expect(screen.getByRole('heading', { name: 'No backup was created' })).toBeOnTheScreen();
    expect(fileTransfer.outgoingFile).toBeNull();
  },
);

test('a shared file is deleted at the next launch', async () => {
  const { fileTransfer } = await openWithPhotos();
  await pressButton('Create backup');
  expect(fileTransfer.outgoingFile.fileName).toBe('gearcast-2027-05-01.json');

  await relaunchApp({ fileTransfer });

  expect(fileTransfer.outgoingFile).toBeNull();
});
