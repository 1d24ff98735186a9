import {inspectCapture, sanitizeFileName} from '@sokuten/core';
import {Router} from 'express';
import sharp from 'sharp';

import {
  findOutline,
  findPhoto,
  listItemPhotoIds,
} from '../../db/transferContents.js';
import {readPartEntry} from '../../exports/exportFiles.js';
import {assertFound} from '../assertFound.js';
import {loadPointsById} from '../transferData.js';
import {buildPageLinks} from '../views/pagination.js';
import {buildPhotoDetailView} from '../views/photoViews.js';
import {renderPage} from '../views/renderPage.js';
import {buildTransferView} from '../views/transferView.js';
import {PHOTOS_PER_PAGE} from './ledger.js';

const PHOTO_ID_PATTERN = /^[\w-]+$/;
// An album photo is 112 mm wide, which 1280 px fill at 290 dpi.
const MAX_SIDES_PX = {thumbnail: 560, print: 1280};

/** Sets `request.photo` to a result of `findPhoto`. */
function requirePhoto({database}) {
  return async (request, response, next) => {
    const {photoId} = request.params;
    request.photo =
      PHOTO_ID_PATTERN.test(photoId) &&
      (await findPhoto(database, request.transfer.id, photoId));
    assertFound(request.photo, 'photoId');
    next();
  };
}

function readPhotoFile(exportDirectory, {transfer, photo: {partId, zipEntry}}) {
  assertFound(zipEntry, 'photoId');
  return readPartEntry(exportDirectory, {
    senderId: transfer.senderId,
    partId,
    zipEntry,
  });
}

function reducePhoto(bytes, maxSidePx) {
  // Throws unless `bytes` is a JPEG: an altered file must not reach sharp's other decoders.
  inspectCapture(bytes);
  return sharp(bytes, {failOn: 'none', autoOrient: true})
    .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true})
    .jpeg()
    .toBuffer();
}

async function loadPhotoPageView(database, request) {
  const {transfer, query} = request;
  const {record: photo} = request.photo;
  const {items} = await findOutline(database, transfer.id);
  const item = items.find(({id}) => id === (query.item ?? photo.itemId));
  assertFound(item, 'item');

  const photoIds = await listItemPhotoIds(database, transfer.id, item.id);
  const photoIndex = photoIds.indexOf(photo.id);
  assertFound(photoIndex >= 0, 'item');

  const pointsById = await loadPointsById(database, transfer.id, item);
  const photoView = buildPhotoDetailView(request, {photo, pointsById});
  return {
    title: `${item.name} ${photoView.label}`,
    transfer: buildTransferView(request),
    item,
    photo: photoView,
    ledgerPageNumber: Math.floor(photoIndex / PHOTOS_PER_PAGE) + 1,
    pagination: buildPageLinks(
      photoIndex + 1,
      photoIds.length,
      photoNumber =>
        `${request.baseUrl}/photos/${photoIds[photoNumber - 1]}?item=${item.id}`,
    ),
  };
}

export function createPhotoRouter(dependencies) {
  const {database, exportDirectory} = dependencies;
  const router = Router();
  router.use('/photos/:photoId', requirePhoto(dependencies));

  router.get('/photos/:photoId', async (request, response) => {
    response.send(
      renderPage(request, 'photo', await loadPhotoPageView(database, request)),
    );
  });

  router.get('/photos/:photoId/original', async (request, response) => {
    const bytes = await readPhotoFile(exportDirectory, request);
    const {workTypeName, pointLabel, rows} =
      request.photo.record.blackboardSnapshot;
    const fileName = sanitizeFileName(
      [pointLabel, rows[0].itemName, workTypeName].join(' '),
    );
    response.attachment(`${fileName}.jpg`).send(bytes);
  });

  for (const [sizeName, maxSidePx] of Object.entries(MAX_SIDES_PX)) {
    router.get(`/photos/:photoId/${sizeName}`, async (request, response) => {
      // A part never changes. The browser revalidates its copy, so access is checked each time.
      response.set({
        'Cache-Control': 'private, no-cache',
        ETag: `"${request.photo.partId}"`,
      });
      if (request.fresh) {
        response.sendStatus(304);
        return;
      }
      const bytes = await readPhotoFile(exportDirectory, request);
      const reducedBytes = await reducePhoto(bytes, maxSidePx);
      response.type('jpg').send(reducedBytes);
    });
  }

  return router;
}
