import { formatISO } from 'date-fns/formatISO';

import { selectNow } from '../deviceSlice';
import { getPhotoFileNames, isPhotoInQuarantine } from '../photoFiles';
import { selectQuarantine, selectRiderData } from '../storageSlice';
import { writeBackup } from './writeBackup';

async function listBackupPhotos(photoStore, gearItems, quarantine) {
  const storedFileNames = await photoStore.listPhotos();
  const quarantinedFileNames = storedFileNames.filter(fileName =>
    isPhotoInQuarantine(fileName, quarantine),
  );
  return [...new Set([...getPhotoFileNames(gearItems), ...quarantinedFileNames])];
}

/**
 * Writes a backup file and opens the share sheet with it.
 * Resolves with `{ isShared, fileName, omittedPhotoCount }`.
 */
export function shareBackup(onProgress) {
  return async (_, getState, { fileTransfer, photoStore }) => {
    const createdAt = selectNow(getState());
    const riderData = selectRiderData(getState());
    const quarantine = selectQuarantine(getState());
    const fileName = `gearcast-${formatISO(createdAt, { representation: 'date' })}.json`;

    let isShared = false;
    try {
      const file = await fileTransfer.createOutgoingFile(fileName);
      const omittedPhotoCount = await writeBackup({
        fields: { createdAt, ...riderData, quarantine },
        photoFileNames: await listBackupPhotos(photoStore, riderData.gear, quarantine),
        // One unreadable photo must not prevent every backup.
        readPhoto: photoFileName => photoStore.readPhoto(photoFileName).catch(() => null),
        appendText: file.appendText,
        onProgress,
      });
      isShared = await file.openShareSheet();
      return { isShared, fileName, omittedPhotoCount };
    } finally {
      // On Android the receiving app reads the file after the share sheet has closed, so a shared
      // file remains until the next backup or launch.
      if (!isShared) {
        await fileTransfer.deleteOutgoingFile();
      }
    }
  };
}
