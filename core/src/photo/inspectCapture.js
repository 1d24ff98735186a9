import {readExifOrientation} from './exif.js';
import {
  createDataView,
  createInvalidJpegError,
  MARKER_PREFIX,
  MARKERS,
  readJpegSegments,
} from './jpegSegments.js';

// Baseline, extended sequential and progressive frames.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_HEIGHT_OFFSET = 1;
const FRAME_WIDTH_OFFSET = 3;
const FRAME_HEADER_BYTE_COUNT = 6;
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

// Some cameras append data to the image, so the marker need not be the last two bytes.
function hasEndOfImage(scanBytes) {
  let index = scanBytes.lastIndexOf(MARKERS.endOfImage);
  while (index > 0 && scanBytes[index - 1] !== MARKER_PREFIX) {
    index = scanBytes.lastIndexOf(MARKERS.endOfImage, index - 1);
  }
  return index > 0;
}

function readStoredSize(bytes, segments) {
  const frame = segments.find(({marker}) => FRAME_MARKERS.includes(marker));
  if (!frame || frame.end - frame.payloadStart < FRAME_HEADER_BYTE_COUNT) {
    throw createInvalidJpegError('no frame header');
  }
  const view = createDataView(bytes);
  const widthPx = view.getUint16(frame.payloadStart + FRAME_WIDTH_OFFSET);
  const heightPx = view.getUint16(frame.payloadStart + FRAME_HEIGHT_OFFSET);
  if (widthPx === 0 || heightPx === 0) {
    throw createInvalidJpegError(`frame size is ${widthPx} × ${heightPx}`);
  }
  return {widthPx, heightPx};
}

/**
 * Returns the upright `{widthPx, heightPx}` of a JPEG without decoding it.
 * Throws an AppError with code 'invalidJpeg' for an empty or truncated file,
 * which Skia would decode without an error.
 */
export function inspectCapture(bytes) {
  const segments = readJpegSegments(bytes);
  if (!hasEndOfImage(bytes.subarray(segments.at(-1).end))) {
    throw createInvalidJpegError('no end-of-image marker');
  }
  const {widthPx, heightPx} = readStoredSize(bytes, segments);
  return TRANSPOSED_ORIENTATIONS.includes(readExifOrientation(bytes))
    ? {widthPx: heightPx, heightPx: widthPx}
    : {widthPx, heightPx};
}
