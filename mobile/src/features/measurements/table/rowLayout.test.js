import {PixelRatio} from 'react-native';

import {buildItem} from '../../../../../test/helpers/builders.js';
import {layoutRows} from './rowLayout.js';

test('only a label too wide for its column moves to a heading', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  const item = buildItem({
    points: [{label: 'No.3+10'}, {label: 'No.11+15.500 右側取付道路'}],
  });

  const rows = layoutRows({
    entries: item.points.map(point => ({item, point})),
    photosByPointId: new Map(),
    layout: {widths: {title: 100}},
    mode: 'sheet',
  });

  expect(rows.map(row => row.hasHeading)).toEqual([false, true]);
});

test('a standard too wide for its column moves to a heading', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);
  const item = buildItem({
    name: 'w',
    standardMin: '-50',
    standardMax: null,
    points: [{label: 'No.1'}],
  });

  const [row] = layoutRows({
    entries: [{item, point: item.points[0]}],
    photosByPointId: new Map(),
    layout: {widths: {title: 50}},
    mode: 'station',
    language: 'ja',
  });

  expect(row).toMatchObject({hasHeading: true, subtitle: '−50 mm 以上'});
});
