import {PixelRatio} from 'react-native';

import {buildItem} from '../../../../../test/helpers/builders.js';
import {calculateColumnLayout} from './columnLayout.js';
import {layoutRows} from './rowLayout.js';

function calculateLayout({width, fontScale = 1, valueSample = '00.000'}) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  return calculateColumnLayout({width, valueSample, differenceSample: '+00'});
}

test.each([
  [320, 1],
  [320, 1.3],
  [390, 1.3],
])(
  'elevations fit a table %d wide at a font scale of %d',
  (width, fontScale) => {
    const {widths} = calculateLayout({width, fontScale});

    expect(widths.title).toBeGreaterThan(0);
  },
);

test.each([
  ['0000', 'large'],
  ['0000.0000', 'caption'],
])(
  'values like %s get the text size %s at a width of 360',
  (valueSample, expected) => {
    const {numberSizes} = calculateLayout({width: 360, valueSample});

    expect(numberSizes[0]).toBe(expected);
  },
);

test('only a label too wide for its column moves to a heading', () => {
  const item = buildItem({
    points: [{label: 'No.3+10'}, {label: 'No.11+15.500 右側取付道路'}],
  });

  const rows = layoutRows({
    entries: item.points.map(point => ({item, point})),
    photosByPointId: new Map(),
    layout: calculateLayout({width: 390}),
    mode: 'sheet',
  });

  expect(rows.map(row => row.hasHeading)).toEqual([false, true]);
});
