import {Router} from 'express';

import {validateLicenseKey} from '../accounts/licensing.js';
import {acceptOptionalSession} from '../middleware/sessions.js';

export function createLicenseRouter(dependencies) {
  const router = Router();

  router.post(
    '/validate',
    acceptOptionalSession(dependencies),
    async ({body, ip, user}, response) => {
      response.json(await validateLicenseKey(dependencies, body, ip, user));
    },
  );

  return router;
}
