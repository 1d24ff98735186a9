import {PACKAGE_LIMITS} from '@sokuten/core';
import {Router} from 'express';

import {createUploadHandler} from '../../exports/createUploadHandler.js';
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

  router.post('/', requireActiveLicense, createUploadHandler(dependencies));

  return router;
}
