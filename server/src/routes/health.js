import {AppError} from '@sokuten/core';
import {Router} from 'express';

export function createHealthRouter({database, logger}) {
  const router = Router();

  router.get('/', async (request, response) => {
    try {
      await database.query('SELECT 1');
    } catch (error) {
      logger.error({reason: error.message}, 'Health check failed');
      throw new AppError('databaseUnavailable', 'PostgreSQL is unreachable');
    }
    response.json({status: 'ok'});
  });

  return router;
}
