import {createApiClient} from '../../mobile/src/services/api/createApiClient.js';

// `npm run dev` sets the variable.
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

/** Uses XMLHttpRequest because a browser's fetch reports no upload progress. */
function postBytes(bytes, {url, headers, onProgress, signal}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({loaded, total}) =>
      onProgress({sentByteCount: loaded, totalByteCount: total});
    request.onload = () =>
      resolve({status: request.status, text: request.responseText});
    request.onerror = () => reject(new Error(`POST ${url} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(bytes);
  });
}

function failRequest() {
  return Promise.reject(new Error('The URL has the parameter offline'));
}

/** The phone's API client on the browser's transport. `?apiUrl=` names the server, and `?offline` fails each call. */
export function createPreviewApi({fileSystem, parameters}) {
  const baseUrl =
    parameters.get('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  if (parameters.has('offline')) {
    return createApiClient({
      baseUrl,
      fetch: failRequest,
      uploadFile: failRequest,
    });
  }
  return createApiClient({
    baseUrl,
    fetch,
    uploadFile: async ({uri, ...request}) =>
      postBytes(await fileSystem.readBytes(uri), request),
  });
}
