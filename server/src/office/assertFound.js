import {AppError} from '@sokuten/core';

/** Answers 404 when the request parameter `parameterName` selected no `value`. */
export function assertFound(value, parameterName) {
  if (!value) {
    throw new AppError(
      'notFound',
      `${parameterName} matches no visible record`,
    );
  }
}
