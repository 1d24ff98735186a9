import {PixelRatio} from 'react-native';

import {TEXT_SIZES} from '../theme/index.js';
import {estimateTextWidth, fitTextSize} from './fitTextSize.js';

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

// The expected widths are sums of the advance widths in the bundled bold font.
test.each([
  ['−1012.659', 5.045],
  ['No.12+10', 4.65],
  ['Width w', 4.014],
  ['基準高 ▽', 4.227],
])('estimates %s at its %d em, or up to a tenth more', (text, expectedEm) => {
  const estimatedEm =
    estimateTextWidth(text, 'body') / TEXT_SIZES.body.fontSize;

  expect(estimatedEm).toBeGreaterThanOrEqual(expectedEm);
  expect(estimatedEm).toBeLessThan(expectedEm * 1.1);
});

test('fitTextSize returns the largest size that fits', () => {
  const width = estimateTextWidth('7012', 'body');

  expect(fitTextSize('7012', width, ['large', 'body', 'caption'])).toBe('body');
});
