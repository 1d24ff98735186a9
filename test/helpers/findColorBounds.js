import sharp from 'sharp';

// JPEG compression moves a flat colour by a few levels.
const CHANNEL_TOLERANCE = 12;
// A shorter horizontal run is a speck of the scene, not part of an area.
const MIN_RUN_LENGTH_PX = 24;

export const BOARD_GREEN = [0x12, 0x40, 0x2f];

function isSimilarLevel(actual, expected) {
  return (
    actual >= expected - CHANNEL_TOLERANCE &&
    actual <= expected + CHANNEL_TOLERANCE
  );
}

/**
 * Decodes an image and resolves to the bounds of its area of `[red, green, blue]`,
 * as `{x, y, width, height}` in fractions of the image, or null without one.
 */
export async function findColorBounds(imageBytes, [red, green, blue]) {
  const {data, info} = await sharp(imageBytes)
    .raw()
    .toBuffer({resolveWithObject: true});

  function hasColor(x, y) {
    const offset = (y * info.width + x) * info.channels;
    return (
      isSimilarLevel(data[offset], red) &&
      isSimilarLevel(data[offset + 1], green) &&
      isSimilarLevel(data[offset + 2], blue)
    );
  }

  const runs = [];
  for (let y = 0; y < info.height; y += 1) {
    let start = 0;
    for (let x = 0; x <= info.width; x += 1) {
      if (x === info.width || !hasColor(x, y)) {
        if (x - start >= MIN_RUN_LENGTH_PX) {
          runs.push({y, start, end: x});
        }
        start = x + 1;
      }
    }
  }
  if (runs.length === 0) {
    return null;
  }
  const left = Math.min(...runs.map(run => run.start));
  const right = Math.max(...runs.map(run => run.end));
  const top = runs[0].y;
  const bottom = runs.at(-1).y + 1;
  return {
    x: left / info.width,
    y: top / info.height,
    width: (right - left) / info.width,
    height: (bottom - top) / info.height,
  };
}

/** Returns the largest absolute difference between the fields of `expected` and those of `actual`. */
export function getMaxDeviation(actual, expected) {
  const deviations = Object.keys(expected).map(key =>
    Math.abs(actual[key] - expected[key]),
  );
  return Math.max(...deviations);
}
