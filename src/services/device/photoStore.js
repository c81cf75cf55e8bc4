import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

/** Photos are addressed by file name, because iOS moves the document directory on an update. */
export function createPhotoStore() {
  const photoDirectory = `${DocumentDirectoryPath}/photos`;

  function getPhotoPath(fileName) {
    return `${photoDirectory}/${fileName}`;
  }

  async function createPhotoFile(writeContent) {
    await mkdir(photoDirectory, { NSURLIsExcludedFromBackupKey: true });
    // Both platforms detect the image format from the content, so one extension serves all.
    const fileName = `${createUuid()}.jpg`;
    await writeContent(getPhotoPath(fileName));
    return fileName;
  }

  return {
    getPhotoUri: fileName => `file://${encodeURI(getPhotoPath(fileName))}`,

    // react-native-fs strips the file:// scheme but does not percent-decode the path.
    importPhoto: uri => createPhotoFile(path => copyFile(decodeURIComponent(uri), path)),

    writePhoto: base64 => createPhotoFile(path => writeFile(path, base64, 'base64')),

    async readPhoto(fileName) {
      const path = getPhotoPath(fileName);
      return (await exists(path)) ? readFile(path, 'base64') : null;
    },

    async listPhotos() {
      return (await exists(photoDirectory)) ? readdir(photoDirectory) : [];
    },

    async deletePhoto(fileName) {
      const path = getPhotoPath(fileName);
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
