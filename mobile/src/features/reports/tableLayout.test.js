import {PixelRatio} from 'react-native';

import {buildReport} from '../../../../test/helpers/buildReport.js';
import {createI18n} from '../../i18n/createI18n.js';
import {SIZES} from '../../theme/index.js';
import {layoutTable} from './tableLayout.js';
import {buildTableRows} from './tableRows.js';

const NARROW_WINDOW_WIDTH = 320;
const t = createI18n('en').getFixedT(null, 'reports');

function layoutVolumeTable(windowWidth) {
  const report = buildReport({
    unit: 'm3',
    points: [{designValue: '12480.500', actualValue: '12391.275'}],
  });
  return layoutTable({rows: buildTableRows(report, t), windowWidth, t});
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
});

test('keeps a row on one line when its columns fit', () => {
  expect(layoutVolumeTable(SIZES.maxContentWidth).isStacked).toBe(false);
});

test('stacks a row whose columns do not fit', () => {
  expect(layoutVolumeTable(NARROW_WINDOW_WIDTH).isStacked).toBe(true);
});
