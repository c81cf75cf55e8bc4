import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from '../../domain/backup';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const CLOSING_TEXT = '\n  ]\n}\n';

/** The JSON text of a backup up to and including the opening bracket of `photos`. */
function buildOpeningText(fields) {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields, photos: [] };
  const text = JSON.stringify(backup, null, 2);
  return text.slice(0, text.lastIndexOf(']'));
}

/**
 * Passes the JSON text of a backup to `appendText`, one photo at a time. Resolves with the number
 * of photos left out, either because `readPhoto` resolved with no content or because the file
 * would exceed the size that a restore accepts. `onProgress` receives a fraction from 0 to 1.
 */
export async function writeBackup({ fields, photoFileNames, readPhoto, appendText, onProgress }) {
  const openingText = buildOpeningText(fields);
  let byteCount = openingText.length * MAX_UTF8_BYTES_PER_CODE_UNIT + CLOSING_TEXT.length;
  let writtenPhotoCount = 0;

  await appendText(openingText);
  for (const [index, fileName] of photoFileNames.entries()) {
    const base64 = await readPhoto(fileName);
    const separator = writtenPhotoCount > 0 ? ',' : '';
    const photoText = `${separator}\n    ${JSON.stringify({ fileName, base64 })}`;
    if (base64 && byteCount + photoText.length <= MAX_BACKUP_BYTE_COUNT) {
      await appendText(photoText);
      byteCount += photoText.length;
      writtenPhotoCount += 1;
    }
    onProgress((index + 1) / photoFileNames.length);
  }
  await appendText(CLOSING_TEXT);
  return photoFileNames.length - writtenPhotoCount;
}
