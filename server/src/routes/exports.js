import {Router} from 'express';

import {receivePackage} from '../exports/receivePackage.js';
import {requireActiveLicense, requireSession} from '../middleware/sessions.js';

export function createExportsRouter(dependencies) {
  const router = Router();
  router.use(requireSession(dependencies), requireActiveLicense);

  router.post('/', async (request, response) => {
    const transfer = await receivePackage(dependencies, {
      user: request.user,
      stream: request,
      declaredByteCount: Number(request.get('Content-Length') ?? 0),
    });
    response.status(201).json(transfer);
  });

  return router;
}
