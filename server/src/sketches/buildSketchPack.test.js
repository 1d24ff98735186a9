import assert from 'node:assert/strict';
import {test} from 'node:test';
import {UNITS} from '@sokuten/core';
import {buildSketchPack} from './buildSketchPack.js';
import {
  findFrameDefects,
  findOverlapDefects,
  findSymbolDefects,
} from './drawing/findDefects.js';

const {sketches} = buildSketchPack();

function listDuplicateIds(getKey) {
  const keys = sketches.map(getKey);
  return listMatchingIds((_, index) => keys.indexOf(keys[index]) !== index);
}

function listMatchingIds(predicate) {
  return sketches.filter(predicate).map(sketch => sketch.id);
}

function listDefects(findSketchDefects) {
  return sketches.flatMap(sketch =>
    findSketchDefects(sketch).map(defect => `${sketch.id}: ${defect}`),
  );
}

test('contains 436 sketches', () => {
  assert.equal(sketches.length, 436);
});

test('covers 24 categories', () => {
  assert.equal(new Set(sketches.map(sketch => sketch.categoryId)).size, 24);
});

for (const [property, getKey] of [
  ['id', sketch => sketch.id],
  ['English title', sketch => sketch.title.en],
  ['Japanese title', sketch => sketch.title.ja],
  ['drawing', sketch => JSON.stringify(sketch.drawing.paths)],
]) {
  test(`gives each sketch a unique ${property}`, () => {
    assert.deepEqual(listDuplicateIds(getKey), []);
  });
}

test('writes every id in kebab case', () => {
  assert.deepEqual(
    listMatchingIds(({id}) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id)),
    [],
  );
});

test('keeps every mark inside its frame', () => {
  assert.deepEqual(listDefects(findFrameDefects), []);
});

test('keeps every label clear of lines and other labels', () => {
  assert.deepEqual(listDefects(findOverlapDefects), []);
});

test('labels dimensions only with the symbols of measured items', () => {
  assert.deepEqual(listDefects(findSymbolDefects), []);
});

test('lists at least one measured item for each sketch', () => {
  assert.deepEqual(
    listMatchingIds(sketch => sketch.measuredItems.length === 0),
    [],
  );
});

test('uses a symbol for only one measured item of a sketch', () => {
  const ambiguousIds = listMatchingIds(({measuredItems}) => {
    const symbols = measuredItems.map(item => item.symbol).filter(Boolean);
    return new Set(symbols).size < symbols.length;
  });

  assert.deepEqual(ambiguousIds, []);
});

test('measures every item in a supported unit', () => {
  assert.deepEqual(
    listMatchingIds(sketch =>
      sketch.measuredItems.some(item => !UNITS.includes(item.unit)),
    ),
    [],
  );
});
