import {concatenateBytes} from '../common/concatenateBytes.js';
import {buildExifSegment} from './exif.js';
import {MARKER_BYTE_COUNT, MARKERS, readJpegSegments} from './jpegSegments.js';
import {BLANK_HASH, fillHashField} from './tamperHash.js';
import {buildXmpSegment} from './xmp.js';

// JFIF (APP0) and Exif (APP1) each require the first position, so JFIF is dropped.
const REPLACED_MARKERS = [MARKERS.app0, MARKERS.app1];

/**
 * Inserts Exif and XMP for the record `photo` into `jpegBytes` without decoding
 * the image, then the tamper hash. `device` is `{make, model, software}`.
 * Resolves to `{bytes, hash}`.
 */
export async function writePhotoMetadata(
  {jpegBytes, photo, device},
  computeSha256,
) {
  const segments = readJpegSegments(jpegBytes);
  const keptSegments = segments
    .filter(({marker}) => !REPLACED_MARKERS.includes(marker))
    .map(({start, end}) => jpegBytes.subarray(start, end));
  const bytes = concatenateBytes([
    jpegBytes.subarray(0, MARKER_BYTE_COUNT),
    buildExifSegment(photo, device),
    buildXmpSegment(photo, BLANK_HASH),
    ...keptSegments,
    jpegBytes.subarray(segments.at(-1).end),
  ]);
  const hash = await fillHashField(bytes, computeSha256);
  return {bytes, hash};
}
