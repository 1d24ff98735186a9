import {File, UploadType} from 'expo-file-system';

/** Sends the file at `uri` as the request body, without reading it into memory. */
export async function uploadFile({url, uri, headers, onProgress, signal}) {
  const {status, body} = await new File(uri).upload(url, {
    httpMethod: 'POST',
    uploadType: UploadType.BINARY_CONTENT,
    // An iOS background session waits for a connection instead of failing without one.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({bytesSent, totalBytes}) =>
      onProgress({sentByteCount: bytesSent, totalByteCount: totalBytes}),
  });
  return {status, text: body};
}
