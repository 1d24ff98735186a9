import path from 'node:path';
import vm from 'node:vm';

import {transformFileSync} from '@babel/core';
import jpeg from 'jpeg-js';
import sharp from 'sharp';

import {
  BOARD_GREEN,
  findColorBounds,
  getMaxDeviation,
} from '../../../test/helpers/findColorBounds.js';
import {loadSkia} from '../../../test/helpers/loadSkia.js';
import {compositePhoto, renderDisplayList} from './compositePhoto.js';
import {getFrameSize, RESOLUTIONS} from './resolutions.js';

const MAX_DEVIATION = 0.005;
const RED = [255, 0, 0];
const TOP_LEFT_QUARTER = {x: 0, y: 0, width: 0.5, height: 0.5};
const FRAME_SIZE = {widthPx: 800, heightPx: 600};
const PLACEMENT = {x: 0.55, y: 0.6, width: 0.36};
const BOARD_NODE = {type: 'path', d: 'M0 0H400V300H0Z', fill: '#12402F'};

let Skia;

beforeAll(async () => {
  Skia = await loadSkia();
});

function createPlainImage(width, height, background) {
  return sharp({create: {width, height, channels: 3, background}});
}

/** A grey scene whose top-left quarter is red. */
function buildCapture(widthPx = 1200, heightPx = 900) {
  return createPlainImage(widthPx / 2, heightPx / 2, 'red')
    .extend({right: widthPx / 2, bottom: heightPx / 2, background: 'gray'})
    .jpeg()
    .toBuffer();
}

async function buildRotatedCapture(degrees, orientation = 1) {
  return sharp(await buildCapture())
    .rotate(degrees)
    .withMetadata({orientation})
    .toBuffer();
}

function buildBoard(nodes = [BOARD_NODE], imageBytesByUri = {}) {
  const displayList = {width: 400, height: 300, nodes};
  return {displayList, placement: PLACEMENT, imageBytesByUri};
}

async function buildRequest(fields) {
  return {
    captureBytes: await buildCapture(),
    quarterTurns: 0,
    frameSize: FRAME_SIZE,
    board: buildBoard(),
    ...fields,
  };
}

async function expectColorBounds(bytes, color, expected) {
  const bounds = await findColorBounds(bytes, color);
  expect(getMaxDeviation(bounds, expected)).toBeLessThan(MAX_DEVIATION);
}

describe.each([
  ['landscape', 4032, 3024],
  ['portrait', 3024, 4032],
])('a 12 MP %s capture', (orientation, sourceWidthPx, sourceHeightPx) => {
  describe.each(RESOLUTIONS)('at $id', resolution => {
    const frameSize = getFrameSize(resolution, orientation);
    let photo;

    beforeAll(async () => {
      const captureBytes = await buildCapture(sourceWidthPx, sourceHeightPx);
      photo = compositePhoto(
        Skia,
        await buildRequest({captureBytes, frameSize}),
      );
    });

    test('has the size of the resolution', () => {
      expect(photo).toMatchObject(frameSize);
    });

    test('has the board within 0.5% of its placement', async () => {
      await expectColorBounds(photo.bytes, BOARD_GREEN, PLACEMENT);
    });
  });
});

test('encodes a JPEG that another decoder reads', async () => {
  const {bytes} = compositePhoto(Skia, await buildRequest());

  expect(jpeg.decode(bytes)).toMatchObject({width: 800, height: 600});
});

test.each([
  [3, 180],
  [6, 270],
  [8, 90],
])(
  'turns a source with Exif orientation %i upright',
  async (orientation, storedDegrees) => {
    const captureBytes = await buildRotatedCapture(storedDegrees, orientation);

    const {bytes} = compositePhoto(Skia, await buildRequest({captureBytes}));

    await expectColorBounds(bytes, RED, TOP_LEFT_QUARTER);
  },
);

test.each([1, 2, 3])(
  'turns the source clockwise by %i quarter turns',
  async quarterTurns => {
    const captureBytes = await buildRotatedCapture(-90 * quarterTurns);
    const request = await buildRequest({captureBytes, quarterTurns});

    const {bytes} = compositePhoto(Skia, request);

    await expectColorBounds(bytes, RED, TOP_LEFT_QUARTER);
  },
);

