import sharp from 'sharp';

import {buildJpeg} from '../../../test/helpers/buildSavedPhoto.js';
import {inspectCapture} from './inspectCapture.js';

const jpegBytes = buildJpeg({widthPx: 64, heightPx: 48});

test.each([
  [1, 64, 48],
  [3, 64, 48],
  [6, 48, 64],
  [8, 48, 64],
])(
  'returns the upright size for Exif orientation %i',
  async (orientation, widthPx, heightPx) => {
    const bytes = await sharp(jpegBytes).withMetadata({orientation}).toBuffer();

    expect(inspectCapture(bytes)).toEqual({widthPx, heightPx});
  },
);

test('accepts data that a camera appended to the image', () => {
  const bytes = Uint8Array.of(...jpegBytes, 0x53, 0xd9, 0x46);

  expect(inspectCapture(bytes)).toEqual({widthPx: 64, heightPx: 48});
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a file truncated in its headers', jpegBytes.subarray(0, 100)],
  ['a file truncated in its scan', jpegBytes.subarray(0, -20)],
])('rejects %s', (_, bytes) => {
  expect(() => inspectCapture(bytes)).toThrow('Invalid JPEG');
});
