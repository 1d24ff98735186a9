/**
 * An expected failure that the user can act on. `code` selects the translated
 * text `errors.<code>`, and `details` fills that text's placeholders.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
