import { posix } from 'node:path';

/** Maps a path to a file's bytes, or to null for a directory. */
const entries = new Map();

function readEntry(path) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return entries.get(path);
}

function writeEntry(path, bytes) {
  readEntry(posix.dirname(path));
  entries.set(path, bytes);
}

/** An in-memory react-native-fs. Like the library, it rejects a missing path or parent directory. */
export const mockFileSystem = {
  entries,
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: async (source, target) => writeEntry(target, readEntry(source.replace('file://', ''))),
  exists: async path => entries.has(path),
  mkdir: jest.fn(async path => entries.set(path, null)),
  readFile: async (path, encoding) => readEntry(path).toString(encoding),
  writeFile: async (path, content, encoding) => writeEntry(path, Buffer.from(content, encoding)),

  async readdir(directory) {
    readEntry(directory);
    const paths = [...entries.keys()].filter(path => posix.dirname(path) === directory);
    return paths.map(path => posix.basename(path));
  },

  async unlink(path) {
    readEntry(path);
    entries.delete(path);
  },
};
