import {formatStandard} from '@sokuten/core';
import {Router} from 'express';

import {
  countPhotosByItem,
  findOutline,
  listAlteredPhotos,
  listItemPhotos,
} from '../../db/transferContents.js';
import {assertFound} from '../assertFound.js';
import {loadPointsById} from '../transferData.js';
import {buildPagination} from '../views/pagination.js';
import {buildPhotoCardView} from '../views/photoViews.js';
import {renderPage} from '../views/renderPage.js';
import {buildTransferView} from '../views/transferView.js';
import {listWorkTypeViews} from '../views/workTypeViews.js';

export const PHOTOS_PER_PAGE = 60;

/** Without a choice, the page opens on the first item that has photos. */
function selectItem({query}, items, photoCounts) {
  if (query.item === undefined) {
    return items.find(item => photoCounts.has(item.id)) ?? items[0];
  }
  const item = items.find(({id}) => id === query.item);
  assertFound(item, 'item');
  return item;
}

async function loadItemGallery(database, request, {item, photoCounts}) {
  if (!item) {
    return {photos: []};
  }
  const {transfer, language} = request;
  const pagination = buildPagination(
    request,
    photoCounts.get(item.id) ?? 0,
    PHOTOS_PER_PAGE,
  );
  const photos = await listItemPhotos(database, transfer.id, {
    itemIds: [item.id],
    ...pagination,
  });
  const pointsById = await loadPointsById(database, transfer.id, item);
  return {
    heading: item.name,
    standard: formatStandard(item, language),
    photos: photos.map(photo =>
      buildPhotoCardView(request, {photo, itemId: item.id, pointsById}),
    ),
    pagination,
  };
}

async function loadAlteredGallery(database, request, alteredPhotoCount) {
  const pagination = buildPagination(
    request,
    alteredPhotoCount,
    PHOTOS_PER_PAGE,
  );
  const photos = await listAlteredPhotos(
    database,
    request.transfer.id,
    pagination,
  );
  return {
    heading: request.texts.ledger.alteredPhotos,
    photos: photos.map(photo =>
      buildPhotoCardView(request, {photo, itemId: photo.itemId}),
    ),
    pagination,
  };
}

export function createLedgerRouter({database}) {
  const router = Router();

  router.get('/', async (request, response) => {
    const transfer = buildTransferView(request);
    const outline = await findOutline(database, transfer.id);
    const photoCounts = await countPhotosByItem(database, transfer.id);

    const isAlteredFilter = request.query.filter === 'altered';
    const item = isAlteredFilter
      ? null
      : selectItem(request, outline.items, photoCounts);
    const gallery = isAlteredFilter
      ? await loadAlteredGallery(database, request, transfer.alteredPhotoCount)
      : await loadItemGallery(database, request, {item, photoCounts});

    const workTypes = listWorkTypeViews(outline, photoCounts, item);
    const view = {
      title: transfer.name,
      transfer,
      isLedgerTab: true,
      isAlteredFilter,
      workTypes,
      workType: workTypes.find(({id}) => id === item?.workTypeId),
      ...gallery,
    };
    response.send(renderPage(request, 'ledger', view));
  });

  return router;
}
