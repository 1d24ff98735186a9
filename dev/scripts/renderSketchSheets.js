// Renders contact sheets of the reference sketches and prints layout defects.
// Usage: node dev/scripts/renderSketchSheets.js [categoryId...]
import {mkdir} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

import sharp from 'sharp';

import {buildCategorySketches} from '../../server/src/sketches/buildCategorySketches.js';
import {CATEGORIES} from '../../server/src/sketches/catalog/index.js';
import {findDefects} from '../../server/src/sketches/drawing/findDefects.js';

const OUTPUT_DIRECTORY = new URL('../../output/sketches/', import.meta.url);
const COLUMN_COUNT = 5;
const SKETCHES_PER_SHEET = 25;
const CELL_WIDTH = 208;
const CELL_HEIGHT = 170;
const PIXELS_PER_UNIT = 1.6;

function renderPath({d, strokeWidth, isFilled}) {
  return `<path d="${d}" fill="${isFilled ? 'white' : 'none'}" stroke="white" stroke-width="${strokeWidth}"/>`;
}

function renderLabel({text, x, y, fontSize, anchor}) {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" text-anchor="${anchor}" fill="white">${text}</text>`;
}

function renderCell({id, drawing}, index) {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const caption = {
    text: id,
    x: drawing.width / 2,
    y: drawing.height + 11,
    fontSize: 9,
    anchor: 'middle',
  };
  return `<g transform="translate(${x} ${y})">
    <rect width="${drawing.width}" height="${drawing.height}" fill="#14402e"/>
    ${drawing.paths.map(renderPath).join('')}
    ${[...drawing.labels, caption].map(renderLabel).join('')}
  </g>`;
}

async function writeSheet(sketches, fileName) {
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height = Math.ceil(sketches.length / COLUMN_COUNT) * CELL_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}"
    font-family="Noto Sans JP, Noto Sans CJK JP, sans-serif" font-weight="bold"
    stroke-linejoin="round" stroke-linecap="round">
    <rect width="${width}" height="${height}"/>
    ${sketches.map(renderCell).join('')}
  </svg>`;
  const outputPath = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY));
  await sharp(Buffer.from(svg)).toFile(outputPath);
  console.log(outputPath);
}

async function renderCategory(category) {
  const sketches = buildCategorySketches(category);
  for (const sketch of sketches) {
    for (const defect of findDefects(sketch)) {
      console.error(`${sketch.id}: ${defect}`);
      process.exitCode = 1;
    }
  }
  for (let offset = 0; offset < sketches.length; offset += SKETCHES_PER_SHEET) {
    const sheetNumber = offset / SKETCHES_PER_SHEET + 1;
    await writeSheet(
      sketches.slice(offset, offset + SKETCHES_PER_SHEET),
      `${category.id}-${sheetNumber}.png`,
    );
  }
}

function getCategory(categoryId) {
  const category = CATEGORIES.find(({id}) => id === categoryId);
  if (!category) {
    const knownIds = CATEGORIES.map(({id}) => id).join(', ');
    throw new Error(
      `Unknown categoryId "${categoryId}". Expected one of: ${knownIds}`,
    );
  }
  return category;
}

const categoryIds = process.argv.slice(2);
const categories =
  categoryIds.length > 0 ? categoryIds.map(getCategory) : CATEGORIES;
await mkdir(OUTPUT_DIRECTORY, {recursive: true});
for (const category of categories) {
  await renderCategory(category);
}
