import {convertToAppError, getErrorStatus} from '../../middleware/errors.js';
import {renderPage} from '../views/renderPage.js';

/** Returns `{status, code, message, field}` for `error`, with the message in the user's language. */
export function describeError(error, {texts}, logger) {
  const appError = convertToAppError(error, logger);
  const {code, details} = appError;
  return {
    status: getErrorStatus(appError),
    code,
    message: texts.errors[code] ?? texts.errors.requestInvalid,
    field: details.field,
  };
}

export function createErrorPageHandler({logger}) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code, message} = describeError(error, request, logger);
    response.status(status);
    if (request.accepts(['html', 'json']) === 'json') {
      response.json({error: {code, message}});
      return;
    }
    const {errorTitles} = request.texts;
    const title = errorTitles[code] ?? errorTitles.other;
    response.send(renderPage(request, 'error', {title, message}));
  };
}
