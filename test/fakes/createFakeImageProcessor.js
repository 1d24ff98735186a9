import {inspectCapture} from '@sokuten/core';

/** Copies a JPEG unchanged and rejects any other file. `requests` lists the calls. */
export function createFakeImageProcessor({fileSystem}) {
  const requests = [];
  return {
    requests,

    async convertToJpeg(request) {
      requests.push(request);
      const uri = fileSystem.getTemporaryUri(
        `converted/${requests.length}.jpg`,
      );
      const bytes = await fileSystem.readBytes(request.uri);
      const {widthPx, heightPx} = inspectCapture(bytes);
      await fileSystem.writeFile(uri, bytes);
      return {uri, widthPx, heightPx};
    },
  };
}
