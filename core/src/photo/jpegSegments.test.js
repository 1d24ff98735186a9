import fc from 'fast-check';

import {
  buildJpeg,
  buildSavedPhoto,
} from '../../../test/helpers/buildSavedPhoto.js';
import {inspectCapture} from './inspectCapture.js';
import {buildApp1Segment, MARKERS, readJpegSegments} from './jpegSegments.js';
import {readPhotoIdentity} from './tamperHash.js';

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 3000};

/** Generates copies of `bytes` with overwritten, inserted and deleted ranges. */
function generateMutations(bytes) {
  const edits = fc.record({
    offset: fc.nat({max: bytes.length}),
    deleteCount: fc.oneof(fc.nat({max: 4}), fc.nat({max: bytes.length})),
    insertedBytes: fc.uint8Array({maxLength: 4}),
  });
  return fc.array(edits, {minLength: 1, maxLength: 4}).map(editList => {
    const values = [...bytes];
    for (const {offset, deleteCount, insertedBytes} of editList) {
      values.splice(offset, deleteCount, ...insertedBytes);
    }
    return Uint8Array.from(values);
  });
}

test('lists the segments through the scan header', () => {
  const markers = readJpegSegments(buildJpeg()).map(({marker}) => marker);

  expect(markers).toEqual([
    MARKERS.app0,
    0xdb,
    0xc0,
    0xc4,
    MARKERS.startOfScan,
  ]);
});

test('skips fill bytes before a marker', () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xff, 0xff, 0xda, 0x00, 0x02);

  expect(readJpegSegments(bytes)).toEqual([
    {marker: MARKERS.startOfScan, start: 4, payloadStart: 8, end: 8},
  ]);
});

test('names the offset of a segment length below the minimum', () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 0x00, 0x00);

  expect(() => readJpegSegments(bytes)).toThrow('segment length 0 at offset 2');
});

test('refuses to build a segment over 65,533 bytes', () => {
  expect(() => buildApp1Segment([], new Uint8Array(65_534))).toThrow(
    RangeError,
  );
});

test.each([
  ['readJpegSegments', readJpegSegments],
  ['inspectCapture', inspectCapture],
  ['readPhotoIdentity', readPhotoIdentity],
])(
  '%s returns or throws invalidJpeg for a mutated photo',
  async (_, readFile) => {
    const {bytes} = await buildSavedPhoto();

    fc.assert(
      fc.property(generateMutations(bytes), mutatedBytes => {
        try {
          readFile(mutatedBytes);
          return true;
        } catch (error) {
          return error.code === 'invalidJpeg';
        }
      }),
      PROPERTY_OPTIONS,
    );
  },
);
