import {buildItem, createTestId} from '../../../test/helpers/builders.js';
import {mergePoints, summarizeMerge} from './mergePoints.js';

const item = buildItem({
  points: [
    {label: 'No.0', designValue: '7000', actualValue: '7008'},
    {label: 'No.2', designValue: '7000'},
  ],
});

test('changes only the design value of a point with the same label', () => {
  const rows = [{label: 'ｎｏ．０', designValue: '6500'}];

  expect(mergePoints(item, rows, createTestId)).toEqual([
    {...item.points[0], designValue: '6500'},
    item.points[1],
  ]);
});

test('keeps the design value when the row has none', () => {
  const rows = [{label: 'No.0', designValue: null}];

  expect(mergePoints(item, rows, createTestId)).toEqual(item.points);
});

test('inserts a new label in station order', () => {
  const rows = [{label: 'No.1', designValue: '7250'}];

  expect(mergePoints(item, rows, createTestId)).toMatchObject([
    {label: 'No.0', sortOrder: 0},
    {
      label: 'No.1',
      sortOrder: 1,
      itemId: item.id,
      designValue: '7250',
      actualValue: null,
    },
    {label: 'No.2', sortOrder: 2},
  ]);
});

test('summarizeMerge counts new points and numerically different design values', () => {
  const rows = [
    {label: 'No.0', designValue: '7000.0'},
    {label: 'No.1', designValue: '7000'},
    {label: 'No.2', designValue: '6500'},
  ];

  expect(summarizeMerge(item, rows)).toEqual({
    addedCount: 1,
    changedCount: 1,
    previousValues: new Map([['No.2', '7000']]),
    pointCount: 3,
  });
});
