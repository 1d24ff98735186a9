import {AppError} from '@sokuten/core';
import {Router} from 'express';

import {deleteTransfer} from '../../exports/deleteTransfer.js';
import {renderPage} from '../views/renderPage.js';
import {buildTransferView} from '../views/transferView.js';

function requireSender({user, transfer}, response, next) {
  if (transfer.senderId !== user.id) {
    throw new AppError(
      'senderRequired',
      `User ${user.id} did not send transfer ${transfer.id}`,
    );
  }
  next();
}

export function createDeletionRouter(dependencies) {
  const router = Router();

  router.get('/delete', requireSender, (request, response) => {
    const transfer = buildTransferView(request);
    const title = request.texts.deletion.formatQuestion(transfer);
    response.send(renderPage(request, 'deletion', {title, transfer}));
  });

  router.post('/delete', requireSender, async ({transfer, user}, response) => {
    await deleteTransfer(dependencies, {
      transferId: transfer.id,
      senderId: user.id,
    });
    response.redirect(303, '/office?notice=transferDeleted');
  });

  return router;
}
