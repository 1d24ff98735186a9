import {SAMPLE_SKETCHES} from './packSummary.js';
import {searchPackSketches, searchUserSketches} from './sketchSearch.js';

const searchIds = query =>
  searchPackSketches(SAMPLE_SKETCHES, query).map(({id}) => id);

test.each(['ボックス', 'ぼっくす', 'ﾎﾞｯｸｽ', 'BOX', 'ｂｏｘ', ' culvert　box '])(
  'finds the box culvert by %j',
  query => {
    expect(searchIds(query)).toEqual(['box-culvert']);
  },
);

test.each(['u型', 'Ｕ型', 'u shaped', 'U-shaped'])(
  'finds the U-shaped ditch by %j',
  query => {
    expect(searchIds(query)).toEqual(['u-shaped-ditch']);
  },
);

test('lists a match in the title before a match in the category', () => {
  expect(searchIds('culvert')).toEqual(['box-culvert', 'u-shaped-ditch']);
});

test('lists every sketch for an empty query', () => {
  expect(searchIds('')).toHaveLength(SAMPLE_SKETCHES.length);
});

test('treats pattern characters as text', () => {
  expect(searchIds('.*')).toEqual([]);
});

test('finds a user’s sketch by its name', () => {
  const sketches = [{title: 'マンホール１号'}, {title: '擁壁'}];

  expect(searchUserSketches(sketches, 'まんほーる1')).toEqual([sketches[0]]);
});
