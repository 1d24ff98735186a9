import {ImageManipulator} from 'expo-image-manipulator';

import {createImageProcessor} from './imageProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const uri = 'file:///picked.heic';

/** Mocks a source image. Returns the Set of native objects that are not released. */
function mockSourceImage({width, height, saveError}) {
  const liveObjects = new Set();
  function createSharedObject(members) {
    const object = {...members, release: () => liveObjects.delete(object)};
    liveObjects.add(object);
    return object;
  }

  let size = {width, height};
  async function saveAsync({format}) {
    if (saveError) {
      throw saveError;
    }
    return {uri: `file:///cache/result.${format}`, ...size};
  }

  const context = createSharedObject({
    rotate(degrees) {
      const isQuarterTurn = degrees % 180 !== 0;
      size = isQuarterTurn ? {width: size.height, height: size.width} : size;
      return context;
    },
    crop({originX, originY, ...cropSize}) {
      if (
        originX + cropSize.width > size.width ||
        originY + cropSize.height > size.height
      ) {
        throw new Error('x + width must be <= bitmap.width()');
      }
      size = cropSize;
      return context;
    },
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () => createSharedObject({...size, saveAsync}),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return liveObjects;
}

test.each([
  ['shrinks the longer side to maxSidePx', {maxSidePx: 200}, [200, 150]],
  ['does not enlarge a small image', {maxSidePx: 1000}, [401, 301]],
  [
    'crops in fractions of the rotated image',
    {rotationDegrees: 90, crop: {x: 0, y: 0, width: 1, height: 0.5}},
    [301, 200],
  ],
  [
    'keeps a crop that ends at the edge inside the image',
    {crop: {x: 0.5, y: 0.5, width: 0.5, height: 0.5}},
    [200, 150],
  ],
])('%s', async (_, options, [widthPx, heightPx]) => {
  mockSourceImage({width: 401, height: 301});

  const image = await createImageProcessor().convertToJpeg({uri, ...options});

  expect(image).toEqual({uri: 'file:///cache/result.jpeg', widthPx, heightPx});
});

test('releases every bitmap when saving fails', async () => {
  const saveError = new Error('No space left on device');
  const liveObjects = mockSourceImage({width: 400, height: 300, saveError});

  const conversion = createImageProcessor().convertToJpeg({uri});

  await expect(conversion).rejects.toBe(saveError);
  expect(liveObjects.size).toBe(0);
});
