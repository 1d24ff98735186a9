import {Router} from 'express';

import {
  deleteAccount,
  registerUser,
  signInUser,
} from '../accounts/authentication.js';
import {deleteSession} from '../db/sessions.js';
import {requireSession} from '../middleware/sessions.js';

export function createAuthRouter(dependencies) {
  const router = Router();
  const authenticateRequest = requireSession(dependencies);

  router.post('/register', async (request, response) => {
    const session = await registerUser(dependencies, request.body, request.ip);
    response.status(201).json(session);
  });

  router.post('/login', async (request, response) => {
    response.json(await signInUser(dependencies, request.body, request.ip));
  });

  router.post('/logout', authenticateRequest, async (request, response) => {
    await deleteSession(dependencies.database, request.sessionToken);
    response.status(204).end();
  });

  router.post('/delete', authenticateRequest, async (request, response) => {
    await deleteAccount(dependencies, request.body, request.ip, request.user);
    response.status(204).end();
  });

  return router;
}
