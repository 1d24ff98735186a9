import {indexById, replacePhotos} from '@sokuten/core';

import {listItemPhotos, loadItemPoints} from '../db/transferContents.js';

export async function loadPointsById(database, transferId, item) {
  const [{points}] = await loadItemPoints(database, transferId, [item]);
  return indexById(points);
}

/** Returns copies of `items`, all of one work type, with the photos that the phone stores in each. */
export async function loadItemPhotos(database, transferId, items) {
  const listedPhotos = await listItemPhotos(database, transferId, {
    itemIds: items.map(item => item.id),
  });
  // A photo of several points is listed once for each.
  const photos = [...indexById(listedPhotos).values()];
  return replacePhotos({items}, photos).items;
}
