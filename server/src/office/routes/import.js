import {PACKAGE_LIMITS} from '@sokuten/core';
import {Router} from 'express';

import {receivePackage} from '../../exports/receivePackage.js';
import {requireActiveLicense} from '../../middleware/sessions.js';
import {renderPage} from '../views/renderPage.js';

export function createImportRouter(dependencies) {
  const router = Router();

  router.get('/', (request, response) => {
    const view = {
      title: request.texts.import.title,
      isLicensed: request.user.licenseStatus === 'active',
      maxByteCount: PACKAGE_LIMITS.partByteCount,
    };
    response.send(renderPage(request, 'import', view));
  });

  router.post('/', requireActiveLicense, async (request, response) => {
    const upload = {user: request.user, stream: request};
    response.status(201).json(await receivePackage(dependencies, upload));
  });

  return router;
}
