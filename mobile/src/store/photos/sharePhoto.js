import {getDeliveryFields, sanitizeFileName} from '@sokuten/core';

/** Offers the photo's exact bytes to the share sheet, under a name that says what it shows. */
export function sharePhoto(photo) {
  return async (dispatch, getState, {fileSystem, sharing}) => {
    const {workTypeName, pointLabel, rows} = photo.blackboardSnapshot;
    const itemName = rows.length === 1 ? rows[0].itemName : null;
    const subject = [pointLabel, workTypeName, itemName].filter(Boolean);
    const {shootingDate} = getDeliveryFields(photo);
    const fileName = `${sanitizeFileName(subject.join(' '))} ${shootingDate}.jpg`;

    const uri = fileSystem.getTemporaryUri(`photos/${photo.id}/${fileName}`);
    await fileSystem.copyFile(fileSystem.getDocumentUri(photo.fileUri), uri);
    await sharing.shareFile({uri, mimeType: 'image/jpeg'});
  };
}
