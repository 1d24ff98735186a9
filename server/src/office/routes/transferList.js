import {Router} from 'express';

import {
  countVisibleTransfers,
  listVisibleTransfers,
} from '../../db/receivedTransfers.js';
import {buildPagination} from '../views/pagination.js';
import {renderPage} from '../views/renderPage.js';
import {buildTransferRowView} from '../views/transferView.js';

const TRANSFERS_PER_PAGE = 30;

function getNoticeText({query, texts: {notices}}) {
  return Object.hasOwn(notices, query.notice) ? notices[query.notice] : null;
}

export function createTransferListRouter({database}) {
  const router = Router();

  router.get('/', async (request, response) => {
    const {user, texts} = request;
    const transferCount = await countVisibleTransfers(database, user.id);
    const pagination = buildPagination(
      request,
      transferCount,
      TRANSFERS_PER_PAGE,
    );
    const transfers = await listVisibleTransfers(database, user.id, pagination);

    const view = {
      title: texts.transfers.title,
      transfers: transfers.map(transfer =>
        buildTransferRowView(request, transfer),
      ),
      pagination,
      notice: getNoticeText(request),
      licenseWarning:
        user.licenseStatus !== 'active' &&
        texts.license.descriptions[user.licenseStatus],
    };
    response.send(renderPage(request, 'transferList', view));
  });

  return router;
}
