import {AppError} from '@sokuten/core';

import {SAMPLE_SKETCHES} from '../../mobile/src/features/sketches/packSummary.js';
import {runWithTimeout} from '../../mobile/src/services/api/runWithTimeout.js';
import {createApiError, createFakeAccounts} from './createFakeAccounts.js';
import {createFakeTransferReceiver} from './createFakeTransferReceiver.js';

const ERROR_FACTORIES = {
  offline: () => new AppError('offline', 'The fake API is offline'),
  unauthorized: () => createApiError(401, 'sessionInvalid'),
  rateLimited: () => createApiError(429, 'rateLimited'),
  serverError: () => createApiError(500, 'serverError'),
};

/**
 * The `api` service in memory. Set `delayMs` to delay each call, and `failure`
 * to a key of ERROR_FACTORIES to fail it. `uploads` holds the bytes received.
 */
export function createFakeApi({fileSystem}) {
  const accounts = createFakeAccounts();
  const receivePart = createFakeTransferReceiver();

  function createEndpoint(handleRequest) {
    return request =>
      runWithTimeout(async ({signal}) => {
        if (api.delayMs > 0) {
          await new Promise(resolve => setTimeout(resolve, api.delayMs));
        }
        if (api.failure) {
          throw ERROR_FACTORIES[api.failure]();
        }
        return signal.aborted ? null : handleRequest(request);
      }, request.signal);
  }

  function downloadPack({token, etag, onProgress}) {
    accounts.requireSession(token);
    const currentEtag = `"${api.sketchPack.version}"`;
    if (etag === currentEtag) {
      return null;
    }
    const totalByteCount = JSON.stringify(api.sketchPack).length;
    onProgress?.({receivedByteCount: totalByteCount, totalByteCount});
    return {pack: api.sketchPack, etag: currentEtag};
  }

  async function uploadPackage({token, uri, onProgress}) {
    accounts.requireActiveLicense(token);
    const bytes = await fileSystem.readBytes(uri);
    onProgress?.({sentByteCount: bytes.length, totalByteCount: bytes.length});
    const transfer = await receivePart(bytes);
    api.uploads.push(bytes);
    return transfer;
  }

  const api = {
    auth: {
      register: createEndpoint(accounts.registerUser),
      login: createEndpoint(accounts.signInUser),
      logout: createEndpoint(accounts.signOutUser),
      deleteAccount: createEndpoint(accounts.deleteAccount),
    },
    license: {validate: createEndpoint(accounts.validateKey)},
    sketches: {downloadPack: createEndpoint(downloadPack)},
    exports: {upload: createEndpoint(uploadPackage)},
    officeUrl: 'https://sokuten.example/office',

    delayMs: 0,
    failure: null,
    sketchPack: {version: 1, sketches: SAMPLE_SKETCHES},
    uploads: [],
    updateLicense: accounts.updateLicense,
  };
  return api;
}
