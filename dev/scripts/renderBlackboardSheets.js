// Renders contact sheets of the built-in blackboards with the photo compositor,
// and the densest reference sketch on the smallest allowed board in a 1 MP photo.
// Usage: node dev/scripts/renderBlackboardSheets.js
import {mkdir, writeFile} from 'node:fs/promises';

import {
  BLACKBOARD_TEMPLATES,
  compositePhoto,
  findBuiltInTemplate,
  getFrameSize,
  getResolution,
  layoutBlackboard,
} from '@sokuten/core';
import sharp from 'sharp';

import {buildSketchPack} from '../../server/src/sketches/buildSketchPack.js';
import {
  BLACKBOARD_SAMPLES,
  buildBlackboardContext,
} from '../../test/helpers/buildBlackboardContext.js';
import {loadSkia} from '../../test/helpers/loadSkia.js';

const OUTPUT_DIRECTORY = new URL('../../output/blackboards/', import.meta.url);
const COLUMN_COUNT = 4;
const BOARDS_PER_SHEET = 12;
const CELL_SIZE = {widthPx: 480, heightPx: 360};
const CELL_MARGIN = 0.02;

const Skia = await loadSkia();
const {sketches} = buildSketchPack();

function createGrayImage({widthPx, heightPx}) {
  return sharp({
    create: {width: widthPx, height: heightPx, channels: 3, background: '#888'},
  }).jpeg({quality: 95});
}

async function compositeBoard(displayList, frameSize, width) {
  const {bytes} = compositePhoto(Skia, {
    captureBytes: new Uint8Array(await createGrayImage(frameSize).toBuffer()),
    quarterTurns: 0,
    frameSize,
    board: {
      displayList,
      placement: {x: CELL_MARGIN, y: CELL_MARGIN, width},
      imageBytesByUri: {},
    },
  });
  return bytes;
}

async function writeImage(fileName, bytes) {
  const url = new URL(fileName, OUTPUT_DIRECTORY);
  await writeFile(url, bytes);
  console.log(url.pathname);
}

async function renderCell(displayList, index) {
  const {widthPx, heightPx} = CELL_SIZE;
  const maxWidth = Math.min(
    1,
    displayList.width / displayList.height / (widthPx / heightPx),
  );
  const bytes = await compositeBoard(
    displayList,
    CELL_SIZE,
    maxWidth * (1 - 2 * CELL_MARGIN),
  );
  return {
    input: Buffer.from(bytes),
    left: (index % COLUMN_COUNT) * widthPx,
    top: Math.floor(index / COLUMN_COUNT) * heightPx,
  };
}

async function writeSheets(sampleName, sample) {
  const sketchGraphic = sketches.find(({id}) => id === 'gravity-wall');
  const displayLists = BLACKBOARD_TEMPLATES.map(template =>
    layoutBlackboard(buildBlackboardContext({template, sample, sketchGraphic})),
  );
  for (
    let offset = 0;
    offset < displayLists.length;
    offset += BOARDS_PER_SHEET
  ) {
    const cells = await Promise.all(
      displayLists.slice(offset, offset + BOARDS_PER_SHEET).map(renderCell),
    );
    const sheet = createGrayImage({
      widthPx: COLUMN_COUNT * CELL_SIZE.widthPx,
      heightPx: (BOARDS_PER_SHEET / COLUMN_COUNT) * CELL_SIZE.heightPx,
    });
    await writeImage(
      `${sampleName}-${offset / BOARDS_PER_SHEET + 1}.jpg`,
      await sheet.composite(cells).toBuffer(),
    );
  }
}

async function writeDenseSketchPhoto() {
  const getPathLength = sketch => JSON.stringify(sketch.drawing.paths).length;
  const [sketchGraphic] = sketches.toSorted(
    (left, right) => getPathLength(right) - getPathLength(left),
  );
  const template = findBuiltInTemplate('sketch-left');
  const displayList = layoutBlackboard(
    buildBlackboardContext({template, sketchGraphic}),
  );
  const frameSize = getFrameSize(getResolution('cals-1'), 'landscape');
  const width = displayList.minimumWidthPx / frameSize.widthPx;
  await writeImage(
    'denseSketch.jpg',
    await compositeBoard(displayList, frameSize, width),
  );
}

await mkdir(OUTPUT_DIRECTORY, {recursive: true});
for (const [sampleName, sample] of Object.entries(BLACKBOARD_SAMPLES)) {
  await writeSheets(sampleName, sample);
}
await writeDenseSketchPhoto();
