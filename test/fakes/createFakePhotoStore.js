/** In-memory photo files. `files` maps a file name to its base64 content. */
export function createFakePhotoStore(initialFiles = {}) {
  const files = { ...initialFiles };
  let createdFileCount = 0;

  async function writePhoto(base64) {
    createdFileCount += 1;
    const fileName = `photo-${createdFileCount}.jpg`;
    files[fileName] = base64;
    return fileName;
  }

  return {
    files,
    getPhotoUri: fileName => `file:///photos/${fileName}`,
    importPhoto: jest.fn(uri => writePhoto(btoa(uri))),
    writePhoto: jest.fn(writePhoto),
    readPhoto: jest.fn(async fileName => files[fileName] ?? null),
    listPhotos: jest.fn(async () => Object.keys(files)),
    deletePhoto: jest.fn(async fileName => {
      delete files[fileName];
    }),
  };
}
