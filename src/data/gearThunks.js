import { gearItemDeleted, gearItemSaved, selectGearItemById } from './gearSlice';
import { deletePhotos } from './photoFiles';
import { saveRiderData } from './storageSlice';

/**
 * Resolves with whether the rider's data was written. If not, the stored item still refers to
 * `fileName`, so the file remains.
 */
function deletePhotoAfterWrite(fileName) {
  return async (dispatch, _, { photoStore }) => {
    const isWritten = await dispatch(saveRiderData());
    if (isWritten && fileName !== null) {
      await deletePhotos(photoStore, [fileName]);
    }
    return isWritten;
  };
}

/**
 * Saves an item's `fields`. A copy of the file at `pickedPhotoUri`, if any, replaces its photo.
 * Resolves with `saved`; with `writeFailed`, which leaves the item for the next write to store; or
 * with `photoImportFailed`, which changes nothing.
 */
export function saveGearItem({ pickedPhotoUri, ...fields }) {
  return async (dispatch, getState, { photoStore }) => {
    let { photoFileName } = fields;
    if (pickedPhotoUri !== null) {
      try {
        photoFileName = await photoStore.importPhoto(pickedPhotoUri);
      } catch {
        return 'photoImportFailed';
      }
    }
    const previousFileName = selectGearItemById(getState(), fields.id)?.photoFileName ?? null;
    const unusedFileName = previousFileName === photoFileName ? null : previousFileName;
    dispatch(gearItemSaved({ ...fields, photoFileName }));
    const isWritten = await dispatch(deletePhotoAfterWrite(unusedFileName));
    return isWritten ? 'saved' : 'writeFailed';
  };
}

export function deleteGearItem(item) {
  return async dispatch => {
    dispatch(gearItemDeleted(item.id));
    await dispatch(deletePhotoAfterWrite(item.photoFileName));
  };
}
