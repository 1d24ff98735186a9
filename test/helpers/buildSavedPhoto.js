import {createHash} from 'node:crypto';

import {calculateMegapixels, writePhotoMetadata} from '@sokuten/core';
import jpeg from 'jpeg-js';

import {buildItem, buildPhoto} from './builders.js';

const RGBA_BYTE_COUNT = 4;
const JPEG_QUALITY = 90;
const SMALL_SIZE = {widthPx: 64, heightPx: 48};

export const TEST_DEVICE = {
  make: 'Example',
  model: 'Phone 1',
  software: 'Sokuten 1.0.0',
};

export async function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Encodes a JPEG without metadata. `getColor(x, y)` returns `[red, green, blue]`. */
export function buildJpeg({
  widthPx = SMALL_SIZE.widthPx,
  heightPx = SMALL_SIZE.heightPx,
  getColor = (x, y) => [x, y, x + y],
} = {}) {
  const data = new Uint8Array(widthPx * heightPx * RGBA_BYTE_COUNT);
  for (let y = 0; y < heightPx; y += 1) {
    for (let x = 0; x < widthPx; x += 1) {
      data.set(getColor(x, y), (y * widthPx + x) * RGBA_BYTE_COUNT);
    }
  }
  const image = {data, width: widthPx, height: heightPx};
  return new Uint8Array(jpeg.encode(image, JPEG_QUALITY).data);
}

function buildDefaultEntries() {
  const item = buildItem({points: [{designValue: '500', actualValue: '496'}]});
  return [{item, point: item.points[0]}];
}

/**
 * Resolves to `{photo, bytes}`: a real 64 × 48 JPEG with Exif, XMP and hash,
 * and its record. Takes the fields of `buildPhoto`.
 */
export async function buildSavedPhoto({
  entries = buildDefaultEntries(),
  jpegBytes = buildJpeg(),
  ...fields
} = {}) {
  const photo = buildPhoto({
    entries,
    ...SMALL_SIZE,
    megapixels: calculateMegapixels(SMALL_SIZE),
    ...fields,
  });
  const {bytes, hash} = await writePhotoMetadata(
    {jpegBytes, photo, device: TEST_DEVICE},
    computeSha256,
  );
  return {photo: {...photo, hash}, bytes};
}
