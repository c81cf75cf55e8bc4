import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

// On Android, react-native-share can only expose files in the cache directory.
const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;

function deleteCacheDirectory(path) {
  // `unlink` rejects if `path` does not exist. After any other failure the system purges the cache.
  return unlink(path).catch(() => {});
}

/** Never rejects. */
function deleteOutgoingFile() {
  return deleteCacheDirectory(OUTGOING_DIRECTORY);
}

/**
 * Replaces the previous outgoing file with an empty JSON file. Resolves with `appendText(text)`
 * and `openShareSheet()`, which resolves with false if the rider cancels.
 */
async function createOutgoingFile(fileName) {
  const path = `${OUTGOING_DIRECTORY}/${fileName}`;
  await deleteOutgoingFile();
  await mkdir(OUTGOING_DIRECTORY);
  await writeFile(path, '');

  async function openShareSheet() {
    const { success } = await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
    return success;
  }

  return { appendText: text => appendFile(path, text, 'utf8'), openShareSheet };
}

/**
 * Resolves with `{ uri, byteCount }`, or with null if the rider cancels. `byteCount` is null if the
 * document provider does not report a size.
 */
async function pickFile() {
  try {
    // No type filter: Android providers often report a JSON file as application/octet-stream.
    const [{ uri, size }] = await pick();
    return { uri, byteCount: size };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/**
 * Copies the result of `pickFile` to the cache. Resolves with `byteCount`,
 * `readBytes({ start, end })`, which resolves with a string of one character per byte, and
 * `close()`, which deletes the copy and never rejects.
 */
async function openFile({ uri }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'incoming.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // react-native-fs strips the scheme but does not percent-decode.
  const path = decodeURIComponent(copy.localUri);
  // `keepLocalCopy` creates a directory for each copy.
  const directory = path.slice(0, path.lastIndexOf('/'));
  const { size } = await stat(path);

  return {
    byteCount: size,
    // The other encodings are decoded byte by byte in JavaScript, while `atob` is native.
    readBytes: async ({ start, end }) =>
      global.atob(await read(path, end - start, start, 'base64')),
    close: () => deleteCacheDirectory(directory),
  };
}

export const fileTransfer = { createOutgoingFile, deleteOutgoingFile, pickFile, openFile };
