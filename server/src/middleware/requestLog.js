/** Logs one line per request. Headers, query and body are omitted, since they carry passwords, tokens and keys. */
export function logRequests({logger}) {
  return (request, response, next) => {
    const startTime = performance.now();
    const {method, path} = request;
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        {method, path, status: response.statusCode, durationMs},
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
