import { assertBackupSize } from '../../domain/backup';
import { selectGearItems } from '../gearSlice';
import { deletePhotos, getPhotoFileNames, isPhotoInQuarantine } from '../photoFiles';
import { riderDataLoaded } from '../riderDataLoaded';
import { saveRiderData, selectQuarantine } from '../storageSlice';
import { readBackup } from './readBackup';

/**
 * Opens the document picker. Resolves with null if the rider cancels, otherwise with the result of
 * `readBackup` and `closeFile()`, which the caller must call when it is done with the backup.
 */
export function pickBackup() {
  return async (_dispatch, _getState, { fileTransfer }) => {
    const pickedFile = await fileTransfer.pickFile();
    if (pickedFile === null) {
      return null;
    }
    // Spares the copy of an oversized file. `readBackup` checks the actual size.
    if (pickedFile.byteCount !== null) {
      assertBackupSize(pickedFile.byteCount);
    }
    const file = await fileTransfer.openFile(pickedFile);
    try {
      return { ...(await readBackup(file)), closeFile: file.close };
    } catch (error) {
      await file.close();
      throw error;
    }
  };
}

/**
 * Replaces the rider's data with that of `backup`, or rejects and changes nothing. Photos are
 * written under new names beside the old ones, and one atomic storage write commits the restore.
 */
export function restoreBackup(backup, onProgress) {
  return async (dispatch, getState, { photoStore, repository }) => {
    const quarantine = selectQuarantine(getState());
    const replacedFileNames = getPhotoFileNames(selectGearItems(getState())).filter(
      fileName => !isPhotoInQuarantine(fileName, quarantine),
    );

    async function restorePhoto(fileName) {
      return fileName === null ? null : photoStore.writePhoto(await backup.readPhoto(fileName));
    }

    const gear = [];
    try {
      for (const item of backup.riderData.gear) {
        gear.push({ ...item, photoFileName: await restorePhoto(item.photoFileName) });
        onProgress(gear.length / backup.riderData.gear.length);
      }
      await repository.writeRiderData({ ...backup.riderData, gear }, quarantine);
    } catch (error) {
      await deletePhotos(photoStore, getPhotoFileNames(gear));
      throw error;
    }

    dispatch(riderDataLoaded({ ...backup.riderData, gear }));
    // A change during the commit, such as an expiring ride time, queues a write of the replaced
    // data, so its photos are deleted only after one more save.
    if (await dispatch(saveRiderData())) {
      await deletePhotos(photoStore, replacedFileNames);
    }
  };
}
