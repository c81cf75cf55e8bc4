/** The result of `fileTransfer.openFile` for `content`, a string or a Buffer. */
export function createFakeFile(content) {
  const bytes = Buffer.from(content);
  return {
    byteCount: bytes.length,
    readBytes: jest.fn(async ({ start, end }) => bytes.toString('latin1', start, end)),
    close: jest.fn(async () => {}),
  };
}

/**
 * The rider picks `pickedFile`, a result of `createFakeFile`, or cancels if it is null.
 * `outgoingFile` is `{ fileName, text }` while that file exists, and null otherwise.
 */
export function createFakeFileTransfer(pickedFile = null) {
  const fileTransfer = {
    outgoingFile: null,
    appendText: jest.fn(async text => {
      fileTransfer.outgoingFile.text += text;
    }),
    openShareSheet: jest.fn(async () => true),
    async createOutgoingFile(fileName) {
      fileTransfer.outgoingFile = { fileName, text: '' };
      return { appendText: fileTransfer.appendText, openShareSheet: fileTransfer.openShareSheet };
    },
    async deleteOutgoingFile() {
      fileTransfer.outgoingFile = null;
    },
    pickFile: jest.fn(async () => pickedFile && { byteCount: pickedFile.byteCount }),
    openFile: jest.fn(async () => pickedFile),
  };
  return fileTransfer;
}