test('rotates a portrait source into a landscape frame instead of cropping it', async () => {
  const captureBytes = await buildRotatedCapture(90);

  const {bytes} = compositePhoto(Skia, await buildRequest({captureBytes}));

  await expectColorBounds(bytes, RED, TOP_LEFT_QUARTER);
  await expectColorBounds(bytes, BOARD_GREEN, PLACEMENT);
});

test('never upscales a small source', async () => {
  const frameSize = {widthPx: 3264, heightPx: 2448};

  const photo = compositePhoto(Skia, await buildRequest({frameSize}));

  expect(photo).toMatchObject({widthPx: 1200, heightPx: 900});
});

test('crops a 16:9 source to 4:3 about its centre', async () => {
  const captureBytes = await buildCapture(1600, 900);

  const {bytes} = compositePhoto(Skia, await buildRequest({captureBytes}));

  await expectColorBounds(bytes, RED, TOP_LEFT_QUARTER);
});

test('draws no board when board is null', async () => {
  const {bytes} = compositePhoto(Skia, await buildRequest({board: null}));

  expect(await findColorBounds(bytes, BOARD_GREEN)).toBeNull();
});

async function buildBoardWithImage() {
  const imageBytes = await createPlainImage(60, 60, 'blue').jpeg().toBuffer();
  const node = {
    type: 'image',
    uri: 'a.jpg',
    x: 0,
    y: 0,
    width: 400,
    height: 200,
  };
  return buildBoard([BOARD_NODE, node], {'a.jpg': imageBytes});
}

test('centres an image node in its box without stretching it', async () => {
  const board = await buildBoardWithImage();

  const {bytes} = compositePhoto(Skia, await buildRequest({board}));

  await expectColorBounds(bytes, [0, 0, 255], {x: 0.64, y: 0.6, width: 0.18});
});

test('disposes its surface when drawing fails', async () => {
  const surface = Skia.Surface.Make(800, 600);
  const dispose = jest.spyOn(surface, 'dispose');
  const request = await buildRequest({
    board: buildBoard([{...BOARD_NODE, d: 'not a path'}]),
  });

  expect(() =>
    compositePhoto({...Skia, Surface: {Make: () => surface}}, request),
  ).toThrow('Path.MakeFromSVGString returned null');
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('renders a transformed stroke of a display list on white', async () => {
  const node = {
    type: 'path',
    d: 'M0 0H100V100H0Z',
    stroke: '#000000',
    strokeWidth: 20,
    transform: {x: 100, y: 50, scale: 2},
  };
  const {displayList} = buildBoard([node]);

  const {bytes} = renderDisplayList(Skia, {displayList, widthPx: 800});

  await expectColorBounds(bytes, [0, 0, 0], {x: 0.2, y: 0.1, width: 0.6});
});

describe('on a worklet runtime', () => {
  const worklets = {};

  beforeAll(() => {
    const {code} = transformFileSync(
      path.join(__dirname, 'compositePhoto.js'),
      {
        configFile: false,
        plugins: [
          'react-native-worklets/plugin',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    );
    vm.runInNewContext(code, {exports: worklets, global: {Error}});
  });

  /** Rebuilds a worklet from its emitted code and closure, as the runtime does. */
  function unpackValue(value, context) {
    if (typeof value !== 'function') {
      return value;
    }
    if (!value.__workletHash) {
      throw new Error(`${value.name} lacks the 'worklet' directive`);
    }
    const closureEntries = Object.entries(value.__closure).map(
      ([name, captured]) => [name, unpackValue(captured, context)],
    );
    return vm
      .runInContext(`(${value.__initData.code})`, context)
      .bind({__closure: Object.fromEntries(closureEntries)});
  }

  test('compositePhoto gives the same bytes in an empty context', async () => {
    const request = await buildRequest({board: await buildBoardWithImage()});
    const runWorklet = unpackValue(worklets.compositePhoto, vm.createContext());

    expect(runWorklet(Skia, request)).toEqual(compositePhoto(Skia, request));
  });

  test('renderDisplayList gives the same bytes in an empty context', () => {
    const request = {displayList: buildBoard().displayList, widthPx: 200};
    const runWorklet = unpackValue(
      worklets.renderDisplayList,
      vm.createContext(),
    );

    expect(runWorklet(Skia, request)).toEqual(renderDisplayList(Skia, request));
  });
});
