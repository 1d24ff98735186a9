import assert from 'node:assert/strict';
import {test} from 'node:test';
import {defineItem, resolveMeasuredItem} from './measuredItems.js';

test('resolves a shared item with its default symbol', () => {
  assert.deepEqual(resolveMeasuredItem('width'), {
    symbol: 'w',
    name: {en: 'Width', ja: '幅'},
    unit: 'mm',
  });
});

test('replaces the symbol with the one after the colon', () => {
  assert.equal(resolveMeasuredItem('width:w2').symbol, 'w2');
});

test('resolves an item of the category', () => {
  const camber = defineItem('δ', 'Camber', 'そり', 'mm');

  assert.deepEqual(resolveMeasuredItem('camber', {camber}), camber);
});

test('rejects an unknown item', () => {
  assert.throws(() => resolveMeasuredItem('weight'), /item "weight"/);
});
