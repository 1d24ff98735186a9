import express from 'express';
import helmet from 'helmet';

import {createErrorHandler, rejectUnknownRoute} from './middleware/errors.js';
import {logRequests} from './middleware/requestLog.js';
import {createOfficeRouter} from './office/createOfficeRouter.js';
import {createAuthRouter} from './routes/auth.js';
import {createExportsRouter} from './routes/exports.js';
import {createHealthRouter} from './routes/health.js';
import {createLicenseRouter} from './routes/license.js';
import {createSketchesRouter} from './routes/sketches.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * `dependencies` is `{database, logger, passwordHasher, rateLimiters,
 * sketchPack, exportDirectory, trustedProxyCount}`.
 */
export function createApp(dependencies) {
  const app = express();
  const parseJson = express.json({limit: '4kb'});

  app.set('trust proxy', dependencies.trustedProxyCount);
  app.use(logRequests(dependencies), helmet(), disableCaching);

  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth', parseJson, createAuthRouter(dependencies));
  app.use('/license', parseJson, createLicenseRouter(dependencies));
  app.use('/sketches', createSketchesRouter(dependencies));
  app.use('/exports', createExportsRouter(dependencies));
  app.use('/office', createOfficeRouter(dependencies));
  app.get('/', (request, response) => response.redirect('/office'));

  app.use(rejectUnknownRoute, createErrorHandler(dependencies));
  return app;
}
