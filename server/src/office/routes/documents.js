import {
  buildItemReport,
  listAlbumEntries,
  PHOTOS_PER_ALBUM_PAGE,
  renderPhotoAlbum,
  renderReportForm,
} from '@sokuten/core';
import {Router} from 'express';

import {
  countPhotosByItem,
  findOutline,
  loadItemPoints,
} from '../../db/transferContents.js';
import {assertFound} from '../assertFound.js';
import {loadSketchGraphics} from '../loadSketchGraphics.js';
import {loadItemPhotos} from '../transferData.js';
import {buildPagination} from '../views/pagination.js';
import {hasPhotoFile} from '../views/photoViews.js';
import {renderPage, renderPartial} from '../views/renderPage.js';
import {buildTransferView} from '../views/transferView.js';
import {listWorkTypeViews} from '../views/workTypeViews.js';

// A browser holds every image of a document in memory while it prints.
const PHOTOS_PER_VOLUME = 50 * PHOTOS_PER_ALBUM_PAGE;

async function loadWorkType(dependencies, {transfer, params}) {
  const {database} = dependencies;
  const outline = await findOutline(database, transfer.id);
  const workType = outline.workTypes.find(({id}) => id === params.workTypeId);
  assertFound(workType, 'workTypeId');

  const items = outline.items.filter(item => item.workTypeId === workType.id);
  const sketchIds = new Set(items.map(item => item.sketchId));
  const sketches = outline.sketches.filter(sketch => sketchIds.has(sketch.id));
  return {
    workType,
    items: await loadItemPoints(database, transfer.id, items),
    sketchGraphics: await loadSketchGraphics(dependencies, transfer, sketches),
  };
}

function renderScreenMarkup(request, toolbarView) {
  return {
    head: renderPartial(request, 'documentHead'),
    toolbar: renderPartial(request, 'documentToolbar', {
      transfer: buildTransferView(request),
      ...toolbarView,
    }),
  };
}

async function renderAlbumDocument(dependencies, request) {
  const {transfer, language, texts} = request;
  const {workType, items, sketchGraphics} = await loadWorkType(
    dependencies,
    request,
  );
  const [album] = listAlbumEntries({
    workTypes: [workType],
    items: await loadItemPhotos(dependencies.database, transfer.id, items),
  });
  assertFound(album, 'workTypeId');

  const pagination = buildPagination(
    request,
    album.entries.length,
    PHOTOS_PER_VOLUME,
  );
  const {offset, limit, pageNumber, pageCount} = pagination;
  const entries = album.entries.slice(offset, offset + limit).map(entry => ({
    ...entry,
    imageUri: hasPhotoFile(entry.photo)
      ? `${request.baseUrl}/photos/${entry.photo.id}/print`
      : null,
  }));

  return renderPhotoAlbum({
    project: transfer.project,
    workType,
    entries,
    sketchGraphics,
    language,
    firstPhotoNumber: offset + 1,
    volume: pageCount > 1 ? {number: pageNumber, count: pageCount} : null,
    screenMarkup: renderScreenMarkup(request, {
      title: texts.documents.album,
      workType,
      pagination,
      isAlbum: true,
    }),
  });
}

async function renderReportDocument(dependencies, request) {
  const {transfer, language, texts} = request;
  const {workType, items, sketchGraphics} = await loadWorkType(
    dependencies,
    request,
  );
  return renderReportForm({
    project: transfer.project,
    reports: items.map(item => buildItemReport({workType, item})),
    sketchGraphics,
    language,
    screenMarkup: renderScreenMarkup(request, {
      title: texts.documents.reportForm,
      workType,
    }),
  });
}

export function createDocumentRouter(dependencies) {
  const {database} = dependencies;
  const router = Router();

  router.get('/documents', async (request, response) => {
    const transfer = buildTransferView(request);
    const workTypes = listWorkTypeViews(
      await findOutline(database, transfer.id),
      await countPhotosByItem(database, transfer.id),
    );
    response.send(
      renderPage(request, 'documents', {
        title: transfer.name,
        transfer,
        workTypes,
      }),
    );
  });

  router.get('/albums/:workTypeId', async (request, response) => {
    response.send(await renderAlbumDocument(dependencies, request));
  });

  router.get('/reports/:workTypeId', async (request, response) => {
    response.send(await renderReportDocument(dependencies, request));
  });

  return router;
}
