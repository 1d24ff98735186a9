import {AppError} from '@sokuten/core';

import {
  emptySchema,
  licenseCheckSchema,
  parseResponse,
  sessionSchema,
  sketchPackSchema,
  uploadSchema,
} from './responses.js';
import {runWithTimeout} from './runWithTimeout.js';

const NOT_MODIFIED_STATUS = 304;
// The server checks a package before it replies. Android's uploader stops at 60 s too.
const UPLOAD_REPLY_TIMEOUT_MS = 60_000;

function buildHeaders({token, contentType, etag}) {
  return {
    ...(token && {Authorization: `Bearer ${token}`}),
    ...(contentType && {'Content-Type': contentType}),
    ...(etag && {'If-None-Match': etag}),
  };
}

/** Applies the timeout to `operation` and reports any transport failure as `offline`. */
async function sendRequest(operation, callerSignal) {
  try {
    return await runWithTimeout(operation, callerSignal);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError('offline', `The request failed: ${error.message}`);
  }
}

async function readText(stream, onChunk) {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let receivedByteCount = 0;
  let chunk = await reader.read();
  while (!chunk.done) {
    text += decoder.decode(chunk.value, {stream: true});
    receivedByteCount += chunk.value.length;
    onChunk(receivedByteCount);
    chunk = await reader.read();
  }
  return text;
}

/**
 * Creates the `api` service. `fetch` must stream response bodies.
 * `uploadFile({url, uri, headers, onProgress, signal})` resolves to `{status, text}`.
 */
export function createApiClient({baseUrl, fetch, uploadFile}) {
  async function postJson(path, {token, ...body}, schema) {
    const result = await sendRequest(async ({signal}) => {
      const response = await fetch(`${baseUrl}${path}`, {
        method: 'POST',
        headers: buildHeaders({token, contentType: 'application/json'}),
        body: JSON.stringify(body),
        signal,
      });
      return {status: response.status, text: await response.text()};
    });
    return parseResponse(result, schema);
  }

  /** Resolves to `{pack, etag}`, or to null if `etag` is still current. */
  async function downloadPack({token, etag, onProgress}) {
    const result = await sendRequest(async ({signal, restartTimeout}) => {
      const response = await fetch(`${baseUrl}/sketches/pack`, {
        headers: buildHeaders({token, etag}),
        signal,
      });
      const {status, headers} = response;
      if (!response.ok) {
        return {status, text: await response.text()};
      }
      const totalByteCount = Number(headers.get('X-Uncompressed-Length'));
      const text = await readText(response.body, receivedByteCount => {
        restartTimeout();
        onProgress?.({receivedByteCount, totalByteCount});
      });
      return {status, text, etag: headers.get('ETag')};
    });

    if (result.status === NOT_MODIFIED_STATUS) {
      return null;
    }
    return {pack: parseResponse(result, sketchPackSchema), etag: result.etag};
  }

  async function uploadPackage({token, uri, onProgress, signal: callerSignal}) {
    const result = await sendRequest(
      ({signal, restartTimeout}) =>
        uploadFile({
          url: `${baseUrl}/exports`,
          uri,
          headers: buildHeaders({token, contentType: 'application/zip'}),
          signal,
          onProgress(progress) {
            if (progress.sentByteCount < progress.totalByteCount) {
              restartTimeout();
            } else {
              restartTimeout(UPLOAD_REPLY_TIMEOUT_MS);
            }
            onProgress?.(progress);
          },
        }),
      callerSignal,
    );
    return parseResponse(result, uploadSchema);
  }

  return {
    auth: {
      register: ({email, password}) =>
        postJson('/auth/register', {email, password}, sessionSchema),
      login: ({email, password}) =>
        postJson('/auth/login', {email, password}, sessionSchema),
      logout: ({token}) => postJson('/auth/logout', {token}, emptySchema),
      deleteAccount: ({token, password}) =>
        postJson('/auth/delete', {token, password}, emptySchema),
    },
    license: {
      /** With `token`, an active key is also recorded on that account. */
      validate: ({key, token}) =>
        postJson('/license/validate', {key, token}, licenseCheckSchema),
    },
    sketches: {downloadPack},
    exports: {upload: uploadPackage},
    officeUrl: `${baseUrl}/office`,
  };
}
