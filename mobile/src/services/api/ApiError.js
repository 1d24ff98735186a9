import {AppError} from '@sokuten/core';

/** A failure that the server answered with the HTTP `status`. */
export class ApiError extends AppError {
  constructor(status, {code, message, details}) {
    super(code, message, details);
    this.name = 'ApiError';
    this.status = status;
  }
}
