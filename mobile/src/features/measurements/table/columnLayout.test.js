import {PixelRatio} from 'react-native';

import {calculateColumnLayout} from './columnLayout.js';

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
