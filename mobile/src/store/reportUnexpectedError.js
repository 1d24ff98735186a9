import {AppError} from '@sokuten/core';

/** For background work, which has no screen to report a failure. An AppError, such as `offline`, is expected. */
export function reportUnexpectedError(crashReporter, error) {
  if (!(error instanceof AppError)) {
    crashReporter.recordError(error);
  }
}
