// The TIFF structure inside an Exif segment: a header, then image file
// directories (IFDs) of 12-byte entries. Offsets count from the header.
import {concatenateBytes} from '../common/concatenateBytes.js';
import {encodeUtf8} from '../common/utf8.js';
import {createDataView} from './jpegSegments.js';

const TYPES = {byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7};
const LITTLE_ENDIAN_MARK = 0x4949;
const BIG_ENDIAN_SIGNATURE = [0x4d, 0x4d, 0x00, 0x2a];
const HEADER_BYTE_COUNT = 8;
const ENTRY_COUNT_BYTE_COUNT = 2;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;
const OFFSET_BYTE_COUNT = 4;

function encodeUint16(value) {
  const bytes = new Uint8Array(Uint16Array.BYTES_PER_ELEMENT);
  createDataView(bytes).setUint16(0, value);
  return bytes;
}

function encodeUint32(value) {
  const bytes = new Uint8Array(Uint32Array.BYTES_PER_ELEMENT);
  createDataView(bytes).setUint32(0, value);
  return bytes;
}

function padBytes(bytes, byteCount) {
  const paddedBytes = new Uint8Array(byteCount);
  paddedBytes.set(bytes);
  return paddedBytes;
}

export function createByteField(tag, values) {
  return {tag, type: TYPES.byte, count: values.length, data: values};
}

export function createUndefinedField(tag, values) {
  return {tag, type: TYPES.undefined, count: values.length, data: values};
}

/** Characters of `text` outside printable ASCII are dropped: the type allows no others. */
export function createAsciiField(tag, text) {
  const data = encodeUtf8(`${text.replace(/[^ -~]/g, '')}\0`);
  return {tag, type: TYPES.ascii, count: data.length, data};
}

export function createShortField(tag, value) {
  return {tag, type: TYPES.short, count: 1, data: encodeUint16(value)};
}

export function createLongField(tag, value) {
  return {tag, type: TYPES.long, count: 1, data: encodeUint32(value)};
}

/** `fractions` is a list of `[numerator, denominator]`. */
export function createRationalField(tag, fractions) {
  const data = concatenateBytes(fractions.flat().map(encodeUint32));
  return {tag, type: TYPES.rational, count: fractions.length, data};
}

/** Encodes an IFD that starts at `offset`, followed by its values of more than 4 bytes. */
function encodeDirectory(fields, offset) {
  const entryChunks = [];
  const valueChunks = [];
  let valueOffset =
    offset +
    ENTRY_COUNT_BYTE_COUNT +
    fields.length * ENTRY_BYTE_COUNT +
    OFFSET_BYTE_COUNT;
  for (const {tag, type, count, data} of fields) {
    entryChunks.push(
      encodeUint16(tag),
      encodeUint16(type),
      encodeUint32(count),
    );
    if (data.length <= OFFSET_BYTE_COUNT) {
      entryChunks.push(padBytes(data, OFFSET_BYTE_COUNT));
    } else {
      // Every offset must be even.
      const value = padBytes(data, data.length + (data.length % 2));
      entryChunks.push(encodeUint32(valueOffset));
      valueChunks.push(value);
      valueOffset += value.length;
    }
  }
  const nextDirectoryOffset = encodeUint32(0);
  return concatenateBytes([
    encodeUint16(fields.length),
    ...entryChunks,
    nextDirectoryOffset,
    ...valueChunks,
  ]);
}

/**
 * Encodes big-endian TIFF data with `fields` in the first IFD and a pointer to
 * each of `subdirectories`, a list of `{tag, fields}`. Tags must be ascending,
 * with the pointer tags above those of `fields`.
 */
export function encodeTiff(fields, subdirectories) {
  function encodeFirstDirectory(offsets) {
    const pointerFields = subdirectories.map(({tag}, index) =>
      createLongField(tag, offsets[index]),
    );
    return encodeDirectory([...fields, ...pointerFields], HEADER_BYTE_COUNT);
  }

  // The length of the first IFD does not depend on the offsets in it.
  const offsets = subdirectories.map(() => 0);
  let nextOffset = HEADER_BYTE_COUNT + encodeFirstDirectory(offsets).length;
  const subdirectoryChunks = [];
  for (const [index, subdirectory] of subdirectories.entries()) {
    const chunk = encodeDirectory(subdirectory.fields, nextOffset);
    subdirectoryChunks.push(chunk);
    offsets[index] = nextOffset;
    nextOffset += chunk.length;
  }
  return concatenateBytes([
    BIG_ENDIAN_SIGNATURE,
    encodeUint32(HEADER_BYTE_COUNT),
    encodeFirstDirectory(offsets),
    ...subdirectoryChunks,
  ]);
}

/** Reads the SHORT value of `tag` in the first IFD. Returns null when it is absent or out of bounds. */
export function readShortField(tiffBytes, tag) {
  if (tiffBytes.length < HEADER_BYTE_COUNT) {
    return null;
  }
  const view = createDataView(tiffBytes);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(
    BIG_ENDIAN_SIGNATURE.length,
    isLittleEndian,
  );
  const entriesStart = directoryOffset + ENTRY_COUNT_BYTE_COUNT;
  if (entriesStart > tiffBytes.length) {
    return null;
  }
  const entryCount = Math.min(
    view.getUint16(directoryOffset, isLittleEndian),
    Math.floor((tiffBytes.length - entriesStart) / ENTRY_BYTE_COUNT),
  );
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = entriesStart + index * ENTRY_BYTE_COUNT;
    if (view.getUint16(entryOffset, isLittleEndian) === tag) {
      return view.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
    }
  }
  return null;
}
