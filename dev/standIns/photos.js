import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { chooseFile } from './chooseFile';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';
const PHOTO_WIDTH_PX = 800;

async function encodeAsJpegUri(file) {
  const bitmap = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH_PX });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const photoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (file === null) {
      return { status: 'cancelled' };
    }
    return encodeAsJpegUri(file).then(
      uri => ({ status: 'ok', uri }),
      () => ({ status: 'unavailable' }),
    );
  },
};

/** Photos in IndexedDB, mirrored in memory because `getPhotoUri` is synchronous. */
export async function createPhotoStore(scenarioName) {
  const database = createAsyncStorage(`gearcast-photos-${scenarioName}`);
  const files = await database.getMany(await database.getAllKeys());

  async function writePhoto(base64) {
    const fileName = `${crypto.randomUUID()}.jpg`;
    await database.setItem(fileName, base64);
    files[fileName] = base64;
    return fileName;
  }

  return {
    writePhoto,
    importPhoto: uri => writePhoto(uri.slice(DATA_URI_PREFIX.length)),
    getPhotoUri: fileName => DATA_URI_PREFIX + (files[fileName] ?? ''),
    readPhoto: async fileName => files[fileName] ?? null,
    listPhotos: async () => Object.keys(files),
    async deletePhoto(fileName) {
      await database.removeItem(fileName);
      delete files[fileName];
    },
  };
}
