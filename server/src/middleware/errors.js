import {AppError} from '@sokuten/core';

const BAD_REQUEST_STATUS = 400;

/** An AppError whose code is not listed here is a validation failure, status 400. */
const STATUS_BY_ERROR_CODE = {
  credentialsInvalid: 401,
  sessionInvalid: 401,
  licenseRequired: 403,
  originForbidden: 403,
  passwordIncorrect: 403,
  senderRequired: 403,
  notFound: 404,
  emailTaken: 409,
  transferConflict: 409,
  packageTooLarge: 413,
  requestTooLarge: 413,
  storageQuotaExceeded: 413,
  invalidJpeg: 422,
  packageDamaged: 422,
  packageForeign: 422,
  packageVersionUnsupported: 422,
  rateLimited: 429,
  serverError: 500,
  databaseUnavailable: 503,
};

export function getErrorStatus(appError) {
  return STATUS_BY_ERROR_CODE[appError.code] ?? BAD_REQUEST_STATUS;
}

/** Returns the AppError that the client may see for `error`, and logs an unexpected one. */
export function convertToAppError(error, logger) {
  if (error instanceof AppError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new AppError('requestTooLarge', `body exceeds ${error.limit} bytes`);
  }
  if (error.status < STATUS_BY_ERROR_CODE.serverError) {
    return new AppError('requestInvalid', 'The URL or body cannot be parsed');
  }
  // Other properties are omitted: a PostgreSQL error's `detail` quotes row values.
  logger.error({code: error.code, stack: error.stack}, 'Request failed');
  return new AppError('serverError', 'The server failed to handle the request');
}

export function rejectUnknownRoute(request) {
  throw new AppError(
    'notFound',
    `No route matches ${request.method} ${request.path}`,
  );
}

/** Answers every failure with `{error: {code, message, details}}`. */
export function createErrorHandler({logger}) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const appError = convertToAppError(error, logger);
    const {code, message, details} = appError;
    if (code === 'rateLimited') {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
      .status(getErrorStatus(appError))
      .json({error: {code, message, details}});
  };
}
