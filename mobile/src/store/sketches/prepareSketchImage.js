import {AppError} from '@sokuten/core';

// Twice the stored size, so that a cropped part is still sharp.
const WORKING_MAX_SIDE_PX = 2560;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/gif', 'image/webp'];

/** Redraws `source` on white over `image`, whose transparent areas the platform's encoder may have turned black. */
async function redrawOnWhite({fileSystem, photoCompositor}, source, image) {
  const size = {width: image.widthPx, height: image.heightPx};
  const imageNode = {type: 'image', uri: source.uri, x: 0, y: 0, ...size};
  const {bytes} = await photoCompositor.renderDisplayList({
    displayList: {...size, nodes: [imageNode]},
    widthPx: image.widthPx,
    imageBytesByUri: {[source.uri]: await fileSystem.readBytes(source.uri)},
  });
  await fileSystem.writeFile(image.uri, bytes);
}

async function decodeSource({imageProcessor}, {uri, rotationDegrees}) {
  try {
    return await imageProcessor.convertToJpeg({
      uri,
      rotationDegrees,
      maxSidePx: WORKING_MAX_SIDE_PX,
    });
  } catch (error) {
    throw new AppError(
      'sketchImageUnreadable',
      `The image cannot be decoded: ${error?.message}`,
    );
  }
}

/**
 * Converts the picked or captured `source`, `{uri, mimeType, rotationDegrees}`,
 * to a bounded, opaque JPEG for cropping, and deletes the source. Resolves to
 * that temporary file's `{uri, widthPx, heightPx}`.
 */
export function prepareSketchImage(source) {
  return async (dispatch, getState, services) => {
    const {crypto, fileSystem} = services;
    try {
      const convertedImage = await decodeSource(services, source);
      const uri = fileSystem.getTemporaryUri(
        `sketches/${crypto.createUuid()}.jpg`,
      );
      await fileSystem.moveFile(convertedImage.uri, uri);
      const image = {...convertedImage, uri};
      if (TRANSPARENT_MIME_TYPES.includes(source.mimeType)) {
        await redrawOnWhite(services, source, image);
      }
      return image;
    } finally {
      await fileSystem.deleteFile(source.uri);
    }
  };
}
