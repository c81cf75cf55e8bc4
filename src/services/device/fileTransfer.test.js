import { appendFile, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { fileTransfer } from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(async () => {}),
  mkdir: jest.fn(async () => {}),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PICKED_URI = 'content://downloads/document/7';

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

describe('an outgoing file', () => {
  test('replaces the previous one', async () => {
    await fileTransfer.createOutgoingFile('backup.json');

    expect(unlink).toHaveBeenCalledWith('/cache/outgoing');
    expect(writeFile).toHaveBeenCalledWith('/cache/outgoing/backup.json', '');
  });

  test('appends text as UTF-8', async () => {
    const file = await fileTransfer.createOutgoingFile('backup.json');

    await file.appendText('Größe');

    expect(appendFile).toHaveBeenCalledWith('/cache/outgoing/backup.json', 'Größe', 'utf8');
  });

  test('is shared as JSON from the cache directory', async () => {
    Share.open.mockResolvedValueOnce({ success: true, message: 'OK' });
    const file = await fileTransfer.createOutgoingFile('backup.json');

    expect(await file.openShareSheet()).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/outgoing/backup.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('is not shared if the share sheet is dismissed', async () => {
    Share.open.mockResolvedValueOnce({
      dismissedAction: true,
      success: false,
      message: 'CANCELED',
    });
    const file = await fileTransfer.createOutgoingFile('backup.json');

    expect(await file.openShareSheet()).toBe(false);
  });

  test('can be deleted when it does not exist', async () => {
    unlink.mockRejectedValueOnce(createNativeError('ENOENT'));

    await expect(fileTransfer.deleteOutgoingFile()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  test.each([2048, null])('resolves with the URI and a size of %s', async size => {
    pick.mockResolvedValueOnce([{ uri: PICKED_URI, name: 'backup.json', size, error: null }]);

    expect(await fileTransfer.pickFile()).toEqual({ uri: PICKED_URI, byteCount: size });
  });

  test('resolves with null if the picker is cancelled', async () => {
    pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    pick.mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(fileTransfer.pickFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });
});

describe('openFile', () => {
  function openCopy(localUri = 'file:///cache/9f1c/incoming.json') {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'success', sourceUri: PICKED_URI, localUri }]);
    stat.mockResolvedValueOnce({ size: 2048 });
    return fileTransfer.openFile({ uri: PICKED_URI, byteCount: null });
  }

  test('measures the copy at its percent-decoded path', async () => {
    const file = await openCopy('file:///App%20Data/9f1c/incoming.json');

    expect(stat).toHaveBeenCalledWith('file:///App Data/9f1c/incoming.json');
    expect(file.byteCount).toBe(2048);
  });

  test('reads a range as one character per byte', async () => {
    const file = await openCopy();
    read.mockResolvedValueOnce('IsOf');

    expect(await file.readBytes({ start: 10, end: 13 })).toBe('"\xC3\x9F');
    expect(read).toHaveBeenCalledWith('file:///cache/9f1c/incoming.json', 3, 10, 'base64');
  });

  test('deletes the directory of the copy on close', async () => {
    const file = await openCopy();

    await file.close();

    expect(unlink).toHaveBeenCalledWith('file:///cache/9f1c');
  });

  test('rejects if the copy fails', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', sourceUri: PICKED_URI, copyError: 'No space left' },
    ]);

    await expect(fileTransfer.openFile({ uri: PICKED_URI })).rejects.toThrow(
      'keepLocalCopy failed: No space left',
    );
  });
});
