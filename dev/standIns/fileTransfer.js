import { chooseFile } from './chooseFile';

let downloadUrl = '';

async function deleteOutgoingFile() {
  URL.revokeObjectURL(downloadUrl);
}

async function createOutgoingFile(fileName) {
  const textParts = [];
  await deleteOutgoingFile();

  return {
    appendText: async text => textParts.push(text),
    async openShareSheet() {
      downloadUrl = URL.createObjectURL(new Blob(textParts, { type: 'application/json' }));
      const link = document.createElement('a');
      link.href = downloadUrl;
      link.download = fileName;
      link.click();
      return true;
    },
  };
}

async function pickFile() {
  const blob = await chooseFile('');
  return blob === null ? null : { blob, byteCount: blob.size };
}

async function openFile({ blob }) {
  return {
    byteCount: blob.size,
    async readBytes({ start, end }) {
      const bytes = new Uint8Array(await blob.slice(start, end).arrayBuffer());
      return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
    },
    async close() {},
  };
}

/** A download stands in for the share sheet, and the file dialog for the document picker. */
export const fileTransfer = { createOutgoingFile, deleteOutgoingFile, pickFile, openFile };
