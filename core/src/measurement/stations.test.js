import {listStations, sortByStation} from './stations.js';

const buildPoints = labels => labels.split(' ').map(label => ({label}));
const joinLabels = records => records.map(record => record.label).join(' ');

test.each([
  ['No.10 No.2+10 No.2', 'No.2 No.2+10 No.10'],
  ['No.1+10 No.1+5.500 No.1+5.25', 'No.1+5.25 No.1+5.500 No.1+10'],
  ['No.3 No.3-5 No.-1 No.0', 'No.-1 No.0 No.3-5 No.3'],
  ['ＮＯ．１０ no3 №4', 'no3 №4 ＮＯ．１０'],
  ['BP No.2 BC1 No.3 EP No.1', 'BP No.1 No.2 BC1 No.3 EP'],
  ['P-10 P-2 KA2-2 KA2-1', 'KA2-1 KA2-2 P-2 P-10'],
])('sortByStation orders %s as %s', (labels, expected) => {
  expect(joinLabels(sortByStation(buildPoints(labels)))).toBe(expected);
});

describe('listStations', () => {
  test('joins labels that differ in width, case or surrounding spaces', () => {
    const items = [
      {points: [{label: 'No.3'}]},
      {points: [{label: ' ＮＯ．３'}]},
    ];

    const stations = listStations(items);

    expect(stations).toEqual([
      {
        label: 'No.3',
        entries: items.map(item => ({item, point: item.points[0]})),
      },
    ]);
  });

  test.each([
    ['No.2 No.1 No.0', 'No.0 No.1 No.2', 'No.2 No.1 No.0'],
    ['No.0 No.2', 'No.0 No.1 BC1 No.2 No.3', 'No.0 No.1 BC1 No.2 No.3'],
    ['No.0 No.2 No.10', 'No.1 No.3', 'No.0 No.1 No.2 No.3 No.10'],
    ['No.1 No.0', 'No.0 No.1 No.2', 'No.1 No.0 No.2'],
  ])('merges %s with %s into %s', (firstLabels, secondLabels, expected) => {
    const items = [
      {points: buildPoints(firstLabels)},
      {points: buildPoints(secondLabels)},
    ];

    expect(joinLabels(listStations(items))).toBe(expected);
  });
});
