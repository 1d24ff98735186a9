import {getColumnUnit, matchColumns} from './matchColumns.js';

const buildItems = names => names.map(name => ({id: name, name, unit: 'mm'}));

test.each([
  [
    ['幅', '基準高(m)'],
    ['基準高 ▽', '厚さ t', '幅 w'],
    ['幅 w', '基準高 ▽'],
  ],
  [
    ['WIDTH', 'Notes'],
    ['Height h', 'Width w'],
    ['Width w', null],
  ],
  [
    ['t', 'w'],
    ['Width w', 'Thickness t'],
    ['Thickness t', 'Width w'],
  ],
  [
    ['幅w2', '幅w1'],
    ['幅 w1', '幅 w2'],
    ['幅 w2', '幅 w1'],
  ],
  [
    ['幅', '高さ'],
    ['幅 w1', '幅 w2'],
    [null, null],
  ],
  [['幅', '幅 w'], ['幅 w'], [null, '幅 w']],
  [['設計幅', '実測幅'], ['幅 w'], ['幅 w', null]],
  [
    [null, null],
    ['Height h', 'Width w'],
    ['Height h', 'Width w'],
  ],
  [[null, null], ['Width w'], [null, null]],
])(
  'matches the columns %j to the items %j as %j',
  (columns, names, expected) => {
    expect(matchColumns(columns, buildItems(names))).toEqual(expected);
  },
);

test('gives a single column that names no item to defaultItemId', () => {
  const items = buildItems(['Height h', 'Width w']);

  expect(matchColumns(['Design'], items, 'Width w')).toEqual(['Width w']);
});

test('proposes no item whose unit the column cannot be converted to', () => {
  const items = [{id: 'fill', name: 'Fill', unit: 'm3'}];

  expect(matchColumns(['Fill (m2)'], items, 'fill')).toEqual([null]);
});

test.each([
  ['Width (m)', 'm'],
  ['幅（㎜）', 'mm'],
  ['面積[㎡]', 'm2'],
  ['Width (left)', null],
  [null, null],
])('getColumnUnit of %j is %s', (columnName, expected) => {
  expect(getColumnUnit(columnName)).toBe(expected);
});
