import cookieParser from 'cookie-parser';
import {Router, urlencoded} from 'express';

import {rejectUnknownRoute} from '../middleware/errors.js';
import {
  rejectCrossOriginPosts,
  setSecurityHeaders,
} from './middleware/browserSecurity.js';
import {createErrorPageHandler} from './middleware/errorPages.js';
import {readPreferences} from './middleware/preferences.js';
import {readSessionCookie, requireSignIn} from './middleware/sessionCookie.js';
import {requireVisibleTransfer} from './middleware/transferAccess.js';
import {createAssetRouter} from './routes/assets.js';
import {createDeletionRouter} from './routes/deletion.js';
import {createDocumentRouter} from './routes/documents.js';
import {createDownloadRouter} from './routes/downloads.js';
import {createImportRouter} from './routes/import.js';
import {createLedgerRouter} from './routes/ledger.js';
import {createLicenseRouter} from './routes/license.js';
import {createPhotoRouter} from './routes/photo.js';
import {createSignInRouter} from './routes/signIn.js';
import {createTransferListRouter} from './routes/transferList.js';

/** The pages of Sokuten Office. Their links expect the router at `/office`. */
export function createOfficeRouter(dependencies) {
  const router = Router();

  router.use(setSecurityHeaders, cookieParser(), readPreferences);
  router.use('/assets', createAssetRouter());

  router.use(
    readSessionCookie(dependencies),
    rejectCrossOriginPosts,
    urlencoded({limit: '4kb'}),
  );
  router.use(createSignInRouter(dependencies));

  router.use(requireSignIn);
  router.use(createTransferListRouter(dependencies));
  router.use('/license', createLicenseRouter(dependencies));
  router.use('/import', createImportRouter(dependencies));
  router.use(
    '/transfers/:transferId',
    requireVisibleTransfer(dependencies),
    createLedgerRouter(dependencies),
    createPhotoRouter(dependencies),
    createDocumentRouter(dependencies),
    createDownloadRouter(dependencies),
    createDeletionRouter(dependencies),
  );

  router.use(rejectUnknownRoute, createErrorPageHandler(dependencies));
  return router;
}
