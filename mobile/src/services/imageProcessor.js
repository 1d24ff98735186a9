import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;
const WHOLE_IMAGE = {x: 0, y: 0, width: 1, height: 1};

/** Rounds down, because Android throws on a rectangle that ends past the image's edge. */
function convertCropToPixels(crop, image) {
  return {
    originX: Math.floor(crop.x * image.width),
    originY: Math.floor(crop.y * image.height),
    width: Math.max(1, Math.floor(crop.width * image.width)),
    height: Math.max(1, Math.floor(crop.height * image.height)),
  };
}

function shrinkToFit({width, height}, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Passes the context's current image to `readImage`, then frees its native bitmap. */
async function withRenderedImage(context, readImage) {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

export function createImageProcessor() {
  return {
    /**
     * Turns an image upright, rotates it clockwise, crops it to `crop` (fractions
     * of the rotated image), shrinks it to `maxSidePx` and encodes a JPEG without
     * metadata. Resolves to `{uri, widthPx, heightPx}`; the caller moves or
     * deletes that cached file.
     */
    async convertToJpeg({
      uri,
      maxSidePx = Infinity,
      rotationDegrees = 0,
      crop,
    }) {
      const context = ImageManipulator.manipulate(uri);
      try {
        if (rotationDegrees !== 0) {
          context.rotate(rotationDegrees);
        }
        const rectangle = await withRenderedImage(context, image =>
          convertCropToPixels(crop ?? WHOLE_IMAGE, image),
        );
        context.crop(rectangle).resize(shrinkToFit(rectangle, maxSidePx));
        const file = await withRenderedImage(context, image =>
          image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY}),
        );
        return {uri: file.uri, widthPx: file.width, heightPx: file.height};
      } finally {
        context.release();
      }
    },
  };
}
