import {createImageProcessor} from '../../mobile/src/services/imageProcessor.js';

/** The phone's own service. In a browser its result is a blob, which this moves into the file system. */
export function createPreviewImageProcessor({fileSystem}) {
  const imageProcessor = createImageProcessor();
  return {
    async convertToJpeg(request) {
      const image = await imageProcessor.convertToJpeg(request);
      const response = await fetch(image.uri);
      const uri = fileSystem.getTemporaryUri(`${crypto.randomUUID()}.jpg`);
      await fileSystem.writeFile(uri, await response.bytes());
      URL.revokeObjectURL(image.uri);
      return {...image, uri};
    },
  };
}
