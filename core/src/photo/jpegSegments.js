import {AppError} from '../common/AppError.js';
import {concatenateBytes} from '../common/concatenateBytes.js';

export const MARKERS = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
};
export const MARKER_PREFIX = 0xff;
export const MARKER_BYTE_COUNT = 2;

const LENGTH_BYTE_COUNT = 2;
const HEADER_BYTE_COUNT = MARKER_BYTE_COUNT + LENGTH_BYTE_COUNT;
const MAX_PAYLOAD_BYTE_COUNT = 65_533;

export function createInvalidJpegError(reason) {
  return new AppError('invalidJpeg', `Invalid JPEG: ${reason}`);
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readSegment(bytes, offset) {
  let start = offset;
  // Any number of 0xFF fill bytes may precede a marker.
  while (bytes[start] === MARKER_PREFIX && bytes[start + 1] === MARKER_PREFIX) {
    start += 1;
  }
  const payloadStart = start + HEADER_BYTE_COUNT;
  if (payloadStart > bytes.length || bytes[start] !== MARKER_PREFIX) {
    throw createInvalidJpegError(`no segment marker at offset ${start}`);
  }
  const length = createDataView(bytes).getUint16(start + MARKER_BYTE_COUNT);
  const end = start + MARKER_BYTE_COUNT + length;
  if (end < payloadStart || end > bytes.length) {
    throw createInvalidJpegError(
      `segment length ${length} at offset ${start} is out of bounds`,
    );
  }
  return {marker: bytes[start + 1], start, payloadStart, end};
}

/**
 * Lists the segments from the first one through the first scan header, as
 * `{marker, start, payloadStart, end}` byte offsets. Throws an AppError with
 * code 'invalidJpeg' when the structure is broken.
 */
export function readJpegSegments(bytes) {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) {
    throw createInvalidJpegError('no start-of-image marker');
  }
  let segment = readSegment(bytes, MARKER_BYTE_COUNT);
  const segments = [segment];
  while (segment.marker !== MARKERS.startOfScan) {
    segment = readSegment(bytes, segment.end);
    segments.push(segment);
  }
  return segments;
}

/**
 * Finds the first APP1 segment whose payload begins with the bytes `signature`.
 * Returns `{offset, content}` for what follows the signature, or null.
 */
export function findApp1Content(bytes, signature) {
  const segment = readJpegSegments(bytes).find(
    ({marker, payloadStart}) =>
      marker === MARKERS.app1 &&
      signature.every((byte, index) => bytes[payloadStart + index] === byte),
  );
  if (!segment) {
    return null;
  }
  const offset = segment.payloadStart + signature.length;
  return {offset, content: bytes.subarray(offset, segment.end)};
}

export function buildApp1Segment(signature, content) {
  const payloadByteCount = signature.length + content.length;
  if (payloadByteCount > MAX_PAYLOAD_BYTE_COUNT) {
    throw new RangeError(
      `APP1 payload of ${payloadByteCount} bytes exceeds ${MAX_PAYLOAD_BYTE_COUNT}`,
    );
  }
  const header = Uint8Array.of(MARKER_PREFIX, MARKERS.app1, 0, 0);
  createDataView(header).setUint16(
    MARKER_BYTE_COUNT,
    LENGTH_BYTE_COUNT + payloadByteCount,
  );
  return concatenateBytes([header, signature, content]);
}
