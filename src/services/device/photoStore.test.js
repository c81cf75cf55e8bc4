import { mockFileSystem } from '../../../test/native/mockFileSystem';
import { createPhotoStore } from './photoStore';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../test/native/mockFileSystem').mockFileSystem,
);

const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0xff]);
const PHOTO_BASE64 = '/9j/';

const { entries } = mockFileSystem;
let photoStore;

beforeEach(() => {
  entries.clear();
  mockFileSystem.DocumentDirectoryPath = '/documents';
  photoStore = createPhotoStore();
});

test('importPhoto copies the file into the photo directory', async () => {
  entries.set('/tmp/picked.jpg', PHOTO_BYTES);

  const fileName = await photoStore.importPhoto('file:///tmp/picked.jpg');

  expect(entries.get(`/documents/photos/${fileName}`)).toEqual(PHOTO_BYTES);
});

test('importPhoto accepts a percent-encoded URI', async () => {
  entries.set('/tmp/my jacket.jpg', PHOTO_BYTES);

  expect(await photoStore.importPhoto('file:///tmp/my%20jacket.jpg')).toMatch(/^[\w-]+\.jpg$/);
});

test('importPhoto rejects if the source file is missing', async () => {
  await expect(photoStore.importPhoto('file:///tmp/purged.jpg')).rejects.toThrow('ENOENT');
});

test('writePhoto stores the decoded bytes', async () => {
  const fileName = await photoStore.writePhoto(PHOTO_BASE64);

  expect(entries.get(`/documents/photos/${fileName}`)).toEqual(PHOTO_BYTES);
});

test('identical photos are listed as separate files', async () => {
  const firstName = await photoStore.writePhoto(PHOTO_BASE64);
  const secondName = await photoStore.writePhoto(PHOTO_BASE64);

  expect(await photoStore.listPhotos()).toEqual([firstName, secondName]);
});

test('the photo directory is excluded from iCloud backup', async () => {
  await photoStore.writePhoto(PHOTO_BASE64);

  expect(mockFileSystem.mkdir).toHaveBeenCalledWith('/documents/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('readPhoto returns base64', async () => {
  entries.set('/documents/photos/jacket.jpg', PHOTO_BYTES);

  expect(await photoStore.readPhoto('jacket.jpg')).toBe(PHOTO_BASE64);
});

test('readPhoto returns null for a missing file', async () => {
  expect(await photoStore.readPhoto('missing.jpg')).toBeNull();
});

test('listPhotos is empty before the photo directory exists', async () => {
  expect(await photoStore.listPhotos()).toEqual([]);
});

test('deletePhoto resolves for a missing file', async () => {
  await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

describe('after the document directory changes between launches', () => {
  let fileName;

  beforeEach(async () => {
    fileName = await photoStore.writePhoto(PHOTO_BASE64);
    entries.clear();
    entries.set(`/new container/photos/${fileName}`, PHOTO_BYTES);
    mockFileSystem.DocumentDirectoryPath = '/new container';
    photoStore = createPhotoStore();
  });

  test('getPhotoUri points to the moved file', () => {
    expect(photoStore.getPhotoUri(fileName)).toBe(`file:///new%20container/photos/${fileName}`);
  });

  test('deletePhoto removes the moved file', async () => {
    await photoStore.deletePhoto(fileName);

    expect([...entries.keys()]).toEqual([]);
  });
});
