import { assertBackupSize, BackupError, parseBackupOutline } from '../../domain/backup';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { validateRiderData } from '../persistence/validateRiderData';
import { readBackupPhoto, scanBackupFile } from './scanBackupFile';

/**
 * Resolves with `{ createdAt, riderData, readPhoto(fileName) }`, or rejects with a BackupError.
 * A gear item whose photo is not in `file` gets a null `photoFileName`.
 */
export async function readBackup(file) {
  assertBackupSize(file.byteCount);
  const { outlineBytes, photoRanges } = await scanBackupFile(file);
  const backup = parseBackupOutline(outlineBytes);

  const { riderData, rejectedEntries } = validateRiderData(backup, DEFAULT_SETTINGS);
  if (rejectedEntries.length > 0) {
    throw new BackupError(`invalid.${rejectedEntries[0].key}`);
  }

  const rangesByFileName = new Map(
    backup.photos.map(({ fileName, base64: rangeIndex }) => [fileName, photoRanges[rangeIndex]]),
  );
  const gear = riderData.gear.map(item =>
    rangesByFileName.has(item.photoFileName) ? item : { ...item, photoFileName: null },
  );

  return {
    createdAt: backup.createdAt,
    riderData: { ...riderData, gear },
    readPhoto: fileName => readBackupPhoto(file, rangesByFileName.get(fileName)),
  };
}
