export function getPhotoFileNames(gearItems) {
  return gearItems.map(item => item.photoFileName).filter(fileName => fileName !== null);
}

export function isPhotoInQuarantine(fileName, quarantine) {
  return quarantine.some(entry => entry.rawValue.includes(fileName));
}

/**
 * Returns each of `fileNames` that no gear item uses. Returns none while `quarantine` has an
 * entry, because corrupt text may have lost the names of the photos that belong to it.
 */
export function findOrphanedPhotos(fileNames, gearItems, quarantine) {
  if (quarantine.length > 0) {
    return [];
  }
  const usedFileNames = new Set(getPhotoFileNames(gearItems));
  return fileNames.filter(fileName => !usedFileNames.has(fileName));
}

/** Never rejects: a file that remains is an orphan, which a later launch deletes. */
export function deletePhotos(photoStore, fileNames) {
  return Promise.allSettled(fileNames.map(fileName => photoStore.deletePhoto(fileName)));
}
