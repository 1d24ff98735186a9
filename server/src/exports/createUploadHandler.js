import {AppError} from '@sokuten/core';

import {receivePackage} from './receivePackage.js';

/** Stores the request's body as one part of a transfer by `request.user`. */
export function createUploadHandler(dependencies) {
  return async (request, response) => {
    if (request.is('multipart')) {
      throw new AppError(
        'requestInvalid',
        'body must be the zip file itself, not a multipart form',
      );
    }
    const transfer = await receivePackage(dependencies, {
      user: request.user,
      stream: request,
      declaredByteCount: Number(request.get('Content-Length') ?? 0),
    });
    response.status(201).json(transfer);
  };
}
