import {Router} from 'express';

import {createUploadHandler} from '../exports/createUploadHandler.js';
import {requireActiveLicense, requireSession} from '../middleware/sessions.js';

export function createExportsRouter(dependencies) {
  const router = Router();
  router.use(requireSession(dependencies), requireActiveLicense);

  router.post('/', createUploadHandler(dependencies));

  return router;
}
