// A station photo moves to another item when its first point is deleted. That
// takes two writes, and the app can stop between them.

function hasNewPhoto(item, previousItem) {
  if (item.photos === previousItem?.photos) {
    return false;
  }
  const previousIds = new Set(previousItem?.photos.map(photo => photo.id));
  return item.photos.some(photo => !previousIds.has(photo.id));
}

/** Orders the items that gained a photo first, so that a moved photo is stored at all times. */
export function orderItemWrites(changedItems, previousItems) {
  const receivingItems = changedItems.filter(item =>
    hasNewPhoto(item, previousItems[item.id]),
  );
  return [...new Set([...receivingItems, ...changedItems])];
}

/** Undoes an interrupted move: of two copies of a photo, keeps the one that lists more points. */
export function removeDuplicatePhotos(items) {
  const photosById = new Map();
  const repairedItems = {...items};

  function removePhoto(duplicate) {
    const item = repairedItems[duplicate.itemId];
    repairedItems[item.id] = {
      ...item,
      photos: item.photos.filter(photo => photo !== duplicate),
    };
  }

  for (const photo of Object.values(items).flatMap(item => item.photos)) {
    const otherCopy = photosById.get(photo.id);
    if (otherCopy) {
      removePhoto(
        otherCopy.pointIds.length > photo.pointIds.length ? photo : otherCopy,
      );
    }
    photosById.set(photo.id, photo);
  }
  return repairedItems;
}
